create type notification_type as enum ('diary_entry', 'video_message', 'call_reminder', 'pinned_post');

-- Every type is on until its member turns it off.
create table notification_mutes (
    member_id uuid not null default app.member_id() references members,
    type notification_type not null,
    primary key (member_id, type)
);

-- A mail is queued with its cause, for everyone concerned. A server that reaches a member over a socket takes theirs
-- out again, so what is left when it falls due is for those connected to no server.
create table notification_mails (
    item_id uuid not null,
    member_id uuid not null references members,
    type notification_type not null,
    due_at timestamptz not null default now() + interval '10 seconds',
    primary key (item_id, member_id)
);

-- The calls whose reminder has gone out.
create table call_reminders (call_id uuid primary key references calls on delete cascade);

alter table notification_mutes enable row level security;
alter table notification_mails enable row level security;
alter table call_reminders enable row level security;

create policy own on notification_mutes
    using (member_id = (select app.member_id()) and (select app.facility_id()) is not null);
grant select, delete, insert (type) on notification_mutes to carehome_member;

-- The row policies are asked when the mail goes out; this only narrows down whom to ask about.
create function internal.queue_video_mails() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
    insert into notification_mails (item_id, member_id, type)
    select new.id, m.id, 'video_message' from members m
    where m.facility_id = new.facility_id and m.id <> new.sender_id and app.may_be_invited(m, new.resident_id);
    return null;
end $$;
create trigger queue_mails after update of status on video_messages
    for each row when (new.status = 'ready' and old.status <> 'ready') execute function internal.queue_video_mails();

create function internal.call_is_on(item calls) returns boolean stable language sql
    return item.state in ('scheduled', 'live') and now() < app.call_closes_at(item);

-- Its creator needs no reminder of a call that they have only just made.
create function internal.whom_to_remind(item calls) returns uuid[] stable language sql
    return case when item.created_at < item.starts_at - interval '10 minutes'
        then item.invitee_ids || item.created_by else item.invitee_ids end;

create function internal.remind_of_calls() returns void language plpgsql as $$
declare
    item calls;
begin
    for item in
        select * from calls c
        where state in ('scheduled', 'live') and starts_at <= now() + interval '10 minutes' and internal.call_is_on(c)
            and not exists (select from call_reminders where call_id = c.id)
        order by id
    loop
        -- Of two servers that get here at once, one inserts the row.
        insert into call_reminders values (item.id) on conflict do nothing;
        continue when not found;
        insert into notification_mails (item_id, member_id, type)
        select item.id, unnest(internal.whom_to_remind(item)), 'call_reminder' on conflict do nothing;
        perform app.emit('call.reminder', 'calls', item.facility_id, item.id, item.resident_id);
    end loop;
end $$;

create function internal.erase_notifications() returns trigger language plpgsql as $$
begin
    delete from notification_mutes where member_id = new.id;
    delete from notification_mails where member_id = new.id;
    return null;
end $$;
create trigger erase_notifications after update of erased_at on members
    for each row when (new.erased_at is not null) execute function internal.erase_notifications();
