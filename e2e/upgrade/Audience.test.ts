import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../../backend/test/support/TestClient';
import { startServer } from '../../backend/test/support/TestServer';
import { loadRelease } from './support/Release';

const old = await loadRelease();

test('an upgrade narrows the comments that exist, remembers withheld health notes, and tells staff of one name apart', async () => {
    const released = await old.startServer();
    onTestFinished(() => released.stop());
    const { admin, employee, colleague, relative, otherRelative, resident } = await old.createHome(released);
    const entry = await old.writeEntry(employee, resident, { staff_only: true });
    await old.writeComment(colleague, entry, 'Between us');
    await employee.must.patch(`/diary/${entry.id}`, { version: 1, staff_only: false, category: 'health_note' });
    await old.writeComment(relative, entry, 'Of her health');
    await employee.must.patch(`/diary/${entry.id}`, { version: 2, category: 'other' });
    await old.writeComment(colleague, entry, 'For all');
    for (const links of [[{ resident_id: resident.id, health_notes: false }], []])
        await admin.must.patch(`/members/${otherRelative.id}`, { links });
    await admin.must.patch(`/members/${relative.id}`, { role: 'employee' });
    await colleague.must.patch('/me', { display_name: 'cara  carer' });
    await otherRelative.must.patch('/me', { display_name: 'Deleted user' });
    await released.sql(`update members set consent_at = now() - interval '1 day' where id = $1`, [employee.id]);
    await released.kill('SIGTERM');

    const server = await startServer({ dataDir: released.dataDir });
    onTestFinished(() => server.stop());
    const as = ({ tokens }) => createClient(server, tokens).must;
    await as(admin).patch(`/members/${otherRelative.id}`, { links: [{ resident_id: resident.id }] });

    expect((await as(otherRelative).get(`/diary/${entry.id}/comments`)).items).toMatchObject([{ text: 'For all' }]);
    expect((await as(admin).get(`/diary/${entry.id}/comments`)).items).toMatchObject([
        { staff_only: true, author_role: 'employee', author_name_now: 'cara  carer (2)' },
        { staff_only: false, health_note: true, author_role: 'relative' },
        { staff_only: false, health_note: false },
    ]);
    const names = await Promise.all(
        [employee, otherRelative].map(async (member) => (await as(member).get('/me')).display_name),
    );
    expect(names).toEqual(['Cara Carer', 'Deleted user (2)']);
});
