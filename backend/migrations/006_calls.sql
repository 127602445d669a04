create type call_state as enum ('scheduled', 'live', 'ended', 'cancelled');

create table calls (
    id uuid primary key default gen_random_uuid(),
    facility_id uuid not null,
    resident_id uuid not null,
    created_by uuid not null,
    client_id text,
    starts_at timestamptz(3) not null,
    duration_min integer not null check (duration_min between 15 and 60),
    invitee_ids uuid[] not null default '{}' check (cardinality(invitee_ids) <= 7),
    at_once boolean not null default false,
    session_id text,
    state call_state not null default 'scheduled',
    created_at timestamptz(3) not null default now(),
    unique (created_by, client_id),
    foreign key (facility_id, resident_id) references residents (facility_id, id),
    foreign key (facility_id, created_by) references members (facility_id, id)
);
create index calls_by_time on calls (resident_id, starts_at, id);
create index calls_upcoming on calls (facility_id, starts_at, id) where state in ('scheduled', 'live');

-- Who is in a call right now. Nothing of it is kept once they leave.
create table call_seats (
    id uuid primary key default gen_random_uuid(),
    call_id uuid not null references calls on delete cascade,
    member_id uuid not null references members,
    session_id uuid not null references sessions on delete cascade,
    -- The socket that holds the seat. Its server renews seen_at for as long as it is open.
    connection_id uuid not null,
    seen_at timestamptz not null default now(),
    camera boolean not null,
    microphone boolean not null,
    joined_at timestamptz not null default clock_timestamp(),
    unique (call_id, member_id)
);
