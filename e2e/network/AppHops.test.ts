import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { BAD_CERTIFICATES, createAuthority } from '../../backend/test/support/TestCertificates';
import { ApiCaller } from './support/ApiCaller';
import { launchBrowser } from './support/Browser';
import { CARE_PORT, careServerOn } from './support/CareServer';
import { Network } from './support/Namespaces';
import { codeIn, startScript } from './support/Services';
import { Visit } from './support/Visit';

const BROWSER_ERRORS = {
    'an unknown CA': 'ERR_CERT_AUTHORITY_INVALID',
    'an expired certificate': 'ERR_CERT_DATE_INVALID',
    'a wrong name': 'ERR_CERT_COMMON_NAME_INVALID',
};

const network = new Network();
const [appHost, careHost] = ['app', 'care'].map((name) => network.addHost(name));
const care = careServerOn(careHost, join(network.folder, 'data'));
let authority, browser, server, carer, upload;

function mailedCode(email) {
    const folder = join(network.folder, 'data', 'mail');
    const mails = () => readdirSync(folder).map((name) => readFileSync(join(folder, name), 'utf8'));
    return vi.waitUntil(
        () =>
            mails()
                .filter((raw) => raw.includes(email))
                .map(codeIn)
                .find(Boolean),
        30_000,
    );
}

beforeAll(async () => {
    authority = await createAuthority([careHost.name]);
    writeFileSync(join(network.folder, 'trusted.pem'), authority.ca);
    server = await care.serve();
    browser = await launchBrowser(network, appHost, [care.caFile, join(network.folder, 'trusted.pem')]);

    const admin = await new ApiCaller(appHost, care).openHome('Rose House', 'ada@care.test', mailedCode);
    await admin.call('POST', '/residents', { name: 'Edith' });
    const { code } = await admin.call('POST', '/invites', { email: 'cal@care.test', role: 'employee' });
    upload = await admin.call('POST', '/media/uploads', { purpose: 'diary', content_type: 'image/jpeg', size: 1 });
    carer = await new Visit().open(browser, care.url);
    await carer.join('cal@care.test', code, 'Cal', mailedCode);
    await server.stop();
}, 300_000);

afterAll(async () => {
    await browser?.close();
    await network.close();
});

/** Puts another server at the real one's address, and has the open app save a note and reach for media. */
async function meetImpostor(pair, note) {
    const impostor = await startScript(careHost, 'impostor.mjs', String(CARE_PORT), JSON.stringify(pair));
    const failures: string[] = [];
    carer.page.on('requestfailed', (request) => failures.push(`${request.url()} ${request.failure().errorText}`));
    carer.page.on('websocket', (socket) =>
        socket.on('socketerror', (error) => failures.push(`${socket.url()} ${error}`)),
    );

    await carer.writeEntry(note);
    await carer.page.evaluate(async ({ upload_url }) => {
        // As on a return to the foreground: the app tries its socket again at once.
        document.dispatchEvent(new Event('visibilitychange'));
        const download = Object.assign(new Image(), { src: upload_url.replace('/upload', '/file/full') }).decode();
        await Promise.allSettled([download, fetch(upload_url, { method: 'PUT', body: 'x' })]);
    }, upload);
    return { impostor, failures };
}

const HOPS = {
    api: /\/api\/(health|residents)/,
    socket: /\/api\/socket/,
    upload: /\/upload\?/,
    download: /\/file\/full/,
};
const hopsIn = (lines) => Object.keys(HOPS).filter((hop) => lines.some((line) => HOPS[hop].test(line)));
const patiently = { timeout: 90_000 };

test('as a control, a trusted certificate gets API calls, the socket and media', async () => {
    const { impostor } = await meetImpostor(await authority.issue(), 'Written as a control');
    await expect.poll(() => hopsIn(impostor.output.split('\n')), patiently).toEqual(Object.keys(HOPS));
    await impostor.stop();
});

test.each(BAD_CERTIFICATES)('$fault gets no API call, socket or media', async ({ fault, issue }) => {
    const { impostor, failures } = await meetImpostor(await issue(authority, careHost.name), `Written behind ${fault}`);
    const refused = () => failures.filter((line) => line.includes(BROWSER_ERRORS[fault]));
    await expect.poll(() => hopsIn(refused()), patiently).toEqual(Object.keys(HOPS));
    await impostor.stop();
    expect(impostor.output).toBe('listening\n');
});

test('the notes written meanwhile reach the real server when it is back', async () => {
    await care.serve();
    await carer.page.reload();
    const delivered = carer.page.getByTestId('diary-entry').filter({ hasText: 'Written' });
    await expect.poll(() => delivered.count(), patiently).toBe(1 + BAD_CERTIFICATES.length);
});
