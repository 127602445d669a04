import { beforeAll, expect, test } from 'vitest';
import { writeEntry } from '../../backend/test/support/TestHome';
import { serviceWorkerReady, storedCache } from '../support/device';
import { shown } from '../support/diary';
import { useSite } from '../support/Site';

const site = useSite();
let home;

beforeAll(async () => {
    home = await site.createHome();
    await writeEntry(home.employee, home.resident, { text: 'Enjoyed the garden' });
});

test('the app opens offline on its cached diary, and tells no network from no server', async () => {
    const app = await site.open(home.relative);
    await expect.poll(() => storedCache(app)).toContain('Enjoyed the garden');
    await serviceWorkerReady(app);
    const cachedFiles: string[] = await app.page.evaluate(`caches.keys()
        .then(([name]) => caches.open(name)).then((cache) => cache.keys()).then((all) => all.map(({ url }) => url))`);
    expect(cachedFiles).toContain(`${site.server.url}/`);
    expect(cachedFiles.filter((url) => url.includes('/api/'))).toEqual([]);

    await app.setOffline(true);
    await app.page.reload();
    await shown(app, 'Enjoyed the garden').waitFor();
    await shown(app, 'Offline. Showing').waitFor();
    await app.screenshot('device-offline');

    await app.setOffline(false);
    await shown(app, 'Offline').waitFor({ state: 'hidden' });
    app.link.cut();
    await shown(app, 'server is not answering').waitFor();
    await app.screenshot('device-no-server');
});
