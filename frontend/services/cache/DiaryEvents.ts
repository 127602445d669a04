import { diaryCommentEndpoints } from '@carehome/contract/comments';
import { diaryEndpoints } from '@carehome/contract/diary';
import { WITHDRAWN_CONTENT } from '@carehome/contract/entryContent';
import type { ItemEvent } from '@carehome/contract/events';
import { residentEndpoints } from '@carehome/contract/residents';
import type { Account } from '../account/Account';
import { inBackground } from '../runtime/Background';
import { changeHeldEntry, findListedEntry, reloadEntry } from './DiaryCache';
import { dropPhoto } from './PhotoCache';

const OWN_NOTE_WAIT_MS = 1000;

/** Does not wait for the server, since the link may fail right after the event. */
function blankWithdrawn(account: Account, id: string, residentId: string): void {
    changeHeldEntry(account, id, residentId, (held) => {
        if (held.photo_key) inBackground(dropPhoto(account, held.photo_key));
        const withdrawnAt = held.withdrawn_at ?? new Date(account.serverNow()).toISOString();
        return { ...held, ...WITHDRAWN_CONTENT, photo_pending: false, withdrawn_at: withdrawnAt };
    });
}

/** An event names an entry, so one small request brings the screens up to date. */
export async function followDiaryEvent(account: Account, event: ItemEvent): Promise<void> {
    const { type, id, resident_id: residentId, target_id: targetId } = event;
    if (!residentId) return;

    if (type === 'comment.created' && targetId) {
        inBackground(account.invalidate(diaryCommentEndpoints.list, { id: targetId }));
        await reloadEntry(account, targetId, residentId);
    }
    if (type === 'diary.created' && event.actor_id === account.id) {
        // Unless it was written elsewhere, the answer to its own save is about to bring it.
        await new Promise((resolve) => setTimeout(resolve, OWN_NOTE_WAIT_MS));
        if (!findListedEntry(account, id)) await reloadEntry(account, id, residentId);
    } else if (type.startsWith('diary.')) {
        if (type === 'diary.withdrawn') blankWithdrawn(account, id, residentId);
        inBackground(account.invalidate(diaryEndpoints.listVersions, { id }));
        await reloadEntry(account, id, residentId);
        // For the unread badges.
        if (type === 'diary.created') await account.invalidate(residentEndpoints.list);
    }
}
