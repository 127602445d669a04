create function app.may_attend(item calls) returns boolean stable language sql
    return app.sees_resident(item.facility_id, item.resident_id)
        and (app.is_staff() or app.member_id() = any (item.invitee_ids || item.created_by));

alter table calls alter facility_id set default app.facility_id(), alter created_by set default app.member_id();
create policy visible on calls using (app.may_attend(calls));
grant select, insert (resident_id, client_id, starts_at, duration_min, invitee_ids), update (state)
    on calls to carehome_member;

create function internal.call_closes_at(item calls) returns timestamptz stable language sql
    return item.starts_at + make_interval(mins => item.duration_min + 15);

create function internal.call_is_on(item calls) returns boolean stable language sql
    return item.state in ('scheduled', 'live') and now() < internal.call_closes_at(item);

create function internal.check_new_call() returns trigger language plpgsql as $$
begin
    perform app.check_writable(new.resident_id, app.may_contribute());
    -- The minute now running counts as "at once", since that is how a time is typed.
    perform app.refuse_if('call_in_past', new.starts_at < now() - interval '1 minute');
    perform app.refuse_if('call_too_far_ahead', new.starts_at > now() + interval '1 year');
    perform app.refuse_if('call_invitee_unknown',
        not new.invitee_ids <@ array(select id from members m where app.member_sees_resident(m, new.resident_id)));
    new.at_once := new.starts_at is null or new.starts_at <= now();
    new.starts_at := greatest(new.starts_at, now());
    new.invitee_ids := array_remove(new.invitee_ids, new.created_by);
    return new;
end $$;
create trigger check_new before insert on calls
    for each row when (current_user = 'carehome_member') execute function internal.check_new_call();

-- The one change that a member can make is to cancel their own call. Triggers fire in the order of their names.
create trigger check_change before update on calls
    for each row when (current_user = 'carehome_member' and (old.created_by <> app.member_id() or new.state <> 'cancelled'))
    execute function internal.refuse('not_allowed');
create trigger check_ended before update on calls
    for each row when (current_user = 'carehome_member' and old.state = 'ended') execute function internal.refuse('call_ended');

create function internal.call_changed() returns trigger language plpgsql security definer as $$
begin
    if new.state in ('ended', 'cancelled') then
        delete from call_seats where call_id = new.id;
    end if;
    perform internal.emit('call.state', 'calls', new.facility_id, new.id, new.resident_id);
    return null;
end $$;
create trigger added after insert on calls for each row execute function internal.call_changed();
create trigger changed after update on calls
    for each row when (new.state <> old.state) execute function internal.call_changed();

create function internal.cancel_future_calls() returns trigger language plpgsql security definer as $$
begin
    update calls set state = 'cancelled' where resident_id = new.id and state = 'scheduled';
    return null;
end $$;
create trigger cancel_future_calls after update of archived_at on residents
    for each row when (new.archived_at is not null) execute function internal.cancel_future_calls();

-- Seats

-- A member has one seat. Passing its id keeps it; without the id, a new seat replaces it.
create function app.take_seat(wanted uuid, held uuid, connection uuid, has_camera boolean, has_microphone boolean)
returns table (seat_id uuid, closes_at timestamptz) language plpgsql security definer as $$
declare
    item calls;
    own call_seats;
begin
    -- The lock lines up joins from every server, so that the count below holds.
    select * into item from calls where id = wanted and app.may_attend(calls) for no key update;
    select * into own from call_seats where call_id = wanted and member_id = app.member_id();
    closes_at := internal.call_closes_at(item);
    perform app.refuse_if('not_found', item.id is null);
    perform app.refuse_if('call_cancelled', item.state = 'cancelled');
    perform app.refuse_if('call_ended', item.state = 'ended' or now() >= closes_at);
    perform app.refuse_if('call_not_open', now() < item.starts_at - interval '10 minutes');
    perform app.refuse_if('call_joined_elsewhere', own.id <> held and own.session_id <> app.session_id());
    perform app.refuse_if('call_full', own.id is null and (select count(*) from call_seats where call_id = wanted) >= 8);

    seat_id := case when own.id = held then held else gen_random_uuid() end;
    insert into call_seats (id, call_id, member_id, session_id, connection_id, camera, microphone)
    values (seat_id, wanted, app.member_id(), app.session_id(), connection, has_camera, has_microphone)
    on conflict (call_id, member_id) do update set
        id = excluded.id, session_id = excluded.session_id, connection_id = excluded.connection_id,
        camera = excluded.camera, microphone = excluded.microphone, seen_at = now();
    update calls set state = 'live', session_id = gen_random_uuid() where id = wanted and state = 'scheduled';
    perform internal.emit('call.seats', 'calls', item.facility_id, wanted);
    return next;
end $$;

create function internal.seat_freed() returns trigger language plpgsql security definer as $$
declare
    facility uuid;
begin
    -- Without the lock, the last two to leave could each still see the other.
    select facility_id into facility from calls where id = old.call_id for no key update;
    update calls set state = 'ended'
    where id = old.call_id and state = 'live' and not exists (select from call_seats where call_id = old.call_id);
    perform internal.emit('call.seats', 'calls', facility, old.call_id);
    return null;
end $$;
create trigger freed after delete on call_seats for each row execute function internal.seat_freed();

-- Reminders

-- Its creator needs no reminder of a call that they have only just made.
create function internal.whom_to_remind(item calls) returns uuid[] stable language sql
    return case when item.created_at < item.starts_at - interval '10 minutes'
        then item.invitee_ids || item.created_by else item.invitee_ids end;

create function internal.remind_of_calls() returns void language plpgsql as $$
declare
    item calls;
begin
    for item in
        select * from calls c
        where state in ('scheduled', 'live') and starts_at <= now() + interval '10 minutes' and internal.call_is_on(c)
            and not exists (select from call_reminders where call_id = c.id)
        order by id
    loop
        -- Of two servers that get here at once, one inserts the row.
        insert into call_reminders values (item.id) on conflict do nothing;
        continue when not found;
        perform internal.emit('call.reminder', 'calls', item.facility_id, item.id, item.resident_id);
    end loop;
end $$;
