alter table media alter facility_id set default app.facility_id(), alter uploader_id set default app.member_id();
-- Each area adds a policy that shows a file to those who see what it hangs on.
create policy own_upload on media using (
    facility_id = (select app.facility_id()) and uploader_id = (select app.member_id()) and not attached
);
grant select, insert (client_id, purpose, resident_id, size), update (size, status, content_type, duration_s, started_at)
    on media to carehome_member;

create function internal.check_upload() returns trigger language plpgsql as $$
begin
    if old.status = 'ready' then
        perform app.refuse('already_confirmed');
    elsif new.status = 'failed' then
        return new;
    elsif new.purpose = 'diary' then
        perform app.check_diary_upload(new.resident_id);
    elsif new.resident_id is not null then
        perform app.check_writable(new.resident_id, new.purpose = 'avatar' or app.may_contribute());
    elsif new.purpose <> 'avatar' or app.facility_id() is null then
        perform app.refuse('not_allowed');
    end if;
    return new;
end $$;
create trigger check_upload before insert or update on media
    for each row when (current_user = 'carehome_member') execute function internal.check_upload();

-- The daily limit, as in contract/limits.ts. A row counts once however often it is tried, and not once it is deleted.
create function internal.check_allowance() returns trigger language plpgsql security definer as $$
begin
    perform pg_advisory_xact_lock(hashtext('uploads'), hashtext(new.uploader_id::text));
    -- What a wrong clock has dated in the future would otherwise count until then.
    perform app.refuse_if('upload_limit', count(*) > 1000 or sum(size) > 2048::bigint * 1024 * 1024) from media
    where uploader_id = new.uploader_id and started_at between now() - interval '24 hours' and now() + interval '1 hour';
    return null;
end $$;
create trigger check_allowance after insert or update of size, started_at on media
    for each row when (current_user = 'carehome_member') execute function internal.check_allowance();

-- Before a file is hung on something. Null stands for no file.
create function app.check_attachment(attaching uuid, wanted media_purpose) returns void language plpgsql as $$
begin
    if attaching is null then
        return;
    elsif not exists (
        select from media where key = attaching and purpose = wanted and status = 'ready' and uploader_id = app.member_id()
    ) then
        perform app.refuse('photo_not_ready');
    end if;
end $$;

create function internal.queue_removal() returns trigger language plpgsql security definer as $$
begin
    insert into media_removals values (old.key) on conflict do nothing;
    return null;
end $$;
create trigger queue_removal after delete on media for each row execute function internal.queue_removal();

-- Members' own photos

create policy on_member on media for select using (
    purpose = 'avatar' and exists (select from members where avatar_key = media.key)
);

create function internal.check_avatar() returns trigger language plpgsql as $$
begin
    perform app.check_attachment(nullif(new.avatar_key, old.avatar_key), 'avatar');
    return new;
end $$;
-- Triggers fire in the order of their names, so this follows the check of who may write.
create trigger check_photo before update of avatar_key on members
    for each row when (current_user = 'carehome_member') execute function internal.check_avatar();

create function internal.replace_avatar() returns trigger language plpgsql security definer as $$
begin
    update media set attached = true where key = new.avatar_key;
    delete from media where key = old.avatar_key;
    return null;
end $$;
create trigger replace_avatar after update of avatar_key on members
    for each row when (new.avatar_key is distinct from old.avatar_key) execute function internal.replace_avatar();
