-- An entry's past: what it said, for staff, and who could read it, for admins.

create policy staff on diary_versions using (facility_id = (select app.facility_id()) and (select app.is_staff()));
grant select on diary_versions to carehome_member;

-- Every version of an entry, the current one included, with the change that made it. Staff only.
-- A refiled entry's history begins with that of its original. Each filing numbers its own versions; "step" numbers them all.
create view app.diary_history with (security_invoker) as
select wanted.id as entry_id, history.*
from diary_entries wanted cross join lateral (
    with recursive filings as (
        select wanted as e, 0 as depth
        union all
        select original, depth + 1 from filings join diary_entries original on original.id = (e).refiled_from
    )
    select
        shown.version + (select coalesce(sum((e).version - 1), 0) from filings older where older.depth > filings.depth)::integer as step,
        shown.version,
        coalesce(made.ended_as, 'written') as change,
        changed_by,
        changer.*,
        changed_at,
        made.reason,
        case when made.ended_as = 'refiled' then (
            select json_build_object(
                'direction', case when shown.said is null then 'to' else 'from' end, 'entry_id', other.id,
                'resident_id', r.id, 'resident_name', r.name, 'room', r.room)
            from diary_entries other join residents r on r.id = other.resident_id
            where other.id = case when shown.said is null
                then (select id from diary_entries where refiled_from = (e).id) else (e).refiled_from end
        ) end as moved,
        (content ->> 'occurred_at')::timestamptz as occurred_at,
        fields.*
    from filings
    cross join lateral (
        select version, to_jsonb(v) as said from diary_versions v where entry_id = (e).id
        union all
        select (e).version, case when (e).withdrawn_at is null then to_jsonb(e) end where depth = 0
    ) shown
    left join lateral (
        select * from diary_versions where entry_id = (e).id and version = shown.version - 1
        union all
        select * from diary_versions where entry_id = (e).refiled_from and ended_as = 'refiled' and shown.version = 1
    ) made on true
    cross join lateral (
        select coalesce(made.ended_by, (e).author_id) as changed_by, coalesce(made.ended_at, (e).created_at) as changed_at,
            -- A withdrawal shows what it took away.
            coalesce(shown.said, to_jsonb(made)) as content
        offset 0
    ) change
    cross join lateral (
        select app.name_at(m, changed_at) as changed_by_name, app.name_since(m, changed_at) as changed_by_name_now
        from members m where id = changed_by offset 0
    ) changer
    cross join app.content_of(content) fields
) history
where (select app.is_staff());
grant select on app.diary_history to carehome_member;

-- Who had it

-- No read leaves a trace, so this is worked out from the versions and the log. In doubt it counts a member in.

-- Both ends count, each rounded outwards to the millisecond. Null is no end. A clock that was set back may have swapped them.
create function internal.span(since timestamptz, until timestamptz) returns tstzrange stable language sql
    return tstzrange(
        date_trunc('milliseconds', least(since, until)),
        case when until is not null then date_trunc('milliseconds', greatest(since, until) + interval '0.999 milliseconds') end, '[]');

create function internal.shared_spans(entry diary_entries) returns table (span tstzrange, health_note boolean) stable language sql
begin atomic
    select
        internal.span(
            coalesce((select ended_at from diary_versions where entry_id = entry.id and version = said.version - 1), entry.created_at),
            ended_at),
        category = 'health_note'
    from (
        select version, category, staff_only, ended_at from diary_versions where entry_id = entry.id
        union all
        select entry.version, entry.category, entry.staff_only, null where entry.withdrawn_at is null
    ) said where not staff_only;
end;

create function internal.linked_spans(resident uuid) returns table (member_id uuid, span tstzrange, health_notes boolean)
stable language sql
begin atomic
    with steps as (
        select *, lead(created_at) over (partition by member_id order by created_at) as until
        from audit_log where resident_id = resident and action in ('link_added', 'link_changed', 'link_removed')
    )
    select member_id, internal.span(created_at, until), details ->> 'health_notes' is distinct from 'false'
    from steps where action <> 'link_removed'
    union all
    -- A link that the log does not know of may always have been there.
    select member_id, '(,)', true from resident_links
    where resident_id = resident and member_id not in (select member_id from steps where action = 'link_added');
end;

-- From consent on, less each time between a removal and a return.
create function internal.active_spans(member members) returns tstzmultirange stable language sql
    return multirange(internal.span(member.consent_at, null)) - coalesce((
        select range_agg(tstzrange(created_at, (
            select min(created_at) from audit_log
            where member_id = member.id and action = 'member_restored' and created_at >= removal.created_at), '()'))
        from audit_log removal
        where member_id = member.id and action = 'member_removed' and (member.status = 'removed' or exists (
            select from audit_log where member_id = member.id and action = 'member_restored' and created_at >= removal.created_at))
    ), '{}');

-- When a member made or was made an export that may hold the entry: one that was read within "spans", of days in which the
-- entry happened or changed.
create function internal.exports_holding(entry diary_entries, member uuid, spans tstzmultirange) returns timestamptz[]
stable language sql
    return (
        with moments as (
            select unnest(array[entry.occurred_at, entry.created_at]) as moment
            union all select unnest(array[occurred_at, ended_at]) from diary_versions where entry_id = entry.id
            union all select created_at from comments where target_id = entry.id
        )
        select coalesce(array_agg(created_at order by created_at), '{}') from audit_log
        where resident_id = entry.resident_id and action = 'diary_exported' and member in (actor_id, member_id)
            -- An export is logged once it is printed. Where the log does not say when it began, an hour is ample.
            and spans && internal.span(coalesce((details ->> 'began_at')::timestamptz, created_at - interval '1 hour'), created_at)
            and exists (
                select from moments, facilities where id = entry.facility_id
                    and (moment at time zone time_zone)::date between (details ->> 'from')::date and (details ->> 'to')::date)
    );

-- As entryReaders in contract/entryReaders.ts.
create function app.readers_of(wanted uuid) returns json language plpgsql stable security definer as $$
declare
    entry diary_entries;
begin
    select * into entry from diary_entries where id = wanted and app.sees_entry(diary_entries);
    perform app.refuse_if('not_found', not found);
    perform app.refuse_if('not_allowed', not app.is_admin());
    return json_build_object(
        'shared', (
            select coalesce(json_agg(json_build_object('from', lower(span), 'until', upper(span))), '[]')
            from unnest((select range_agg(span) from internal.shared_spans(entry))) span),
        'items', (
            select coalesce(json_agg(reader order by name, member_id), '[]') from (
                select m.id as member_id, m.role, lower(spans) as "from", upper(spans) as until,
                    app.name_at(m, lower(spans)) as name, app.name_since(m, lower(spans)) as name_now,
                    exists (
                        select from diary_reads
                        where member_id = m.id and resident_id = entry.resident_id and read_until >= entry.created_at
                    ) as opened_diary,
                    exists (select from comments where target_id = wanted and author_id = m.id) as commented,
                    internal.exports_holding(entry, m.id, spans) as exported_at
                from (
                    select member_id as linked_id, range_agg(shared.span * linked.span) as linked_spans
                    from internal.shared_spans(entry) shared, internal.linked_spans(entry.resident_id) linked
                    where linked.health_notes or not shared.health_note group by member_id
                ) links
                join members m on m.id = linked_id and m.consent_at is not null
                cross join lateral (select linked_spans * internal.active_spans(m) as spans offset 0) readable
                where not isempty(spans)
            ) reader),
        'next_cursor', null);
end $$;
