create table posts (
    id uuid primary key default gen_random_uuid(),
    facility_id uuid not null default app.facility_id(),
    author_id uuid not null default app.member_id(),
    client_id text,
    title text not null check (char_length(title) between 1 and 120),
    -- Cleaned by the server before it is stored.
    body_html text not null,
    -- The start of the body as plain text, for lists.
    excerpt text not null,
    pinned boolean not null default false,
    hidden boolean not null default false,
    created_at timestamptz(3) not null default now(),
    unique (author_id, client_id),
    foreign key (facility_id, author_id) references members (facility_id, id)
);
create index posts_by_rank on posts (facility_id, pinned, created_at, id);

alter table posts enable row level security;

create policy visible on posts using (
    facility_id = (select app.facility_id()) and (select app.is_staff()) and (not hidden or (select app.is_admin()))
);
grant select, delete, insert (client_id, title, body_html, excerpt, pinned), update (pinned, hidden)
    on posts to carehome_member;

-- A hidden or deleted row cannot say who could see it, so its event names this row, which only staff can see.
create view intranets with (security_invoker) as select id from facilities where (select app.is_staff());
grant select on intranets to carehome_member;

alter table comments add column hidden boolean not null default false;
create policy on_post on comments using (target_type = 'post' and exists (select from posts where id = target_id));
create policy unless_hidden on comments as restrictive using (not hidden or (select app.is_admin()));
grant delete, update (hidden) on comments to carehome_member;

create trigger check_new before insert on posts
    for each row when (new.pinned and current_user = 'carehome_member') execute function internal.check_admin();
create trigger check_change before update or delete on posts
    for each row when (current_user = 'carehome_member') execute function internal.check_admin();
create trigger check_change before update or delete on comments
    for each row when (current_user = 'carehome_member') execute function internal.check_admin();

create function internal.check_post_comment() returns trigger language plpgsql as $$
begin
    if not exists (select from posts where id = new.target_id) then
        perform app.refuse('not_found');
    end if;
    return new;
end $$;
create trigger check_on_post before insert on comments
    for each row when (new.target_type = 'post' and current_user = 'carehome_member')
    execute function internal.check_post_comment();

create function internal.delete_post_comments() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
    delete from comments where target_type = 'post' and target_id = old.id;
    return null;
end $$;
create trigger delete_comments after delete on posts for each row execute function internal.delete_post_comments();

create function internal.announce_post() returns trigger language plpgsql as $$
begin
    if tg_op = 'INSERT' then
        perform app.emit('post.created', 'posts', new.facility_id, new.id);
    elsif tg_op = 'DELETE' or new.hidden <> old.hidden or old.pinned and not new.pinned then
        perform app.emit('intranet.changed', 'intranets', old.facility_id, old.facility_id);
    end if;
    if new.pinned and old.pinned is not true then
        perform app.emit('post.pinned', 'posts', new.facility_id, new.id);
    end if;
    return null;
end $$;
create trigger announce after insert or update or delete on posts for each row execute function internal.announce_post();

create function internal.announce_comment_removal() returns trigger language plpgsql as $$
declare
    resident constant uuid := (select resident_id from diary_entries where id = old.target_id);
begin
    if old.target_type = 'post' then
        perform app.emit('intranet.changed', 'intranets', old.facility_id, old.facility_id);
    else
        perform app.emit('resident.changed', 'diary_entries', old.facility_id, old.target_id, resident);
    end if;
    return null;
end $$;
create trigger announce_removal after delete or update of hidden on comments
    for each row execute function internal.announce_comment_removal();
