alter table residents alter facility_id set default app.facility_id(), alter created_by set default app.member_id();
create policy visible on residents using (app.sees_resident(facility_id, id));
create policy admins_add on residents as restrictive for insert with check ((select app.is_admin()));
create policy admins_change on residents as restrictive for update using (true) with check ((select app.is_admin()));
grant select, insert (client_id, name, room), update (name, room, archived_at) on residents to carehome_member;

create function internal.resident_changed() returns trigger language plpgsql security definer as $$
begin
    if tg_op = 'UPDATE' and (new.archived_at is null) <> (old.archived_at is null) then
        perform internal.audit(
            new.facility_id, case when new.archived_at is null then 'resident_restored' else 'resident_archived' end,
            null, new.id);
    end if;
    perform internal.emit('resident.changed', 'residents', new.facility_id, new.id, new.id);
    return null;
end $$;
create trigger changed after insert or update on residents for each row execute function internal.resident_changed();

-- Links

alter table resident_links alter facility_id set default app.facility_id();
create policy visible on resident_links for select using (app.sees_resident(facility_id, resident_id));
create policy managed on resident_links using (facility_id = (select app.facility_id()) and (select app.is_admin()));
grant select, delete, insert (member_id, resident_id, relation), update (relation) on resident_links to carehome_member;

alter table withheld_health_notes alter facility_id set default app.facility_id();
create policy staff on withheld_health_notes for select using (facility_id = (select app.facility_id()) and (select app.is_staff()));
create policy managed on withheld_health_notes using (facility_id = (select app.facility_id()) and (select app.is_admin()));
grant select, delete, insert (member_id, resident_id) on withheld_health_notes to carehome_member;

-- Who could read an entry is worked out from these rows of the log. The argument is the action.
create function internal.link_changed() returns trigger language plpgsql security definer as $$
declare
    link constant record := coalesce(new, old);
begin
    if tg_table_name = 'resident_links'
        or exists (select from resident_links where member_id = link.member_id and resident_id = link.resident_id)
    then
        perform internal.audit(link.facility_id, tg_argv[0], link.member_id, link.resident_id, jsonb_build_object('health_notes',
            not exists (select from withheld_health_notes where member_id = link.member_id and resident_id = link.resident_id)));
        perform internal.emit('access.changed', 'members', link.facility_id, link.member_id);
    end if;
    return null;
end $$;
create trigger added after insert on resident_links for each row execute function internal.link_changed('link_added');
create trigger removed after delete on resident_links for each row execute function internal.link_changed('link_removed');
create trigger changed after update on resident_links
    for each row when (new is distinct from old) execute function internal.link_changed('link_changed');
create trigger changed after insert or delete on withheld_health_notes
    for each row execute function internal.link_changed('link_changed');

-- A resident's own sign-in

-- The member who signs in as this resident.
create function app.login_of(resident uuid) returns uuid stable language sql
    return (
        select m.id from resident_links l join members m on m.id = l.member_id
        where l.resident_id = resident and m.role = 'resident' and m.status <> 'removed'
    );

-- Runs at commit, since a change of role and of links is right only as a whole.
create function internal.check_resident_login() returns trigger language plpgsql security definer as $$
declare
    member constant uuid := to_jsonb(new) ->> tg_argv[0];
begin
    if not exists (select from members where id = member and role = 'resident' and status <> 'removed') then
        return null;
    end if;
    perform from residents where id in (select resident_id from resident_links where member_id = member) for no key update;
    perform app.refuse_if('one_resident_needed', (select count(*) from resident_links where member_id = member) > 1);
    perform app.refuse_if('resident_has_login', exists (
        select from resident_links own
        join resident_links other on other.resident_id = own.resident_id and other.member_id <> member
        join members m on m.id = other.member_id and m.role = 'resident' and m.status <> 'removed'
        where own.member_id = member
    ));
    return null;
end $$;
create constraint trigger one_login after insert on resident_links
    deferrable initially deferred for each row execute function internal.check_resident_login('member_id');
create constraint trigger one_login after update of role, status on members
    deferrable initially deferred for each row execute function internal.check_resident_login('id');

-- Runs as the owner, because this is the one way in which an employee may add a member. Answers with the code's expiry.
create function app.create_tablet_code(resident uuid, hash text) returns timestamptz language plpgsql security definer as $$
declare
    expiry constant timestamptz(3) := now() + interval '10 minutes';
    resident_name text;
    login uuid;
begin
    -- The lock stops two carers from making two members for one resident.
    select name into resident_name from residents where id = resident and app.sees_resident(facility_id, id) for no key update;
    perform app.check_writable(resident, app.is_staff());

    -- A resident who has an account of their own is not to be stood in for.
    login := app.login_of(resident);
    perform app.refuse_if('resident_has_address', exists (select from member_addresses where member_id = login) or exists (
        select from invites
        where role = 'resident' and resident = any (resident_ids) and used_at is null and expires_at > now()
    ));

    if login is null then
        insert into members (facility_id, role, display_name)
        values (app.facility_id(), 'resident', resident_name) returning id into login;
        insert into resident_links (member_id, resident_id) values (login, resident);
    end if;

    delete from tablet_codes where resident_id = resident;
    insert into tablet_codes values (resident, login, app.member_id(), hash, expiry);
    return expiry;
end $$;
