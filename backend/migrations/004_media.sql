create type media_purpose as enum ('photo', 'video', 'diary', 'avatar');
create type upload_status as enum ('uploading', 'ready', 'failed');

create table media (
    key uuid primary key default gen_random_uuid(),
    facility_id uuid not null,
    uploader_id uuid not null,
    client_id text,
    purpose media_purpose not null,
    resident_id uuid,
    -- As declared by the uploader, whose PUT must bring exactly this many bytes.
    size integer not null check (size > 0),
    status upload_status not null default 'uploading',
    -- What the server found in the file.
    content_type text,
    duration_s integer,
    -- Once a file hangs on something, its uploader has no more right to it than anyone else.
    attached boolean not null default false,
    started_at timestamptz not null default now(),
    check (resident_id is not null or purpose in ('diary', 'avatar')),
    check (status = 'ready' or not attached),
    unique (uploader_id, client_id),
    foreign key (facility_id, uploader_id) references members (facility_id, id),
    foreign key (facility_id, resident_id) references residents (facility_id, id)
);
create index media_unattached on media (started_at) where not attached;

-- Files whose row is gone. A key leaves this queue only after its files have left the disk.
create table media_removals (key uuid primary key);

-- The care record's keys have no "on delete": a photo that any version shows cannot be deleted.
alter table diary_entries add foreign key (photo_key) references media;
alter table diary_versions add foreign key (photo_key) references media;
alter table members add foreign key (avatar_key) references media on delete set null;
create index on diary_entries (photo_key) where photo_key is not null;
create index on diary_versions (photo_key) where photo_key is not null;
create index on members (avatar_key) where avatar_key is not null;
