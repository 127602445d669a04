create policy admins on audit_log using (facility_id = (select app.facility_id()) and (select app.is_admin()));
grant select on audit_log to carehome_member;

create function internal.audit(facility uuid, action text, member uuid, resident uuid, details jsonb default '{}')
returns void language sql
begin atomic
    insert into audit_log (facility_id, action, actor_id, member_id, resident_id, details)
    values (coalesce(app.facility_id(), facility), action, app.member_id(), member, resident, details);
end;
