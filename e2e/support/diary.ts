import type { App } from './App';

export const button = (app: App, name: string | RegExp) =>
    app.page.getByRole('button', { name, exact: true }).filter({ visible: true });

/** Screens further down the stack stay in the page, hidden. */
export const shown = (app: App, text: string | RegExp) => app.page.getByText(text).filter({ visible: true }).first();

export const entryCards = (app: App) => app.page.getByTestId('diary-entry').filter({ visible: true });

/** Sets when an entry happened and, unless given apart, when it arrived. */
export const dateEntry = (server, entry, occurredAt: string, createdAt = occurredAt) =>
    server.sql('update diary_entries set occurred_at = $2, created_at = $3 where id = $1', [
        entry.id,
        occurredAt,
        createdAt,
    ]);
