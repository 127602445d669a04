create type media_purpose as enum ('photo', 'video', 'diary', 'avatar');
create type upload_status as enum ('uploading', 'ready', 'failed');

create table media (
    key uuid primary key default gen_random_uuid(),
    facility_id uuid not null default app.facility_id(),
    uploader_id uuid not null default app.member_id(),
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

alter table media enable row level security;
alter table media_removals enable row level security;

create policy own_upload on media using (
    facility_id = (select app.facility_id()) and uploader_id = (select app.member_id()) and not attached
);
-- Each subquery runs under the policies of its own table, so a file is visible exactly when what it hangs on is.
create policy on_entry on media for select using (
    purpose = 'diary' and (
        exists (select from diary_entries where photo_key = media.key)
        or exists (select from diary_versions where photo_key = media.key)
    )
);
create policy on_member on media for select using (
    purpose = 'avatar' and exists (select from members where avatar_key = media.key)
);
grant select, insert (client_id, purpose, resident_id, size), update (size, status, content_type, duration_s, started_at)
    on media to carehome_member;

create function internal.check_upload() returns trigger language plpgsql as $$
declare
    allowed constant boolean := case new.purpose
        when 'avatar' then app.facility_id() is not null
        when 'diary' then app.is_staff()
        else app.may_contribute() end;
begin
    if old.status = 'ready' then
        perform app.refuse('already_confirmed');
    elsif new.status = 'failed' then
        return new;
    elsif new.resident_id is not null then
        -- A diary photo may belong to a note that was saved before its resident was archived.
        perform app.check_writable(
            new.resident_id, allowed, case new.purpose when 'diary' then '-infinity' else 'infinity' end::timestamptz);
    elsif not allowed then
        perform app.refuse('not_allowed');
    end if;
    return new;
end $$;
create trigger check_upload before insert or update on media
    for each row when (current_user = 'carehome_member') execute function internal.check_upload();

-- Arguments: the column that holds the key, and the purpose that the file must have.
create function internal.check_attachment() returns trigger language plpgsql as $$
declare
    attaching constant uuid := to_jsonb(new) ->> tg_argv[0];
begin
    if not exists (
        select from media
        where key = attaching and purpose = tg_argv[1]::media_purpose and status = 'ready' and uploader_id = app.member_id()
    ) then
        perform app.refuse('photo_not_ready');
    end if;
    return new;
end $$;
-- Named to fire after the checks of who may write. A refiled copy is written by the owner, and so keeps its photo.
create trigger check_photo_new before insert on diary_entries
    for each row when (new.photo_key is not null and current_user = 'carehome_member')
    execute function internal.check_attachment('photo_key', 'diary');
create trigger check_photo_change before update of photo_key on diary_entries
    for each row when (new.photo_key is not null and new.photo_key is distinct from old.photo_key and current_user = 'carehome_member')
    execute function internal.check_attachment('photo_key', 'diary');
create trigger check_photo before update of avatar_key on members
    for each row when (new.avatar_key is not null and new.avatar_key is distinct from old.avatar_key and current_user = 'carehome_member')
    execute function internal.check_attachment('avatar_key', 'avatar');

create function internal.attach_entry_photo() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
    update media set attached = true where key = new.photo_key and not attached;
    return null;
end $$;
create trigger attach_photo after insert or update of photo_key on diary_entries
    for each row when (new.photo_key is not null) execute function internal.attach_entry_photo();

create function internal.replace_avatar() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
    update media set attached = true where key = new.avatar_key;
    delete from media where key = old.avatar_key;
    return null;
end $$;
create trigger replace_avatar after update of avatar_key on members
    for each row when (new.avatar_key is distinct from old.avatar_key) execute function internal.replace_avatar();

create function internal.queue_removal() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
    insert into media_removals values (old.key) on conflict do nothing;
    return null;
end $$;
create trigger queue_removal after delete on media for each row execute function internal.queue_removal();
