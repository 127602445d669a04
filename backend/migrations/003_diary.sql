create type diary_category as enum ('mood', 'meal', 'activity', 'health_note', 'other');

create table diary_entries (
    id uuid primary key default gen_random_uuid(),
    facility_id uuid not null default app.facility_id(),
    resident_id uuid not null,
    author_id uuid not null default app.member_id(),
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
    -- An update passes these three to the triggers, which clear them: family may read this row, but not a reason.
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
    member_id uuid not null default app.member_id() references members,
    resident_id uuid not null references residents,
    read_until timestamptz(3) not null,
    primary key (member_id, resident_id)
);

create type comment_target as enum ('diary', 'post');

create table comments (
    id uuid primary key default gen_random_uuid(),
    facility_id uuid not null default app.facility_id(),
    target_type comment_target not null,
    target_id uuid not null,
    author_id uuid not null default app.member_id(),
    client_id text,
    -- Null once its author's data is erased.
    text text check (char_length(text) between 1 and 500),
    created_at timestamptz not null default now(),
    unique (author_id, client_id),
    foreign key (facility_id, author_id) references members (facility_id, id)
);
create index comments_by_target on comments (target_id, created_at, id);

alter table diary_entries enable row level security;
alter table diary_versions enable row level security;
alter table diary_reads enable row level security;
alter table comments enable row level security;

-- The policy decides only what is visible. Triggers refuse changes, so that "hidden", "forbidden" and "too late"
-- can be told apart; column grants keep the author, the resident and the time of receipt out of reach.
create policy visible on diary_entries using (
    facility_id = (select app.facility_id()) and (
        (select app.is_staff())
        or not staff_only
            and resident_id = any ((select app.linked_residents())::uuid[])
            and (category <> 'health_note' or resident_id = any ((select app.health_note_residents())::uuid[]))
    )
);
grant select,
    insert (resident_id, client_id, category, text, search_text, photo_key, photo_due_from, staff_only, occurred_at,
        time_uncertain, saved_at),
    update (category, text, search_text, photo_key, photo_due_from, staff_only, withdrawn_at, based_on_version,
        change_reason, refile_to)
    on diary_entries to carehome_member;

create policy staff on diary_versions using (facility_id = (select app.facility_id()) and (select app.is_staff()));
grant select on diary_versions to carehome_member;

create policy own on diary_reads
    using (member_id = (select app.member_id()))
    with check (member_id = (select app.member_id()) and exists (select from residents where id = resident_id));
grant select, insert (resident_id, read_until), update (read_until) on diary_reads to carehome_member;

-- Without the offset, the planner may hash every entry that the member can see instead of looking up one.
create policy on_entry on comments using (
    target_type = 'diary' and exists (
        select from diary_entries where id = target_id and (withdrawn_at is null or (select app.is_staff())) offset 0
    )
);
grant select, insert (target_type, target_id, client_id, text) on comments to carehome_member;

-- '24 hours' is elapsed time; '1 day' would be 23 or 25 hours across a clock change.
create function app.editable_until(created_at timestamptz, first_received_at timestamptz) returns timestamptz
    stable language sql
    return coalesce(first_received_at, created_at) + interval '24 hours';

create function internal.check_new_entry() returns trigger language plpgsql as $$
begin
    -- A note saved before the archiving still goes in, and so does one whose clock cannot tell.
    perform app.check_writable(
        new.resident_id, app.is_staff(), case when new.time_uncertain then '-infinity' else new.saved_at end);
    return new;
end $$;
create trigger check_new before insert on diary_entries
    for each row when (current_user = 'carehome_member') execute function internal.check_new_entry();

-- Returning the old row makes the update succeed without changing anything.
create function internal.check_entry_change() returns trigger language plpgsql as $$
declare
    withdrawing constant boolean := new.withdrawn_at is distinct from old.withdrawn_at;
    same_words constant boolean := not withdrawing
        and (new.category, new.text, new.staff_only) is not distinct from (old.category, old.text, old.staff_only);
    unchanged constant boolean := same_words
        and (new.photo_key, new.photo_due_from) is not distinct from (old.photo_key, old.photo_due_from);
    own constant boolean := old.author_id = app.member_id();
    window_open constant boolean := now() < app.editable_until(old.created_at, old.first_received_at);
    last_change_mine constant boolean := exists (
        select from diary_versions where entry_id = old.id and version = old.version - 1 and ended_by = app.member_id());
begin
    if not (app.is_admin() or app.is_staff() and own) then
        perform app.refuse('not_allowed');
    elsif old.withdrawn_at is not null then
        if last_change_mine and withdrawing and new.withdrawn_at is not null then
            return old;
        end if;
        perform app.refuse('entry_withdrawn');
    elsif unchanged and last_change_mine and new.based_on_version = old.version - 1 then
        return old;
    elsif same_words and old.photo_due_from = app.member_id() and new.photo_due_from is null
        and old.photo_key is null and num_nonnulls(new.based_on_version, new.change_reason, new.refile_to) = 0 then
        new.search_text := old.search_text;
        return new;
    elsif not window_open and not app.is_admin() then
        perform app.refuse('edit_window_closed');
    elsif new.based_on_version <> old.version then
        perform app.refuse('version_conflict');
    elsif unchanged then
        return old;
    elsif new.change_reason is null and (withdrawing or not own or not window_open) then
        perform app.refuse('reason_required');
    elsif new.refile_to = old.resident_id then
        perform app.refuse('same_resident');
    end if;

    perform app.check_writable(old.resident_id, true);
    if new.refile_to is not null then
        perform app.check_writable(new.refile_to, withdrawing);
    end if;
    new.version := old.version + 1;
    return new;
end $$;
-- Triggers fire in the order of their names.
create trigger check_change before update on diary_entries
    for each row when (current_user = 'carehome_member') execute function internal.check_entry_change();

create function internal.keep_version() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
    insert into diary_versions (entry_id, version, facility_id, category, text, photo_key, staff_only, ended_as, ended_by, reason)
    values (
        old.id, old.version, old.facility_id, old.category, old.text, old.photo_key, old.staff_only,
        case when new.refile_to is not null then 'refiled' when new.withdrawn_at is not null then 'withdrawn' else 'edited' end,
        app.member_id(), new.change_reason);

    if new.refile_to is not null then
        insert into diary_entries (
            facility_id, resident_id, author_id, category, text, search_text, photo_key, photo_due_from, staff_only,
            occurred_at, time_uncertain, saved_at, edited_at, refiled_from, first_received_at)
        values (
            old.facility_id, new.refile_to, old.author_id, old.category, old.text, old.search_text, old.photo_key,
            old.photo_due_from, old.staff_only, old.occurred_at, old.time_uncertain, old.saved_at, old.edited_at, old.id,
            coalesce(old.first_received_at, old.created_at));
    end if;

    if new.withdrawn_at is null then
        new.edited_at := now();
    else
        new.withdrawn_at := now();
        new.category := old.category;
        new.staff_only := old.staff_only;
        new.text := null;
        new.search_text := null;
        new.photo_key := null;
        new.photo_due_from := null;
    end if;
    new.based_on_version := null;
    new.change_reason := null;
    new.refile_to := null;
    return new;
end $$;
create trigger keep_version before update on diary_entries
    for each row when (new.version > old.version) execute function internal.keep_version();

create function internal.announce_entry() returns trigger language plpgsql as $$
begin
    perform app.emit(
        case when tg_op = 'INSERT' then 'diary.created' when new.withdrawn_at is null then 'diary.updated' else 'diary.withdrawn' end,
        'diary_entries', new.facility_id, new.id, new.resident_id);
    -- Those who could read it until now are sent no event about it, yet must drop their copy.
    if not old.staff_only and (new.staff_only or new.category = 'health_note' and old.category <> 'health_note') then
        perform app.emit('resident.changed', 'residents', new.facility_id, new.resident_id, new.resident_id);
    end if;
    return null;
end $$;
create trigger announce_new after insert on diary_entries for each row execute function internal.announce_entry();
create trigger announce_change after update on diary_entries
    for each row when (new.version <> old.version or new.photo_due_from is distinct from old.photo_due_from)
    execute function internal.announce_entry();

-- Every version of an entry, the current one included, with the change that made it. Staff only.
create view diary_history with (security_invoker) as
select
    e.id as entry_id,
    shown.version,
    coalesce(made.ended_as, 'written') as change,
    coalesce(made.ended_by, e.author_id) as changed_by,
    (select display_name from members where id = coalesce(made.ended_by, e.author_id)) as changed_by_name,
    coalesce(made.ended_at, e.created_at) as changed_at,
    made.reason,
    shown.category,
    coalesce(shown.text, made.text) as text,
    case when shown.text is null then made.photo_key else shown.photo_key end as photo_key,
    shown.staff_only
from diary_entries e
cross join lateral (
    select version, category, text, photo_key, staff_only from diary_versions where entry_id = e.id
    union all
    select e.version, e.category, e.text, e.photo_key, e.staff_only
) shown
left join lateral (
    select * from diary_versions where entry_id = e.id and version = shown.version - 1
    union all
    select * from diary_versions where entry_id = e.refiled_from and ended_as = 'refiled' and shown.version = 1
) made on true
where (select app.is_staff());
grant select on diary_history to carehome_member;

create function internal.check_entry_comment() returns trigger language plpgsql as $$
declare
    entry diary_entries;
begin
    select * into entry from diary_entries where id = new.target_id;
    perform app.check_writable(entry.resident_id, app.may_contribute());
    if entry.withdrawn_at is not null then
        perform app.refuse('entry_withdrawn');
    end if;
    return new;
end $$;
create trigger check_on_entry before insert on comments
    for each row when (new.target_type = 'diary' and current_user = 'carehome_member')
    execute function internal.check_entry_comment();

create function internal.announce_comment() returns trigger language plpgsql as $$
begin
    perform app.emit(
        'comment.created', 'comments', new.facility_id, new.id,
        (select resident_id from diary_entries where id = new.target_id), new.target_id);
    return null;
end $$;
create trigger announce after insert on comments for each row execute function internal.announce_comment();
