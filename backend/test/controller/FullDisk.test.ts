import { randomBytes, randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { jpegFile } from '../support/MediaFiles';
import { refusedAs } from '../support/TestBackups';
import { refusal, send } from '../support/TestClient';
import { faultyDisk } from '../support/TestDisk';
import { createHome, signIn, writeEntry } from '../support/TestHome';
import { holdJobs } from '../support/TestJobs';
import { carehome, startServer } from '../support/TestServer';
import { startUpload, upload } from '../support/TestUploads';

const embedded = !process.env.TEST_POSTGRES_URL;
const FULL = refusal(507, 'storage_full');
const disk = faultyDisk();
let server, home;
beforeAll(async () => {
    server = await startServer({ env: disk.env });
    await holdJobs(server);
});
beforeEach(async () => {
    home = await createHome(server);
});
afterEach(disk.mend);
afterAll(() => server.stop());

const diary = () => `/residents/${home.resident.id}/diary`;
const textsInDiary = async () =>
    (await home.relative.must.get(`${diary()}?limit=200`)).items.map(({ text }) => text).sort();
const newNote = () => ({ client_id: randomUUID(), category: 'meal', text: randomBytes(900).toString('hex') });
const health = () => send(server, 'GET', '/health');

/** Makes the database's tables unable to grow, and answers with what undoes that. */
async function fillDatabaseDisk(code = 'ENOSPC') {
    if (embedded) {
        // A read may make a table's maps, which a home that has been vacuumed once has already.
        disk.set({ writesTo: '/database/base/(?!.*_(vm|fsm))', onlyGrowth: true, code });
        return disk.mend;
    }
    await server.sql(`
        create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end';
        create trigger no_room before insert on diary_entries execute function no_room()`);
    return () => server.sql('drop function no_room cascade');
}

async function writeUntilRefused() {
    const saved = [];
    while (saved.length < 50) {
        const note = newNote();
        const answer = await home.employee.post(diary(), note);
        if (answer.status !== 201) return { saved, note, answer };
        saved.push(note.text);
    }
    throw new Error('No note was refused');
}

test.each(embedded ? ['ENOSPC', 'EDQUOT'] : ['ENOSPC'])(
    'a note that meets %s gets a 507, reading goes on, and its retry is saved once there is room',
    async (code) => {
        const makeRoom = await fillDatabaseDisk(code);
        const { saved, note, answer } = await writeUntilRefused();
        expect(answer).toMatchObject(FULL);
        expect(await textsInDiary()).toEqual(saved.sort());

        await makeRoom();
        await home.employee.must.post(diary(), note);
        expect(await textsInDiary()).toEqual([...saved, note.text].sort());
    },
);

test('/health says 507 for as long as notes are refused', async () => {
    const makeRoom = await fillDatabaseDisk();
    await writeUntilRefused();
    const whileFull = await health();
    await makeRoom();
    await writeEntry(home.employee, home.resident);
    expect(whileFull).toMatchObject(FULL);
    expect(await health()).toMatchObject({ status: 200 });
});

test('uploads stop first, also one that has its address already, and notes go on', async () => {
    const jpeg = await jpegFile();
    const { upload_url } = await startUpload(home.employee, jpeg);
    disk.set({ freeMegabytes: 400 });
    expect(await home.employee.put(upload_url, jpeg)).toMatchObject(FULL);
    await expect(upload(home.employee)).rejects.toThrow('507');
    await writeEntry(home.employee, home.resident);

    disk.mend();
    await upload(home.employee);
});

test('a log on a full disk stops no request', async () => {
    disk.set({ writesTo: 'standard error', freeMegabytes: 400 });
    for (let tries = 0; tries < 2; tries++) {
        const body = { purpose: 'diary', content_type: '', size: 1 };
        expect(await home.employee.post('/media/uploads', body)).toMatchObject(FULL);
    }
    await writeEntry(home.employee, home.resident);
});

describe.runIf(embedded)('the embedded database', () => {
    test('keeps its last room for signing in, withdrawing and removing', async () => {
        const entry = await writeEntry(home.employee, home.resident);
        disk.set({ freeMegabytes: 20 });
        expect(await home.employee.post(diary(), newNote())).toMatchObject(FULL);
        expect(await home.relative.post(`/diary/${entry.id}/comments`, { text: 'Good' })).toMatchObject(FULL);

        const admin = await signIn(server, home.admin.email);
        await admin.must.post(`/diary/${entry.id}/withdraw`, { reason: 'Wrong resident' });
        await admin.must.delete(`/members/${home.colleague.id}`);
        expect(await home.colleague.post(diary(), newNote())).toMatchObject(refusal(401, 'signed_out'));

        disk.mend();
        await writeEntry(home.employee, home.resident);
    });

    test('ends the server with one line when it cannot write its log, as on btrfs, and loses no note', async () => {
        const { text } = await writeEntry(home.employee, home.resident);
        const note = newNote();
        const before = server.output().length;
        disk.set({ writesTo: '/database/pg_wal/' });
        home.employee.post(diary(), note).catch(() => undefined);
        await expect.poll(() => server.exitCode()).toBe(1);
        await expect.poll(() => server.output().slice(before)).toMatch(/^.*has stopped: its disk is full.*\n$/);
        expect(await carehome(['serve'], server.env)).toMatchObject(refusedAs('disk is full'));

        disk.mend();
        await server.restart();
        await home.employee.must.post(diary(), note);
        expect(await textsInDiary()).toEqual([text, note.text].sort());
    });
});
