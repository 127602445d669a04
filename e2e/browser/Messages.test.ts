import { beforeEach, expect, test } from 'vitest';
import { addVideo } from '../../backend/test/support/TestUploads';
import { button, shown } from '../support/diary';
import { byTestId, CAMERA, inDialog, onVideo, record, startRecording } from '../support/media';
import { useSite } from '../support/Site';

const site = useSite();
let home;
beforeEach(async () => {
    home = await site.createHome();
});

const openMessages = (member, options = {}) =>
    site.open(member, { path: '/messages', permissions: CAMERA, ...options });
const listed = async (member = home.admin) => (await member.must.get(`/residents/${home.resident.id}/messages`)).items;
const playButton = (app) => button(app, /^Play the message from/);

test('acceptance check 5: recording stops by itself at 180 s, and the preview opens', async () => {
    const app = await openMessages(home.relative);
    await app.page.clock.install();
    await startRecording(app);
    await app.page.clock.fastForward(150_000);
    await shown(app, /^2:\d\d \/ 3:00$/).waitFor();
    await app.screenshot('messages-recording');
    expect(await button(app, 'Send').count()).toBe(0);

    await app.page.clock.fastForward(30_000);
    await shown(app, 'The recording stopped at 3 minutes').waitFor();
    await expect.poll(() => onVideo(app, 'video.videoWidth')).toBeGreaterThan(0);
    await app.screenshot('messages-preview');

    await button(app, 'Back').click();
    await inDialog(app, 'Keep it').click();
    await button(app, 'Discard').click();
    await inDialog(app, 'Discard').click();
    await button(app, 'Start recording').waitFor();
    expect(await listed(home.relative)).toEqual([]);
});

test('acceptance check 6: a video cut off mid-upload stays failed through a restart, and a retry sends it', async () => {
    const app = await openMessages(home.relative, { persistent: true });
    await record(app);
    await app.context.route('**/upload?token=*', (route) => (app.link.cut(), route.continue()), { times: 1 });
    await button(app, 'Send').click();
    await shown(app, 'Failed to send').waitFor();
    await app.screenshot('messages-failed');
    expect(await listed(home.relative)).toMatchObject([{ status: expect.not.stringMatching('ready') }]);
    expect(await listed()).toEqual([]);

    app.link.restore();
    await app.killAndReopen('/messages');
    await shown(app, 'Failed to send').waitFor();
    await byTestId(app, 'message-upload').getByRole('button', { name: 'Try again' }).click();
    await playButton(app).waitFor();
    await expect.poll(() => byTestId(app, 'message-upload').count()).toBe(0);
    expect(await listed(home.relative)).toMatchObject([{ status: 'ready' }]);
});

test('a message arrives live, can be sought in, and playing it tells its sender', async () => {
    const carer = await openMessages(home.employee, { theme: 'dark' });
    const sender = await openMessages(home.relative);
    await record(sender);
    await button(sender, 'Send').click();
    await shown(sender, /^Sent$/).waitFor();
    await shown(carer, /^New$/).waitFor();

    await playButton(carer).click();
    await expect.poll(async () => (await listed())[0].seen_by).toEqual([home.employee.id]);
    await onVideo(carer, 'video.pause()');
    for (const second of [1.5, 0.5]) {
        await onVideo(carer, `(video.currentTime = ${second})`);
        await expect.poll(() => onVideo(carer, '!video.seeking && video.currentTime')).toBe(second);
    }
    await carer.screenshot('messages-player');
    await button(carer, 'Back').click();
    await playButton(carer).waitFor();
    expect(await shown(carer, /^New$/).count()).toBe(0);

    await sender.goto('/messages');
    await shown(sender, /^Seen$/).waitFor();
    await playButton(sender).click();
    await button(sender, 'Delete message').click();
    await inDialog(sender, 'Delete').click();
    await shown(carer, 'No video messages yet').waitFor();
});

test('a video that cannot be decoded says so and stays unseen, and a denied camera is explained', async () => {
    await addVideo(home.employee, home.resident);
    const app = await openMessages(home.relative, { permissions: [] });
    await playButton(app).click();
    await shown(app, 'This device cannot play this video').waitFor();
    expect((await listed())[0].seen_by).toEqual([]);

    await button(app, 'Back').click();
    await button(app, 'Record').click();
    await shown(app, 'Allow the camera and microphone').waitFor();
    await app.screenshot('messages-denied');
    await app.context.grantPermissions(CAMERA);
    await button(app, 'Try again').click();
    await expect.poll(() => button(app, 'Start recording').isEnabled()).toBe(true);
});
