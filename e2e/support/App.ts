import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, type Browser, type BrowserContext, type LaunchOptions, type Page } from 'playwright-core';
import { mailedCode, openSession } from '../../backend/test/support/TestHome';
import type { TestServer } from '../../backend/test/support/TestServer';
import type { Link } from './Link';
import { readySignInScript } from './readySignIn';

export const SIZES = {
    small: { width: 320, height: 568 },
    phone: { width: 390, height: 844 },
    tablet: { width: 1024, height: 768 },
};
const SCREENSHOTS = join(import.meta.dirname, '../../screenshots');

export interface AppOptions {
    size?: keyof typeof SIZES;
    theme?: 'light' | 'dark';
    timeZone?: string;
    /** Opened after signing in. */
    path?: string;
    /** Gives the app its own browser and a profile on disk, which `killAndReopen` needs. */
    persistent?: boolean;
    permissions?: string[];
    serviceWorkers?: 'block';
}

interface Surroundings {
    server: TestServer;
    launchOptions: LaunchOptions;
    sharedBrowser(): Promise<Browser>;
}

/** The web app on one device, with its own storage and its own link to the server. */
export class App {
    context!: BrowserContext;
    page!: Page;
    /** Uncaught errors, CSP violations and requests to other hosts. Any of them fails the test. */
    readonly problems: string[] = [];
    /** Printed when a test fails, since the error screen hides what it caught. */
    readonly consoleErrors: string[] = [];
    private profile?: string;
    private offline = false;

    constructor(
        readonly link: Link,
        private readonly site: Surroundings,
        private readonly options: AppOptions,
    ) {}

    async start(path = '/') {
        this.context = await this.newContext();
        this.context.setDefaultTimeout(30_000);
        await this.watchForProblems();
        this.page = this.context.pages()[0] ?? (await this.context.newPage());
        await this.goto(path);
    }

    async goto(path: string) {
        await this.page.goto(new URL(path, this.site.server.url).href);
    }

    /** Stores a ready session on this device, from a page of the server's that is not the app. */
    async takeSession(member: { email: string }) {
        const tokens = JSON.stringify(await openSession(this.site.server, member, 'Chromium'));
        await this.page.evaluate(`${await readySignInScript()}; readySignIn.accounts.signIn(${tokens})`);
    }

    /** From the sign-in screen, as a member who has signed in before. */
    async signIn({ email }: { email: string }) {
        const since = this.site.server.output().length;
        await this.page.getByLabel('E-mail address').fill(email);
        await this.page.getByRole('button', { name: 'Send code' }).click();
        const code = this.page.getByRole('textbox', { name: 'Sign-in code' });
        await code.waitFor();
        await code.fill(await mailedCode(this.site.server, email, since));
        await this.page.getByRole('button', { name: 'Sign in', exact: true }).click();
        await this.page.waitForURL((url) => !['/', '/sign-in'].includes(url.pathname));
    }

    /** Playwright's own switch leaves open sockets open, so the link is cut too. */
    async setOffline(offline: boolean) {
        this.offline = offline;
        if (offline) this.link.cut();
        else this.link.restore();
        await this.context.setOffline(offline);
    }

    /** Ends the browser with no chance to save, as a flat battery does, and starts it again on the same profile. */
    async killAndReopen(path = '/') {
        if (!this.profile) throw new Error('Open the app with { persistent: true } to kill it.');
        const session = await this.context.browser()!.newBrowserCDPSession();
        const { processInfo } = await session.send('SystemInfo.getProcessInfo');
        const closed = this.context.waitForEvent('close');
        process.kill(processInfo.find(({ type }) => type === 'browser')!.id, 'SIGKILL');
        await closed;
        await this.start(path);
    }

    async screenshot(name: string) {
        await this.page.screenshot({ path: join(SCREENSHOTS, `${name}.png`), animations: 'disabled' });
    }

    async close() {
        await this.context?.close();
        this.link.close();
        if (this.profile) await rm(this.profile, { recursive: true, force: true, maxRetries: 5 });
    }

    private async newContext() {
        const {
            size = 'phone',
            theme = 'light',
            timeZone = 'Europe/London',
            permissions,
            persistent,
            serviceWorkers,
        } = this.options;
        const settings = {
            viewport: SIZES[size],
            hasTouch: true,
            colorScheme: theme,
            locale: 'en-GB',
            timezoneId: timeZone,
            permissions,
            serviceWorkers,
            offline: this.offline,
            proxy: this.link.proxySettings,
        };
        if (!persistent) return (await this.site.sharedBrowser()).newContext(settings);
        this.profile ??= await mkdtemp(join(tmpdir(), 'carehome-profile-'));
        return chromium.launchPersistentContext(this.profile, { ...this.site.launchOptions, ...settings });
    }

    private async watchForProblems() {
        const { host } = new URL(this.site.server.url);
        this.context.on('weberror', (event) => this.problems.push(event.error().stack ?? event.error().message));
        this.context.on('console', (line) => line.type() === 'error' && this.consoleErrors.push(line.text()));
        this.context.on('request', (request) => {
            const url = new URL(request.url());
            if (url.protocol.startsWith('http') && url.host !== host) this.problems.push(`Request to ${url}`);
        });
        await this.context.exposeFunction('reportViolation', (text: string) => this.problems.push(text));
        await this.context.addInitScript(`addEventListener('securitypolicyviolation', (event) =>
            reportViolation('CSP ' + event.violatedDirective + ' blocked ' + event.blockedURI + ' in ' + event.sourceFile))`);
    }
}
