import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { addMember } from '../../backend/test/support/TestHome';
import { axeProblems, keyboardProblems, layoutProblems } from '../support/access';
import { SIZES } from '../support/App';
import { button, shown } from '../support/diary';
import { addressOf, furnish, ROLES, SCREENS } from '../support/screens';
import { useSite } from '../support/Site';

const SWEEP = { timeout: 900_000 };

const PAGE_COLOURS = { light: 'rgb(248, 249, 251)', dark: 'rgb(13, 17, 27)' };

const site = useSite();
let home;
let items;

beforeAll(async () => {
    home = await site.createHome();
    items = await furnish(home);
});

const open = (member) => site.open(member, { permissions: ['camera', 'microphone'] });
const memberAs = (role) => (role === 'resident' ? home.residentLogin : home[role]);
const routesFor = (who) => Object.keys(SCREENS).filter((route) => SCREENS[route].for.includes(who));
const painted = ({ page }) =>
    page.evaluate('new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)))');

/** Moves as the browser's Forward button does, which spares loading the app again for each screen. */
async function visit(app, route, named = items) {
    await app.page.evaluate(
        `history.pushState(null, '', '${addressOf(route, named)}'); dispatchEvent(new PopStateEvent('popstate'))`,
    );
    await painted(app);
}

async function loaded(app) {
    const spinners = app.page.getByRole('progressbar', { name: 'Loading' });
    await app.page.getByRole('heading').first().waitFor();
    await expect.poll(() => spinners.count(), { timeout: 60_000 }).toBe(0);
}

async function changeLook(app, size, colorScheme) {
    await app.page.setViewportSize(SIZES[size]);
    await painted(app);
    await app.page.emulateMedia({ colorScheme });
    await app.page.locator(`main[style*="${PAGE_COLOURS[colorScheme]}"]`).waitFor();
}

async function check(app, name, ...checks) {
    if (process.env.SCREENSHOTS) await app.screenshot(`sweep/${name.replace(/\W+/g, '-')}`);
    for (const problems of checks) expect.soft((await problems(app.page)).join(' | '), name).toBe('');
}

async function sweep(app, who, routes = routesFor(who)) {
    for (const route of routes) {
        await changeLook(app, 'phone', 'light');
        await visit(app, route);
        await loaded(app);
        expect.soft(new URL(app.page.url()).pathname).toBe(addressOf(route, items).split(/[?#]/)[0]);
        await check(app, `phone ${who} ${route}`, axeProblems, layoutProblems, keyboardProblems);
        await changeLook(app, 'tablet', 'dark');
        await check(app, `tablet ${who} ${route}`, axeProblems, layoutProblems);
    }

    await app.page.evaluate(
        `localStorage.appearance = JSON.stringify({ version: 1, state: { mode: 'automatic', textSize: 'largest' } })`,
    );
    await changeLook(app, 'small', 'light');
    await app.page.reload();
    await loaded(app);
    for (const route of routes) {
        await visit(app, route);
        await loaded(app);
        await check(app, `small ${who} ${route}`, layoutProblems);
    }
    const title = app.page.getByRole('heading').first();
    expect(await title.evaluate((text) => parseFloat(getComputedStyle(text).fontSize))).toBeGreaterThanOrEqual(32);
}

test('the table of screens lists every route', () => {
    const routes = readdirSync(join(import.meta.dirname, '../../frontend/app'), { recursive: true })
        .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx') && file !== 'index.tsx')
        .map((file) => `/${file.replace(/\(\w+\)\/|(\/index)?\.tsx$/g, '')}`);
    expect(Object.keys(SCREENS).sort()).toEqual(routes.sort());
});

test('the checks find planted faults', async () => {
    const app = await open(null);
    await loaded(app);
    await app.page.evaluate(`document.querySelector('main').insertAdjacentHTML('afterbegin', \`
        <div dir="auto" style="font-size: 12px; color: #ccc">Faint</div>
        <button style="position: fixed; left: 380px">Aside</button>
        <button style="width: 40px"><div dir="auto" style="font-size: 18px; overflow: hidden">Squeezed</div></button>
        <button style="outline: none">Unmarked</button>
        <button tabindex="-1">Skipped</button>
        <div style="cursor: pointer">Clickable</div>\`)`);

    expect(await axeProblems(app.page)).toContainEqual(expect.stringMatching(/^color-contrast.*Faint/));
    expect(await layoutProblems(app.page)).toEqual([
        'small text: Faint',
        'off the screen: Aside',
        'does not fit its control: Squeezed',
    ]);
    expect(await keyboardProblems(app.page)).toEqual([
        'Tab misses: Skipped',
        'no focus ring: Unmarked',
        'for a pointer only: Clickable',
    ]);
});

test.each(ROLES)('every screen of the %s role is accessible, and the others lead Home', SWEEP, async (role) => {
    const app = await open(memberAs(role));
    await loaded(app);
    for (const route of routesFor('admin').filter((route) => !SCREENS[route].for.includes(role))) {
        await visit(app, route);
        await expect.poll(() => new URL(app.page.url()).pathname, { message: route }).toBe('/diary');
    }
    await sweep(app, role);
});

test('the screens before Home are accessible', SWEEP, async () => {
    const visitor = await open(null);
    await loaded(visitor);
    await sweep(visitor, 'visitor');

    await sweep(await open(await addMember(site.server, home.admin, 'employee', { consent: false })), 'newcomer');

    const shared = await open(home.colleague);
    await visit(shared, '/profile/device');
    await button(shared, 'Share this device').click();
    for (const round of [1, 2]) {
        if (round === 2) await shown(shared, 'Enter it again').waitFor();
        for (const digit of '402817') await button(shared, digit).click();
    }
    await button(shared, 'Lock and switch person').click();
    await shown(shared, 'Who is using this device?').waitFor();
    await sweep(shared, 'locked');
});

test('empty screens, and screens that cannot reach the server, are accessible', SWEEP, async () => {
    const fresh = await site.createHome();
    const app = await open(fresh.admin);
    await loaded(app);
    const named = { ...items, resident: fresh.resident };
    const lists = ['/diary', '/gallery', '/messages', '/calls', '/intranet', '/admin/moderation', '/admin/deletion'];
    for (const route of [...lists, '/entry/[id]', '/message/[id]', '/call/[id]', '/post/[id]']) {
        await visit(app, route, named);
        await loaded(app);
        await check(app, `empty ${route}`, axeProblems, layoutProblems);
    }

    app.link.goSilent();
    await visit(app, '/admin/log', named);
    await app.page.getByRole('progressbar').waitFor();
    await check(app, 'loading', axeProblems);

    await app.setOffline(true);
    for (const route of ['/admin/log', '/handover', '/profile/sessions', '/gallery', '/calls', '/admin']) {
        await visit(app, route, named);
        await loaded(app);
        await check(app, `offline ${route}`, axeProblems, layoutProblems);
    }
});

test('each kind of control obeys the keyboard, and a dialog holds the focus and hands it back', async () => {
    const app = await open(home.admin);
    const { page } = app;
    const control = (role, name, state = {}) => page.getByRole(role, { name, ...state }).first();

    await control('tab', 'More').press('Enter');
    await page.getByRole('dialog').waitFor();
    await check(app, 'dialog menu', axeProblems, keyboardProblems);
    await page.keyboard.press('Escape');
    await expect.poll(() => page.evaluate('document.activeElement.ariaLabel')).toBe('More');

    await control('tab', 'Diary').press('Space');
    await control('button', 'Add entry').press('Enter');
    await control('radio', 'Mood').press('Space');
    await control('radio', 'Mood', { checked: true }).waitFor();
    await control('switch', 'Staff only').press('Space');
    await control('switch', 'Staff only', { checked: true }).waitFor();

    await visit(app, '/admin/members/[id]');
    await control('button', 'Remove member').press('Space');
    await page.getByRole('dialog').waitFor();
    await check(app, 'dialog confirm', axeProblems, keyboardProblems);

    await visit(app, '/call/new');
    await control('button', 'Day').press('Enter');
    await page.getByRole('dialog').waitFor();
    await loaded(app);
    await check(app, 'dialog calendar', axeProblems, keyboardProblems);
    await changeLook(app, 'small', 'dark');
    await check(app, 'dialog calendar small', axeProblems, layoutProblems);
    await page.keyboard.press('Escape');

    await visit(app, '/admin/invite');
    await control('checkbox', 'Samuel Sample').press('Space');
    await control('checkbox', 'Samuel Sample', { checked: true }).waitFor();
});

test.each([390, 360])('a relative has all five tabs on a %i-point phone', async (width) => {
    const app = await open(home.relative);
    const { page } = app;
    await page.setViewportSize({ width, height: 740 });
    await page.getByRole('tab', { name: 'Messages' }).click();
    await check(app, `tabs ${width}`, layoutProblems);
    await expect
        .poll(() => page.getByRole('tab').allInnerTexts())
        .toEqual(['Diary', 'Gallery', 'Messages', 'Calls', 'Profile']);
});
