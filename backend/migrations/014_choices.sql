-- A value that is added to an enum cannot be used before the commit, and an upgrade is one transaction.
-- So each enum becomes a domain of the same name, whose constraint "known" a later migration can replace.
drop index calls_upcoming, reports_queue, reports_by_target, deletion_pending;
alter table members alter status drop default;
alter table media alter status drop default, drop constraint media_check, drop constraint media_check1;
alter table calls alter state drop default;
alter table reports alter state drop default, drop constraint reports_check;
alter table deletion_requests alter state drop default;

do $$
declare
    choice regtype;
    name text;
    labels text;
    used record;
begin
    foreach name in array '{member_role, member_status, diary_category, comment_target, media_purpose, upload_status,
        call_state, report_target, report_state, report_outcome, deletion_state}'::text[]
    loop
        choice := name;
        labels := (select string_agg(quote_literal(enumlabel), ',' order by enumsortorder) from pg_enum where enumtypid = choice);
        execute format('alter type %I rename to replaced', name);
        execute format('create domain %I as text collate "C" constraint known check (value in (%s))', name, labels);
        for used in
            select c.oid::regclass as relation, attname, reltuples from pg_attribute join pg_class c on c.oid = attrelid
            where atttypid = choice and relkind = 'r'
        loop
            execute format('alter table %s alter %2$I type %3$I using %2$I::text', used.relation, used.attname, name);
            -- A change of type discards the column's statistics.
            if used.reltuples > 0 then
                execute format('analyze %s (%I)', used.relation, used.attname);
            end if;
        end loop;
        drop type replaced;
    end loop;
end $$;

alter table members alter status set default 'invited';
alter table media alter status set default 'uploading',
    add constraint has_resident check (resident_id is not null or purpose in ('diary', 'avatar')),
    add constraint ready_if_attached check (status = 'ready' or not attached);
alter table calls alter state set default 'scheduled';
alter table reports alter state set default 'open', add constraint outcome_once_resolved check ((state = 'open') = (outcome is null));
alter table deletion_requests alter state set default 'pending';
create index calls_upcoming on calls (facility_id, starts_at, id) where state in ('scheduled', 'live');
create index reports_queue on reports (facility_id, created_at, id) where state = 'open';
create index reports_by_target on reports (target_id) where state = 'open';
create unique index deletion_pending on deletion_requests (member_id) where state = 'pending';

-- The types of notification are listed in the contract alone, and one item may cause several.
alter table notification_mutes alter type type text;
alter table notification_mails alter type type text, drop constraint notification_mails_pkey, add primary key (item_id, member_id, type);
drop type notification_type;
