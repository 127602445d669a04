import { randomBytes } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createClient } from './TestClient';
import { carehome } from './TestServer';
import { waitFor } from './waiting';

export const newAddress = (name = 'member') => `${name}-${randomBytes(4).toString('hex')}@example.org`;

/** The text of each mail file addressed to someone. */
export function mailsTo(server, email) {
    const folder = join(server.dataDir, 'mail');
    if (!existsSync(folder)) return [];
    return readdirSync(folder)
        .filter((name) => name.endsWith('.eml'))
        .map((name) => readFileSync(join(folder, name), 'utf8'))
        .filter((mail) => mail.includes(`To: ${email}`));
}

/** The newest sign-in code that the server has shown for an address, after `since` characters of its output. */
export const mailedCode = (server, email, since = 0) =>
    waitFor(
        () =>
            server
                .output()
                .slice(since)
                .split('\n')
                .findLast((line) => line.includes(email) && /\b\d{6}$/.test(line))
                ?.slice(-6),
        `a code for ${email}`,
    );

export async function requestCode(server, email) {
    const since = server.output().length;
    await createClient(server).must.post('/auth/request-code', { email });
    return mailedCode(server, email, since);
}

/** A client in a new session, with the member's `id` and `email`. */
export async function signIn(server, email, inviteCode) {
    const code = await requestCode(server, email);
    const tokens = await createClient(server).must.post('/auth/verify', { email, code, invite_code: inviteCode });
    const client = createClient(server, tokens);
    const { id, display_name: name } = await client.must.get('/me');
    return Object.assign(client, { id, email, name });
}

export async function addMember(server, admin, role, { residents = [], name = `A ${role}`, consent = true } = {}) {
    const email = newAddress(role);
    const invite = await admin.must.post('/invites', {
        email,
        role,
        display_name: name,
        resident_ids: residents.map(({ id }) => id),
    });
    const member = await signIn(server, email, invite.code);
    if (consent) await member.must.post('/me/consent', {});
    return member;
}

/** A home with only its admin. */
export async function createFacility(server, { timeZone = 'Europe/London', name = 'Test House' } = {}) {
    const email = newAddress('admin');
    const { stdout, stderr, status } = await carehome(
        ['add-facility', '--name', name, '--time-zone', timeZone, '--admin-email', email],
        server.env,
    );
    if (status !== 0) throw new Error(stderr);
    const admin = await signIn(server, email, stdout.trim().split('\n').at(-1));
    const me = await admin.must.post('/me/consent', { display_name: 'Ada Admin' });
    return { id: me.facility_id, admin: Object.assign(admin, { name: me.display_name }) };
}

/** A home with two residents and one member of each kind. `relative` and `residentLogin` belong to `resident`. */
export async function createHome(server, options) {
    const { id, admin } = await createFacility(server, options);
    const resident = await admin.must.post('/residents', { name: 'Edith Example', room: '4' });
    const otherResident = await admin.must.post('/residents', { name: 'Samuel Sample', room: '7' });
    const [employee, colleague, relative, otherRelative, residentLogin] = await Promise.all([
        addMember(server, admin, 'employee', { name: 'Cara Carer' }),
        addMember(server, admin, 'employee', { name: 'Noor Nurse' }),
        addMember(server, admin, 'relative', { name: 'Robin Example', residents: [resident] }),
        addMember(server, admin, 'relative', { name: 'Sam Sample', residents: [otherResident] }),
        addMember(server, admin, 'resident', { name: 'Edith Example', residents: [resident] }),
    ]);
    return { id, admin, employee, colleague, relative, otherRelative, residentLogin, resident, otherResident };
}

export const writeEntry = (author, resident, fields = {}) =>
    author.must.post(`/residents/${resident.id}/diary`, { category: 'meal', text: 'Ate well.', ...fields });

/** Makes an entry as old as a PostgreSQL interval, such as '25 hours'. */
export const ageEntry = (server, entry, age) =>
    server.sql(
        `update diary_entries set created_at = now() - $2::text::interval, occurred_at = now() - $2::text::interval where id = $1`,
        [entry.id, age],
    );
