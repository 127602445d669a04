import type { Browser, Page } from 'playwright-core';

/** The web app on one device. It notes every address that its page or service worker asks for, and each credential. */
export class Visit {
    page!: Page;
    readonly addresses: string[] = [];
    readonly violations: string[] = [];
    readonly socketFrames: string[] = [];

    constructor(private readonly credentials = new Set<string>()) {}

    async open(browser: Browser, url: string) {
        const context = await browser.newContext({ viewport: { width: 390, height: 844 } });
        context.setDefaultTimeout(45_000);
        context.on('request', (request) => {
            this.addresses.push(request.url());
            const bearer = request.headers().authorization?.replace('Bearer ', '');
            const signature = new URL(request.url()).searchParams.get('token');
            for (const value of [bearer, signature]) if (value) this.credentials.add(value);
        });
        // What the policy blocks never becomes a request.
        await context.exposeFunction('noteViolation', (blocked: string) => this.violations.push(blocked));
        await context.addInitScript(
            `addEventListener('securitypolicyviolation', (event) => noteViolation(event.blockedURI))`,
        );

        this.page = await context.newPage();
        this.page.on('websocket', (socket) => {
            this.addresses.push(socket.url());
            socket.on('framereceived', ({ payload }) => this.socketFrames.push(String(payload)));
        });
        await this.page.goto(url);
        return this;
    }

    /** A first sign-in, as far as the empty diary with its socket open. */
    async join(email: string, inviteCode: string, name: string, mailedCode: (email: string) => Promise<string>) {
        const { page } = this;
        await page.getByLabel('E-mail address').fill(email);
        await this.press('Send code');
        await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await mailedCode(email));
        await page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode);
        const [verified] = await Promise.all([page.waitForResponse('**/auth/verify'), this.press('Sign in')]);
        for (const token of Object.values(await verified.json())) this.credentials.add(String(token));
        await page.getByRole('textbox', { name: 'Your name' }).fill(name);
        await this.press('I agree');
        await page.getByText('No entries yet').waitFor();
        return this;
    }

    async writeEntry(text: string, photoFile?: string) {
        const { page } = this;
        await this.press('Add entry');
        await page.getByRole('radio', { name: 'Meal' }).click();
        await page.getByRole('textbox', { name: 'Note', exact: true }).fill(text);
        if (photoFile) {
            const [chooser] = await Promise.all([page.waitForEvent('filechooser'), this.press('Choose photo')]);
            await chooser.setFiles(photoFile);
            await page.getByRole('button', { name: 'Remove photo' }).waitFor();
        }
        await this.press('Save');
    }

    press(name: string) {
        return this.page.getByRole('button', { name, exact: true }).click();
    }
}
