import axe from 'axe-core';
import type { Page } from 'playwright-core';

const MIN_TEXT_SIZE = 15;

// Both run in the page, and are text so that no build step can add helpers to them.
const AXE_FINDINGS = `axe.run().then(({ violations }) =>
    violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => id + ': ' + html.slice(0, 200))))`;

const LAYOUT_FINDINGS = `[...document.querySelectorAll('[dir=auto], input, textarea, button')].flatMap((element) => {
    if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) return [];
    const name = element.ariaLabel ?? element.textContent;
    const scrollsSideways = (box) =>
        box && ((getComputedStyle(box).overflowX === 'auto' && box.scrollWidth > box.clientWidth) || scrollsSideways(box.parentElement));
    const { left, right } = element.getBoundingClientRect();
    const outside = (left < -1 || right > innerWidth + 1) && !scrollsSideways(element.parentElement);
    const small = element.tagName !== 'BUTTON' && parseFloat(getComputedStyle(element).fontSize) < ${MIN_TEXT_SIZE};
    return [outside && 'off the screen: ' + name, small && 'small text: ' + name].filter(Boolean);
})`;

/** What axe-core finds on the open screen, and any text that is too small or runs off its side. */
export async function accessProblems(page: Page): Promise<string[]> {
    await page.evaluate(axe.source);
    return [...(await page.evaluate<string[]>(AXE_FINDINGS)), ...(await page.evaluate<string[]>(LAYOUT_FINDINGS))];
}
