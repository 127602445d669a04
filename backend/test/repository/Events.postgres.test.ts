import { expect, onTestFinished, test } from 'vitest';
import { openSocket } from '../support/TestClient';
import { createHome, writeEntry } from '../support/TestHome';
import { actingAs, startServer } from '../support/TestServer';

test('a second server delivers the first one’s events, also those that it died before publishing', async () => {
    const first = await startServer();
    onTestFinished(() => first.stop());
    const second = await startServer({ dataDir: first.dataDir, env: { DATABASE_URL: first.env.DATABASE_URL } });
    onTestFinished(() => second.stop());
    const { employee, relative, resident } = await createHome(first);
    const socket = await openSocket(second, relative.tokens.access_token);

    const written = await Promise.all(Array.from({ length: 20 }, () => writeEntry(employee, resident)));
    await first.kill();
    const [stranded] = await second.transaction([
        [`set local carehome.batch_events = 'on'`],
        actingAs(employee),
        [
            `insert into diary_entries (resident_id, category, text) values ($1, 'meal', 'Soup') returning id`,
            [resident.id],
        ],
    ]);

    await socket.heard({ id: stranded.id });
    const ids = (items) => items.map(({ id }) => id).sort();
    expect(ids(socket.ofType('diary.created'))).toEqual(ids([...written, stranded]));
});
