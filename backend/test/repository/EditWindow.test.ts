import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createHome, writeEntry } from '../support/TestHome';
import { actingAs, startServer } from '../support/TestServer';

let server, home;
beforeAll(async () => {
    server = await startServer();
    home = await createHome(server);
});
afterAll(() => server.stop());

/** A made-up zone, in POSIX form, whose clocks went forward or back about twelve hours ago. */
function zoneThatChanged(direction) {
    const then = new Date(Date.now() - 12 * 3_600_000);
    const day = Math.floor((then - Date.UTC(then.getUTCFullYear(), 0, 1)) / 86_400_000);
    const [recent, distant] = [`${day}/${then.getUTCHours()}`, (day + 180) % 365];
    return `STD0DST,${direction === 'forward' ? [recent, distant] : [distant, recent]}`;
}

// now() stands still in a transaction, so the entry is exactly this old when it is edited.
async function editAtAge(age, zone) {
    const { id } = await writeEntry(home.employee, home.resident);
    return server.transaction([
        [`select set_config('timezone', $1, true)`, [zone]],
        [
            `update diary_entries set created_at = date_trunc('milliseconds', now()) - $2::text::interval where id = $1`,
            [id, age],
        ],
        actingAs(home.employee),
        [
            `select version, extract(timezone from now())::integer - extract(timezone from created_at)::integer as shift
             from app.edit_entry($1, 1, '{"text": "Changed"}')`,
            [id],
        ],
    ]);
}

describe.each([
    ['on an ordinary day', 'UTC', 0],
    ['when the clocks went forward', zoneThatChanged('forward'), 3600],
    ['when the clocks went back', zoneThatChanged('back'), -3600],
])('%s', (_, zone, shift) => {
    test('an edit at 23:59:59 passes', async () => {
        expect(await editAtAge('23:59:59', zone)).toEqual([{ version: 2, shift }]);
    });

    test('an edit at 24:00:00 fails', async () => {
        await expect(editAtAge('24:00:00', zone)).rejects.toThrow('edit_window_closed');
    });
});

test('an author cannot choose the time of receipt or the author of a new entry', async () => {
    for (const [column, value] of [
        ['created_at', `now() + interval '1 year'`],
        ['author_id', `'${home.colleague.id}'`],
    ]) {
        const insert = `insert into diary_entries (resident_id, category, text, ${column}) values ($1, 'meal', 'Soup', ${value})`;
        await expect(server.sqlAs(home.employee, insert, [home.resident.id])).rejects.toMatchObject({ code: '42501' });
    }
});

test('the database counts text in code points, as the app does', async () => {
    const insert = (length) =>
        server.sqlAs(
            home.employee,
            `insert into diary_entries (resident_id, category, text) values ($1, 'meal', $2) returning version`,
            [home.resident.id, '😀'.repeat(length)],
        );
    expect(await insert(2000)).toEqual([{ version: 1 }]);
    await expect(insert(2001)).rejects.toMatchObject({ code: '23514' });
});
