import type { App } from './App';
import { button } from './diary';

export const CAMERA = ['camera', 'microphone'];

export const byTestId = (app: App, id: string) => app.page.getByTestId(id).filter({ visible: true });
export const inDialog = (app: App, name: string) =>
    app.page.getByRole('dialog').last().getByRole('button', { name, exact: true });

/** Reads or sets a property of the video on screen, by an expression over `video`. */
export const onVideo = (app: App, expression: string) =>
    app.page.evaluate(`[...document.querySelectorAll('video')].map((video) => ${expression}).at(-1)`);

/** From the Messages tab to a recording that has run for two seconds. */
export async function startRecording(app: App) {
    await button(app, 'Record').click();
    await button(app, 'Start recording').click();
    await app.page
        .getByRole('timer')
        .filter({ hasNotText: /0:0[01]/ })
        .waitFor();
}

/** From the Messages tab to the preview. */
export async function record(app: App) {
    await startRecording(app);
    await button(app, 'Stop recording').click();
    await button(app, 'Send').waitFor();
}
