import { authEndpoints } from '@carehome/contract/auth';
import { meEndpoints } from '@carehome/contract/me';
import { residentEndpoints } from '@carehome/contract/residents';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'node:crypto';
import { accounts, AccountService, IDLE_LOCK_MS } from '../../services/account/AccountService';
import { choosePin, isGuessable, stopSharing, unlock } from '../../services/account/PinService';
import { createApi, publicApi } from '../../services/api/ApiClient';
import { useResidentStore } from '../../store/residentStore';
import { useSession } from '../../store/sessionStore';
import { createHome, mailedCode } from '../support/server';
import { items as keychain } from '../support/standIns/secureStore';
import { cutWire, divertTo, eventually, restoreWire, watchRequests } from '../support/wire';

const PIN = '402817';
const session = useSession.getState;
const realNow = Date.now;
const moveClock = (milliseconds) => (Date.now = () => realNow() + milliseconds);
const senderIds = () => accounts.senders().map(({ id }) => id);

const apiOf = ({ tokens }) =>
    createApi({ accessToken: async () => tokens.access_token, renew: async () => tokens.access_token });

const isLive = (member) =>
    apiOf(member)
        .call(meEndpoints.read)
        .then(
            () => true,
            ({ code }) => code !== 'signed_out',
        );

async function signIn(member) {
    await accounts.signIn(member.tokens);
    return accounts.active();
}

async function shareBetween(...members) {
    for (const member of members) {
        await signIn(member);
        await choosePin(PIN);
    }
    await eventually(() => expect(session().people).toHaveLength(members.length));
}

let home;
accounts.countUnsentWith(async (account) => (await account.storage.keys('note/')).length);

/** Cheaper than a new home for each test, and as free of earlier tests' sessions. */
async function newCarer() {
    const email = `${randomUUID()}@example.org`;
    const invite = await home.admin.must.post('/invites', { email, role: 'employee', resident_ids: [] });
    await publicApi.call(authEndpoints.requestCode, { body: { email } });
    const body = { email, code: await mailedCode(email), invite_code: invite.code };
    const tokens = await publicApi.call(authEndpoints.verify, { body });
    return { id: (await apiOf({ tokens }).call(meEndpoints.consent, { body: {} })).id, tokens };
}

beforeAll(async () => {
    home = await createHome();
});

beforeEach(async () => {
    [home.employee, home.colleague] = await Promise.all([newCarer(), newCarer()]);
    await AsyncStorage.clear();
    await accounts.change(() => undefined);
});

afterEach(() => {
    Date.now = realNow;
    restoreWire();
    jest.spyOn(require('node:https'), 'request').mockRestore();
});

describe('tokens', () => {
    test('lie in the keychain alone, and the member and their resident are back after a restart, offline', async () => {
        const stop = accounts.start();
        await signIn(home.employee);
        useResidentStore.getState().choose(home.resident.id);
        await accounts.change(() => undefined);
        stop();
        expect([...keychain.values()].join()).toContain(home.employee.tokens.refresh_token);

        await cutWire();
        useSession.setState(useSession.getInitialState());
        useResidentStore.setState({ residentId: null });
        new AccountService().start()();
        await eventually(() => expect(session()).toMatchObject({ status: 'signed_in', me: { id: home.employee.id } }));
        expect(useResidentStore.getState().residentId).toBe(home.resident.id);
    });

    test('are refreshed once, however many callers wake together', async () => {
        const { api, tokens } = await signIn(home.employee);
        moveClock(20 * 60_000);
        const requests = watchRequests();
        await Promise.all([api.call(meEndpoints.read), api.call(residentEndpoints.list), tokens.accessToken()]);
        expect(requests().filter((path) => path === '/api/auth/refresh')).toHaveLength(1);
    });

    test('are refreshed when the server refuses one that looks fresh', async () => {
        const { api, tokens } = await signIn(home.employee);
        await tokens.replace({ ...home.employee.tokens, access_token: 'expired' }, async () => undefined);
        expect(await api.call(meEndpoints.read)).toMatchObject({ id: home.employee.id });
    });

    test.each([
        ['a lost connection', (request) => request.socket.destroy()],
        ['a proxy’s 401', (_request, response) => response.writeHead(401).end('Log in to the Wi-Fi')],
        ['a 429', (_request, response) => response.writeHead(429).end('{"code":"too_many_tries","message":""}')],
    ])('survive %s during a refresh', async (_name, handler) => {
        const { api } = await signIn(home.employee);
        moveClock(20 * 60_000);
        await divertTo(handler);
        await expect(api.call(meEndpoints.read)).rejects.toMatchObject({ transient: true });
        restoreWire();
        expect(await api.call(meEndpoints.read)).toMatchObject({ id: home.employee.id });
    });
});

test('the server’s time is known on a device whose clock is three days ahead', async () => {
    moveClock(3 * 86_400_000);
    const account = await signIn(home.employee);
    expect(Math.abs(account.serverNow() - realNow())).toBeLessThan(30_000);
});

test('sign-out wipes the cache at once, and keeps the session only until the last note is sent', async () => {
    const account = await signIn(home.employee);
    await account.cache.write('list', 1);
    await account.storage.write('note/1', 1);
    const wiped = jest.fn();
    accounts.onWipe(wiped);

    await accounts.signOut();
    await accounts.settle();
    expect(session()).toMatchObject({ status: 'signed_out', me: null, ended: false });
    expect([await account.cache.keys(), wiped.mock.calls[0][1]]).toEqual([[], 'signed_out']);
    expect([senderIds(), await isLive(home.employee)]).toEqual([[account.id], true]);

    await account.storage.remove('note/1');
    await accounts.settle();
    await eventually(() => expect(senderIds()).toEqual([]));
    expect([await isLive(home.employee), keychain.has(`tokens-${account.id}`)]).toEqual([false, false]);
});

test('a sign-out made offline reaches the server later', async () => {
    await signIn(home.employee);
    const tried = await cutWire();
    await accounts.signOut();
    await eventually(() => expect(tried).toHaveLength(1));

    restoreWire();
    await accounts.settle();
    await eventually(async () => expect(await isLive(home.employee)).toBe(false));
});

test('removal signs out, wipes the cache and seals the drafts', async () => {
    const account = await signIn(home.employee);
    await account.cache.write('list', 1);
    await Promise.all([account.storage.write('note/1', 1), account.storage.write('note/2', 1)]);
    await home.admin.delete(`/members/${account.id}`);

    await expect(account.api.call(meEndpoints.read)).rejects.toMatchObject({ code: 'signed_out' });
    await eventually(() => expect(session()).toMatchObject({ status: 'signed_out', ended: true, sealedDrafts: 2 }));
    expect([senderIds(), await account.cache.keys()]).toEqual([[], []]);
    expect(await account.storage.keys()).toHaveLength(2);
});

describe('a shared device', () => {
    test('lets a second carer in only with a PIN of their own, and keeps the first one sending', async () => {
        await shareBetween(home.employee);
        await accounts.signIn(home.colleague.tokens);
        expect(session()).toMatchObject({ status: 'locked', needsPin: true, account: null });
        await choosePin('913570');
        expect(session().me.id).toBe(home.colleague.id);
        expect(senderIds()).toEqual([home.employee.id, home.colleague.id]);

        await cutWire();
        accounts.lock();
        expect(await unlock(home.employee.id, '913570')).toEqual({ unlocked: false, triesLeft: 4 });
        expect(session().status).toBe('locked');
        await unlock(home.employee.id, PIN);
        expect(session().me.id).toBe(home.employee.id);
    });

    test('asks for an e-mail code after five wrong PINs in a row, and still sends that carer’s notes', async () => {
        await shareBetween(home.employee);
        await accounts.active().storage.write('note/1', 1);
        const tryWrong = async (times) => {
            accounts.lock();
            for (let tries = 0; tries < times; tries++) await unlock(home.employee.id, '000001');
            return (await unlock(home.employee.id, PIN)).unlocked;
        };

        expect([await tryWrong(4), await tryWrong(4), await tryWrong(5)]).toEqual([true, true, false]);
        expect(session()).toMatchObject({ status: 'signed_out', people: [] });
        expect(senderIds()).toEqual([home.employee.id]);
    });

    test.each([
        ['stays open just under five idle minutes', IDLE_LOCK_MS - 30_000, 'signed_in'],
        ['locks after five', IDLE_LOCK_MS, 'locked'],
        ['locks when the clock is set back', -3_600_000, 'locked'],
    ])('%s', async (_name, milliseconds, status) => {
        await shareBetween(home.employee);
        const touchedAt = Date.now();
        moveClock(milliseconds);
        await accounts.lockIfIdle(touchedAt);
        expect(session().status).toBe(status);
    });

    test('takes a locked carer off the PIN pad once they are removed', async () => {
        await shareBetween(home.employee, home.colleague);
        await home.admin.delete(`/members/${home.employee.id}`);
        await accounts.refreshMembers();
        expect(session().people.map(({ id }) => id)).toEqual([home.colleague.id]);
        expect(session()).toMatchObject({ status: 'signed_in', ended: false });
    });

    test('signs the others out when sharing stops, and no longer locks', async () => {
        await shareBetween(home.employee, home.colleague);
        await stopSharing();
        await eventually(async () => expect(await isLive(home.employee)).toBe(false));
        moveClock(IDLE_LOCK_MS);
        await accounts.lockIfIdle(0);
        expect(session()).toMatchObject({ status: 'signed_in', shared: false, people: [] });
    });

    test('refuses runs and repeats as PINs', () => {
        const pins = ['123456', '654321', '000000', '121212', '123123', PIN];
        expect(pins.filter((pin) => !isGuessable(pin))).toEqual([PIN]);
    });
});
