-- Mail that has not gone out yet. A row leaves once it is sent, given up or no longer wanted.
create table waiting_mails (
    id uuid primary key default gen_random_uuid(),
    recipient text not null,
    -- The whole mail, encrypted with a key that comes from the server's secret.
    sealed text not null,
    is_code boolean not null,
    invite_id uuid references invites on delete cascade,
    queued_at timestamptz not null default clock_timestamp(),
    expires_at timestamptz not null,
    failures integer not null default 0,
    due_at timestamptz not null,
    -- When a server began to send it. The others leave it alone for a while.
    taken_at timestamptz
);
create index on waiting_mails (invite_id);

-- One row: how mail has been going, for all servers together.
create table mail_flow (
    only_row boolean primary key default true check (only_row),
    tried_at timestamptz[] not null default '{}',
    last_try_failed boolean not null default false,
    lost_at timestamptz
);
insert into mail_flow default values;

-- An invite counts as failed until its mail is queued, so a crash in between claims nothing. Null where nobody knows.
create domain invite_mail as text collate "C" constraint known check (value in ('sent', 'waiting', 'failed'));
alter table invites add column mail invite_mail;
alter table invites alter mail set default 'failed';

-- One row: what the clock last read, since when it has run without a jump, and what time it is if no jump is believed.
create table clock (
    only_row boolean primary key default true check (only_row),
    read_at timestamptz not null,
    steady_since timestamptz not null,
    believed timestamptz not null
);
-- The jobs tell when this database was last served.
insert into clock (read_at, steady_since, believed) select now(), now(), least(now(), min(due_at)) from job_runs;

alter table job_runs add column started_at timestamptz;
-- No job waits this long, so a wrong clock has stalled these.
update job_runs set due_at = now() where due_at > now() + interval '25 hours';
