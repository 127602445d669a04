-- PostgreSQL takes a table file that was cut short, or a page of zeros, for one with fewer rows, and raises no error.
-- Only a count kept elsewhere shows the loss. Changes are appended and summed later, so that writers never wait for each other.
create function internal.count_rows() returns trigger language plpgsql security definer as $$
begin
    insert into row_counts
    select tg_table_name, case tg_op when 'INSERT' then count(*) else -count(*) end from changed having count(*) > 0;
    return null;
end $$;

do $$
declare
    counted text;
begin
    foreach counted in array '{diary_entries, diary_versions, comments, photos, video_messages, posts, media, members,
        member_addresses, residents, resident_links, withheld_health_notes, audit_log}'::text[]
    loop
        -- Rows that came in while no trigger stood. A tally is never lowered here, since that would hide a loss.
        execute format('insert into row_counts select %1$L, uncounted from (
            select count(*) - (select coalesce(sum(change), 0) from row_counts where name = %1$L) from %1$I
        ) counted (uncounted) where uncounted > 0', counted);
        execute format('create trigger count_added after insert on %I referencing new table as changed
            execute function internal.count_rows()', counted);
        -- Nothing is ever deleted from the care record, so there a deletion is a loss too.
        continue when counted in ('diary_entries', 'diary_versions');
        execute format('create trigger count_deleted after delete on %I referencing old table as changed
            execute function internal.count_rows()', counted);
    end loop;
end $$;
