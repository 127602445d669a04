import { wording } from '@carehome/contract/entryContent';
import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { contentSamples, sampleAt } from '../../backend/test/support/ContentSamples';
import { jpegFile } from '../../backend/test/support/MediaFiles';
import { ageEntry, createHome, writeEntry } from '../../backend/test/support/TestHome';
import { startServer } from '../../backend/test/support/TestServer';
import { ApiError } from '../../frontend/services/api/ApiError';
import { rebased, targetOf, UNCHANGED } from '../../frontend/services/outbox/DraftRules';
import { serverTimeOf } from '../../frontend/services/outbox/DraftTime';
import { DraftChangedError, Outbox } from '../../frontend/services/outbox/Outbox';
import { MemoryDevice, never } from './support/MemoryDevice';
import { refusal } from './support/ModelServer';

const HOUR = 3_600_000;
let server, home;
const running: Outbox[] = [];

beforeAll(async () => {
    server = await startServer();
    home = await createHome(server);
});
afterEach(() => running.splice(0).forEach((outbox) => outbox.setSending(false)));
afterAll(() => server.stop());

const byReceipt = (one, other) => Date.parse(one.created_at) - Date.parse(other.created_at);
const answerOf = ({ status, body }) =>
    status < 300 ? body : Promise.reject(new ApiError('refused', { status, ...body }));

/** A carer's phone on the real server. `phone.network` stands between the two, and the waits are cut short. */
async function openPhone(device = new MemoryDevice()) {
    const carer = home.employee;
    const resident = await home.admin.must.post('/residents', { name: 'Rosa' });
    const run = { alive: true };
    const phone = { network: (_request: string, send) => send(), waits: [] as number[], errors: [] as unknown[] };
    const outbox = new Outbox(
        {
            memberId: carer.id,
            storage: device.storage(run, carer.id),
            withMutex: device.mutexes(run),
            newId: randomUUID,
            reportError: (error) => phone.errors.push(error),
            clock: {
                read: () => ({ wall: Date.now(), believed: Date.now(), ticks: performance.now(), run: 'run' }),
                after(milliseconds, action) {
                    phone.waits.push(milliseconds);
                    const timer = setTimeout(action, 5);
                    return () => clearTimeout(timer);
                },
            },
            api: {
                call: async ({ method, path }, sent) =>
                    phone.network(method, () =>
                        carer[method.toLowerCase()](path.replace(':id', sent?.params.id), sent?.body).then(answerOf),
                    ),
            },
            upload: async (id, { bytes, contentType }) =>
                phone.network('UPLOAD', async () => {
                    const details = { client_id: id, purpose: 'diary', content_type: contentType, size: bytes.length };
                    const { upload_url, media_key } = await carer.must.post('/media/uploads', details);
                    await carer.put(upload_url, Buffer.from(bytes), { 'content-type': contentType });
                    return (await answerOf(await carer.post(`/media/${media_key}/confirm`, {}))).media_key;
                }),
        },
        { onChange() {}, onDelivered() {} },
    );
    running.push(outbox);
    outbox.setSending(true);

    const save = (text, { bytes = null, draft = null, target = null, residentId = resident.id } = {}) => {
        const photo = bytes ? { kind: 'local', id: randomUUID(), contentType: 'image/jpeg' } : { kind: 'unchanged' };
        const note = { category: 'meal', text, staffOnly: false, reason: null, happenedAt: null, photo };
        const file = bytes && { bytes, contentType: 'image/jpeg' };
        return outbox.save({ slot: residentId, basis: { residentId, draft, target }, note, file });
    };
    const entries = async () =>
        (await carer.must.get(`/residents/${resident.id}/diary?limit=200`)).items.sort(byReceipt);
    const texts = async () => (await entries()).map(({ text }) => text);
    const drained = () => expect.poll(() => outbox.contents.drafts).toEqual([]);
    return Object.assign(phone, { outbox, resident, save, entries, texts, drained });
}

const works = (_request, send) => send();
const offline = () => Promise.reject(new ApiError('unreachable'));
const losesReplyTo = (method) => (request, send) => (request === method ? send().then(offline) : send());

test('Save returns while the network hangs', async () => {
    const phone = await openPhone();
    phone.network = () => never;

    await phone.save('First');
    await phone.save('Second');

    expect(phone.outbox.contents.drafts.map(({ note }) => note.text)).toEqual(['First', 'Second']);
});

test.each(wording.keyof().options)('a new note carries its %s, and a change of that alone is sent', async (field) => {
    const { outbox, resident, entries, drained } = await openPhone();
    const samples = await contentSamples(home.employee);
    const first = wording.parse(sampleAt(samples, 0));
    async function save(content, target) {
        const note = {
            ...targetOf({ id: '', version: 1, occurred_at: new Date().toISOString(), ...content }).note,
            photo: UNCHANGED,
            occurredAt: null,
        };
        await outbox.save({
            slot: resident.id,
            basis: { residentId: resident.id, draft: null, target },
            note,
            file: null,
        });
        await drained();
        expect(await entries()).toMatchObject([content]);
    }

    await save(first, null);
    await save({ ...first, [field]: samples[field][1] }, targetOf((await entries())[0]));
});

test('passing trouble is retried after ever longer waits', async () => {
    const phone = await openPhone();
    const troubles = ['timeout', 'not_api', 'certificate'].map((kind) => new ApiError(kind));
    troubles.push(refusal('server_error'), refusal('too_many_tries'), refusal('signed_out'));
    phone.network = (request, send) =>
        request === 'POST' && troubles.length ? Promise.reject(troubles.pop()) : send();

    await phone.save('Got through');
    await phone.drained();

    expect(await phone.texts()).toEqual(['Got through']);
    expect(phone.waits).toEqual(phone.waits.toSorted((a, b) => a - b));
    expect(phone.waits.at(-1)).toBeGreaterThan(8000);
});

test('200 queued notes drain in order', async () => {
    const phone = await openPhone();
    phone.outbox.setSending(false);
    const texts = Array.from({ length: 200 }, (_, index) => `Note ${index}`);
    for (const text of texts) await phone.save(text);

    phone.outbox.setSending(true);
    await expect.poll(() => phone.outbox.contents.drafts.length, { timeout: 50_000 }).toBe(0);

    expect(await phone.texts()).toEqual(texts);
});

test('a refused note keeps its text and cause, blocks no other, and can be retried', async () => {
    const phone = await openPhone();
    phone.network = (request, send) =>
        request === 'POST' ? ((phone.network = works), Promise.reject(refusal('not_allowed'))) : send();

    const { id } = await phone.save('Refused');
    await phone.save('Accepted');

    await expect.poll(phone.texts).toEqual(['Accepted']);
    expect(phone.outbox.contents.drafts[0]).toMatchObject({
        note: { text: 'Refused' },
        refusal: { code: 'not_allowed' },
    });
    await phone.outbox.retry(id);
    await expect.poll(phone.texts).toEqual(['Accepted', 'Refused']);
});

test('a note saved before its resident was archived still arrives', async () => {
    const phone = await openPhone();
    phone.network = offline;
    await phone.save('Last evening');
    await home.admin.must.patch(`/residents/${phone.resident.id}`, { archived: true });

    phone.network = works;

    await expect.poll(phone.texts).toEqual(['Last evening']);
});

test('a stalled upload holds up no text, and the late photo is not an edit', async () => {
    const phone = await openPhone();
    let resume;
    const stalled = new Promise((resolve) => (resume = resolve));
    phone.network = (request, send) => (request === 'UPLOAD' ? stalled.then(send) : send());

    await phone.save('With photo', { bytes: await jpegFile() });
    await phone.save('Without');
    await expect.poll(phone.entries).toMatchObject([{ photo_pending: true }, { text: 'Without' }]);
    resume();

    await phone.drained();
    expect((await phone.entries())[0]).toMatchObject({ photo_key: expect.any(String), version: 1, edited_at: null });
});

test('a photo that the server refuses can be given up, and the entry stops waiting for it', async () => {
    const phone = await openPhone();
    await phone.save('With a broken photo', { bytes: Buffer.from('not a picture') });
    await expect.poll(() => phone.outbox.contents.drafts[0].refusal).toBeTruthy();

    await phone.outbox.discard(phone.outbox.contents.drafts[0], 'Discarded');

    await phone.drained();
    expect(await phone.entries()).toMatchObject([{ text: 'With a broken photo', photo_pending: false, version: 1 }]);
});

test('an edit that adds a photo survives lost replies at each step', async () => {
    const phone = await openPhone();
    const entry = await writeEntry(home.employee, phone.resident);
    const toLose = new Set(['PATCH', 'UPLOAD', 'PUT']);
    phone.network = (request, send) => (toLose.delete(request) ? send().then(offline) : send());

    await phone.save('Ate well, see photo.', { target: targetOf(entry), bytes: await jpegFile() });

    await phone.drained();
    expect(await phone.entries()).toMatchObject([
        { text: 'Ate well, see photo.', photo_key: expect.any(String), version: 2 },
    ]);
});

test('a discarded note that may have arrived is withdrawn', async () => {
    const phone = await openPhone();
    phone.network = losesReplyTo('POST');
    const draft = await phone.save('Wrong person');
    await expect.poll(phone.texts).toEqual(['Wrong person']);

    await phone.outbox.discard(draft, 'Discarded');
    phone.network = works;

    await phone.drained();
    expect(await phone.entries()).toMatchObject([{ text: null, withdrawn_text: 'Wrong person' }]);
});

test('a discarded change that may have arrived is undone', async () => {
    const phone = await openPhone();
    const entry = await writeEntry(home.employee, phone.resident);
    phone.network = losesReplyTo('PATCH');
    const draft = await phone.save('Ate nothing.', { target: targetOf(entry) });
    await expect.poll(phone.texts).toEqual(['Ate nothing.']);

    await phone.outbox.discard(draft, 'Discarded');
    phone.network = works;

    await phone.drained();
    expect(await phone.entries()).toMatchObject([{ text: 'Ate well.', version: 3 }]);
});

test('a note that is sent while open in the editor is edited, not doubled', async () => {
    const phone = await openPhone();
    const draft = await phone.save('ate half');
    await phone.drained();

    await phone.save('ate all', { draft });

    await phone.drained();
    expect(await phone.texts()).toEqual(['ate all']);
});

test('a change to a queued note never overwrites an admin’s edit or another tab’s', async () => {
    const phone = await openPhone();
    phone.network = losesReplyTo('POST');
    const draft = await phone.save('First');
    await expect.poll(phone.texts).toEqual(['First']);
    await home.admin.must.patch(`/diary/${(await phone.entries())[0].id}`, {
        version: 1,
        text: 'Admin’s',
        reason: 'Checked',
    });

    await phone.save('Second', { draft });
    await expect(phone.save('Third', { draft })).rejects.toThrow(DraftChangedError);
    phone.network = works;

    await expect.poll(() => phone.outbox.contents.drafts[0].refusal?.code).toBe('version_conflict');
    expect(await phone.texts()).toEqual(['Admin’s']);
});

test('a conflict over a note in doubt does not count the admin’s narrowing as its author’s change', async () => {
    const phone = await openPhone();
    phone.network = losesReplyTo('POST');
    const draft = await phone.save('First');
    await expect.poll(phone.texts).toEqual(['First']);
    const narrowed = await home.admin.must.patch(`/diary/${(await phone.entries())[0].id}`, {
        version: 1,
        staff_only: true,
        reason: 'Private',
    });
    await phone.save('Second', { draft });
    phone.network = works;

    await expect.poll(() => phone.outbox.contents.drafts[0].refusal?.code).toBe('version_conflict');
    const [{ note, target }] = phone.outbox.contents.drafts;
    expect(rebased(note, target.note, targetOf(narrowed).note)).toMatchObject({ text: 'Second', staffOnly: true });
});

describe('when its entry is refiled', () => {
    const byAdmin = (entry, fields) =>
        home.admin.must.patch(`/diary/${entry.id}`, { version: entry.version, reason: 'Checked', ...fields });
    const current = ({ id }) => home.admin.must.get(`/diary/${id}`);
    const firstDraft = (phone) => () => phone.outbox.contents.drafts[0];

    async function refile(entry) {
        const { id } = await home.admin.must.post('/residents', { name: 'Right Person' });
        return home.admin.must.post(`/diary/${entry.id}/refile`, { resident_id: id, reason: 'Wrong' });
    }

    async function queuedChange(fields?) {
        const phone = await openPhone();
        const entry = await writeEntry(home.employee, phone.resident, fields);
        phone.network = offline;
        await phone.save('Ate half.', { target: targetOf(entry) });
        return { phone, entry };
    }

    test('a queued change follows it, however often', async () => {
        const { phone, entry } = await queuedChange();
        const copy = await refile(await refile(entry));
        phone.network = works;

        await phone.drained();
        expect(await current(copy)).toMatchObject({ text: 'Ate half.', version: 2 });
        expect(await phone.texts()).toEqual([null]);
    });

    test.each([
        ['was edited before', {}, async (entry) => refile(await byAdmin(entry, { text: 'Admin’s' }))],
        ['was edited after', {}, async (entry) => byAdmin(await refile(entry), { text: 'Admin’s' })],
        ['would be shared with a family that she was not told of', { staff_only: true }, refile],
    ])('a change waits for its author on the right resident if the entry %s', async (_case, fields, meanwhile) => {
        const { phone, entry } = await queuedChange(fields);
        const copy = await meanwhile(entry);
        phone.network = works;

        await expect
            .poll(firstDraft(phone))
            .toMatchObject({ residentId: copy.resident_id, refusal: { code: 'version_conflict' } });
        expect(await current(copy)).toEqual(copy);
    });

    test('a change that came too late becomes a new entry where the old one is now, and as narrow', async () => {
        const { phone, entry } = await queuedChange();
        await ageEntry(server, entry, '25 hours');
        phone.network = works;
        await expect.poll(firstDraft(phone)).toMatchObject({ refusal: { code: 'edit_window_closed' } });
        const copy = await byAdmin(await refile(entry), { staff_only: true });

        await phone.outbox.saveAsNewEntry(firstDraft(phone)());
        await phone.drained();
        const { items } = await home.admin.must.get(`/residents/${copy.resident_id}/diary`);
        expect(items).toMatchObject([{ text: 'Ate half.', staff_only: true }, { id: copy.id }]);
        expect(await phone.texts()).toEqual([null]);
    });

    test('a note that was discarded in doubt is withdrawn there', async () => {
        const phone = await openPhone();
        phone.network = losesReplyTo('POST');
        const draft = await phone.save('Never mind');
        await expect.poll(phone.texts).toEqual(['Never mind']);
        const copy = await refile((await phone.entries())[0]);
        await phone.outbox.discard(draft, 'Discarded');
        phone.network = works;

        await phone.drained();
        expect(await current(copy)).toMatchObject({ text: null });
    });
});

test('an unreadable draft is reported, kept, and costs no other', async () => {
    const device = new MemoryDevice();
    device.entries.set(`${home.employee.id}:outbox/draft/damaged`, '{"format":1,"no');
    const phone = await openPhone(device);

    await phone.save('Sound');

    await phone.drained();
    expect(await phone.texts()).toEqual(['Sound']);
    expect([phone.outbox.contents.unreadable, phone.errors.length]).toEqual([['outbox/draft/damaged'], 1]);
    await phone.outbox.removeUnreadable('outbox/draft/damaged');
    expect(device.entries.size).toBe(0);
});

// Save was 5 hours before the server's "now". The columns are hours of error in each clock.
test.each([
    ['a steady wrong clock', { wall: 72, believed: 72, wallNow: 72, restarted: false }, -5],
    ['a clock corrected after Save', { wall: -3, believed: 0, wallNow: 0, restarted: false }, -5],
    ['a clock at 1970 corrected by a restart', { wall: -500_000, believed: 0, wallNow: 0, restarted: true }, -5],
    ['a clock set 3 days ahead before Save', { wall: 72, believed: 72, wallNow: 72, restarted: true }, -5],
    ['two believable answers', { wall: -3, believed: 0, wallNow: 0, restarted: true }, null],
    ['no believable answer', { wall: 72, believed: 72, wallNow: 0, restarted: true }, null],
])('the time of Save with %s', (_case, { wall, believed, wallNow, restarted }, expected) => {
    const at = (hours) => Date.UTC(2027, 0, 6) + hours * HOUR;
    const saved = { wall: at(wall - 5), believed: at(believed - 5), ticks: 0, run: 'first' };
    const now = { wall: at(wallNow), believed: 0, ticks: 5 * HOUR, run: restarted ? 'second' : 'first', server: at(0) };

    expect(serverTimeOf(saved, now)).toBe(expected && at(expected));
});
