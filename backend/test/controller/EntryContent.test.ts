import { CONTENT_FIELDS } from '@carehome/contract/entryContent';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { contentSamples, sampleAt } from '../support/ContentSamples';
import { createHome, writeEntry } from '../support/TestHome';
import { startServer } from '../support/TestServer';

let server, home, samples, first;
beforeAll(async () => {
    server = await startServer();
    home = await createHome(server, { timeZone: 'UTC' });
    samples = await contentSamples(home.employee);
    first = sampleAt(samples, 0);
});
afterAll(() => server.stop());

const versionsOf = async ({ id }) => (await home.admin.must.get(`/diary/${id}/versions`)).items;

async function exported({ id, resident_id, occurred_at }) {
    const day = occurred_at.slice(0, 10);
    const file = await home.admin.must.get(`/residents/${resident_id}/diary/export?from=${day}&to=${day}&format=json`);
    return file.entries.find((entry) => entry.id === id);
}

test('the samples and the database’s type hold every field of the contract', async () => {
    const [{ fields }] = await server.sql(`select to_jsonb(app.content_of('{}')) as fields`);
    expect(Object.keys(fields).sort()).toEqual(CONTENT_FIELDS.toSorted());
    expect(Object.keys(samples).sort()).toEqual(CONTENT_FIELDS.toSorted());
});

test.each(CONTENT_FIELDS)('an edit of %s alone is stored, kept as a version and exported', async (field) => {
    const entry = await writeEntry(home.employee, home.resident, first);
    expect(entry).toMatchObject(first);

    const change = { [field]: samples[field][1] };
    const second = { ...first, ...change, version: 2 };
    expect(await home.employee.must.patch(`/diary/${entry.id}`, { version: 1, ...change })).toMatchObject(second);
    expect(await versionsOf(entry)).toMatchObject([first, second]);
    expect(await exported(entry)).toMatchObject({ ...second, versions: [first, second] });
});

test.each(['withdraw', 'refile'])('%s leaves family nothing of the content, and staff all of it', async (action) => {
    const content = { ...first, staff_only: false };
    const entry = await writeEntry(home.employee, home.resident, content);
    const body = { reason: 'Mistake', resident_id: home.otherResident.id };
    const answer = await home.employee.must.post(`/diary/${entry.id}/${action}`, body);

    const select = (from) => server.sqlAs(home.relative, `select * from ${from} where id = $1`, [entry.id]);
    expect(await select('diary_entries')).toEqual([]);
    const [row] = await select('app.diary');
    const told = Object.keys(row).filter((column) => row[column] !== null && row[column] !== false);
    expect(told).toEqual(['id', 'resident_id', 'occurred_at', 'created_at', 'withdrawn_at', 'version']);
    expect(Object.keys(row)).toEqual(expect.arrayContaining(CONTENT_FIELDS));
    expect(await versionsOf(entry)).toMatchObject([content, content]);
    if (action === 'refile') expect(answer).toMatchObject({ ...content, resident_id: home.otherResident.id });
});
