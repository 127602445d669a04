create type report_target as enum ('diary', 'comment', 'photo', 'video', 'post');
create type report_state as enum ('open', 'resolved');
create type report_outcome as enum ('dismissed', 'hidden', 'deleted');

-- A report holds no copy of its item, and outlives it.
create table reports (
    id uuid primary key default gen_random_uuid(),
    facility_id uuid not null default app.facility_id(),
    target_type report_target not null,
    target_id uuid not null,
    reporter_id uuid not null default app.member_id(),
    client_id text,
    -- Null once its reporter's data is erased.
    reason text check (char_length(reason) between 1 and 500),
    created_at timestamptz not null default now(),
    state report_state not null default 'open',
    outcome report_outcome,
    resolved_by uuid references members,
    resolved_at timestamptz(3),
    check ((state = 'open') = (outcome is null)),
    unique (reporter_id, client_id),
    foreign key (facility_id, reporter_id) references members (facility_id, id)
);
create index reports_queue on reports (facility_id, created_at, id) where state = 'open';
create index reports_by_target on reports (target_id) where state = 'open';

alter table reports enable row level security;

create policy visible on reports using (
    facility_id = (select app.facility_id()) and ((select app.is_admin()) or reporter_id = (select app.member_id()))
);
grant select, insert (target_type, target_id, client_id, reason), update (outcome) on reports to carehome_member;

-- Each subquery runs under the policies of its own table, so a member reports only what they can see.
create function internal.check_new_report() returns trigger language plpgsql as $$
begin
    if not (case new.target_type
        when 'diary' then exists (select from diary_entries where id = new.target_id)
        when 'comment' then exists (select from comments where id = new.target_id)
        when 'photo' then exists (select from photos where id = new.target_id and status = 'ready')
        when 'video' then exists (select from video_messages where id = new.target_id and status = 'ready')
        when 'post' then exists (select from posts where id = new.target_id)
    end) then
        perform app.refuse('not_found');
    end if;
    return new;
end $$;
create trigger check_new before insert on reports
    for each row when (current_user = 'carehome_member') execute function internal.check_new_report();

create function internal.resolve_report() returns trigger language plpgsql as $$
begin
    if not app.is_admin() then
        perform app.refuse('not_allowed');
    elsif old.state = 'resolved' then
        perform app.refuse('report_resolved');
    end if;
    new.state := 'resolved';
    new.resolved_by := app.member_id();
    new.resolved_at := now();
    return new;
end $$;
create trigger resolve before update of outcome on reports
    for each row when (current_user = 'carehome_member') execute function internal.resolve_report();

create function internal.announce_report() returns trigger language plpgsql as $$
begin
    perform app.emit('report.changed', 'reports', new.facility_id, new.id);
    return null;
end $$;
create trigger announce after insert or update on reports for each row execute function internal.announce_report();
