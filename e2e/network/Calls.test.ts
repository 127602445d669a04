import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { iceServersFor } from '../../backend/src/security/CallRelayCredentials';
import { connectionStats, openDevices } from '../support/CallProbe';
import { openCallHome } from './support/CallHome';
import { outsideTls, startCapture } from './support/Capture';
import { Network } from './support/Namespaces';

const RESIDENT = 'Ottoline Vexworthy';
const NAMES = ['Perpetua Vexworthy', 'Barnaby Thistlewick', 'Zinnia Quillfeather'];
const CONTROL = 'unencrypted-periwinkle';
const PATIENTLY = { timeout: 120_000, interval: 500 };

const network = new Network();
const [careHost, relayHost, ...devices] = ['care', 'relay', 'one', 'two', 'three'].map((name) => network.addHost(name));
const turn = { urls: [`turn:${relayHost.address}:3478`], secret: randomBytes(32).toString('hex') };

let home, people, call;
beforeAll(async () => {
    home = await openCallHome(network, careHost, RESIDENT, { TURN_URLS: turn.urls[0], TURN_SECRET: turn.secret });
    people = await Promise.all(NAMES.map((name, index) => home.addMember(devices[index], name)));
}, 400_000);

afterAll(async () => {
    await home?.closeBrowsers();
    await network.close();
});

const undo = [];
afterEach(async ({ task }) => {
    if (task.result?.state === 'fail') {
        for (const { page } of people) console.error(await page.locator('body').innerText());
    }
    for (const step of undo.splice(0)) await step();
});

async function meet(participants) {
    call = await home.schedule(participants);
    undo.push(async () => {
        await home.admin.call('POST', `/calls/${call.id}/cancel`, {});
        for (const person of participants) await person.press('Close');
    });
    await Promise.all(participants.map((person) => person.press('Join')));
}

/** Waits until each of them has decoded new frames and heard sound from `count` others, and answers with the stats. */
async function framesFlow(participants, count = participants.length - 1) {
    const statsOfAll = async () => (await Promise.all(participants.map(({ page }) => connectionStats(page)))).flat();
    const before = await statsOfAll();
    const flowing = (stats, index) => stats.frames > (before[index]?.frames ?? 0) + 5 && stats.soundPackets > 0;
    await expect
        .poll(async () => (await statsOfAll()).map(flowing), PATIENTLY)
        .toEqual(Array(participants.length * count).fill(true));
    return statsOfAll();
}

/** Drops all that `from` sends to `to`, until the returned function is called or the test ends. */
async function cut(from, to) {
    const route = (verb) => from.run('ip', ['route', verb, 'unreachable', `${to.address}/32`]);
    await route('add');
    let restored;
    const restore = () => (restored ??= route('delete'));
    undo.unshift(restore);
    return restore;
}

async function startRelay() {
    const options = [
        ['-c', join(import.meta.dirname, '../../deploy/turnserver.conf')],
        [`--static-auth-secret=${turn.secret}`, `--listening-ip=${relayHost.address}`],
        [`--pidfile=${network.folder}/turn.pid`, `--userdb=${network.folder}/turn.db`],
    ];
    const relay = relayHost.start('turnserver', options.flat());
    undo.push(() => relay.stop('SIGTERM'));
    await expect.poll(() => relayHost.run('ss', ['-lun']), PATIENTLY).toContain(':3478');
}

const ENCRYPTED = { dtlsState: 'connected', srtpCipher: expect.stringMatching(/AES/) };

/** Stops the capture, and checks that it shows nothing of the call and no host but the test's own. */
async function expectPrivate(capture) {
    const wire = await capture.stop(devices[0], CONTROL);
    // Chromium joins the local multicast DNS group, which the kernel reports to the switch.
    const isGroupReport = ({ protocol, to }) => protocol === 'other' && to === '224.0.0.22';
    const packets = wire.packets.filter((packet) => !packet.payload.includes(CONTROL) && !isGroupReport(packet));
    expect(wire.holds(CONTROL)).toBe(true);
    const planted = [RESIDENT, ...NAMES, ...people.map(({ id }) => id), call.id, turn.secret, 'a=fingerprint'];
    expect(planted.filter(wire.holds)).toEqual([]);
    expect(wire.streams.map(({ payload }) => outsideTls(payload)).filter(Boolean)).toEqual([]);
    const ours = [careHost, relayHost, ...devices].map(({ address }) => address);
    expect(packets.filter(({ from, to }) => !ours.includes(from) || !ours.includes(to))).toEqual([]);

    const media = packets.filter(({ protocol }) => protocol === 'udp');
    expect(media.length).toBeGreaterThan(100);
    expect(media.filter(({ from, to }) => [from, to].includes(careHost.address))).toEqual([]);
    // A VP8 key frame in the clear has this start code, followed by its width and height.
    const keyFrames = [1, 2, 4].map((scale) => {
        const size = new Uint16Array([1280 / scale, 720 / scale]);
        return Buffer.concat([Buffer.from('9d012a', 'hex'), Buffer.from(size.buffer)]);
    });
    expect(keyFrames.filter(wire.holds)).toEqual([]);
    return media;
}

test('three browsers each decode frames from both others over DTLS-SRTP, and the wire shows nothing', async () => {
    const capture = await startCapture(network);
    await meet(people);
    const stats = await framesFlow(people);
    expect(stats).toMatchObject(Array(6).fill(ENCRYPTED));
    for (const { page, name } of people) {
        await expect
            .poll(() => page.getByTestId('call-tile').allInnerTexts(), PATIENTLY)
            .toEqual(expect.arrayContaining([...NAMES.filter((other) => other !== name), 'You']));
        const widest = async () => Math.max(...(await connectionStats(page)).map(({ width }) => width));
        await expect.poll(widest, PATIENTLY).toBeLessThanOrEqual(640);
    }
    await people[0].page.screenshot({ path: join(import.meta.dirname, '../../screenshots/call-three.png') });
    await expectPrivate(capture);
});

test('two who cannot reach each other are told so, and connect through coturn once it runs', async () => {
    const pair = people.slice(0, 2);
    await cut(devices[0], devices[1]);
    await cut(devices[1], devices[0]);
    await meet(pair);
    await pair[0].page.getByText(`Cannot connect to ${NAMES[1]}`).waitFor({ timeout: 90_000 });

    const capture = await startCapture(network);
    await startRelay();
    const stats = await framesFlow(pair);
    expect(stats).toMatchObject(Array(2).fill({ ...ENCRYPTED, path: expect.arrayContaining(['relay']) }));
    await pair[0].page.getByText('Cannot connect').first().waitFor({ state: 'hidden' });
    await pair[0].page.screenshot({ path: join(import.meta.dirname, '../../screenshots/call-two.png') });
    const media = await expectPrivate(capture);
    expect(media.filter(({ from, to }) => ![from, to].includes(relayHost.address))).toEqual([]);
});

test('the relay refuses expired credentials, and forwards to no private or loopback address', async () => {
    await startRelay();
    const PRIVATE = '192.168.77.1';
    await relayHost.run('ip', ['address', 'add', `${PRIVATE}/32`, 'dev', 'lo']);
    async function relayTo(peer, seconds = 600) {
        const [{ username, credential }] = iceServersFor({ turn }, 'seat', new Date(Date.now() + seconds * 1000));
        const options = ['-u', username, '-w', credential, '-e', peer, '-n', '1', '-c', relayHost.address];
        const client = devices[0].start('turnutils_uclient', options);
        await client.exited;
        return client.output;
    }
    devices[1].start('turnutils_peer', ['-L', devices[1].address]);
    await expect.poll(() => relayTo(devices[1].address), PATIENTLY).toContain('tot_recv_msgs=1');
    for (const peer of [PRIVATE, '127.0.0.1']) expect(await relayTo(peer)).toContain('403');
    expect(await relayTo(devices[1].address, -600)).toContain('Cannot complete Allocation');
});

test('a call outlasts a restart of the server, and follows the camera being switched off and on', async () => {
    const [first, second] = people;
    await meet([first, second]);
    await framesFlow([first, second]);
    const made = () => first.page.evaluate(() => window.connections.length);
    const madeBefore = await made();

    await home.server.stop();
    await first.page.getByText('The server is out of reach').waitFor();
    await framesFlow([first, second]);
    await first.press('Camera off');
    await expect.poll(() => openDevices(first.page), PATIENTLY).toEqual(['audio']);
    home.server = await home.care.serve();

    const picture = second.page.getByRole('group', { name: first.name }).locator('video');
    await picture.waitFor({ state: 'detached' });
    await first.press('Camera on');
    await picture.waitFor();
    await framesFlow([first, second]);
    expect(await made()).toBe(madeBefore);
});

test('the others close their connections to a member who is unlinked or removed mid-call', async () => {
    const [stayer, unlinked, removed] = people;
    await meet(people);
    undo.length = 0;
    await framesFlow(people);

    await home.admin.call('PATCH', `/members/${unlinked.id}`, { links: [] });
    await unlinked.page.getByText('You no longer have access to this call.').waitFor();
    await framesFlow([stayer, removed]);

    // Cut off from the server, this one hears nothing of it and does not hang up by itself.
    await cut(removed.device, careHost);
    await home.admin.call('DELETE', `/members/${removed.id}`, {});
    await expect.poll(() => connectionStats(stayer.page), PATIENTLY).toEqual([]);
    expect(await openDevices(unlinked.page)).toEqual([]);
    await stayer.page.getByText('Everyone else has left').waitFor();
});
