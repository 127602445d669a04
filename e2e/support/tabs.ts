import type { Page } from 'playwright-core';

/** Opens a tab wherever this screen's width has put it: in the bar, or under More. */
export async function openTab(page: Page, name: string) {
    await page.getByRole('tablist').waitFor();
    const tab = page.getByRole('tab', { name, exact: true });
    if (await tab.isVisible()) return tab.click();
    await page.getByRole('tab', { name: 'More' }).click();
    await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
