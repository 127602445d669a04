import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpsApp } from '../../backend/src/config/http/HttpsServer';
import { createLogger } from '../../backend/src/config/Logger';
import { loadSettings } from '../../backend/src/config/Settings';
import { openCertificates } from '../../backend/src/config/tls/Certificates';
import { serveWebApp } from '../../backend/src/controller/WebAppController';
import { ROOT } from '../../backend/test/support/TestServer';
import { freePort } from '../../backend/test/support/waiting';
import { App } from '../support/App';
import { serviceWorkerReady } from '../support/device';
import { shown } from '../support/diary';
import { Link } from '../support/Link';
import { useSite } from '../support/Site';

const site = useSite();

const replaceIn = async (file: string, from: RegExp, to: string) =>
    writeFile(file, (await readFile(file, 'utf8')).replace(from, to));

/** Serves, under the same certificate, a copy of the web app that carries a mark. Answers with its port. */
async function serveMarkedRelease() {
    const folder = await mkdtemp(join(tmpdir(), 'carehome-release-'));
    await cp(join(ROOT, 'dist/web'), folder, { recursive: true });
    await replaceIn(join(folder, 'index.html'), /<body/, '<body data-marked');
    await replaceIn(join(folder, 'sw.js'), /"id":"\w+"/, '"id":"marked"');

    const settings = loadSettings(site.server.env);
    const log = createLogger({ write: () => undefined });
    const certificates = await openCertificates(settings, log);
    const host = await createHttpsApp(settings, certificates, log);
    await serveWebApp(host, folder);
    const port = await freePort();
    await host.listen({ host: '127.0.0.1', port });
    onTestFinished(async () => {
        await host.close();
        certificates.close();
        await rm(folder, { recursive: true });
    });
    return port;
}

test('the web app picks up a new release by itself, but not while text is being typed', async () => {
    const home = await site.createHome();
    const markedPort = await serveMarkedRelease();
    const ports = [site.server.port];
    const app = new App(await Link.open(site.server.url, ports), site, {});
    onTestFinished(() => app.close());
    const deploy = (port: number) => {
        ports[0] = port;
        app.link.cut();
        app.link.restore();
    };
    await app.start();
    await app.signIn(home.employee);
    await serviceWorkerReady(app);
    await shown(app, 'No entries yet').waitFor();

    // The app opens from its cache, and replaces itself. The link stays cut until it runs, since it cannot hear of a
    // release that takes over before its script has started.
    await app.context.clock.install();
    app.link.cut();
    await app.goto('/residents');
    await shown(app, 'Choose a resident').waitFor();
    deploy(markedPort);
    await app.page.locator('body[data-marked]').waitFor();

    // An open tab learns of the next release when its socket reconnects.
    await app.page.evaluate(
        "navigator.serviceWorker.oncontrollerchange = () => (document.body.dataset.outdated = ''); 0",
    );
    const search = app.page.locator('input').filter({ visible: true });
    await search.fill('Edith');
    deploy(site.server.port);
    await app.page.locator('body[data-outdated]').waitFor();
    await app.context.clock.runFor(65_000);
    expect(await search.inputValue()).toBe('Edith');

    await search.clear();
    await app.context.clock.fastForward(65_000);
    await app.page.locator('body:not([data-marked])').waitFor();
    await shown(app, 'Edith Example').waitFor();
    expect(app.problems).toEqual([]);
});
