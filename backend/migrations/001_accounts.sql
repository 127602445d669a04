-- Requests run as carehome_member, which may use schema app but not schema internal.
do $$
begin
    if to_regrole('carehome_member') is null then
        create role carehome_member nologin;
    end if;
    if not pg_has_role('carehome_member', 'usage') then
        grant carehome_member to current_user;
    end if;
end $$;

create schema app;
create schema internal;
grant usage on schema app, public to carehome_member;

-- Who is acting. internal.become() sets these for one transaction; afterwards they read as '', not as null.
-- Before consent only the member and the session are set, so every policy that needs more denies.
create function app.member_id() returns uuid stable language sql
    return nullif(current_setting('app.member_id', true), '')::uuid;
create function app.session_id() returns uuid stable language sql
    return nullif(current_setting('app.session_id', true), '')::uuid;
create function app.facility_id() returns uuid stable language sql
    return nullif(current_setting('app.facility_id', true), '')::uuid;
create function app.role() returns text stable language sql
    return coalesce(current_setting('app.role', true), '');
create function app.is_staff() returns boolean stable language sql
    return app.role() in ('employee', 'admin');
create function app.is_admin() returns boolean stable language sql
    return app.role() = 'admin';
create function app.may_contribute() returns boolean stable language sql
    return app.role() in ('relative', 'employee', 'admin');
create function app.linked_residents() returns uuid[] stable language sql
    return nullif(current_setting('app.linked_residents', true), '')::uuid[];
create function app.health_note_residents() returns uuid[] stable language sql
    return nullif(current_setting('app.health_note_residents', true), '')::uuid[];

-- The server turns this SQLSTATE into the API refusal of that name.
create function app.refuse(code text) returns void language plpgsql as $$
begin
    raise exception using errcode = 'CH001', message = code;
end $$;

create table facilities (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    time_zone text not null,
    created_at timestamptz(3) not null default now()
);

create type member_role as enum ('resident', 'relative', 'employee', 'admin');
create type member_status as enum ('invited', 'active', 'removed');

create table members (
    id uuid primary key default gen_random_uuid(),
    auth_subject text not null unique default gen_random_uuid(),
    facility_id uuid not null references facilities,
    role member_role not null,
    was_staff boolean not null default false,
    display_name text not null check (char_length(display_name) between 1 and 100),
    avatar_key uuid,
    status member_status not null default 'invited',
    consent_at timestamptz(3),
    erased_at timestamptz(3),
    unique (facility_id, id)
);
create index members_by_name on members (facility_id, display_name, id);

-- Apart from members, because a row policy cannot hide one column from those who may see the name.
create table member_addresses (
    member_id uuid primary key references members,
    email text not null unique
);

create table residents (
    id uuid primary key default gen_random_uuid(),
    facility_id uuid not null default app.facility_id() references facilities,
    created_by uuid default app.member_id() references members,
    client_id text,
    name text not null check (char_length(name) between 1 and 100),
    room text check (char_length(room) between 1 and 40),
    archived_at timestamptz(3),
    unique (facility_id, id),
    unique (created_by, client_id)
);
create index residents_by_name on residents (facility_id, name, id);

-- A relative's link to a resident, or that of a member in the resident role to their own record.
create table resident_links (
    facility_id uuid not null default app.facility_id(),
    member_id uuid not null,
    resident_id uuid not null,
    relation text check (char_length(relation) between 1 and 60),
    health_notes boolean not null default true,
    primary key (member_id, resident_id),
    foreign key (facility_id, member_id) references members (facility_id, id),
    foreign key (facility_id, resident_id) references residents (facility_id, id)
);
create index on resident_links (resident_id);

create table invites (
    id uuid primary key default gen_random_uuid(),
    facility_id uuid not null default app.facility_id() references facilities,
    email text not null,
    role member_role not null,
    display_name text,
    resident_ids uuid[] not null default '{}',
    -- Whether the invitee is the removed member who had this address.
    same_person boolean,
    code_hash text not null,
    created_at timestamptz(3) not null default now(),
    expires_at timestamptz(3) not null default now() + interval '336 hours',
    used_at timestamptz(3)
);
create unique index invites_pending on invites (email, facility_id) where used_at is null;
create index invites_by_time on invites (facility_id, created_at, id) where used_at is null;

create table sessions (
    id uuid primary key default gen_random_uuid(),
    member_id uuid not null references members,
    -- The carer who signed a resident's tablet in.
    created_by uuid references members,
    device_name text,
    -- The newest refresh token used so far. The tokens are derived from this number and never stored.
    generation integer not null default 0,
    created_at timestamptz(3) not null default now(),
    last_used_at timestamptz(3) not null default now()
);
create index on sessions (member_id, created_at, id);

create table sign_in_codes (
    email text primary key,
    code_hash text not null,
    expires_at timestamptz not null
);

create table throttles (
    key text primary key,
    hits integer not null,
    resets_at timestamptz not null
);

create table job_runs (
    name text primary key,
    due_at timestamptz not null default now()
);

create table audit_log (
    id uuid primary key default gen_random_uuid(),
    facility_id uuid not null references facilities,
    action text not null,
    actor_id uuid references members,
    member_id uuid references members,
    resident_id uuid references residents,
    details jsonb not null,
    created_at timestamptz not null default clock_timestamp()
);
create index on audit_log (facility_id, created_at, id);

alter table facilities enable row level security;
alter table members enable row level security;
alter table member_addresses enable row level security;
alter table residents enable row level security;
alter table resident_links enable row level security;
alter table invites enable row level security;
alter table sessions enable row level security;
alter table sign_in_codes enable row level security;
alter table throttles enable row level security;
alter table job_runs enable row level security;
alter table audit_log enable row level security;

-- Each (select …) is computed once per statement instead of once per row.
create policy visible on facilities
    using (id = (select facility_id from members where id = (select app.member_id())));
grant select on facilities to carehome_member;

-- Family see the staff, past staff, erased members, and those who share a resident with them.
create policy visible on members using (
    id = (select app.member_id())
    or facility_id = (select app.facility_id()) and (
        (select app.is_staff()) or was_staff or erased_at is not null
        or exists (select from resident_links where member_id = members.id)
    )
);
grant select, update (role, status, display_name, avatar_key) on members to carehome_member;

create policy own on member_addresses for select using (member_id = (select app.member_id()));
create policy managed on member_addresses
    using ((select app.is_admin()) and exists (select from members where id = member_id));
grant select, insert, update (email) on member_addresses to carehome_member;

create policy visible on residents using (
    facility_id = (select app.facility_id())
    and ((select app.is_staff()) or id = any ((select app.linked_residents())::uuid[]))
);
create policy admins_add on residents as restrictive for insert with check ((select app.is_admin()));
create policy admins_change on residents as restrictive for update using (true) with check ((select app.is_admin()));
grant select, insert (client_id, name, room), update (name, room, archived_at) on residents to carehome_member;

create policy visible on resident_links for select using (
    facility_id = (select app.facility_id())
    and ((select app.is_staff()) or resident_id = any ((select app.linked_residents())::uuid[]))
);
create policy managed on resident_links using (facility_id = (select app.facility_id()) and (select app.is_admin()));
grant select, delete, insert (member_id, resident_id, relation, health_notes), update (relation, health_notes)
    on resident_links to carehome_member;

create policy managed on invites
    using (facility_id = (select app.facility_id()) and (select app.is_admin()) and used_at is null);
grant select, delete, insert (email, role, display_name, resident_ids, same_person, code_hash),
    update (role, display_name, resident_ids, same_person, code_hash, expires_at) on invites to carehome_member;

create policy own_or_tablet on sessions using (
    member_id = (select app.member_id())
    or created_by is not null and (select app.is_admin()) and exists (select from members where id = member_id)
);
grant select, delete on sessions to carehome_member;

create policy admins on audit_log using (facility_id = (select app.facility_id()) and (select app.is_admin()));
grant select on audit_log to carehome_member;

-- Drops to the restricted role as this member until the transaction ends.
create function internal.become(actor members) returns void language plpgsql as $$
declare
    consented constant boolean := actor.status = 'active' and actor.consent_at is not null;
    linked text;
    health text;
    -- Assignments skip the executor, which makes them several times cheaper than PERFORM.
    ignored text;
begin
    if consented and actor.role in ('resident', 'relative') then
        select array_agg(resident_id), array_agg(resident_id) filter (where health_notes) into linked, health
        from resident_links where member_id = actor.id;
    end if;
    ignored := set_config('app.member_id', case when actor.status <> 'removed' then actor.id::text else '' end, true);
    ignored := set_config('app.facility_id', case when consented then actor.facility_id::text else '' end, true);
    ignored := set_config('app.role', case when consented then actor.role::text else '' end, true);
    ignored := set_config('app.linked_residents', coalesce(linked, ''), true);
    ignored := set_config('app.health_note_residents', coalesce(health, ''), true);
    ignored := set_config('role', 'carehome_member', true);
end $$;

-- Opens every request. It reads the session and the role afresh, so a removal or a change takes effect at once.
create function internal.act_as(subject text, session uuid, access text) returns void language plpgsql as $$
declare
    actor members;
    ignored text;
begin
    select m.* into actor from sessions s join members m on m.id = s.member_id
    where s.id = session and m.auth_subject = subject and m.status <> 'removed';
    if not found then
        perform app.refuse('signed_out');
    elsif access <> 'signed_in' and actor.consent_at is null then
        perform app.refuse('consent_required');
    elsif access = 'admin' and actor.role <> 'admin' or access = 'staff' and actor.role not in ('employee', 'admin') then
        perform app.refuse('not_allowed');
    end if;
    ignored := set_config('app.session_id', session::text, true);
    ignored := internal.become(actor);
end $$;

-- Asks the row policies, as each candidate in turn, whether they show this row.
create function internal.who_can_see(relation regclass, item uuid, candidates uuid[]) returns setof uuid
language plpgsql as $$
declare
    candidate members;
    visible boolean;
begin
    foreach candidate in array array(select m from members m where id = any (candidates) and status = 'active') loop
        perform internal.become(candidate);
        execute format('select exists (select from %s where id = $1)', relation) into visible using item;
        perform set_config('role', 'none', true);
        if visible then
            return next candidate.id;
        end if;
    end loop;
end $$;

-- A transaction that notifies holds a cluster-wide lock until its fsync is done, so such commits go one at a time.
-- Connections that set carehome.batch_events leave their events here instead, and publish them after the commit.
create unlogged table pending_events (id bigint generated always as identity, payload text not null);
alter table pending_events enable row level security;

-- Tells every server, once committed, that a row changed. Each passes it on to the members who can see that row.
create function app.emit(
    type text, relation name, facility uuid, item uuid, resident uuid default null, target uuid default null
) returns void language plpgsql security definer set search_path = public, pg_temp as $$
declare
    event constant text := json_build_object(
        'type', type, 'relation', relation, 'facility_id', facility, 'id', item, 'resident_id', resident,
        'target_id', target, 'actor_id', app.member_id());
begin
    if current_setting('carehome.batch_events', true) = 'on' then
        insert into pending_events (payload) values (event);
        raise info 'event pending';
    else
        perform pg_notify('carehome', event);
    end if;
end $$;

create function internal.publish_events() returns void language sql
begin atomic
    with taken as (delete from pending_events returning id, payload)
    select pg_notify('carehome', payload) from taken order by id;
end;

create function app.audit(facility uuid, action text, member uuid, resident uuid, details jsonb default '{}')
returns void language sql security definer set search_path = public, pg_temp
begin atomic
    insert into audit_log (facility_id, action, actor_id, member_id, resident_id, details)
    values (coalesce(app.facility_id(), facility), action, app.member_id(), member, resident, details);
end;

-- For the insert triggers of a resident's record: 404 if the resident is hidden, 403 unless allowed, 409 if archived.
create function app.check_writable(resident uuid, allowed boolean, saved_at timestamptz default 'infinity')
returns void language plpgsql as $$
declare
    archived timestamptz;
begin
    select archived_at into archived from residents where id = resident;
    if not found then
        perform app.refuse('not_found');
    elsif allowed is not true then
        perform app.refuse('not_allowed');
    elsif archived <= saved_at then
        perform app.refuse('resident_archived');
    end if;
end $$;
