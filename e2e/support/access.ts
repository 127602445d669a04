import axe from 'axe-core';
import type { Page } from 'playwright-core';

const MIN_TEXT_SIZE = 15;
const MIN_FOCUS_RING = 2;
const MAX_TAB_STOPS = 150;
const CONTROLS =
    'button, a[href], input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';

// These run in the page, and are text so that no build step can add helpers to them.
const HELPERS = `
    const scope = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document;
    const all = (selector) => [...scope.querySelectorAll(selector)].filter((element) =>
        element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true], [inert]'));
    const name = (element) => (element.ariaLabel ?? element.textContent).slice(0, 60) || element.outerHTML.slice(0, 120);`;

const AXE_FINDINGS = `axe.run({ resultTypes: ['violations'], iframes: false }).then(({ violations }) =>
    violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => id + ': ' + html.slice(0, 200))))`;

const LAYOUT_FINDINGS = `{ ${HELPERS}
    const scrolls = (box, axis, inner, outer) =>
        box && ((getComputedStyle(box)[axis] === 'auto' && box[inner] > box[outer]) || scrolls(box.parentElement, axis, inner, outer));
    all('[dir=auto], ${CONTROLS}').flatMap((element) => {
        const { left, right, top, bottom } = element.getBoundingClientRect();
        const parent = element.parentElement;
        const aside = (left < -1 || right > innerWidth + 1) && !scrolls(parent, 'overflowX', 'scrollWidth', 'clientWidth');
        const below = (top < -1 || bottom > innerHeight + 1) && !scrolls(parent, 'overflowY', 'scrollHeight', 'clientHeight');
        const text = element.matches('[dir=auto], input:not([type=checkbox]), textarea');
        const small = text && parseFloat(getComputedStyle(element).fontSize) < ${MIN_TEXT_SIZE};
        const control = element.matches('[dir=auto]') && element.closest('${CONTROLS}')?.getBoundingClientRect();
        const cut = element.scrollWidth > element.clientWidth + 1;
        const spills = control && (cut || left < control.left - 1 || right > control.right + 1 || bottom > control.bottom + 1);
        return [(aside || below) && 'off the screen', small && 'small text', spills && 'does not fit its control']
            .filter(Boolean)
            .map((problem) => problem + ': ' + name(element));
    })
}`;

const WATCH_FOCUS = `{
    document.activeElement.blur();
    window.rings = new Map();
    document.body.addEventListener('keyup', window.noteRing ??= () => {
        const { outlineStyle, outlineWidth } = getComputedStyle(document.activeElement);
        rings.set(document.activeElement, outlineStyle === 'none' ? 0 : parseFloat(outlineWidth));
    });
}`;

const UNREACHED = `{ ${HELPERS}
    all('${CONTROLS}').filter((control) => !control.matches(':disabled, [aria-disabled=true]') && !rings.has(control)).map(name)
}`;

const FOCUS_FINDINGS = `{ ${HELPERS}
    const pointsAt = (element) => getComputedStyle(element).cursor === 'pointer';
    [
        ...all('${CONTROLS}').filter((control) => rings.get(control) < ${MIN_FOCUS_RING}).map((control) => 'no focus ring: ' + name(control)),
        ...all('div').filter((box) => pointsAt(box) && !box.closest('${CONTROLS}, [tabindex="-1"]:has(button)')).map((box) => 'for a pointer only: ' + name(box)),
    ]
}`;

export async function axeProblems(page: Page): Promise<string[]> {
    if (await page.evaluate('!window.axe')) await page.evaluate(axe.source);
    return page.evaluate(AXE_FINDINGS);
}

/** Text that is too small, and text or controls that no scrolling brings into view. */
export const layoutProblems = (page: Page): Promise<string[]> => page.evaluate(LAYOUT_FINDINGS);

/** Walks the open screen with Tab, which must reach every control and mark it. */
export async function keyboardProblems(page: Page): Promise<string[]> {
    await page.evaluate(WATCH_FOCUS);
    let unreached = await page.evaluate<string[]>(UNREACHED);
    for (let pressed = 0; pressed < MAX_TAB_STOPS && unreached.length > 0; pressed++) {
        await page.keyboard.press('Tab');
        unreached = await page.evaluate(UNREACHED);
    }
    return [...unreached.map((name) => `Tab misses: ${name}`), ...(await page.evaluate<string[]>(FOCUS_FINDINGS))];
}

/** For a state that only a test of its own reaches, such as a call in progress. */
export const accessProblems = async (page: Page) => [...(await axeProblems(page)), ...(await layoutProblems(page))];
