import { waitFor } from './waiting';

export const inMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

/** A call that starts at once, unless `fields` give it a time. */
export const addCall = (creator, resident, invitees, fields = {}) =>
    creator.must.post(`/residents/${resident.id}/calls`, {
        duration_min: 30,
        invitee_ids: invitees.map(({ id }) => id),
        ...fields,
    });

/** Moves a call's start to a PostgreSQL interval from now, such as '-45 minutes'. */
export const moveCall = (server, call, interval) =>
    server.sql('update calls set starts_at = now() + $2::text::interval where id = $1', [call.id, interval]);

/** Asks for a seat on an open socket. The socket gains the `answer`, and helpers for what follows. */
export async function joinOn(socket, call, fields = {}) {
    const earlier = socket.messages.length;
    socket.send({ type: 'call.join', call_id: call.id, ...fields });
    const answer = await waitFor(
        () => socket.messages.slice(earlier).find(({ type }) => type === 'call.joined' || type === 'call.refused'),
        'an answer to a join',
    );
    return Object.assign(socket, {
        answer,
        seat: answer.seat_id,
        names: () =>
            socket
                .ofType('call.seats')
                .at(-1)
                ?.seats.map(({ name }) => name),
        offer: (to, sdp = 'v=0') => socket.send({ type: 'call.offer', call_id: call.id, to, attempt: 0, sdp }),
        leave: () => socket.send({ type: 'call.leave', call_id: call.id }),
    });
}

export const joinCall = async (member, call, fields?) => joinOn(await member.openSocket(), call, fields);
