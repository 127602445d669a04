import { chromium, type Browser, type LaunchOptions } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { createHome } from '../../backend/test/support/TestHome';
import { startServer, type TestServer } from '../../backend/test/support/TestServer';
import { App, type AppOptions } from './App';
import { chromiumArgs, findChromium, trustedKeys } from './Chromium';
import { Link } from './Link';

type ServerOptions = Parameters<typeof startServer>[0];

/** Every browser test gets its server here. Each device's link spreads its connections over `ports`. */
async function serve(options: ServerOptions) {
    const first = await startServer(options);
    if (!process.env.TEST_TWO_SERVERS) return { server: first, ports: [first.port], stop: () => first.stop() };

    const { DATABASE_URL } = first.env;
    const env = { ...options?.env, DATABASE_URL, PUBLIC_URL: first.url };
    const second = await startServer({ ...options, dataDir: first.dataDir, env });
    // Tests read sign-in codes from the output, and either server may print one.
    let output = first.output();
    for (const server of [first, second]) server.onOutput((text: string) => (output += text));
    return {
        server: { ...first, output: () => output },
        ports: [second.port, first.port],
        stop: () => second.stop().then(() => first.stop()),
    };
}

class Site {
    launchOptions!: LaunchOptions;
    private served!: Awaited<ReturnType<typeof serve>>;
    private browser?: Promise<Browser>;
    private apps: App[] = [];

    get server(): TestServer {
        return this.served.server;
    }

    async start(options: ServerOptions) {
        this.served = await serve(options);
        const keys = await trustedKeys(this.server.url, this.server.ca);
        this.launchOptions = { executablePath: findChromium(), args: chromiumArgs(keys) };
    }

    sharedBrowser() {
        return (this.browser ??= chromium.launch(this.launchOptions));
    }

    createHome(options?: Parameters<typeof createHome>[1]) {
        return createHome(this.server, options);
    }

    /** Opens the app on a new device, signed in as `member` unless that is null. */
    async open(member: { email: string } | null, options: AppOptions = {}) {
        const app = new App(await Link.open(this.server.url, this.served.ports), this, options);
        this.apps.push(app);
        await app.start(member ? '/manifest.json' : options.path);
        if (!member) return app;
        await app.takeSession(member);
        await app.goto(options.path ?? '/');
        await app.page.waitForURL((url) => url.pathname !== '/');
        return app;
    }

    async showApps(testName: string) {
        for (const [index, app] of this.apps.entries()) {
            console.error(`${app.page.url()} shows:\n${await app.page.locator('body').innerText()}`, app.consoleErrors);
            await app.screenshot(`failed-${testName.replace(/\W+/g, '-').slice(0, 60)}-${index}`);
        }
    }

    /** Answers with the problems that the apps met. */
    async closeApps() {
        const apps = this.apps.splice(0);
        const problems = apps.flatMap((app) => app.problems);
        await Promise.all(apps.map((app) => app.close()));
        return problems;
    }

    async stop() {
        await (await this.browser)?.close();
        await this.served?.stop();
    }
}

/** One server and one browser for the calling test file. */
export function useSite(options?: ServerOptions) {
    const site = new Site();
    beforeAll(() => site.start(options));
    afterEach(async ({ task }) => {
        if (task.result?.state === 'fail') await site.showApps(task.name).catch(console.error);
        expect(await site.closeApps()).toEqual([]);
    });
    afterAll(() => site.stop());
    return site;
}
