export const press = (page, name) => page.getByRole('button', { name }).last().click();

/** Presses a button of the open dialog, and returns when that has closed. */
export async function confirm(page, name) {
    await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
}
