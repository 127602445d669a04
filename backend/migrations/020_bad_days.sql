-- A restore closes a home until an admin reopens it. restored_from is the time of the backup, and stays.
alter table facilities add closed_at timestamptz(3), add restored_from timestamptz(3);

-- How many rows a table should hold: the sum of its changes here. A migration that deletes rows adds a negative change.
create table row_counts (name text not null, change bigint not null);
insert into row_counts
select 'diary_entries', count(*) from diary_entries
union all select 'diary_versions', count(*) from diary_versions
union all select 'audit_log', count(*) from audit_log
union all select 'comments', count(*) from comments
union all select 'photos', count(*) from photos
union all select 'video_messages', count(*) from video_messages
union all select 'posts', count(*) from posts
union all select 'media', count(*) from media
union all select 'members', count(*) from members
union all select 'member_addresses', count(*) from member_addresses
union all select 'residents', count(*) from residents
union all select 'resident_links', count(*) from resident_links;

-- The warnings that stand and that an admin has been mailed.
create table mailed_warnings (
    member_id uuid not null references members,
    warning text not null,
    primary key (member_id, warning)
);
