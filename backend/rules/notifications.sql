alter table notification_mutes alter member_id set default app.member_id();
create policy own on notification_mutes
    using (member_id = (select app.member_id()) and (select app.facility_id()) is not null);
grant select, delete, insert (type) on notification_mutes to carehome_member;

-- The audiences that contract/notifications.ts names. Of these members, only those who can see the item are told.
create function internal.audience(name text, facility uuid, item uuid, resident uuid)
returns table (member_id uuid, mail_only boolean) stable language sql
begin atomic
    select m.id, false from members m
    where m.facility_id = facility and (resident is null or app.member_sees_resident(m, resident)) and (
        name = 'readers'
        or name = 'readers_but_author' and not exists (select from posts where id = item and author_id = m.id))
    union all
    -- A call started at once is already ringing in every open app.
    select unnest(internal.whom_to_remind(calls)), at_once from calls where name = 'call_party' and id = item;
end;

-- Every event passes through here, so a mail is queued in the transaction of its cause.
-- The server makes internal.mailed_types() from the contract's table.
create function internal.queue_mails(cause text, facility uuid, item uuid, resident uuid) returns void
language plpgsql as $$
declare
    mailed record;
begin
    for mailed in select * from internal.mailed_types() where event = cause loop
        insert into notification_mails (item_id, member_id, type)
        select item, member_id, mailed.type from internal.audience(mailed.audience, facility, item, resident)
        where member_id is distinct from app.member_id() on conflict do nothing;
    end loop;
end $$;
