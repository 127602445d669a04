-- A comment keeps the narrowing that its entry had when it was written, and the role that its author had then.
alter table comments
    add staff_only boolean not null default false,
    add health_note boolean not null default false,
    add author_role member_role;

update comments c set
    author_role = coalesce(
        (
            select details ->> 'from' from audit_log
            where action = 'role_changed' and member_id = c.author_id and created_at > c.created_at
            order by created_at limit 1
        ),
        (select role from members where id = c.author_id));
alter table comments alter author_role set not null;

-- A version's end is rounded to the millisecond.
update comments c set (staff_only, health_note) = (
    select staff_only, category = 'health_note' from (
        select version, staff_only, category from diary_versions
        where entry_id = c.target_id and ended_at >= c.created_at - interval '0.5 milliseconds'
        union all
        select version, staff_only, category from diary_entries where id = c.target_id
    ) said order by version limit 1)
where target_type = 'diary';

-- For an export, which lists the older entries that got a comment in its period.
create index comments_by_time on comments (facility_id, created_at);
