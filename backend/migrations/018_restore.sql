-- A restore closes a home until an admin reopens it. restored_from is the time of the backup, and stays.
alter table facilities add closed_at timestamptz(3), add restored_from timestamptz(3);

-- How many rows a table should hold: the sum of its changes here. A migration that deletes rows adds a negative change.
create table row_counts (name text not null, change bigint not null);

-- The warnings that stand and that an admin has been mailed.
create table mailed_warnings (
    member_id uuid not null references members,
    warning text not null,
    primary key (member_id, warning)
);
