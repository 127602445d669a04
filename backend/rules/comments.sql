-- What holds for every comment. The diary and the intranet each say who reads and writes theirs.
alter table comments alter facility_id set default app.facility_id(), alter author_id set default app.member_id(),
    alter author_role set default nullif(app.role(), '');
create policy unless_hidden on comments as restrictive using (not hidden or (select app.is_admin()));
grant select, delete, insert (target_type, target_id, client_id, text, staff_only, health_note), update (hidden, text)
    on comments to carehome_member;

create trigger check_hiding before update of hidden on comments
    for each row when (current_user = 'carehome_member' and not app.is_admin()) execute function internal.refuse('not_allowed');
create trigger check_removal before delete on comments
    for each row when (current_user = 'carehome_member' and (old.target_type = 'diary' or not app.is_admin()))
    execute function internal.refuse('not_allowed');

-- What staff wrote under an entry is part of the care record.
create function app.is_on_record(comment comments) returns boolean immutable language sql
    return comment.target_type = 'diary' and comment.author_role in ('employee', 'admin');

create function app.may_take_back(comment comments) returns boolean stable language sql
    return comment.author_id = app.member_id() and comment.author_role = 'relative';

create trigger check_taking_back before update of text on comments
    for each row when (current_user = 'carehome_member' and not (new.text is null and app.may_take_back(old)))
    execute function internal.refuse('not_allowed');

create function internal.announce_comment() returns trigger language plpgsql security definer as $$
begin
    perform internal.emit(
        'comment.created', 'comments', new.facility_id, new.id,
        (select resident_id from diary_entries where id = new.target_id), new.target_id);
    return null;
end $$;
create trigger announce after insert on comments for each row execute function internal.announce_comment();

create function internal.announce_comment_removal() returns trigger language plpgsql security definer as $$
declare
    resident constant uuid := (select resident_id from diary_entries where id = old.target_id);
begin
    if old.target_type = 'post' then
        perform internal.emit('intranet.changed', 'app.intranets', old.facility_id, old.facility_id);
    else
        perform internal.emit('resident.changed', 'diary_entries', old.facility_id, old.target_id, resident);
    end if;
    return null;
end $$;
create trigger announce_removal after delete or update on comments
    for each row when (current_user = 'carehome_member') execute function internal.announce_comment_removal();
