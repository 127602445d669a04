create type diary_category as enum ('mood', 'meal', 'activity', 'health_note', 'other');

create table diary_entries (
    id uuid primary key default gen_random_uuid(),
    facility_id uuid not null,
    resident_id uuid not null,
    author_id uuid not null,
    client_id text,
    category diary_category not null,
    text text check (char_length(text) between 1 and 2000),
    -- The text without case or accents. The server folds it, since lower() depends on the database's locale.
    search_text text,
    photo_key uuid,
    -- The member who declared a photo that has not arrived yet.
    photo_due_from uuid,
    staff_only boolean not null default false,
    occurred_at timestamptz(3) not null default now(),
    time_uncertain boolean not null default false,
    saved_at timestamptz(3) not null default now(),
    created_at timestamptz(3) not null default now(),
    edited_at timestamptz(3),
    withdrawn_at timestamptz(3),
    version integer not null default 1,
    -- On the copy of an entry that was filed on the wrong resident: the original, and when its window opened.
    refiled_from uuid references diary_entries,
    first_received_at timestamptz(3),
    based_on_version integer,
    change_reason text,
    refile_to uuid,
    constraint arguments_cleared check (num_nonnulls(based_on_version, change_reason, refile_to) = 0),
    constraint blank_once_withdrawn check (
        case when withdrawn_at is null then text is not null else num_nonnulls(text, search_text, photo_key) = 0 end
    ),
    unique (author_id, client_id),
    foreign key (facility_id, resident_id) references residents (facility_id, id),
    foreign key (facility_id, author_id) references members (facility_id, id)
);
create index diary_by_time on diary_entries (resident_id, occurred_at, id);
create index diary_by_category on diary_entries (resident_id, category, occurred_at, id);
create index diary_by_receipt on diary_entries (resident_id, created_at);
create unique index on diary_entries (refiled_from) where refiled_from is not null;

-- What an entry said before a change, and who made that change, when and why.
create table diary_versions (
    entry_id uuid not null references diary_entries,
    version integer not null,
    facility_id uuid not null references facilities,
    category diary_category not null,
    text text not null,
    photo_key uuid,
    staff_only boolean not null,
    ended_as text not null check (ended_as in ('edited', 'withdrawn', 'refiled')),
    ended_by uuid not null references members,
    ended_at timestamptz(3) not null default now(),
    reason text check (char_length(reason) between 1 and 500),
    primary key (entry_id, version)
);

create table diary_reads (
    member_id uuid not null references members,
    resident_id uuid not null references residents,
    read_until timestamptz(3) not null,
    primary key (member_id, resident_id)
);

create type comment_target as enum ('diary', 'post');

create table comments (
    id uuid primary key default gen_random_uuid(),
    facility_id uuid not null,
    target_type comment_target not null,
    target_id uuid not null,
    author_id uuid not null,
    client_id text,
    -- Null once its author's data is erased.
    text text check (char_length(text) between 1 and 500),
    created_at timestamptz not null default now(),
    unique (author_id, client_id),
    foreign key (facility_id, author_id) references members (facility_id, id)
);
create index comments_by_target on comments (target_id, created_at, id);
