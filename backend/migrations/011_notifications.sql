create type notification_type as enum ('diary_entry', 'video_message', 'call_reminder', 'pinned_post');

-- Every type is on until its member turns it off.
create table notification_mutes (
    member_id uuid not null references members,
    type notification_type not null,
    primary key (member_id, type)
);

-- A mail is queued with its cause, for everyone concerned. A server that reaches a member over a socket takes theirs
-- out again, so what is left when it falls due is for those connected to no server.
create table notification_mails (
    item_id uuid not null,
    member_id uuid not null references members,
    type notification_type not null,
    due_at timestamptz not null default now() + interval '10 seconds',
    primary key (item_id, member_id)
);

-- The calls whose reminder has gone out.
create table call_reminders (call_id uuid primary key references calls on delete cascade);
