-- Tells every server, once committed, that a row changed. Each passes it on to the members who can see that row.
create function internal.emit(
    type text, relation name, facility uuid, item uuid, resident uuid default null, target uuid default null
) returns void language plpgsql as $$
declare
    event constant text := json_build_object(
        'type', type, 'relation', relation, 'facility_id', facility, 'id', item, 'resident_id', resident,
        'target_id', target, 'actor_id', app.member_id());
begin
    perform internal.queue_mails(type, facility, item, resident);
    -- A transaction that notifies holds a cluster-wide lock until its fsync is done, so such commits go one at a time.
    -- Connections with this setting leave their events in a table instead, and publish them after the commit.
    if current_setting('carehome.batch_events', true) = 'on' then
        insert into pending_events (payload) values (event);
        raise info 'event pending';
    else
        perform pg_notify('carehome', event);
    end if;
end $$;

create function internal.publish_events() returns void language sql
begin atomic
    with taken as (delete from pending_events returning id, payload)
    select pg_notify('carehome', payload) from taken order by id;
end;

-- For a trigger that only tells of its row. Its argument is the event.
create function internal.announce() returns trigger language plpgsql security definer as $$
begin
    perform internal.emit(tg_argv[0], tg_table_name, new.facility_id, new.id);
    return null;
end $$;
