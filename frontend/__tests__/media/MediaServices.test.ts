import { mediaEndpoints } from '@carehome/contract/media';
import { photoFormatOf } from '@carehome/contract/photoFormat';
import { File, Paths } from 'expo-file-system';
import { accounts } from '../../services/account/AccountService';
import { cachedPhoto, dropPhoto, loadPhoto, recheckPhotos } from '../../services/cache/PhotoCache';
import { uploadMedia } from '../../services/media/MediaUpload';
import { createHome, newSession } from '../support/server';
import { cutWire, divertTo, eventually, restoreWire, watchRequests } from '../support/wire';
import { photoFile } from './photoFile';

let home, account;
beforeAll(async () => {
    home = await createHome();
    await accounts.signIn(await newSession(home.employee.email));
    account = accounts.active();
});
afterEach(() => {
    restoreWire();
    jest.restoreAllMocks();
});

const details = () => ({ client_id: crypto.randomUUID(), purpose: 'photo', resident_id: home.resident.id });
const addPhoto = () => uploadMedia(account.api, details(), photoFile());
const inGallery = async (key) =>
    (await home.relative.must.get(`/residents/${home.resident.id}/photos`)).items.filter(
        (item) => item.media_key === key,
    );

/** The member's api, but with `after` run on each answer of one endpoint. */
const apiWith = (watched, after) => ({
    async call(endpoint, ...rest) {
        const answer = await account.api.call(endpoint, ...rest);
        return (endpoint === watched && (await after(answer))) || answer;
    },
});

describe('uploading', () => {
    test('bytes are sent with progress, and a repeat sends them no second time', async () => {
        const once = details();
        const onProgress = jest.fn();
        const key = await uploadMedia(account.api, once, photoFile(), { onProgress });
        expect(onProgress).toHaveBeenLastCalledWith(1);

        const paths = watchRequests();
        expect(await uploadMedia(account.api, once, photoFile())).toBe(key);
        expect(paths()).toEqual(['/api/media/uploads']);
        expect(await inGallery(key)).toHaveLength(1);
    });

    test('a file on disk goes through the streaming upload', async () => {
        const { bytes, contentType } = photoFile();
        const file = new File(Paths.cache, 'picked.png');
        file.write(bytes);
        const streamed = jest.spyOn(File.prototype, 'upload');
        const key = await uploadMedia(account.api, details(), { uri: file.uri, size: bytes.length, contentType });
        expect(streamed).toHaveBeenCalledTimes(1);
        expect(await inGallery(key)).toHaveLength(1);
    });

    test.each([
        ['a cut line', cutWire, 'unreachable'],
        ['a Wi-Fi login page', () => divertTo((_request, response) => response.end('<html>')), 'not_api'],
    ])('%s during the PUT is worth a retry, which then succeeds', async (_name, disturb, kind) => {
        const once = details();
        const failing = apiWith(mediaEndpoints.startUpload, async () => void (await disturb()));
        await expect(uploadMedia(failing, once, photoFile())).rejects.toMatchObject({ kind, transient: true });
        restoreWire();
        expect(await inGallery(await uploadMedia(account.api, once, photoFile()))).toHaveLength(1);
    });

    test('a bad file is refused with its cause', async () => {
        const file = { bytes: Buffer.from('Dear Edith'), contentType: 'image/jpeg' };
        await expect(uploadMedia(account.api, details(), file)).rejects.toMatchObject({
            code: 'not_a_photo',
            transient: false,
        });
    });

    test('nothing is sent to an address without TLS', async () => {
        const downgrading = apiWith(mediaEndpoints.startUpload, (answer) => ({
            ...answer,
            upload_url: answer.upload_url.replace('https:', 'http:'),
        }));
        await expect(uploadMedia(downgrading, details(), photoFile())).rejects.toMatchObject({ kind: 'not_api' });
    });
});

describe('the photo cache', () => {
    test('a photo is fetched once, however many ask, and then shows offline', async () => {
        const key = await addPhoto();
        const paths = watchRequests();
        const [bytes] = await Promise.all([1, 2, 3].map(() => loadPhoto(account, key, 'full')));
        expect(photoFormatOf(bytes)).toBe('jpeg');
        expect(paths()).toHaveLength(2);

        await cutWire();
        expect(await loadPhoto(account, key, 'full')).toEqual(bytes);
    });

    test('a link that is refused with a 403 is replaced by a fresh one', async () => {
        const key = await addPhoto();
        const [{ url }] = await inGallery(key);
        expect(photoFormatOf(await loadPhoto(account, key, 'full', `${url}-stale`))).toBe('jpeg');
    });

    test('a recheck drops what the member may no longer see, and keeps the rest', async () => {
        const [deleted, kept] = [await addPhoto(), await addPhoto()];
        for (const key of [deleted, kept]) await loadPhoto(account, key, 'thumbnail');
        await home.admin.must.delete(`/photos/${(await inGallery(deleted))[0].id}`);

        await recheckPhotos(account);
        expect(await cachedPhoto(account, deleted, 'thumbnail')).toBeNull();
        expect(await cachedPhoto(account, kept, 'thumbnail')).not.toBeNull();
    });

    test('a photo that is dropped while on its way stays out of the cache', async () => {
        const key = await addPhoto();
        const { download } = account.api;
        jest.spyOn(account.api, 'download').mockImplementation(async (...call) => {
            const file = await download(...call);
            await dropPhoto(account, key);
            return file;
        });
        await loadPhoto(account, key, 'full');
        expect(await cachedPhoto(account, key, 'full')).toBeNull();
    });

    test('signing out wipes it', async () => {
        const key = await addPhoto();
        await loadPhoto(account, key, 'full');
        await accounts.signOut();
        expect(await cachedPhoto(account, key, 'full')).toBeNull();
        await eventually(() => expect(accounts.senders()).toHaveLength(0));
    });
});
