-- Who is acting, and what every area builds on. The files of this folder are applied in the order of their names.
-- Requests run as carehome_member, which may use schema app but not schema internal.
do $$
begin
    if not pg_has_role('carehome_member', 'usage') then
        grant carehome_member to current_user;
    end if;
end $$;

create schema app;
create schema internal;
grant usage on schema app, public to carehome_member;

-- A table is closed to members until its area gives it a policy and a grant.
do $$
declare
    name text;
begin
    for name in select tablename from pg_tables where schemaname = 'public' and pg_has_role(tableowner, 'usage') loop
        execute format('alter table %I enable row level security', name);
    end loop;
end $$;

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

-- Who sees a resident, and so any row of their record: the staff of their home, and those who are linked to them.
-- The last three arguments describe the viewer, who is the acting member unless they are given.
create function app.sees_resident(
    facility uuid, resident uuid,
    home uuid default app.facility_id(), staff boolean default app.is_staff(), linked uuid[] default app.linked_residents()
) returns boolean immutable language sql
    return facility = home and (staff or resident = any (linked));

-- A timed job removes a member whose access has ended. This holds from the instant itself.
create function app.has_access(member members, moment timestamptz default now()) returns boolean stable language sql
    return member.status <> 'removed' and coalesce(member.access_ends_at > moment, true);

create function app.member_sees_resident(viewer members, resident uuid) returns boolean stable language sql
    return viewer.status = 'active' and app.has_access(viewer) and app.sees_resident(
        (select facility_id from residents where id = resident), resident, viewer.facility_id,
        viewer.role in ('employee', 'admin'), array(select resident_id from resident_links where member_id = viewer.id));

-- The server turns this SQLSTATE into the API refusal of that name.
create function app.refuse(code text) returns void language plpgsql as $$
begin
    raise exception using errcode = 'CH001', message = code;
end $$;

-- The same for one rule. A plain "if" is quicker, for what every request runs.
create function app.refuse_if(code text, broken boolean) returns void language sql
    return case when broken then app.refuse(code) end;

-- For a trigger whose condition is the whole rule. Its argument is the refusal.
create function internal.refuse() returns trigger language plpgsql as $$
begin
    perform app.refuse(tg_argv[0]);
end $$;

-- Before a write to a resident's record: 404 if the resident is hidden, 403 unless allowed, 409 if archived.
create function app.check_writable(resident uuid, allowed boolean, saved_at timestamptz default 'infinity')
returns void language plpgsql as $$
declare
    archived timestamptz;
begin
    select archived_at into archived from residents where id = resident and app.sees_resident(facility_id, id);
    if not found then
        perform app.refuse('not_found');
    elsif allowed is not true then
        perform app.refuse('not_allowed');
    elsif archived <= saved_at then
        perform app.refuse('resident_archived');
    end if;
end $$;

-- After a restore, a home is closed to all but its admins. In PL/pgSQL, which keeps its plan from one request to the next.
create function internal.is_shut_out(facility uuid, role text) returns boolean stable language plpgsql as $$
begin
    return role <> 'admin' and exists (select from facilities where id = facility and closed_at is not null);
end $$;

-- Drops to the restricted role as this member until the transaction ends.
create function internal.become(actor members) returns void language plpgsql as $$
declare
    admitted constant boolean := app.has_access(actor) and not internal.is_shut_out(actor.facility_id, actor.role);
    consented constant boolean := admitted and actor.status = 'active' and actor.consent_at is not null;
    linked text;
    health text;
    -- Assignments skip the executor, which makes them several times cheaper than PERFORM.
    ignored text;
begin
    if consented and actor.role in ('resident', 'relative') then
        select array_agg(resident_id), array_agg(resident_id) filter (where w.member_id is null) into linked, health
        from resident_links left join withheld_health_notes w using (member_id, resident_id) where member_id = actor.id;
    end if;
    ignored := set_config('app.member_id', case when admitted then actor.id::text else '' end, true);
    ignored := set_config('app.facility_id', case when consented then actor.facility_id::text else '' end, true);
    ignored := set_config('app.role', case when consented then actor.role::text else '' end, true);
    ignored := set_config('app.linked_residents', coalesce(linked, ''), true);
    ignored := set_config('app.health_note_residents', coalesce(health, ''), true);
    -- Below a function that runs as the owner the role cannot be set, even to what it is.
    if current_setting('role') <> 'carehome_member' then
        ignored := set_config('role', 'carehome_member', true);
    end if;
end $$;

-- Lets an admin read what one member of a resident's family reads, and write nothing, until the transaction ends.
create function app.read_as(member uuid, resident uuid) returns void language plpgsql security definer as $$
declare
    viewer members;
begin
    perform app.refuse_if('not_found', not exists (select from residents where id = resident and app.sees_resident(facility_id, id)));
    perform app.refuse_if('not_allowed', not app.is_admin());
    select * into viewer from members m where id = member and role in ('relative', 'resident') and app.member_sees_resident(m, resident);
    perform app.refuse_if('not_a_reader', not found);
    perform internal.become(viewer);
    perform set_config('transaction_read_only', 'on', true);
end $$;

-- Opens every request. It reads the session and the role afresh, so a removal or a change takes effect at once.
create function internal.act_as(subject text, session uuid, access text) returns void language plpgsql as $$
declare
    actor members;
    ignored text;
begin
    select m.* into actor from sessions s join members m on m.id = s.member_id
    where s.id = session and m.auth_subject = subject and app.has_access(m);
    if not found then
        perform app.refuse('signed_out');
    elsif access <> 'signed_in' and actor.consent_at is null then
        perform app.refuse('consent_required');
    elsif access = 'admin' and actor.role <> 'admin' or access = 'staff' and actor.role not in ('employee', 'admin') then
        perform app.refuse('not_allowed');
    end if;
    ignored := set_config('app.session_id', session::text, true);
    ignored := internal.become(actor);
    if app.member_id() is null then
        perform app.refuse('home_closed');
    end if;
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
