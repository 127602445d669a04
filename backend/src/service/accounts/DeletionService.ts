import type { DeletionDecision, DeletionRequest } from '@carehome/contract/deletion';
import type { Db } from '../../config/database/Database';
import { decideDeletion } from '../../repository/DeletionRepository';
import { dueMailRemovals, finishMailRemoval } from '../../repository/system/MailRemovalRepository';
import type { Core } from '../Core';
import { removeQueuedFiles } from '../media/MediaSweeper';

/** An address whose mail files cannot be removed stays queued for the next run. */
export async function removeQueuedMail({ database, mail, log }: Core): Promise<void> {
    for (const removal of await dueMailRemovals(database.system)) {
        try {
            if (!removal.in_use) await mail.forget(removal.email);
            await finishMailRemoval(database.system, removal);
        } catch (err) {
            log.error({ err }, 'An erased member’s mail could not be removed, and will be tried again');
        }
    }
}

/** The erasure queues its files in its own transaction, so timed jobs finish what a crash interrupts here. */
export async function handleDeletion(
    core: Core,
    db: Db,
    id: string,
    decision: DeletionDecision,
): Promise<DeletionRequest> {
    const request = await decideDeletion(db, id, decision);
    if (request.state === 'done') await Promise.all([removeQueuedFiles(core), removeQueuedMail(core)]);
    return request;
}
