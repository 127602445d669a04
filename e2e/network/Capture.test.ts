import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createAuthority } from '../../backend/test/support/TestCertificates';
import { ApiCaller } from './support/ApiCaller';
import { launchBrowser } from './support/Browser';
import { outsideTls, startCapture } from './support/Capture';
import { CARE_PORT, careServerOn } from './support/CareServer';
import { Network } from './support/Namespaces';
import { createDatabase, DATABASE_PASSWORD, MAIL_PASSWORD, startMailServer } from './support/Services';
import { Visit } from './support/Visit';

const PLANTED = {
    home: 'Quillfeather Lodge',
    resident: 'Ottoline Vexworthy',
    carer: 'Barnaby Thistlewick',
    relative: 'Perpetua Vexworthy',
    adminAddress: 'zinnia.admin@planted.test',
    carerAddress: 'barnaby.carer@planted.test',
    relativeAddress: 'perpetua.family@planted.test',
    entry: 'Ate all of her rhubarb flummery',
    comment: 'She always loved a syllabub',
    videoTitle: 'xylophone-birthday',
};
const CONTROL = 'unencrypted-periwinkle';

const network = new Network();
const [appHost, careHost, databaseHost, mailHost] = ['app', 'care', 'database', 'mail'].map((name) =>
    network.addHost(name),
);
const inFolder = (name) => join(network.folder, name);

/** Tokens, signatures and codes, gathered as they are handed out. */
const credentials = new Set<string>();
const mediaSamples: Buffer[] = [];
const visits: Visit[] = [];
let browser, wire, serverOutput;

const sampleOf = (file) => file.subarray(file.length >> 1, (file.length >> 1) + 24);

async function deploy() {
    const authority = await createAuthority([databaseHost.name, mailHost.address]);
    writeFileSync(inFolder('private-ca.pem'), authority.ca);
    const database = await createDatabase(databaseHost, inFolder('postgres'));
    await database.start(await authority.issue([databaseHost.name]));
    const mail = await startMailServer(mailHost, await authority.issue([mailHost.address]));
    // Neither address asks for TLS.
    const care = careServerOn(careHost, inFolder('data'), {
        DATABASE_URL: database.url,
        DATABASE_CA_FILE: inFolder('private-ca.pem'),
        SMTP_URL: mail.url,
        SMTP_CA_FILE: inFolder('private-ca.pem'),
    });
    return { care, mail, server: await care.serve() };
}

async function shareDiaryEntry(carer, relative) {
    const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
    await sharp({ create: { width: 800, height: 600, channels: 3, background: 'grey', noise } }).toFile(
        inFolder('photo.jpg'),
    );
    await vi.waitUntil(() => relative.socketFrames.join().includes('ready'), 30_000);
    await carer.writeEntry(PLANTED.entry, inFolder('photo.jpg'));

    // The relative's page is never reloaded: the entry and its photo arrive through live events.
    await relative.page.getByText(PLANTED.entry).waitFor();
    expect(relative.socketFrames.join()).toContain('diary.created');
    await relative.page.waitForFunction(() => [...document.images].some((image) => image.naturalWidth >= 600));
}

async function shareVideo(admin, resident, viewer) {
    const file = inFolder('video.webm');
    const source = ['-f', 'lavfi', '-i', 'testsrc=duration=1:size=160x120:rate=10'];
    execFileSync('ffmpeg', ['-loglevel', 'error', ...source, '-metadata', `title=${PLANTED.videoTitle}`, file]);
    const key = await admin.upload(file, { purpose: 'video', content_type: 'video/webm', resident_id: resident.id });
    const { url } = await admin.call('GET', `/media/${key}/links`);
    const width = await viewer.page.evaluate(async (src) => {
        const video = Object.assign(document.createElement('video'), { src, muted: true });
        await Promise.all([video.play(), new Promise((resolve) => (video.onended = resolve))]);
        return video.videoWidth;
    }, url);
    expect(width).toBe(160);
    mediaSamples.push(sampleOf(readFileSync(file)), sampleOf(await admin.request(url)));
}

beforeAll(async () => {
    const capture = await startCapture(network);
    const { care, mail, server } = await deploy();
    browser = await launchBrowser(network, appHost, [care.caFile]);

    const admin = await new ApiCaller(appHost, care, credentials).openHome(
        PLANTED.home,
        PLANTED.adminAddress,
        mail.nextCode,
    );
    const resident = await admin.call('POST', '/residents', { name: PLANTED.resident });

    async function arrive(role, email, name) {
        const { code } = await admin.call('POST', '/invites', { email, role, resident_ids: [resident.id] });
        credentials.add(code);
        const visit = await new Visit(credentials).open(browser, care.url);
        visits.push(visit);
        return visit.join(email, code, name, mail.nextCode);
    }
    const carer = await arrive('employee', PLANTED.carerAddress, PLANTED.carer);
    const relative = await arrive('relative', PLANTED.relativeAddress, PLANTED.relative);

    await shareDiaryEntry(carer, relative);
    const [entry] = (await admin.call('GET', `/residents/${resident.id}/diary`)).items;
    await admin.call('POST', `/diary/${entry.id}/comments`, { text: PLANTED.comment });
    const photo = await admin.call('GET', `/media/${entry.photo_key}/links`);
    for (const url of [photo.url, photo.thumbnail_url]) mediaSamples.push(sampleOf(await admin.request(url)));
    await shareVideo(admin, resident, relative);

    for (const code of mail.usedCodes) credentials.add(code);
    await browser.close();
    await server.stop();
    serverOutput = server.output;
    wire = await capture.stop(appHost, CONTROL);
}, 400_000);

afterAll(async () => {
    await browser?.close();
    await network.close();
});

const secrets = () => [...Object.values(PLANTED), ...credentials, DATABASE_PASSWORD, MAIL_PASSWORD];
const nameOf = (address) => network.hosts.find((host) => host.address === address)?.name ?? address;

test('the search finds a word that was sent in the clear', () => {
    expect(wire.holds(CONTROL)).toBe(true);
});

test('the wire holds no planted word, address, code, token, password, photo or video', () => {
    expect(credentials.size).toBeGreaterThanOrEqual(15);
    expect([...secrets(), ...mediaSamples].filter(wire.holds)).toEqual([]);
});

test('packets pass along the three hops and, but for the control, to no other host', () => {
    const opened = wire.streams.filter(({ toPort }) => [CARE_PORT, 5432, 587].includes(toPort));
    const pairOf = ({ from, to }) => [nameOf(from), nameOf(to)].sort().join(' and ');
    const hops = ['app.test and care.test', 'care.test and database.test', 'care.test and mail.test'];
    expect([...new Set(opened.map(pairOf))].sort()).toEqual(hops);

    // The gateway answers the control with "port unreachable", which quotes it.
    const others = wire.packets.filter((packet) => packet.protocol !== 'tcp' || !hops.includes(pairOf(packet)));
    expect(others.filter(({ payload }) => !payload.includes(CONTROL))).toEqual([]);
});

test('every byte is inside TLS, but for the words that ask for it', () => {
    const ASKING_FOR_TLS = [
        /^$/,
        // PostgreSQL's eight-byte SSLRequest and its answer.
        /^\0{3}.{5}$|^S$/s,
        /^EHLO \S+\r\nSTARTTLS\r\n$/,
        /^220 .*\r\n(250.*\r\n)+220 .*\r\n$/,
    ];
    const readable = wire.streams.map(({ payload }) => outsideTls(payload));
    expect(readable.filter((text) => !ASKING_FOR_TLS.some((pattern) => pattern.test(text)))).toEqual([]);
});

test('the app asks its own server only, over https and wss, with no access token in an address', () => {
    const addresses = visits.flatMap((visit) => visit.addresses).filter((address) => !/^(blob|data):/.test(address));
    const origins = new Set(addresses.map((address) => new URL(address).origin));
    expect([...origins].sort()).toEqual([`https://care.test:${CARE_PORT}`, `wss://care.test:${CARE_PORT}`]);
    expect(visits.flatMap((visit) => visit.violations)).toEqual([]);

    const unsigned = addresses.filter((address) => !/\/media\/[^/]+\/(upload|file)/.test(address));
    expect(secrets().filter((secret) => unsigned.some((address) => address.includes(secret)))).toEqual([]);
});

test('the server’s output holds none of it either, and no client’s address', () => {
    expect(serverOutput).toContain('is ready');
    expect([...secrets(), appHost.address].filter((secret) => serverOutput.includes(secret))).toEqual([]);
});
