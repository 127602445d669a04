create type report_target as enum ('diary', 'comment', 'photo', 'video', 'post');
create type report_state as enum ('open', 'resolved');
create type report_outcome as enum ('dismissed', 'hidden', 'deleted');

-- A report holds no copy of its item, and outlives it.
create table reports (
    id uuid primary key default gen_random_uuid(),
    facility_id uuid not null,
    target_type report_target not null,
    target_id uuid not null,
    reporter_id uuid not null,
    client_id text,
    -- Null once its reporter's data is erased.
    reason text check (char_length(reason) between 1 and 500),
    created_at timestamptz not null default now(),
    state report_state not null default 'open',
    outcome report_outcome,
    resolved_by uuid references members,
    resolved_at timestamptz(3),
    check ((state = 'open') = (outcome is null)),
    unique (reporter_id, client_id),
    foreign key (facility_id, reporter_id) references members (facility_id, id)
);
create index reports_queue on reports (facility_id, created_at, id) where state = 'open';
create index reports_by_target on reports (target_id) where state = 'open';
