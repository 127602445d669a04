import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { loadSecret } from '../../src/config/Secret';
import { Signer } from '../../src/security/Signer';
import { TokenIssuer } from '../../src/security/TokenIssuer';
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
    const { id, display_name: name, facility_id: facilityId } = await client.must.get('/me');
    return Object.assign(client, { id, email, name, facilityId });
}

/** A new member who came in as real ones do, and so has a used invite and mail. */
export async function inviteMember(server, admin, role, { residents = [], name = `A ${role}`, consent = true } = {}) {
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

/** The admin of a home that the operator's command has made. */
export async function inviteFirstAdmin(server) {
    const email = newAddress('admin');
    const { stdout, stderr, status } = await carehome(
        ['add-facility', '--name', 'Test House', '--time-zone', 'Europe/London', '--admin-email', email],
        server.env,
    );
    if (status !== 0) throw new Error(stderr);
    const admin = await signIn(server, email, stdout.trim().split('\n').at(-1));
    await admin.must.post('/me/consent', { display_name: 'Ada Admin' });
    return admin;
}

/** The tokens of a new session, for a test whose subject is not signing in. */
export async function openSession(server, { email }, deviceName = null) {
    const [actor] = await server.sql(
        `insert into sessions (member_id, device_name) select member_id, $2 from member_addresses where email = $1
        returning id as "sessionId", (select auth_subject from members where id = member_id) as subject`,
        [email, deviceName],
    );
    const secret = await loadSecret({ secret: server.env.SERVER_SECRET, dataDir: server.dataDir });
    return new TokenIssuer(new Signer(secret)).issue(actor, 0);
}

/** A signed-in member of `admin`'s home, made in SQL. */
export async function addMember(server, admin, role, { residents = [], name = `A ${role}`, consent = true } = {}) {
    const [id, email, { facilityId }] = [randomUUID(), newAddress(role), admin];
    await server.transaction([
        [
            `insert into members (id, facility_id, role, display_name, status, consent_at) values ($1, $2, $3, $4, $5, case when $6 then now() end)`,
            [id, facilityId, role, name, consent ? 'active' : 'invited', consent],
        ],
        ['insert into member_addresses values ($1, $2)', [id, email]],
        [
            'insert into resident_links (facility_id, member_id, resident_id) select $1, $2, unnest($3::uuid[])',
            [facilityId, id, residents.map((resident) => resident.id)],
        ],
    ]);
    return Object.assign(createClient(server, await openSession(server, { email })), { id, email, name, facilityId });
}

/** A home with only its admin. */
export async function createFacility(server, { timeZone = 'Europe/London', name = 'Test House' } = {}) {
    const [{ id }] = await server.sql('insert into facilities (name, time_zone) values ($1, $2) returning id', [
        name,
        timeZone,
    ]);
    return { id, admin: await addMember(server, { facilityId: id }, 'admin', { name: 'Ada Admin' }) };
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
        `update diary_entries set created_at = now() - $2::text::interval, occurred_at = now() - $2::text::interval,
            first_received_at = first_received_at - $2::text::interval where id = $1`,
        [entry.id, age],
    );
