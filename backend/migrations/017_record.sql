-- A member's earlier names, oldest first, and when each was given up.
alter table members add former_names text[] not null default '{}', add renamed_at timestamptz[] not null default '{}';

-- Of staff who share a name, the first to join keeps it and the others get a number. So does a living "Deleted user".
with spelled as (
    select *, lower(regexp_replace(display_name, '\s', '', 'g')) as spelling from members where erased_at is null
), numbered as (
    select id, row_number() over (partition by facility_id, spelling order by consent_at, id)
        + (spelling = 'deleteduser')::integer as number
    from spelled where spelling = 'deleteduser' or role in ('employee', 'admin') and status <> 'removed'
), renamed as (
    update members m
    set display_name = format('%s (%s)', left(display_name, 90), number), former_names = array[display_name], renamed_at = array[now()]
    from numbered where numbered.id = m.id and number > 1
    returning m.facility_id, m.id
)
insert into audit_log (facility_id, action, member_id, details) select facility_id, 'name_changed', id, '{"number": 1}' from renamed;

-- When it happened can be corrected, so each version keeps it.
alter table diary_versions add occurred_at timestamptz(3), add time_uncertain boolean;
update diary_versions v set occurred_at = e.occurred_at, time_uncertain = e.time_uncertain from diary_entries e where e.id = v.entry_id;
alter table diary_versions alter occurred_at set not null, alter time_uncertain set not null;
