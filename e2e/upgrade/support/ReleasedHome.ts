import { expect } from 'vitest';

async function fillDiary(old, { admin, employee, relative, resident, otherResident }) {
    const write = (fields?) => old.writeEntry(employee, resident, fields);
    const text = 'Said "no" \\ twice,\n\t(NULL) \\N \'; שלום 🌻';
    const edited = await write({ text, client_id: 'first', photo_key: await old.upload(employee) });
    await employee.must.patch(`/diary/${edited.id}`, { version: 1, category: 'mood', photo_key: null });
    await admin.must.patch(`/diary/${edited.id}`, { version: 2, text: 'Said yes.', reason: 'Misheard' });
    await write({ category: 'health_note', photo_key: await old.upload(employee), occurred_at: 'unknown' });
    await write({ category: 'activity', staff_only: true });
    const awaitingPhoto = await write({ category: 'other', photo_pending: true });
    const [withdrawn, refiled] = [await write(), await write({ photo_key: await old.upload(employee) })];
    await old.writeComment(relative, withdrawn, text);
    await employee.must.post(`/diary/${withdrawn.id}/withdraw`, { reason: 'Mistake' });
    await employee.must.post(`/diary/${refiled.id}/refile`, { resident_id: otherResident.id, reason: 'Wrong room' });
    await relative.must.put(`/residents/${resident.id}/diary/read`, { read_until: edited.created_at });
    return { edited, awaitingPhoto, comment: await old.writeComment(relative, edited) };
}

async function fillMedia(old, { admin, employee, relative, resident }) {
    const photo = await old.addPhoto(relative, resident, { caption: 'In the garden' });
    const video = await old.addVideo(relative, resident);
    await employee.must.post(`/messages/${video.id}/seen`, {});
    await admin.must.patch(`/photos/${(await old.addPhoto(employee, resident)).id}`, { hidden: true });
    await relative.must.patch('/me', { avatar_key: await old.upload(relative, { purpose: 'avatar' }) });
    const [bytes, place] = [await old.jpegFile(), { purpose: 'photo', resident_id: resident.id }];
    const unconfirmed = await old.startUpload(relative, bytes, place);
    await relative.must.put(unconfirmed.upload_url, bytes);
    await old.tryUpload(relative, Buffer.from('No photo at all'), place);
    return { photo, video };
}

async function fillCalls(old, server, { employee, relative, resident }) {
    const call = (fields?) => old.addCall(employee, resident, [relative], fields);
    await call({ starts_at: old.inMinutes(600) });
    await employee.must.post(`/calls/${(await call()).id}/cancel`);
    const ended = await call();
    (await old.joinCall(employee, ended)).leave();
    await expect.poll(async () => (await employee.must.get(`/calls/${ended.id}`)).state).toBe('ended');
    await old.joinCall(employee, await call());
    await server.sql('select internal.remind_of_calls()');
}

async function fillAccounts(old, server, { admin, employee, relative, otherRelative, resident }) {
    await relative.must.patch('/me/notifications', { diary_entry: false, pinned_post: false });
    await employee.must.patch('/me/notifications', { video_message: false, call_reminder: false });
    await admin.must.patch(`/members/${relative.id}`, { links: [{ resident_id: resident.id, health_notes: false }] });
    await admin.must.put(`/members/${otherRelative.id}/email`, { email: old.newAddress() });
    await old.addMember(server, admin, 'employee', { consent: false });
    await old.requestCode(server, employee.email);

    const ask = (member) => member.must.post('/deletion-requests', {});
    const leaver = await old.addMember(server, admin, 'relative', { residents: [resident] });
    await admin.must.patch(`/deletion-requests/${(await ask(leaver)).id}`, { state: 'done' });
    await admin.must.patch(`/deletion-requests/${(await ask(relative)).id}`, { state: 'rejected', reason: 'Call us' });
    await ask(otherRelative);

    const tablet = await admin.must.post('/residents', { name: 'Tilda Tablet' });
    const newCode = () => employee.must.post(`/residents/${tablet.id}/tablet-code`);
    await old.createClient(server).must.post('/auth/tablet', { code: (await newCode()).code });
    await newCode();
    await admin.must.patch(`/residents/${tablet.id}`, { archived: true });
    const email = old.newAddress();
    return { email, ...(await admin.must.post('/invites', { email, role: 'employee', resident_ids: [] })) };
}

/** Fills a home through the released server `old` with every kind of row and file. */
export async function fillReleasedHome(old, server) {
    // Timed jobs would empty the queues, and change rows between the two looks at them.
    await old.holdJobs(server);
    const home = await old.createHome(server);
    const { admin, employee, colleague } = home;
    const diary = await fillDiary(old, home);
    const { photo, video } = await fillMedia(old, home);
    await fillCalls(old, server, home);
    const invite = await fillAccounts(old, server, home);
    const post = await old.writePost(admin, { pinned: true });
    await old.writeComment(employee, post);

    const reported = { diary: diary.edited, photo, video };
    for (const [type, item] of Object.entries(reported)) await old.report(colleague, type, item);
    const decisions = [
        ['comment', diary.comment, 'hidden'],
        ['post', post, 'dismissed'],
        ['post', await old.writePost(employee), 'deleted'],
    ];
    for (const [type, item, outcome] of decisions)
        await admin.must.patch(`/reports/${(await old.report(colleague, type, item)).id}`, { outcome });
    await server.sql('insert into media_removals values (gen_random_uuid())');
    return { ...home, ...diary, post, invite };
}

/** The tables with no row, and the choices that no row makes. */
export async function whatIsMissing(server) {
    const columns = await server.sql(`
        select relname, null as attname, null as label from pg_class
        where relnamespace = 'public'::regnamespace and relkind = 'r' and relpersistence = 'p'
        union all
        select relname, attname, enumlabel from pg_class c join pg_attribute on attrelid = c.oid join pg_enum on enumtypid = atttypid
        where relkind = 'r'`);
    const found = new Map();
    for (const { relname, attname, label } of columns) {
        const rows = await server.sql(`select from ${relname} ${label ? `where ${attname} = '${label}'` : ''}`);
        const kind = label ? `${attname} ${label}` : relname;
        found.set(kind, found.get(kind) || rows.length > 0);
    }
    return [...found].filter(([, present]) => !present).map(([kind]) => kind);
}
