-- A restore turns back who has access, so it leaves each home closed to all but its admins. See also internal.become().

-- Ends everything that was a way in when the backup was made. What was only signed ends with the secret.
create function internal.close_homes(backup_time timestamptz) returns void language plpgsql as $$
begin
    update facilities set closed_at = now(), restored_from = backup_time;
    delete from sessions;
    delete from sign_in_codes;
    delete from tablet_codes;
    delete from notification_mails;
    delete from waiting_mails;
    -- They stay in the list as expired, so that an admin sees whom to invite again. No clock makes this time a future one.
    update invites set expires_at = least(created_at, now()), mail = case when mail = 'waiting' then 'failed' else mail end
    where used_at is null;
    insert into audit_log (facility_id, action, details)
    select id, 'home_restored', jsonb_build_object('restored_from', restored_from) from facilities;
end $$;

create function app.reopen() returns void language plpgsql security definer as $$
begin
    perform app.refuse_if('not_allowed', not app.is_admin());
    update facilities set closed_at = null where id = app.facility_id() and closed_at is not null;
    if found then
        -- Whoever kept asking for a code meanwhile must not now be locked out for it.
        delete from throttles;
        perform internal.audit(app.facility_id(), 'home_reopened', null, null);
        perform internal.emit('access.changed', 'members', facility_id, id)
        from members where facility_id = app.facility_id() and role = 'admin';
    end if;
end $$;

create function internal.refuse_member_while_closed() returns trigger language plpgsql security definer as $$
begin
    perform app.refuse_if('home_closed', internal.is_shut_out(facility_id, role)) from members where id = new.member_id;
    return null;
end $$;
create trigger while_closed after insert on sessions
    for each row execute function internal.refuse_member_while_closed();
create trigger while_closed after insert or update on tablet_codes
    for each row execute function internal.refuse_member_while_closed();

create function internal.refuse_invite_while_closed() returns trigger language plpgsql security definer as $$
begin
    perform app.refuse_if('home_closed', internal.is_shut_out(new.facility_id, new.role));
    return null;
end $$;
create trigger while_closed after insert or update of code_hash on invites
    for each row execute function internal.refuse_invite_while_closed();

create function internal.sign_out_while_closed() returns trigger language plpgsql security definer as $$
begin
    delete from sessions where member_id = new.id and internal.is_shut_out(new.facility_id, new.role);
    return null;
end $$;
create trigger while_closed after update of role on members
    for each row when (old.role = 'admin') execute function internal.sign_out_while_closed();
