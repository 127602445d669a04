-- At most one code per resident, so a new one cancels the one before.
create table tablet_codes (
    resident_id uuid primary key references residents,
    member_id uuid not null references members,
    created_by uuid not null references members,
    code_hash text not null unique,
    expires_at timestamptz(3) not null
);
alter table tablet_codes enable row level security;

-- Runs as the owner, because this is the one way in which an employee may add a member. Answers with the code's expiry.
create function app.create_tablet_code(resident uuid, hash text) returns timestamptz
language plpgsql security definer set search_path = public, pg_temp as $$
declare
    expiry constant timestamptz(3) := now() + interval '10 minutes';
    resident_name text;
    login uuid;
begin
    -- The lock stops two carers from making two members for one resident.
    select name into resident_name from residents
    where id = resident and facility_id = app.facility_id() and (app.is_staff() or id = any (app.linked_residents()))
    for no key update;
    if not found then
        perform app.refuse('not_found');
    end if;
    perform app.check_writable(resident, app.is_staff());

    -- A resident who has an account of their own is not to be stood in for.
    login := app.login_of(resident);
    if exists (select from member_addresses where member_id = login) or exists (
        select from invites
        where role = 'resident' and resident = any (resident_ids) and used_at is null and expires_at > now()
    ) then
        perform app.refuse('resident_has_address');
    end if;

    if login is null then
        insert into members (facility_id, role, display_name)
        values (app.facility_id(), 'resident', resident_name) returning id into login;
        insert into resident_links (member_id, resident_id) values (login, resident);
    end if;

    delete from tablet_codes where resident_id = resident;
    insert into tablet_codes values (resident, login, app.member_id(), hash, expiry);
    return expiry;
end $$;
