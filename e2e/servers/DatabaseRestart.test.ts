import { afterAll, test } from 'vitest';
import { createDatabase, startPostgres } from '../../backend/test/support/Postgres';
import { writeEntry } from '../../backend/test/support/TestHome';
import { actingAs } from '../../backend/test/support/TestServer';
import { useSite } from '../support/Site';

const postgres = await startPostgres();
afterAll(() => postgres.stop());
const site = useSite({ env: { DATABASE_URL: await createDatabase(postgres.url) } });

test('after a database restart, an open diary shows the entry whose event it missed', async () => {
    const { employee, relative, resident } = await site.createHome();
    const app = await site.open(relative);
    await app.page.getByText('No entries yet').waitFor();
    await writeEntry(employee, resident, { text: 'Heard live.' });
    await app.page.getByText('Heard live.').waitFor();

    await site.server.transaction([
        [`set local carehome.batch_events = 'on'`],
        actingAs(employee),
        [
            `insert into diary_entries (resident_id, category, text) values ($1, 'meal', 'Never announced.')`,
            [resident.id],
        ],
        ['reset role'],
        ['delete from pending_events'],
    ]);
    postgres.halt();
    postgres.resume();

    await app.page.getByText('Never announced.').waitFor();
});
