-- Photos and video messages. Members insert neither: an upload makes its record, and keeps the record's status.
create policy visible on photos using (
    app.sees_resident(facility_id, resident_id)
    and (status = 'ready' or uploader_id = (select app.member_id()))
    and (not hidden or (select app.is_admin()))
);
grant select, delete, update (caption, hidden) on photos to carehome_member;

create policy visible on video_messages using (
    app.sees_resident(facility_id, resident_id)
    and (status = 'ready' or sender_id = (select app.member_id()))
    and (not hidden or (select app.is_admin()))
);
grant select, delete, update (seen_by, hidden) on video_messages to carehome_member;

create policy on_record on media for select using (
    purpose = 'photo' and exists (select from photos where media_key = media.key)
    or purpose = 'video' and exists (select from video_messages where media_key = media.key)
);

-- An item takes its place in the list when it becomes ready, so that a slow upload does not arrive among older ones.
create function internal.follow_upload() returns trigger language plpgsql security definer as $$
declare
    item uuid;
begin
    if new.purpose = 'photo' then
        insert into photos (facility_id, resident_id, uploader_id, media_key, status)
        values (new.facility_id, new.resident_id, new.uploader_id, new.key, new.status)
        on conflict (media_key) do update set status = new.status, created_at = now()
        returning id into item;
    else
        insert into video_messages (facility_id, resident_id, sender_id, media_key, status, content_type, duration_s)
        values (new.facility_id, new.resident_id, new.uploader_id, new.key, new.status, new.content_type, new.duration_s)
        on conflict (media_key) do update
            set status = new.status, content_type = new.content_type, duration_s = new.duration_s, created_at = now()
        returning id into item;
    end if;

    if new.status = 'ready' then
        update media set attached = true where key = new.key;
        perform internal.emit(
            case new.purpose when 'photo' then 'photo.created' else 'message.created' end,
            case new.purpose when 'photo' then 'photos' else 'video_messages' end::name,
            new.facility_id, item, new.resident_id);
    end if;
    return null;
end $$;
create trigger follow_upload after insert or update of status on media
    for each row when (new.purpose in ('photo', 'video')) execute function internal.follow_upload();

create trigger check_caption before update of caption on photos
    for each row when (current_user = 'carehome_member' and new.caption is distinct from old.caption and old.status = 'ready')
    execute function internal.refuse('already_confirmed');

-- A member adds only themselves, once, and not to their own message.
create trigger check_seen before update of seen_by on video_messages for each row when (
    current_user = 'carehome_member'
    and (new.seen_by <> old.seen_by || app.member_id() or app.member_id() = any (old.seen_by || old.sender_id))
) execute function internal.refuse('not_allowed');

create trigger check_hiding before update of hidden on photos
    for each row when (current_user = 'carehome_member' and not app.is_admin()) execute function internal.refuse('not_allowed');
create trigger check_hiding before update of hidden on video_messages
    for each row when (current_user = 'carehome_member' and not app.is_admin()) execute function internal.refuse('not_allowed');

-- Argument: the column that names the member who sent the item. Admins moderate an archived resident's record too.
create function internal.check_item_deletion() returns trigger language plpgsql as $$
begin
    if old.status = 'ready' and not app.is_admin() then
        perform app.check_writable(
            old.resident_id, app.may_contribute() and (to_jsonb(old) ->> tg_argv[0])::uuid = app.member_id());
    end if;
    return old;
end $$;
create trigger check_deletion before delete on photos
    for each row when (current_user = 'carehome_member') execute function internal.check_item_deletion('uploader_id');
create trigger check_deletion before delete on video_messages
    for each row when (current_user = 'carehome_member') execute function internal.check_item_deletion('sender_id');

-- Those who could see the item until now can be sent no event about it, so the event names its resident.
create function internal.item_hidden_or_deleted() returns trigger language plpgsql security definer as $$
begin
    if tg_op = 'DELETE' then
        delete from media where key = old.media_key;
    end if;
    if old.status = 'ready' then
        perform internal.emit('resident.changed', 'residents', old.facility_id, old.resident_id, old.resident_id);
    end if;
    return null;
end $$;
create trigger hidden_or_deleted after delete or update of hidden on photos
    for each row execute function internal.item_hidden_or_deleted();
create trigger hidden_or_deleted after delete or update of hidden on video_messages
    for each row execute function internal.item_hidden_or_deleted();
