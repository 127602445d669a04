alter table deletion_requests alter member_id set default app.member_id();
create policy visible on deletion_requests using (
    member_id = (select app.member_id()) or facility_id = (select app.facility_id()) and (select app.is_admin())
);
grant select, insert (member_id), update (state, reason) on deletion_requests to carehome_member;

create function internal.check_deletion_request() returns trigger language plpgsql as $$
declare
    subject members;
begin
    select * into subject from members where id = new.member_id and erased_at is null;
    perform app.refuse_if('not_found', not found);
    perform app.refuse_if('not_allowed', subject.id <> app.member_id() and not (app.is_admin() and subject.status = 'removed'));
    -- Before consent, app.facility_id() is not set.
    new.facility_id := subject.facility_id;
    return new;
end $$;
create trigger check_new before insert on deletion_requests
    for each row when (current_user = 'carehome_member') execute function internal.check_deletion_request();

create trigger check_admin before update on deletion_requests
    for each row when (current_user = 'carehome_member' and not app.is_admin()) execute function internal.refuse('not_allowed');

create function internal.check_deletion_decision() returns trigger language plpgsql as $$
begin
    if new.state = old.state then
        return old;
    elsif old.state <> 'pending' then
        perform app.refuse('deletion_handled');
    elsif new.state = 'rejected' and new.reason is null then
        perform app.refuse('reason_required');
    end if;
    new.handled_by := app.member_id();
    new.handled_at := now();
    return new;
end $$;
create trigger check_decision before update on deletion_requests
    for each row when (current_user = 'carehome_member') execute function internal.check_deletion_decision();

create trigger announce after insert or update of state on deletion_requests
    for each row execute function internal.announce('deletion.changed');

-- Erasure

-- Invites and codes know an address but no member, so after a change of address an erasure could not find them.
create function internal.forget_address() returns trigger language plpgsql security definer as $$
begin
    delete from invites where email = old.email and used_at is not null;
    delete from sign_in_codes where email = old.email;
    -- The notice to a changed address is kept for a day.
    insert into mail_removals values (old.email, old.member_id, now() + interval '25 hours')
    on conflict (member_id, email) do update set due_at = excluded.due_at;
    return null;
end $$;
create trigger forget after update of email or delete on member_addresses
    for each row execute function internal.forget_address();

create function internal.erase_contributions(member uuid) returns void language sql
begin atomic
    -- A report on one of their items tends to name them.
    update reports set reason = null where reporter_id = member or target_id in (
        select id from comments where author_id = member
        union all select id from posts where author_id = member
        union all select id from photos where uploader_id = member
        union all select id from video_messages where sender_id = member);
    update comments set text = null where author_id = member and not app.is_on_record(comments);
    delete from posts where author_id = member;
    -- Their photos and videos go with these rows, and the files are queued for removal.
    delete from media where uploader_id = member and not (purpose = 'diary' and attached);
    update video_messages set seen_by = array_remove(seen_by, member) where member = any (seen_by);
    update diary_entries set photo_due_from = null where photo_due_from = member;
    update calls set state = 'cancelled' where created_by = member and state = 'scheduled';
    update calls set invitee_ids = array_remove(invitee_ids, member) where member = any (invitee_ids);
end;

create function internal.erase_member() returns trigger language plpgsql security definer as $$
declare
    member constant uuid := new.member_id;
begin
    -- Changing a unique column locks the row against foreign keys, so this waits for the member's writes in flight.
    -- The table's own triggers protect the last admin and end the sessions.
    update members
    set display_name = 'Deleted user', former_names = default, renamed_at = default, auth_subject = gen_random_uuid(),
        avatar_key = null, status = 'removed', erased_at = now()
    where id = member;

    update audit_log set details = details - '{email, device_name}'::text[]
    where facility_id = new.facility_id and (
        member_id = member or details ->> 'email' = (select email from member_addresses where member_id = member));
    delete from invites
    where facility_id = new.facility_id and email = (select email from member_addresses where member_id = member);
    delete from member_addresses where member_id = member;
    update mail_removals set due_at = now() where member_id = member;
    delete from resident_links where member_id = member;
    delete from withheld_health_notes where member_id = member;
    delete from tablet_codes where member in (member_id, created_by);
    delete from diary_reads where member_id = member;
    delete from notification_mutes where member_id = member;
    delete from notification_mails where member_id = member;
    update deletion_requests set reason = null where member_id = member;
    perform internal.erase_contributions(member);

    perform internal.audit(new.facility_id, 'member_erased', member, null);
    -- With no resident named, every open app of the home checks all that it holds.
    perform internal.emit('resident.changed', 'facilities', new.facility_id, new.facility_id);
    return null;
end $$;
create trigger erase after update of state on deletion_requests
    for each row when (new.state = 'done' and old.state <> 'done') execute function internal.erase_member();

-- A write that began during its author's erasure waits in its foreign key's check, and must not go in afterwards.
create function internal.refuse_erased() returns trigger language plpgsql as $$
begin
    perform app.refuse_if('signed_out', exists (select from members where id = app.member_id() and erased_at is not null));
    return null;
end $$;
create trigger refuse_erased after insert on comments for each row execute function internal.refuse_erased();
create trigger refuse_erased after insert on posts for each row execute function internal.refuse_erased();
create trigger refuse_erased after insert on media for each row execute function internal.refuse_erased();
create trigger refuse_erased after insert on reports for each row execute function internal.refuse_erased();
create trigger refuse_erased after insert on calls for each row execute function internal.refuse_erased();
