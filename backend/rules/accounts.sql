create policy visible on facilities
    using (id = (select facility_id from members where id = (select app.member_id())));
grant select on facilities to carehome_member;

-- Members

-- Family see the staff, past staff, erased members, and those who share a resident with them.
create policy visible on members using (
    id = (select app.member_id())
    or facility_id = (select app.facility_id()) and (
        (select app.is_staff()) or was_staff or erased_at is not null
        or exists (select from resident_links where member_id = members.id)
    )
);
grant select, update (role, status, access_ends_at, display_name, avatar_key) on members to carehome_member;

create function app.consent(name text) returns void language sql security definer
begin atomic
    update members set consent_at = now(), status = 'active', display_name = coalesce(name, display_name)
    where id = app.member_id() and status = 'invited';
end;

-- Judges statements by the restricted role; functions that run as the owner make their own checks.
create function internal.check_member_change() returns trigger language plpgsql as $$
begin
    perform app.refuse_if('not_allowed',
        (new.role, new.status, new.access_ends_at) is distinct from (old.role, old.status, old.access_ends_at) and not app.is_admin()
        or (new.display_name, new.avatar_key) is distinct from (old.display_name, old.avatar_key)
            and (old.id <> app.member_id() or old.status <> 'active'));
    perform app.refuse_if('cannot_restore', old.status = 'removed' and new.status <> 'removed' and (
        old.erased_at is not null
        or old.role <> 'resident' and not exists (select from member_addresses where member_id = old.id)
    ));
    return new;
end $$;
create trigger check_change before update on members
    for each row when (current_user = 'carehome_member') execute function internal.check_member_change();

create function internal.remember_staff() returns trigger language plpgsql as $$
begin
    new.was_staff := true;
    return new;
end $$;
create trigger remember_staff before insert or update of role on members
    for each row when (new.role in ('employee', 'admin')) execute function internal.remember_staff();

-- Every home keeps one.
create function app.is_lasting_admin(member members) returns boolean immutable language sql
    return member.role = 'admin' and member.status = 'active' and member.access_ends_at is null;

create function internal.member_changed() returns trigger language plpgsql security definer as $$
begin
    if old.role = 'admin' and old.status <> 'removed' and old.access_ends_at is null
        and (new.role <> 'admin' or new.status = 'removed' or new.access_ends_at is not null)
    then
        -- The lock stops two admins from removing each other at once.
        perform from facilities where id = old.facility_id for no key update;
        perform app.refuse_if('last_admin',
            not exists (select from members m where facility_id = old.facility_id and app.is_lasting_admin(m)));
    end if;
    if new.access_ends_at is distinct from old.access_ends_at then
        perform internal.audit(new.facility_id, 'access_end_changed', new.id, null, jsonb_build_object('access_ends_at', new.access_ends_at));
    end if;
    if new.role <> old.role then
        perform internal.audit(new.facility_id, 'role_changed', new.id, null, jsonb_build_object('from', old.role, 'to', new.role));
    end if;
    if new.status = 'removed' and old.status <> 'removed' then
        perform internal.audit(new.facility_id, 'member_removed', new.id, null);
        -- An invite that is still open would let them back in.
        delete from invites where facility_id = new.facility_id and used_at is null
            and email = (select email from member_addresses where member_id = new.id);
    elsif old.status = 'removed' and new.status <> 'removed' then
        perform internal.check_not_invited(email, new.facility_id, true) from member_addresses where member_id = new.id and app.is_admin();
        perform internal.audit(new.facility_id, 'member_restored', new.id, null);
    end if;
    -- A tablet's session is made for a resident, and must not outlive that role.
    delete from sessions
    where member_id = new.id and (new.status = 'removed' or created_by is not null and new.role <> 'resident');
    perform internal.emit('access.changed', 'members', new.facility_id, new.id);
    return null;
end $$;
create trigger changed after update on members
    for each row when ((new.role, new.status, new.access_ends_at) is distinct from (old.role, old.status, old.access_ends_at))
    execute function internal.member_changed();

-- Addresses

create policy own on member_addresses for select using (member_id = (select app.member_id()));
create policy managed on member_addresses
    using ((select app.is_admin()) and exists (select from members where id = member_id));
grant select, insert, update (email) on member_addresses to carehome_member;

-- Whoever reads an address's mail signs in as its member, so a member may not come to hold an invitee's address.
-- "restored" is for a removed member's own address, whose invite may be meant for them.
create function internal.check_not_invited(address text, facility uuid, restored boolean) returns void language plpgsql as $$
begin
    perform pg_advisory_xact_lock(hashtext(address));
    perform app.refuse_if('address_invited', exists (
        select from invites where email = address and used_at is null and (facility_id = facility or expires_at > now())
            and not (restored and facility_id = facility and same_person is true)));
end $$;

create function internal.address_changed() returns trigger language plpgsql security definer as $$
begin
    perform internal.check_not_invited(new.email, app.facility_id(), false);
    perform internal.audit(app.facility_id(), 'address_changed', new.member_id, null);
    return null;
end $$;
create trigger changed after insert or update of email on member_addresses
    for each row when (current_user = 'carehome_member') execute function internal.address_changed();

-- Sessions

create policy own_or_managed on sessions using (
    member_id = (select app.member_id()) or (select app.is_admin()) and exists (select from members where id = member_id)
);
grant select, delete on sessions to carehome_member;

create function internal.session_ended() returns trigger language plpgsql security definer as $$
begin
    perform internal.emit('session.ended', 'sessions', null, old.id);
    return null;
end $$;
create trigger ended after delete on sessions for each row execute function internal.session_ended();

create function internal.log_session() returns trigger language plpgsql security definer as $$
begin
    perform internal.audit(facility_id, 'session_ended', id, null, jsonb_build_object('device_name', old.device_name))
    from members where id = old.member_id;
    return null;
end $$;
create trigger log after delete on sessions
    for each row when (current_user = 'carehome_member') execute function internal.log_session();

-- Invites

alter table invites alter facility_id set default app.facility_id();
create policy managed on invites
    using (facility_id = (select app.facility_id()) and (select app.is_admin()) and used_at is null);
grant select, delete, insert (email, role, display_name, resident_ids, health_notes, access_ends_at, same_person, code_hash),
    update (role, display_name, resident_ids, health_notes, access_ends_at, same_person, code_hash, expires_at)
    on invites to carehome_member;

create function internal.shorten_invite() returns trigger language plpgsql as $$
begin
    perform app.refuse_if('access_has_ended', new.access_ends_at <= now());
    new.expires_at := least(new.expires_at, new.access_ends_at);
    return new;
end $$;
create trigger shorten before insert or update of code_hash on invites for each row execute function internal.shorten_invite();

-- An address belongs to one member of one facility, so this looks across all of them.
create function internal.check_invite() returns trigger language plpgsql security definer as $$
declare
    holder members;
begin
    perform pg_advisory_xact_lock(hashtext(new.email));
    select m.* into holder from member_addresses a join members m on m.id = a.member_id where a.email = new.email;
    perform app.refuse_if('address_taken', holder.status <> 'removed');
    perform app.refuse_if('address_was_member', holder.facility_id = new.facility_id and new.same_person is null);
    perform app.refuse_if('not_found', not new.resident_ids <@ array(select id from residents where facility_id = new.facility_id));
    perform app.refuse_if('resident_has_login', new.role = 'resident' and app.login_of(new.resident_ids[1]) is not null);
    perform app.refuse_if('name_reserved', internal.is_reserved(new.display_name));
    -- A retry has the same code. The address stands in the log only until there is a member to name.
    if new.code_hash is distinct from old.code_hash then
        perform internal.audit(new.facility_id, 'invite_sent', null, null,
            jsonb_build_object('email', new.email, 'role', new.role, 'resident_ids', new.resident_ids));
    end if;
    return new;
end $$;
-- After, so that the row policy refuses first and nobody but an admin learns whether an address is taken.
create trigger check_invite after insert or update of code_hash on invites
    for each row execute function internal.check_invite();

-- Makes the invite's member, or brings back the removed one whom the admin said it is for.
create function internal.accept_invite(invite_id uuid) returns uuid language plpgsql as $$
declare
    invite invites;
    member uuid;
begin
    update invites set used_at = now() where id = invite_id returning * into invite;
    update members m
    set role = invite.role, access_ends_at = invite.access_ends_at, status = case when consent_at is null then 'invited' else 'active' end::member_status
    from member_addresses a
    where a.member_id = m.id and a.email = invite.email and m.facility_id = invite.facility_id and invite.same_person
    returning m.id into member;

    if member is null then
        delete from member_addresses where email = invite.email;
        insert into members (facility_id, role, access_ends_at, display_name)
        values (invite.facility_id, invite.role, invite.access_ends_at, coalesce(invite.display_name, left(split_part(invite.email, '@', 1), 100)))
        returning id into member;
        insert into member_addresses values (member, invite.email);
    end if;

    update audit_log set member_id = member, details = details - 'email'
    where facility_id = invite.facility_id and details ->> 'email' = invite.email;

    -- An invite can withhold health notes, but never lifts what was withheld from this member before.
    insert into withheld_health_notes
    select invite.facility_id, member, unnest(invite.resident_ids) where not invite.health_notes on conflict do nothing;
    delete from resident_links where member_id = member and resident_id <> all (invite.resident_ids);
    insert into resident_links (facility_id, member_id, resident_id)
    select invite.facility_id, member, unnest(invite.resident_ids) on conflict do nothing;
    return member;
end $$;
