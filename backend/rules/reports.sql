alter table reports alter facility_id set default app.facility_id(), alter reporter_id set default app.member_id();
create policy visible on reports using (
    facility_id = (select app.facility_id()) and ((select app.is_admin()) or reporter_id = (select app.member_id()))
);
grant select, insert (target_type, target_id, client_id, reason), update (outcome) on reports to carehome_member;

-- Each subquery runs under the policies of its own table, so a member reports only what they can see.
create function internal.check_new_report() returns trigger language plpgsql as $$
begin
    perform app.refuse_if('not_found', not (case new.target_type
        when 'diary' then exists (select from app.diary where id = new.target_id)
        when 'comment' then exists (select from comments where id = new.target_id)
        when 'photo' then exists (select from photos where id = new.target_id and status = 'ready')
        when 'video' then exists (select from video_messages where id = new.target_id and status = 'ready')
        when 'post' then exists (select from posts where id = new.target_id)
    end));
    return new;
end $$;
create trigger check_new before insert on reports
    for each row when (current_user = 'carehome_member') execute function internal.check_new_report();

create trigger check_admin before update on reports
    for each row when (current_user = 'carehome_member' and not app.is_admin()) execute function internal.refuse('not_allowed');

create function internal.resolve_report() returns trigger language plpgsql as $$
begin
    perform app.refuse_if('report_resolved', old.state = 'resolved');
    new.state := 'resolved';
    new.resolved_by := app.member_id();
    new.resolved_at := now();
    return new;
end $$;
create trigger resolve before update of outcome on reports
    for each row when (current_user = 'carehome_member') execute function internal.resolve_report();

create trigger announce after insert or update on reports for each row execute function internal.announce('report.changed');
