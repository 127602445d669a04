import { mediaEndpoints } from '@carehome/contract/media';
import { File, Paths } from 'expo-file-system';
import { accounts } from '../../services/account/AccountService';
import { ApiError } from '../../services/api/ApiError';
import { mayHaveArrived } from '../../services/api/Arrival';
import { shelves } from '../../services/storage/DeviceShelves';
import { StorageFullError } from '../../services/storage/SealedStorage';
import { UploadQueue, uploadsOf } from '../../services/uploads/UploadQueue';
import { createHome, newSession, sql, videoFile } from '../support/server';
import { cutWire, eventually, restoreWire } from '../support/wire';

const MEGABYTE = 1024 * 1024;

let home, account, queue;
const signIn = async ({ email }) => accounts.signIn(await newSession(email));
const contentsOf = (of) => of.contents.getState();
const listed = async () => (await home.admin.must.get(`/residents/${home.resident.id}/messages`)).items;

beforeEach(async () => {
    home = await createHome();
    await signIn(home.relative);
    account = accounts.active();
    queue = uploadsOf(account);
});
afterEach(() => {
    restoreWire();
    jest.restoreAllMocks();
});

function add(bytes) {
    const file = new File(Paths.cache, 'recording.mp4');
    file.write(bytes);
    const details = { purpose: 'video', residentId: home.resident.id, caption: null };
    return queue.add(details, { uri: file.uri, size: bytes.length, contentType: 'video/mp4' });
}

async function addFailed(bytes) {
    await cutWire();
    await add(bytes);
    await eventually(() => expect(contentsOf(queue).progress).toEqual({}));
    restoreWire();
    return contentsOf(queue).uploads[0];
}

test('a video is sealed in parts, stays failed over a restart, and arrives whole and once', async () => {
    const bytes = await videoFile({ frameBytes: 100_000 });
    const written = jest.spyOn(shelves.blobs, 'set');
    await addFailed(bytes);
    expect(written.mock.calls.map(([, part]) => Math.round(part.length / MEGABYTE))).toEqual([4, 1]);
    expect(written.mock.calls.some(([, part]) => Buffer.from(part).includes('ftyp'))).toBe(false);

    const restarted = new UploadQueue(account);
    await eventually(() => expect(contentsOf(restarted).uploads).toMatchObject([{ failure: { final: false } }]));
    const [upload] = contentsOf(restarted).uploads;
    const streamed = jest.spyOn(File.prototype, 'upload');
    await Promise.all([restarted.send(upload), restarted.send(upload), queue.send(upload)]);

    expect(streamed).toHaveBeenCalledTimes(1);
    expect(await listed()).toMatchObject([{ status: 'ready', duration_s: 5 }]);
    expect([await account.storage.keys(), await account.storage.blobKeys()]).toEqual([[], []]);
    expect(new File(Paths.cache, 'upload.tmp').exists).toBe(false);
});

test('a file may have arrived once its confirmation has left, unless the server turned down the only one', async () => {
    const upload = await addFailed(await videoFile());
    const call = account.api.call;
    async function confirmingFailsWith(error) {
        jest.spyOn(account.api, 'call').mockImplementation((endpoint, ...rest) =>
            endpoint === mediaEndpoints.confirm ? Promise.reject(error) : call(endpoint, ...rest),
        );
        await queue.send(upload);
        return mayHaveArrived(contentsOf(queue).uploads[0]);
    }
    const turnedDown = new ApiError('refused', { status: 400, code: 'upload_incomplete', message: 'Cut short.' });

    expect(mayHaveArrived(upload)).toBe(false);
    expect(await confirmingFailsWith(turnedDown)).toBe(false);
    expect(await confirmingFailsWith(new ApiError('timeout'))).toBe(true);
    expect(await confirmingFailsWith(turnedDown)).toBe(true);
});

test('a failed upload waits for its own member, and keeps no session open', async () => {
    const upload = await addFailed(await videoFile());
    const sessions = () => sql('select id from sessions where member_id = $1', [home.relative.id]);
    const before = (await sessions()).length;
    await accounts.signOut();
    await eventually(async () => expect(await sessions()).toHaveLength(before - 1));

    await signIn(home.employee);
    expect(await uploadsOf(accounts.active()).store.read(upload.id)).toBeNull();
    await signIn(home.relative);
    await uploadsOf(accounts.active()).send(upload);
    expect(await listed()).toMatchObject([{ sender_id: home.relative.id }]);
});

test('an upload under way finishes after sign-out', async () => {
    await add(await videoFile());
    await accounts.signOut();
    await eventually(async () => expect(await listed()).toHaveLength(1));
    await eventually(() => expect(accounts.senders()).not.toContain(account));
});

test('a full device refuses the file and keeps no half of it', async () => {
    jest.spyOn(shelves.blobs, 'set').mockRejectedValue(new Error('ENOSPC'));
    await expect(add(await videoFile())).rejects.toThrow(StorageFullError);
    expect(contentsOf(queue)).toEqual({ uploads: [], progress: {} });
    expect(await account.storage.keys()).toEqual([]);
});

test('a file that lost a part is never sent, and says so', async () => {
    const upload = await addFailed(await videoFile());
    await account.storage.removeBlob(`upload/${upload.id}/0`);
    await queue.send(upload);
    expect(contentsOf(queue).uploads[0].failure).toEqual({
        final: true,
        message: expect.stringMatching(/not saved whole/),
    });
    expect(await listed()).toEqual([]);
});
