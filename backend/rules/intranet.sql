alter table posts alter facility_id set default app.facility_id(), alter author_id set default app.member_id();
create policy visible on posts using (
    facility_id = (select app.facility_id()) and (select app.is_staff()) and (not hidden or (select app.is_admin()))
);
grant select, delete, insert (client_id, title, body_html, excerpt, pinned), update (pinned, hidden)
    on posts to carehome_member;

create trigger check_new before insert on posts
    for each row when (new.pinned and current_user = 'carehome_member' and not app.is_admin())
    execute function internal.refuse('not_allowed');
create trigger check_change before update or delete on posts
    for each row when (current_user = 'carehome_member' and not app.is_admin()) execute function internal.refuse('not_allowed');

-- A hidden or deleted row cannot say who could see it, so its event names this row, which only staff can see.
create view app.intranets with (security_invoker) as select id from facilities where (select app.is_staff());
grant select on app.intranets to carehome_member;

create function internal.announce_post() returns trigger language plpgsql security definer as $$
begin
    if tg_op = 'INSERT' then
        perform internal.emit('post.created', 'posts', new.facility_id, new.id);
    elsif tg_op = 'DELETE' or new.hidden <> old.hidden or old.pinned and not new.pinned then
        perform internal.emit('intranet.changed', 'app.intranets', old.facility_id, old.facility_id);
    end if;
    if new.pinned and old.pinned is not true then
        perform internal.emit('post.pinned', 'posts', new.facility_id, new.id);
    end if;
    return null;
end $$;
create trigger announce after insert or update or delete on posts for each row execute function internal.announce_post();

-- Comments

create policy on_post on comments using (target_type = 'post' and exists (select from posts where id = target_id));

create function internal.check_post_comment() returns trigger language plpgsql as $$
begin
    perform app.refuse_if('not_found', not exists (select from posts where id = new.target_id));
    return new;
end $$;
create trigger check_on_post before insert on comments
    for each row when (new.target_type = 'post' and current_user = 'carehome_member')
    execute function internal.check_post_comment();

create function internal.delete_post_comments() returns trigger language plpgsql security definer as $$
begin
    delete from comments where target_type = 'post' and target_id = old.id;
    return null;
end $$;
create trigger delete_comments after delete on posts for each row execute function internal.delete_post_comments();
