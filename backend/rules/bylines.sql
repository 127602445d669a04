-- Members' names: the record shows each as it was at the time, and no two of a home's staff have the same one.

create function app.name_at(member members, moment timestamptz) returns text stable language sql
    return coalesce(member.former_names[width_bucket(moment, member.renamed_at) + 1], member.display_name);

-- For staff, today's name where it is another.
create function app.name_since(member members, moment timestamptz) returns text stable language sql
    return case when app.name_at(member, moment) <> member.display_name and app.is_staff() then member.display_name end;

-- A name without its case, accents, spaces, punctuation and invisible characters. Whether lower() knows more than ASCII
-- depends on the database's locale.
create function internal.spelling_of(name text) returns text immutable language sql
    return translate(
        lower(regexp_replace(
            normalize(name, nfkd), '[\s.,''_\u00ad\u0300-\u036f\u200b-\u202e\u2060-\u206f\ufe00-\ufe0f\ufeff-]', '', 'g')),
        'ÆŒØŁĐÞАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯЄІΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩς',
        'æœøłđþабвгдежзиклмнопрстуфхцчшщъыьэюяєіαβγδεζηθικλμνξοπρστυφχψωσ');

create function internal.is_reserved(name text) returns boolean immutable language sql
    return internal.spelling_of(name) = 'deleteduser';

create function internal.is_taken(name text, wanting members, also_by_leavers boolean) returns boolean stable language sql
    return wanting.role in ('employee', 'admin') and exists (
        select from members where facility_id = wanting.facility_id and id <> wanting.id and role in ('employee', 'admin')
            and (status <> 'removed' or also_by_leavers) and internal.spelling_of(display_name) = internal.spelling_of(name));

create function internal.check_name() returns trigger language plpgsql security definer as $$
declare
    wanted constant text := new.display_name;
    number integer := 1;
begin
    -- The lock stops two from taking one name at once.
    perform from facilities where id = new.facility_id for no key update;
    if tg_op = 'INSERT' or old.status = 'removed' then
        -- Someone who arrives or returns cannot be asked for another name first.
        while internal.is_reserved(new.display_name) or internal.is_taken(new.display_name, new, false) loop
            number := number + 1;
            new.display_name := format('%s (%s)', left(wanted, 90), number);
        end loop;
    elsif internal.spelling_of(wanted) <> internal.spelling_of(old.display_name) then
        perform app.refuse_if('name_reserved', internal.is_reserved(wanted));
        perform app.refuse_if('name_taken', internal.is_taken(wanted, new, old.status = 'active'));
    elsif old.role not in ('employee', 'admin') then
        perform app.refuse_if('name_taken', internal.is_taken(wanted, new, false));
    end if;

    if new.display_name <> old.display_name then
        new.former_names := old.former_names || old.display_name;
        new.renamed_at := old.renamed_at || now();
        perform internal.audit(new.facility_id, 'name_changed', new.id, null, jsonb_build_object('number', cardinality(new.former_names)));
    end if;
    return new;
end $$;
create trigger check_name before insert or update of display_name, role, status on members
    for each row when (new.status <> 'removed') execute function internal.check_name();
