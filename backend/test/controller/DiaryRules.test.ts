import fc from 'fast-check';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { AudienceWatch } from '../support/AudienceWatch';
import { DiaryModel } from '../support/DiaryModel';
import { ageEntry, createHome, openSession } from '../support/TestHome';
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
        'edit',
        'withdraw',
        'refile',
        'comment',
        'access',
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
    staffOnly: fc.nat(2).map((draw) => draw === 0),
    withReason: fc.boolean(),
    stale: fc.nat(4).map((draw) => draw === 0),
    link: fc.constantFrom('none', 'full', 'no health notes', 'silent', 'silent'),
});

const byAdmin = (move, more) => ({ ...move, who: 'admin', abroad: false, stale: false, withReason: true, ...more });

// These need several steps on one entry or link, which chance alone seldom lines up.
const stories = [
    (move) => [
        byAdmin(move, { action: 'edit', category: 'health_note' }),
        byAdmin(move, { action: 'comment' }),
        byAdmin(move, { action: 'edit', category: 'meal', staffOnly: false }),
    ],
    (move) => ['no health notes', 'none', 'silent'].map((link) => byAdmin(move, { action: 'link', link })),
    (move) =>
        ['write', 'edit', 'age', 'edit'].map((action) =>
            byAdmin(move, { action, who: 'employee', stale: true, pick: 0 }),
        ),
];
const episode = fc.tuple(step, fc.nat(20)).map(([move, draw]) => stories[draw]?.(move) ?? [move]);

const FAMILY = ['relative', 'otherRelative', 'residentLogin'];

async function freshWorld() {
    const model = new DiaryModel();
    const watch = new AudienceWatch(
        server,
        homes.flatMap((home) => FAMILY.map((who) => home[who])),
    );
    const world = { model, watch, residents: [], unsure: new Set() };
    for (const home of homes) {
        for (const [who, role] of Object.entries(ROLES)) model.addMember(home[who].id, home.id, role);
        const pair = [
            await home.admin.must.post('/residents', { name: 'One' }),
            await home.admin.must.post('/residents', { name: 'Two' }),
        ];
        for (const { id } of pair) model.addResident(id, home.id);
        world.residents.push(pair.map(({ id }) => id));
        for (const who of ['relative', 'residentLogin'])
            await setLinks(world, home, home[who], [{ resident_id: pair[0].id, health_notes: true }]);
    }
    return world;
}

async function setLinks({ model, watch }, home, member, links) {
    await home.admin.must.patch(`/members/${member.id}`, { links });
    model.setLinks(member.id, links);
    return watch.admit(member, links);
}

async function setAccessEnded({ model, watch, unsure }, home, member, ended) {
    model.setAccessEnded(member.id, ended);
    if (ended) {
        // Until the timed job logs the removal, they count as having had what arrives.
        unsure.add(member.id);
        return void (await home.admin.must.patch(`/members/${member.id}`, {
            access_ends_at: new Date(Date.now() - 1000),
        }));
    }
    await home.admin.must.post(`/members/${member.id}/restore`);
    member.tokens = await openSession(server, member);
    return watch.admit(member);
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
    expect(shown ?? outcome(answer)).toEqual(model.as(member.id, () => model.list(member.id, residentId)));

    const found = await member.get(`/residents/${residentId}/diary?limit=200&q=NOTE`);
    expect(found.body.items?.length).toBe(shown?.filter(({ text }) => text).length);
}

/** "Who had it" lists everyone who ever could read an entry, and nobody else unless there is doubt. */
async function compareReaders({ model, watch, unsure }, home) {
    for (const entry of model.entriesIn(home.id)) {
        const listed = (await home.admin.must.get(`/diary/${entry.id}/readers`)).items.map(
            ({ member_id }) => member_id,
        );
        for (const { id, name } of FAMILY.map((who) => home[who])) {
            const couldRead = watch.everRead.has(`${id} ${entry.id}`);
            if (couldRead || !(unsure.has(id) || unsure.has(entry.id)))
                expect(listed.includes(id), `${name} had "${entry.text}"`).toBe(couldRead);
        }
    }
}

/** Answers with whom the step named as new readers, of which texts. */
async function play(world, move, serial, seen) {
    const { model, watch, residents } = world;
    const home = homes[move.facility];
    const member = homes[move.abroad ? 1 - move.facility : move.facility][move.who];
    const residentId = residents[move.facility][move.pick % 3 === 0 ? 1 : 0];
    const entries = model.entriesIn(home.id);
    // The latest few, so that several steps meet on one entry.
    const entry = entries.at(-1 - (move.pick % Math.min(4, entries.length)));
    const content = { text: `note ${serial}`, category: move.category, staff_only: move.staffOnly };
    function agrees(answer, action) {
        const expected = model.as(member.id, action);
        seen.add(`${move.action} ${expected}`);
        expect(outcome(answer)).toBe(expected);
        return expected === 'ok';
    }

    if (move.action === 'write') {
        const answer = await member.post(`/residents/${residentId}/diary`, content);
        if (agrees(answer, () => model.write(member.id, residentId, answer.body.id, content)))
            return watch.tell(content.text, { ...content, ...answer.body, residentId });
    } else if (move.action === 'link') {
        const health_notes = { full: true, 'no health notes': false }[move.link];
        const links = move.link === 'none' ? [] : [{ resident_id: residentId, health_notes }];
        return setLinks(world, home, move.pick % 2 ? home.relative : home.otherRelative, links);
    } else if (move.action === 'access') {
        const temporary = move.pick % 2 ? home.relative : home.colleague;
        return setAccessEnded(world, home, temporary, !model.members.get(temporary.id).ended && move.withReason);
    } else if (move.action === 'read' || !entry) {
        await compareReading(model, member, residentId);
    } else if (move.action === 'edit') {
        const change = {
            ...content,
            version: entry.version + (move.stale ? 1 : 0),
            reason: move.withReason ? 'Typo' : undefined,
        };
        if (agrees(await member.patch(`/diary/${entry.id}`, change), () => model.edit(member.id, entry, change)))
            return watch.tell(entry.text, entry);
    } else if (move.action === 'withdraw') {
        agrees(await member.post(`/diary/${entry.id}/withdraw`, { reason: 'Mistake' }), () =>
            model.withdraw(member.id, entry),
        );
    } else if (move.action === 'refile') {
        const answer = await member.post(`/diary/${entry.id}/refile`, { resident_id: residentId, reason: 'Mistake' });
        const moves = !entry.withdrawnBy;
        if (agrees(answer, () => model.refile(member.id, entry, residentId, answer.body.id)) && moves)
            return watch.tell(entry.text, { ...answer.body, residentId });
    } else if (move.action === 'comment') {
        const text = `comment ${serial}`;
        if (agrees(await member.post(`/diary/${entry.id}/comments`, { text }), () => model.comment(member.id, entry)))
            return watch.tell(text, entry);
    } else {
        await ageEntry(server, entry, '24 hours 1 second');
        world.unsure.add(entry.id);
        entry.windowClosed = true;
    }
}

test(
    'random use by all roles in two facilities agrees with a simple model, and widens no audience unnamed',
    { timeout: 240_000 },
    async () => {
        const seen = new Set();
        let run = 0;
        const agrees = fc.asyncProperty(
            fc.array(fc.noBias(episode), { minLength: 130, maxLength: 130 }),
            async (episodes) => {
                const world = await freshWorld();
                run++;
                for (const [serial, move] of episodes.flat().entries())
                    await world.watch.check(move.action, await play(world, move, `${run}.${serial}`, seen));
                for (const home of homes) await compareReaders(world, home);
                for (const member of homes.flatMap((home) => Object.keys(ROLES).map((who) => home[who]))) {
                    for (const residentId of world.residents.flat())
                        await compareReading(world.model, member, residentId);
                }
                for (const home of homes)
                    for (const member of [home.relative, home.colleague])
                        await setAccessEnded(world, home, member, false);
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
                'refile ok',
                'write signed_out',
                ...refusedEdits.map((code) => `edit ${code}`),
            ]),
        );
    },
);
