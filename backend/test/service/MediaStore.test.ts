import { mkdtempSync, readdirSync, readFileSync, rmSync, statfsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { markFailed, markReady, openUpload } from '../../src/repository/MediaRepository';
import { refusalOf } from '../../src/security/DatabaseRefusals';
import { MediaService } from '../../src/service/media/MediaService';
import { MediaStore } from '../../src/service/media/MediaStore';
import { jpegFile } from '../support/MediaFiles';

const key = crypto.randomUUID();
const jpeg = await jpegFile();

// Filling a real disk takes a mount of its own, so here the system's answers are stood in for.
vi.mock('node:fs', async (original) => ({ ...(await original()), statfsSync: vi.fn() }));
vi.mock('../../src/repository/system/MediaSweepRepository');
vi.mock('../../src/repository/MediaRepository', () => ({
    readMedia: async () => ({ key, purpose: 'photo', size: jpeg.length, status: 'uploading', own: true }),
    findReadyFile: vi.fn(),
    openUpload: vi.fn(async () => ({ key })),
    markFailed: vi.fn(),
    markReady: vi.fn(),
}));

let store, service;
beforeEach(() => {
    vi.clearAllMocks();
    statfsSync.mockReturnValue({ bsize: MEGABYTE, blocks: 100_000, bavail: 600 });
    store = new MediaStore(mkdtempSync(join(tmpdir(), 'carehome-store-')));
    service = new MediaService({ database: {} }, store);
});
afterEach(async () => {
    await service.close();
    rmSync(store.root, { recursive: true });
});

const MEGABYTE = 1024 * 1024;
const diskFull = () => Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
const files = () => readdirSync(store.root, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());

test('an upload that would take the database’s last room is refused before it has a record', async () => {
    await expect(service.start({}, { purpose: 'video', size: 150 * MEGABYTE })).rejects.toMatchObject({
        status: 507,
        code: 'storage_full',
    });
    expect(openUpload).not.toHaveBeenCalled();

    await service.start({}, { purpose: 'video', size: 50 * MEGABYTE });
    expect(openUpload).toHaveBeenCalledOnce();
});

test('a disk that fills during the PUT fails the upload and keeps none of it', async () => {
    async function* failing() {
        yield jpeg.subarray(0, 10);
        throw diskFull();
    }
    expect(await service.receive({}, key, Readable.from(failing())).catch(refusalOf)).toMatchObject({
        code: 'storage_full',
    });
    expect(markFailed).toHaveBeenCalledOnce();
    expect(files()).toEqual([]);
});

test('a disk that fills during the confirmation never makes the record ready, and a retry does', async () => {
    await service.receive({}, key, Readable.from([jpeg]));
    vi.spyOn(store, 'keep').mockRejectedValueOnce(diskFull());
    expect(await service.confirm({}, key).catch(refusalOf)).toMatchObject({ code: 'storage_full' });
    expect(markReady).not.toHaveBeenCalled();
    expect(files()).toEqual([]);

    await service.receive({}, key, Readable.from([jpeg]));
    await service.confirm({}, key);
    expect(markReady).toHaveBeenCalledOnce();
});

test('a kept file is never overwritten', async () => {
    await store.receive(key, Readable.from([jpeg]));
    await store.keep(key, 'full', Buffer.from('first'));
    await store.keep(key, 'full', await store.claim(key));
    expect(readFileSync(store.pathOf(key, 'full'), 'utf8')).toBe('first');
});
