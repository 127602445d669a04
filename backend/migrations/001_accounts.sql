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
    facility_id uuid not null references facilities,
    created_by uuid references members,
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
    facility_id uuid not null,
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
    facility_id uuid not null references facilities,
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

-- Events that wait to be published after their commit.
create unlogged table pending_events (id bigint generated always as identity, payload text not null);
