import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Browser } from 'playwright-core';
import { waitFor } from '../../../backend/test/support/waiting';
import { WATCH_CALLS } from '../../support/CallProbe';
import { openTab } from '../../support/tabs';
import { ApiCaller } from './ApiCaller';
import { launchBrowser } from './Browser';
import { careServerOn } from './CareServer';
import type { Host, Network } from './Namespaces';
import { Visit } from './Visit';

const FAKE_CAMERA = ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'];

/** A care server on `host`, with one resident and members who each have a browser with a fake camera. */
export async function openCallHome(network: Network, host: Host, residentName: string, env: NodeJS.ProcessEnv = {}) {
    const dataDir = join(network.folder, 'data');
    const care = careServerOn(host, dataDir, env);
    const server = await care.serve();
    const browsers: Browser[] = [];
    let lastAddress = 0;

    const mailFolder = join(dataDir, 'mail');
    const mailedCode = (email: string) =>
        waitFor(
            () =>
                (existsSync(mailFolder) ? readdirSync(mailFolder) : [])
                    .filter((name) => name.endsWith('.eml'))
                    .map((name) => readFileSync(join(mailFolder, name), 'utf8'))
                    .filter((mail) => mail.includes(`To: ${email}`))
                    .map((mail) => /sign-in code is (\d{6})/.exec(mail)?.[1])
                    .findLast(Boolean),
            `a code for ${email}`,
        );

    const admin = await new ApiCaller(host, care).openHome('Test House', 'admin@care.test', mailedCode);
    const resident = await admin.call('POST', '/residents', { name: residentName });

    /** Signs a new member in on `device`, and leaves them on the Calls tab. */
    async function addMember(device: Host, name: string, role = 'relative') {
        const email = `member${++lastAddress}@care.test`;
        const invite = await admin.call('POST', '/invites', { email, role, resident_ids: [resident.id] });
        const browser = await launchBrowser(network, device, [care.caFile], FAKE_CAMERA);
        browsers.push(browser);
        const visit = await new Visit().open(browser, care.url);
        await visit.join(email, invite.code, name, mailedCode);
        await visit.page.evaluate(`{ ${WATCH_CALLS} }`);
        await openTab(visit.page, 'Calls');
        const { items } = await admin.call('GET', '/members');
        return Object.assign(visit, { name, device, id: items.find((member) => member.email === email).id });
    }

    /** Open for joining, but not ringing. */
    const schedule = (invitees: { id: string }[]) =>
        admin.call('POST', `/residents/${resident.id}/calls`, {
            starts_at: new Date(Date.now() + 5 * 60_000).toISOString(),
            duration_min: 30,
            invitee_ids: invitees.map(({ id }) => id),
        });

    const closeBrowsers = () => Promise.all(browsers.splice(0).map((browser) => browser.close()));
    return { admin, care, server, addMember, schedule, closeBrowsers };
}
