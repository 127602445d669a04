import { setTimeout as sleep } from 'node:timers/promises';
import { expect, inject, onTestFinished, test } from 'vitest';
import { createFacility } from '../support/TestHome';
import { startServer } from '../support/TestServer';
import { waitFor } from '../support/waiting';

const KILLS = inject('long') ? 20 : 3;

test(
    `through ${KILLS} kills with notes streaming in, every acknowledged note is there, once`,
    { timeout: 400_000 },
    async () => {
        const server = await startServer();
        onTestFinished(() => server.stop());
        const { admin } = await createFacility(server);
        const resident = await admin.must.post('/residents', { name: 'Edith Example' });

        const acknowledged = [];
        let interrupted = 0;
        let streaming = true;
        async function stream(writer) {
            for (let serial = 0; streaming; serial++) {
                const text = `${writer}-${serial}`;
                const send = () =>
                    admin
                        .post(`/residents/${resident.id}/diary`, { client_id: text, category: 'other', text })
                        .catch(() => undefined);
                // A note is sent again only while it is unacknowledged, so a lost one would stay lost.
                while ((await send())?.status !== 201) {
                    interrupted++;
                    await sleep(50);
                }
                acknowledged.push(text);
            }
        }

        const writers = ['a', 'b', 'c'].map(stream);
        for (let kills = 0; kills < KILLS; kills++) {
            const target = acknowledged.length + 5 + (kills % 7);
            await waitFor(() => acknowledged.length >= target, 'more notes');
            await server.kill();
            await server.restart();
        }
        streaming = false;
        await Promise.all(writers);

        expect(interrupted).toBeGreaterThanOrEqual(KILLS);
        expect((await server.sql('select text from diary_entries')).map(({ text }) => text).sort()).toEqual(
            acknowledged.sort(),
        );
    },
);
