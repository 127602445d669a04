create type deletion_state as enum ('pending', 'done', 'rejected');

create table deletion_requests (
    id uuid primary key default gen_random_uuid(),
    facility_id uuid not null,
    member_id uuid not null,
    requested_at timestamptz(3) not null default now(),
    state deletion_state not null default 'pending',
    handled_by uuid references members,
    handled_at timestamptz(3),
    -- Why it was rejected. Null again once the member is erased.
    reason text check (char_length(reason) between 1 and 500),
    foreign key (facility_id, member_id) references members (facility_id, id)
);
create unique index deletion_pending on deletion_requests (member_id) where state = 'pending';
create index deletion_by_member on deletion_requests (member_id, requested_at, id);
create index deletion_by_state on deletion_requests (facility_id, state, requested_at, id);

-- Addresses that a member has given up, while a mail file may still name them. Each leaves only after its files have.
create table mail_removals (
    email text not null,
    member_id uuid not null references members,
    due_at timestamptz not null,
    primary key (member_id, email)
);
