-- Apart from the links, so that it outlives one, and so that those who share a resident cannot read it of each other.
create table withheld_health_notes (
    facility_id uuid not null,
    member_id uuid not null,
    resident_id uuid not null,
    primary key (member_id, resident_id),
    foreign key (facility_id, member_id) references members (facility_id, id),
    foreign key (facility_id, resident_id) references residents (facility_id, id)
);
insert into withheld_health_notes select facility_id, member_id, resident_id from resident_links where not health_notes;
-- The log knows the switch of each link that was removed.
insert into withheld_health_notes
select facility_id, member_id, resident_id from (
    select distinct on (member_id, resident_id) * from audit_log
    where action = 'link_removed' order by member_id, resident_id, created_at desc
) removed
where details ->> 'health_notes' = 'false'
    and not exists (select from resident_links where member_id = removed.member_id and resident_id = removed.resident_id)
    and not exists (select from members where id = removed.member_id and erased_at is not null);
alter table resident_links drop health_notes;

alter table members add access_ends_at timestamptz(3);
alter table invites add access_ends_at timestamptz(3), add health_notes boolean not null default true;

create index on audit_log (resident_id, created_at) where resident_id is not null;
create index on audit_log (member_id, created_at) where member_id is not null;
