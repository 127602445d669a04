create table posts (
    id uuid primary key default gen_random_uuid(),
    facility_id uuid not null,
    author_id uuid not null,
    client_id text,
    title text not null check (char_length(title) between 1 and 120),
    -- Cleaned by the server before it is stored.
    body_html text not null,
    -- The start of the body as plain text, for lists.
    excerpt text not null,
    pinned boolean not null default false,
    hidden boolean not null default false,
    created_at timestamptz(3) not null default now(),
    unique (author_id, client_id),
    foreign key (facility_id, author_id) references members (facility_id, id)
);
create index posts_by_rank on posts (facility_id, pinned, created_at, id);

alter table comments add column hidden boolean not null default false;
