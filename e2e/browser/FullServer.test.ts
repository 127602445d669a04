import { limits } from '@carehome/contract/limits';
import { afterEach, expect, test } from 'vitest';
import { jpegFile } from '../../backend/test/support/MediaFiles';
import { faultyDisk } from '../../backend/test/support/TestDisk';
import { button, entryCards, shown } from '../support/diary';
import {
    choosePhoto,
    entriesOf,
    pendingCards,
    saveNote,
    storedCount,
    textsOf,
    typeNote,
    writeNote,
} from '../support/editor';
import { byTestId } from '../support/media';
import { useSite } from '../support/Site';

const disk = faultyDisk();
const site = useSite({ env: disk.env });
afterEach(disk.mend);

const NO_ROOM = 'The server has no room left';
const drained = (app) => expect.poll(() => storedCount(app, 'draft'), { timeout: 70_000 }).toBe(0);

test.skipIf(process.env.TEST_POSTGRES_URL)(
    'a note that a full disk refuses says why, and goes by itself once there is room',
    async () => {
        const home = await site.createHome();
        disk.set({ freeMegabytes: 20 });
        const app = await site.open(home.employee);
        await shown(app, 'No entries yet').waitFor();

        await writeNote(app, 'Ate all of her porridge');
        await pendingCards(app).filter({ hasText: NO_ROOM }).filter({ hasText: 'Waiting to send' }).waitFor();

        disk.mend();
        await drained(app);
        await entryCards(app).waitFor();
        expect(await textsOf(home.relative, home.resident)).toEqual(['Ate all of her porridge']);
    },
);

test('past the daily limit a note’s text goes, and its photo waits, says why, and follows', async () => {
    const home = await site.createHome();
    await site.server.sql(
        `insert into media (facility_id, uploader_id, purpose, size) select $1, $2, 'diary', 1 from generate_series(1, $3)`,
        [home.id, home.employee.id, limits.uploadsPerDay],
    );
    const app = await site.open(home.employee);
    await typeNote(app, 'A small bruise on the left arm');
    await choosePhoto(app, await jpegFile());
    await saveNote(app);

    await shown(app, '1 note not sent yet').click();
    await pendingCards(app).filter({ hasText: 'You have reached the limit' }).waitFor();
    expect(await textsOf(home.relative, home.resident)).toEqual(['A small bruise on the left arm']);

    await site.server.sql(`update media set started_at = now() - interval '25 hours' where uploader_id = $1`, [
        home.employee.id,
    ]);
    await drained(app);
    expect(await entriesOf(home.relative, home.resident)).toMatchObject([{ photo_key: expect.any(String) }]);
});

test('a gallery photo that a full disk refuses says why, and goes at a retry', async () => {
    const home = await site.createHome();
    const app = await site.open(home.relative, { path: '/gallery' });
    disk.set({ freeMegabytes: 400 });
    await button(app, 'Add photo').click();
    const chooser = app.page.waitForEvent('filechooser');
    await button(app, 'Choose photo').click();
    await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await jpegFile() });
    await button(app, 'Upload').click();
    await app.page.getByText(NO_ROOM).waitFor();

    disk.mend();
    await button(app, 'Try again').click();
    await byTestId(app, 'gallery-photo').waitFor();
    expect((await home.admin.must.get(`/residents/${home.resident.id}/photos`)).items).toMatchObject([
        { status: 'ready' },
    ]);
});
