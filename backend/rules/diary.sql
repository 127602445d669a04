-- The care diary: who reads and writes an entry, the four ways to change one, its photo and its comments.
-- Members cannot update or delete an entry. Each change is a function here, which keeps what the entry said before.

-- What an entry says, as in contract/entryContent.ts. Each field is a column of diary_entries and of diary_versions.
create type app.entry_content as (category diary_category, text text, staff_only boolean, photo_key uuid);

create function app.content_of(entry_or_version jsonb) returns app.entry_content stable language sql
    return jsonb_populate_record(null::app.entry_content, entry_or_version);

-- Reading

-- Staff read every entry. For family, a staff-only entry counts no link, and a health note only the links that allow it.
create function app.sees_entry(
    entry diary_entries, home uuid default app.facility_id(), staff boolean default app.is_staff(),
    linked uuid[] default app.linked_residents(), with_health_notes uuid[] default app.health_note_residents()
) returns boolean immutable language sql
    return app.sees_resident(entry.facility_id, entry.resident_id, home, staff, case
        when entry.staff_only then '{}'
        when entry.category = 'health_note' then with_health_notes
        else linked end);
-- A search reads a whole diary, so the viewer is worked out once per statement, by (select …), and not once per row.
-- That holds only while both functions are inlined, for which each must use these arguments once.
create policy visible on diary_entries using ((withdrawn_at is null or (select app.is_staff())) and app.sees_entry(
    diary_entries, (select app.facility_id()), (select app.is_staff()), (select app.linked_residents()),
    (select app.health_note_residents())));
grant select on diary_entries to carehome_member;

-- The same entries, and for family also that one was withdrawn. A policy cannot blank a column, so this view reads with
-- its owner's rights. As a security barrier it would read a whole diary for each page.
create view app.diary as
select
    id, resident_id, text, staff_only, photo_key, photo_due_from, occurred_at, created_at, first_received_at, withdrawn_at, version,
    case when whole then category end as category,
    case when whole then author_id end as author_id,
    case when whole then client_id end as client_id,
    case when whole then edited_at end as edited_at,
    case when whole then refiled_from end as refiled_from,
    whole and time_uncertain as time_uncertain
from (select *, withdrawn_at is null or app.is_staff() as whole from diary_entries where app.sees_entry(
    diary_entries, (select app.facility_id()), (select app.is_staff()), (select app.linked_residents()),
    (select app.health_note_residents()))) seen;
grant select on app.diary to carehome_member;

-- How far each member has read.
alter table diary_reads alter member_id set default app.member_id();
create policy own on diary_reads
    using (member_id = (select app.member_id()))
    with check (member_id = (select app.member_id()) and exists (select from residents where id = resident_id));
grant select, insert (resident_id, read_until), update (read_until) on diary_reads to carehome_member;

-- "reader" is the member of the family whose view an admin exported.
create function app.log_export(resident uuid, details jsonb, reader uuid default null) returns void language plpgsql security definer as $$
begin
    perform app.refuse_if('not_found',
        not exists (select from residents where id = resident and app.sees_resident(facility_id, id)));
    perform internal.audit(app.facility_id(), 'diary_exported', reader, resident, details);
end $$;

-- Writing

-- The author and the time of receipt are not among these columns, so nobody can choose them.
alter table diary_entries alter facility_id set default app.facility_id(), alter author_id set default app.member_id();
grant insert (
    category, text, staff_only, photo_key,
    resident_id, client_id, search_text, photo_due_from, occurred_at, time_uncertain, saved_at
) on diary_entries to carehome_member;

create function internal.check_new_entry() returns trigger language plpgsql as $$
begin
    -- A note saved before the archiving still goes in, and so does one whose clock cannot tell.
    perform app.check_writable(
        new.resident_id, app.is_staff(), case when new.time_uncertain then '-infinity' else new.saved_at end);
    perform app.check_attachment(new.photo_key, 'diary');
    return new;
end $$;
create trigger check_new before insert on diary_entries
    for each row when (current_user = 'carehome_member') execute function internal.check_new_entry();

-- What the changes have in common

-- '24 hours' is elapsed time; '1 day' would be 23 or 25 hours across a clock change.
create function app.editable_until(created_at timestamptz, first_received_at timestamptz) returns timestamptz
    stable language sql
    return coalesce(first_received_at, created_at) + interval '24 hours';

create function internal.window_is_open(entry diary_entries) returns boolean stable language sql
    return now() < app.editable_until(entry.created_at, entry.first_received_at);

-- Locks an entry for a member of staff. Others get a 403 if they can see it, and a 404 if not.
create function internal.entry_for_staff(wanted uuid) returns diary_entries language plpgsql as $$
declare
    entry diary_entries;
begin
    select * into entry from diary_entries where id = wanted and app.sees_entry(diary_entries) for no key update;
    perform app.refuse_if('not_found', not found);
    perform app.refuse_if('not_allowed', not app.is_staff());
    return entry;
end $$;

-- Only its author or an admin changes an entry.
create function internal.entry_to_change(wanted uuid) returns diary_entries language plpgsql as $$
declare
    entry constant diary_entries := internal.entry_for_staff(wanted);
begin
    perform app.refuse_if('not_allowed', entry.author_id <> app.member_id() and not app.is_admin());
    return entry;
end $$;

create function internal.check_changeable(entry diary_entries) returns void language plpgsql as $$
begin
    perform app.refuse_if('entry_withdrawn', entry.withdrawn_at is not null);
    perform app.refuse_if('edit_window_closed', not (internal.window_is_open(entry) or app.is_admin()));
end $$;

-- A request whose answer was lost comes again, and must succeed without changing anything.
create function internal.last_changed_by_actor(entry diary_entries) returns boolean stable language sql
    return exists (
        select from diary_versions where entry_id = entry.id and version = entry.version - 1 and ended_by = app.member_id());

-- Moves what the entry says into diary_versions, and makes it say something else.
create function internal.replace_version(
    entry diary_entries, ended_as text, reason text, content app.entry_content, search text, due_from uuid,
    happened timestamptz
) returns diary_entries language sql
begin atomic
    insert into diary_versions select * from jsonb_populate_record(null::diary_versions, to_jsonb(entry) || jsonb_build_object(
        'entry_id', entry.id, 'ended_as', ended_as, 'ended_by', app.member_id(), 'ended_at', now(), 'reason', reason));
    update diary_entries set
        (category, text, staff_only, photo_key) = (select (content).*),
        search_text = search, photo_due_from = due_from, version = version + 1,
        occurred_at = happened, time_uncertain = time_uncertain and happened = occurred_at,
        edited_at = case when ended_as = 'edited' then now() else edited_at end,
        withdrawn_at = case when ended_as <> 'edited' then now() end
    where id = entry.id returning diary_entries;
end;

-- Editing

-- "changes" holds the fields to change, "search" the new text as search compares it, "photo_pending" whether a photo
-- will follow, and "corrected" when it really happened; what is left out or null stays as it is.
create function app.edit_entry(
    wanted uuid, based_on integer, changes jsonb, reason text default null, search text default null,
    photo_pending boolean default null, corrected timestamptz default null
) returns diary_entries language plpgsql security definer as $$
declare
    entry constant diary_entries := internal.entry_to_change(wanted);
    content constant app.entry_content := app.content_of(to_jsonb(entry) || changes);
    due_from constant uuid := case when photo_pending is null then entry.photo_due_from when photo_pending then app.member_id() end;
    happened constant timestamptz(3) := coalesce(corrected, entry.occurred_at);
    received constant timestamptz := coalesce(entry.first_received_at, entry.created_at);
    unchanged constant boolean := content is not distinct from app.content_of(to_jsonb(entry))
        and due_from is not distinct from entry.photo_due_from and happened = entry.occurred_at;
begin
    if unchanged and based_on = entry.version - 1 and entry.withdrawn_at is null and internal.last_changed_by_actor(entry) then
        return entry;
    end if;
    perform internal.check_changeable(entry);
    if based_on is distinct from entry.version then
        perform app.refuse('version_conflict');
    elsif unchanged then
        return entry;
    elsif reason is null and not (entry.author_id = app.member_id() and internal.window_is_open(entry)) then
        perform app.refuse('reason_required');
    end if;
    perform app.check_writable(entry.resident_id, true);
    perform app.refuse_if('time_impossible',
        happened <> entry.occurred_at and happened not between received - interval '400 days' and received);
    perform app.check_attachment(nullif(content.photo_key, entry.photo_key), 'diary');
    return internal.replace_version(entry, 'edited', reason, content, coalesce(search, entry.search_text), due_from, happened);
end $$;

-- Withdrawing

-- The row keeps only the fields that decide which of the family learn that there was an entry.
create function internal.withdraw(entry diary_entries, ended_as text, reason text) returns void language plpgsql as $$
declare
    remains app.entry_content;
begin
    perform internal.check_changeable(entry);
    perform app.refuse_if('reason_required', reason is null);
    perform app.check_writable(entry.resident_id, true);
    remains.category := entry.category;
    remains.staff_only := entry.staff_only;
    perform internal.replace_version(entry, ended_as, reason, remains, null, null, entry.occurred_at);
end $$;

create function app.withdraw_entry(wanted uuid, reason text) returns void language plpgsql security definer as $$
declare
    entry constant diary_entries := internal.entry_to_change(wanted);
begin
    if entry.withdrawn_at is null or not internal.last_changed_by_actor(entry) then
        perform internal.withdraw(entry, 'withdrawn', reason);
        perform internal.audit(entry.facility_id, 'entry_withdrawn', entry.author_id, entry.resident_id, jsonb_build_object('entry_id', wanted))
        where app.is_admin();
    end if;
end $$;

-- Refiling

-- Withdraws the entry and answers with its copy on the right resident, which keeps the author and the edit deadline.
create function app.refile_entry(wanted uuid, resident uuid, reason text) returns diary_entries language plpgsql security definer as $$
declare
    entry constant diary_entries := internal.entry_to_change(wanted);
    filed diary_entries;
begin
    select * into filed from diary_entries where refiled_from = wanted and resident_id = resident;
    if found and internal.last_changed_by_actor(entry) then
        return filed;
    end if;
    perform internal.check_changeable(entry);
    perform app.refuse_if('same_resident', resident = entry.resident_id);
    perform app.check_writable(entry.resident_id, true);
    perform app.check_writable(resident, true);

    insert into diary_entries select * from jsonb_populate_record(entry, jsonb_build_object(
        'id', gen_random_uuid(), 'resident_id', resident, 'client_id', null, 'version', 1, 'created_at', now(),
        'refiled_from', entry.id, 'first_received_at', coalesce(entry.first_received_at, entry.created_at)))
    returning * into filed;
    perform internal.withdraw(entry, 'refiled', reason);
    perform internal.audit(entry.facility_id, 'entry_refiled', entry.author_id, entry.resident_id,
        jsonb_build_object('entry_id', wanted, 'resident_ids', array[resident]));
    return filed;
end $$;

-- The photo

-- Delivers the photo that this member declared at Save, or gives it up with null. That is no edit, and is never too late.
create function app.deliver_photo(wanted uuid, photo uuid) returns diary_entries language plpgsql security definer as $$
declare
    entry diary_entries := internal.entry_for_staff(wanted);
begin
    -- The photo follows an entry that was refiled meanwhile.
    while entry.withdrawn_at is not null loop
        select * into entry from diary_entries where refiled_from = entry.id for no key update;
        perform app.refuse_if('entry_withdrawn', not found);
    end loop;

    if entry.photo_due_from = app.member_id() then
        perform internal.entry_to_change(entry.id);
        perform app.check_attachment(photo, 'diary');
        update diary_entries set photo_key = photo, photo_due_from = null where id = entry.id returning * into entry;
    elsif entry.photo_due_from is not null or entry.photo_key is distinct from photo then
        perform app.refuse('photo_not_expected');
    end if;
    return entry;
end $$;

-- Staff upload it, also for a note that was saved before its resident was archived.
create function app.check_diary_upload(resident uuid) returns void language plpgsql as $$
begin
    if resident is not null then
        perform app.check_writable(resident, app.is_staff(), '-infinity');
    elsif not app.is_staff() then
        perform app.refuse('not_allowed');
    end if;
end $$;

-- Each subquery runs under the policies of its own table, so a file is visible exactly when what it hangs on is.
create policy on_entry on media for select using (
    purpose = 'diary' and (
        exists (select from diary_entries where photo_key = media.key)
        or exists (select from diary_versions where photo_key = media.key)
    )
);

create function internal.attach_entry_photo() returns trigger language plpgsql security definer as $$
begin
    update media set attached = true where key = new.photo_key and not attached;
    return null;
end $$;
create trigger attach_photo after insert or update of photo_key on diary_entries
    for each row when (new.photo_key is not null) execute function internal.attach_entry_photo();

-- Comments

-- They are read with their entry, and by no more people than it had when they were written.
-- Without the offset, the planner may hash every entry that the member can see instead of looking up one.
create policy on_entry on comments using (
    target_type = 'diary' and exists (
        select from diary_entries e where id = target_id and (
            (select app.is_staff())
            or not comments.staff_only and (not health_note or e.resident_id = any (app.health_note_residents()))
        ) offset 0
    )
);

-- The writer passes the narrowing that they were shown, since the entry may have been shared while they typed.
create function internal.check_entry_comment() returns trigger language plpgsql as $$
declare
    entry app.diary;
begin
    select * into entry from app.diary where id = new.target_id;
    perform app.check_writable(entry.resident_id, app.may_contribute());
    perform app.refuse_if('entry_withdrawn', entry.withdrawn_at is not null);
    new.staff_only := new.staff_only or entry.staff_only;
    new.health_note := new.health_note or entry.category = 'health_note';
    return new;
end $$;
create trigger check_on_entry before insert on comments
    for each row when (new.target_type = 'diary' and current_user = 'carehome_member')
    execute function internal.check_entry_comment();

-- Events

create function internal.announce_entry() returns trigger language plpgsql security definer as $$
begin
    perform internal.emit(
        case when tg_op = 'INSERT' then 'diary.created' when new.withdrawn_at is null then 'diary.updated' else 'diary.withdrawn' end,
        'app.diary', new.facility_id, new.id, new.resident_id);
    -- Those who could read it until now are sent no event about it, yet must drop their copy.
    if not old.staff_only and (new.staff_only or new.category = 'health_note' and old.category <> 'health_note') then
        perform internal.emit('resident.changed', 'residents', new.facility_id, new.resident_id, new.resident_id);
    end if;
    return null;
end $$;
create trigger announce_new after insert on diary_entries for each row execute function internal.announce_entry();
create trigger announce_change after update on diary_entries
    for each row when (new.version <> old.version or new.photo_due_from is distinct from old.photo_due_from)
    execute function internal.announce_entry();
