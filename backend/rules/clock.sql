-- A clock that jumps may be wrong, or may just have been put right, and a time without a server looks the same.
-- So times are stored as the clock reads, but nothing is ended or deleted by a new reading until it has held for a while.
-- If the clock comes back before then, what was stored meanwhile is put right.

-- How far two readings may differ with no jump between them. A running server reads the clock every 2 seconds.
create function app.clock_slack() returns interval immutable language sql
    return interval '10 seconds';

-- Whether a stored moment lies ahead, which only a wrong clock explains.
create function app.is_ahead(moment timestamptz) returns boolean stable language sql
    return moment > now() + app.clock_slack();

-- The time for whatever cannot be undone. It is now(), except after a jump ahead that is not believed yet.
create function internal.settled_now() returns timestamptz stable language sql
    return (select case when now() > believed + app.clock_slack() then believed else now() end from clock);

-- Moves back each time that was stored since the clock jumped ahead. "wrong" is the last reading before it came back.
create function internal.correct_times(wrong clock) returns void language plpgsql as $$
declare
    first constant timestamptz := wrong.steady_since - app.clock_slack();
    last constant timestamptz := wrong.read_at + app.clock_slack();
    -- The least that the clock can have been ahead.
    error constant interval := wrong.read_at - now();
    stamp record;
begin
    -- A read mark moves by the most, since a note is better shown as new twice than never.
    update diary_reads set read_until = read_until - (wrong.read_at - wrong.believed) where read_until between first and last;
    -- A carer's own times came through the wrong clock if they lie ahead. Otherwise there is no telling.
    update diary_entries set time_uncertain = true,
        occurred_at = case when app.is_ahead(occurred_at) then least(occurred_at - error, now()) else occurred_at end,
        saved_at = case when app.is_ahead(saved_at) then least(saved_at - error, now()) else saved_at end
    where created_at between first and last;
    update diary_versions set occurred_at = least(occurred_at - error, now()) where app.is_ahead(occurred_at) and ended_at between first and last;
    update members set renamed_at = array(
        select case when moment between first and last then least(moment - error, now()) else moment end from unnest(renamed_at) moment)
    where first <= any (renamed_at);
    update audit_log set details = details - 'began_at' where details ? 'began_at' and created_at between first and last;
    update calls set starts_at = least(starts_at - error, now()) where at_once and created_at between first and last;
    update invites set expires_at = default where expires_at - interval '336 hours' between first and last;
    update waiting_mails set queued_at = queued_at - error, expires_at = expires_at - error where queued_at between first and last;

    -- Each column that says when something happened. One that holds a time that a member chose must not be here.
    for stamp in
        select relation, unnest(columns::text[]) as name from (values
            ('audit_log', '{created_at}'),
            ('calls', '{created_at}'),
            ('comments', '{created_at}'),
            ('deletion_requests', '{requested_at, handled_at}'),
            ('diary_entries', '{created_at, first_received_at, edited_at, withdrawn_at}'),
            ('diary_versions', '{ended_at}'),
            ('invites', '{created_at, used_at}'),
            ('media', '{started_at}'),
            ('members', '{consent_at, erased_at}'),
            ('photos', '{created_at}'),
            ('posts', '{created_at}'),
            ('reports', '{created_at, resolved_at}'),
            ('residents', '{archived_at}'),
            ('sessions', '{created_at, last_used_at}'),
            ('video_messages', '{created_at}')
        ) stamps (relation, columns)
    loop
        execute format('update %1$I set %2$I = least(%2$I - $3, now()) where %2$I between $1 and $2', stamp.relation, stamp.name)
        using first, last, error;
    end loop;
    -- With no resident named, every open app of the home checks all that it holds.
    perform internal.emit('resident.changed', 'facilities', id, id) from facilities;
end $$;

-- Nothing waits or lasts longer than if it had begun at "latest". This also runs after a wrong clock has been believed,
-- so it holds only what costs nothing if it ends too early.
create function internal.limit_waits(latest timestamptz) returns void language plpgsql as $$
declare
    deadline record;
begin
    for deadline in
        select relation, name, latest + longest::interval as limited from (values
            ('call_seats', 'seen_at', '0'),
            ('mail_flow', 'lost_at', '0'),
            ('mail_removals', 'due_at', '25 hours'),
            ('notification_mails', 'due_at', '10 seconds'),
            ('sign_in_codes', 'expires_at', '10 minutes'),
            ('tablet_codes', 'expires_at', '10 minutes'),
            ('throttles', 'resets_at', '24 hours')
        ) deadlines (relation, name, longest)
    loop
        execute format('update %1$I set %2$I = $1 where %2$I > $1 + app.clock_slack()', deadline.relation, deadline.name)
        using deadline.limited;
    end loop;
    -- Such a mark is from before the clock last jumped, so whatever came since is new.
    update diary_reads set read_until = (select steady_since from clock) - app.clock_slack()
    where read_until > latest + app.clock_slack();
end $$;

-- Reads the clock, and answers by how many seconds it has jumped back, or ahead to a time that is not believed yet.
create function internal.watch_clock() returns double precision language plpgsql as $$
declare
    state clock;
    step interval;
    jumped boolean;
    gap interval;
begin
    select * into state from clock for update;
    step := now() - state.read_at;
    jumped := step < -app.clock_slack() or step > interval '1 minute';

    -- Only a return to the believed time shows that the readings in between were wrong, and not this one.
    if jumped and now() between state.believed - app.clock_slack() and state.steady_since - interval '1 minute' then
        perform internal.correct_times(state);
    end if;
    if jumped then
        state.steady_since := now();
    else
        state.believed := state.believed + least(step, app.clock_slack());
    end if;

    -- A new reading is believed once it has held a second for each minute of the difference, or an hour.
    -- Before there is a home, there is nothing to lose.
    gap := greatest(now() - state.believed, state.believed - now());
    if gap <= app.clock_slack() or now() - state.steady_since >= least(gap / 60, interval '1 hour')
        or not exists (select from facilities) then
        state.believed := now();
        -- A seat that seems abandoned only because of the jump would end its call.
        update call_seats set seen_at = now()
        where gap > app.clock_slack() and id in (select id from call_seats for no key update skip locked);
    end if;
    update clock set read_at = now(), steady_since = state.steady_since, believed = state.believed;

    -- A clock that is wrongly behind must shorten nothing.
    perform internal.limit_waits(greatest(now(), state.believed));
    return case when jumped and (state.believed <> now() or step < '0') then extract(epoch from step) else 0 end;
end $$;
