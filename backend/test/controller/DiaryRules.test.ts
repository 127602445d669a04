import fc from 'fast-check';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { DiaryModel } from '../support/DiaryModel';
import { ageEntry, createHome } from '../support/TestHome';
import { startServer } from '../support/TestServer';

const ROLES = {
    admin: 'admin',
    employee: 'employee',
    colleague: 'employee',
    relative: 'relative',
    otherRelative: 'relative',
    residentLogin: 'resident',
};

let server, homes;
beforeAll(async () => {
    server = await startServer();
    homes = [await createHome(server), await createHome(server)];
});
afterAll(() => server.stop());

// Most steps stay within one facility and favour staff, so that they get past the first refusal.
const step = fc.record({
    action: fc.constantFrom(
        'write',
        'write',
        'write',
        'edit',
        'edit',
        'withdraw',
        'comment',
        'comment',
        'age',
        'link',
        'link',
        'read',
    ),
    facility: fc.nat(1),
    abroad: fc.nat(7).map((draw) => draw === 0),
    who: fc.constantFrom(...Object.keys(ROLES), 'admin', 'employee', 'employee'),
    pick: fc.nat(1000),
    category: fc.constantFrom('meal', 'health_note'),
    staffOnly: fc.nat(3).map((draw) => draw === 0),
    withReason: fc.boolean(),
    stale: fc.nat(4).map((draw) => draw === 0),
    link: fc.constantFrom('none', 'full', 'full', 'no health notes'),
});

async function freshWorld() {
    const model = new DiaryModel();
    const residents = [];
    for (const home of homes) {
        for (const [who, role] of Object.entries(ROLES)) model.addMember(home[who].id, home.id, role);
        const pair = [
            await home.admin.must.post('/residents', { name: 'One' }),
            await home.admin.must.post('/residents', { name: 'Two' }),
        ];
        for (const { id } of pair) model.addResident(id, home.id);
        residents.push(pair.map(({ id }) => id));
        for (const who of ['relative', 'residentLogin'])
            await setLinks(model, home, home[who], [{ resident_id: pair[0].id, health_notes: true }]);
    }
    return { model, residents };
}

async function setLinks(model, home, member, links) {
    await home.admin.must.patch(`/members/${member.id}`, { links });
    model.setLinks(member.id, links);
}

const outcome = ({ status, body }) => (status < 300 ? 'ok' : body.code);

async function compareReading(model, member, residentId) {
    const answer = await member.get(`/residents/${residentId}/diary?limit=200`);
    const shown = answer.body.items
        ?.map(({ id, text, withdrawn_text, version, comment_count }) => ({
            id,
            text,
            withdrawn_text,
            version,
            comment_count,
        }))
        .sort((a, b) => a.id.localeCompare(b.id));
    expect(shown ?? outcome(answer)).toEqual(model.list(member.id, residentId));

    const found = await member.get(`/residents/${residentId}/diary?limit=200&q=NOTE`);
    expect(found.body.items?.length).toBe(shown?.filter(({ text }) => text).length);
}

async function play({ model, residents }, move, serial, seen) {
    const home = homes[move.facility];
    const member = homes[move.abroad ? 1 - move.facility : move.facility][move.who];
    const residentId = residents[move.facility][move.pick % 3 === 0 ? 1 : 0];
    const entries = model.entriesIn(home.id);
    const entry = entries[move.pick % entries.length];
    const content = { text: `note ${serial}`, category: move.category, staff_only: move.staffOnly };
    const check = (answer, expected) => {
        seen.add(`${move.action} ${expected}`);
        expect(outcome(answer)).toBe(expected);
    };

    if (move.action === 'write') {
        const answer = await member.post(`/residents/${residentId}/diary`, content);
        check(answer, model.write(member.id, residentId, answer.body.id, content));
    } else if (move.action === 'link') {
        const links = move.link === 'none' ? [] : [{ resident_id: residentId, health_notes: move.link === 'full' }];
        await setLinks(model, home, move.pick % 2 ? home.relative : home.otherRelative, links);
    } else if (move.action === 'read' || !entry) {
        await compareReading(model, member, residentId);
    } else if (move.action === 'edit') {
        const change = {
            ...content,
            version: entry.version + (move.stale ? 1 : 0),
            reason: move.withReason ? 'Typo' : undefined,
        };
        check(await member.patch(`/diary/${entry.id}`, change), model.edit(member.id, entry, change));
    } else if (move.action === 'withdraw') {
        check(
            await member.post(`/diary/${entry.id}/withdraw`, { reason: 'Mistake' }),
            model.withdraw(member.id, entry),
        );
    } else if (move.action === 'comment') {
        check(await member.post(`/diary/${entry.id}/comments`, { text: 'Hello' }), model.comment(member.id, entry));
    } else {
        await ageEntry(server, entry, '24 hours 1 second');
        entry.windowClosed = true;
    }
}

test(
    'random use by all roles in two facilities agrees with a simple model of the rules',
    { timeout: 240_000 },
    async () => {
        const seen = new Set();
        const agrees = fc.asyncProperty(
            fc.array(fc.noBias(step), { minLength: 150, maxLength: 150 }),
            async (moves) => {
                const world = await freshWorld();
                for (const [serial, move] of moves.entries()) await play(world, move, serial, seen);
                for (const member of homes.flatMap((home) => Object.keys(ROLES).map((who) => home[who]))) {
                    for (const residentId of world.residents.flat())
                        await compareReading(world.model, member, residentId);
                }
            },
        );
        await fc.assert(agrees, { seed: 24, numRuns: inject('long') ? 6 : 2, endOnFailure: true });

        const refusedEdits = [
            'not_found',
            'not_allowed',
            'edit_window_closed',
            'version_conflict',
            'reason_required',
            'entry_withdrawn',
        ];
        expect([...seen]).toEqual(
            expect.arrayContaining([
                'edit ok',
                'withdraw ok',
                'comment ok',
                ...refusedEdits.map((code) => `edit ${code}`),
            ]),
        );
    },
);
