import {
    deleteAbandonedUploads,
    finishRemovals,
    queuedRemovals,
    UNFINISHED_HOURS,
} from '../../repository/system/MediaSweepRepository';
import type { Core } from '../Core';
import { MediaStore } from './MediaStore';

const HOUR_MS = 3_600_000;

/** Removes the files of deleted media rows. A key whose files cannot be removed stays queued for the next run. */
export async function removeQueuedFiles({ database, settings, log }: Core): Promise<void> {
    const store = new MediaStore(settings.mediaDir);
    const removed: string[] = [];
    for (const key of await queuedRemovals(database.system)) {
        try {
            await store.remove(key);
            removed.push(key);
        } catch (err) {
            log.error({ err, key }, 'A deleted file could not be removed, and will be tried again');
        }
    }
    if (removed.length > 0) await finishRemovals(database.system, removed);
}

export async function sweepAbandonedUploads(core: Core): Promise<void> {
    await deleteAbandonedUploads(core.database.system);
    await removeQueuedFiles(core);
    await new MediaStore(core.settings.mediaDir).sweepIncoming(Date.now() - UNFINISHED_HOURS * HOUR_MS);
}
