create table photos (
    id uuid primary key default gen_random_uuid(),
    facility_id uuid not null,
    resident_id uuid not null,
    uploader_id uuid not null references members,
    media_key uuid not null unique references media on delete cascade,
    caption text check (char_length(caption) between 1 and 200),
    status upload_status not null,
    hidden boolean not null default false,
    created_at timestamptz(3) not null default now(),
    foreign key (facility_id, resident_id) references residents (facility_id, id)
);
create index photos_by_time on photos (resident_id, created_at, id);

create table video_messages (
    id uuid primary key default gen_random_uuid(),
    facility_id uuid not null,
    resident_id uuid not null,
    sender_id uuid not null references members,
    media_key uuid not null unique references media on delete cascade,
    status upload_status not null,
    content_type text,
    duration_s integer,
    seen_by uuid[] not null default '{}',
    hidden boolean not null default false,
    created_at timestamptz(3) not null default now(),
    foreign key (facility_id, resident_id) references residents (facility_id, id)
);
create index video_messages_by_time on video_messages (resident_id, created_at, id);
