import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { useConnectionStore } from '../../store/connectionStore';
import type { Account } from '../account/Account';
import { accounts } from '../account/AccountService';
import { socket } from '../api/SocketService';
import { storeEntry } from '../cache/DiaryCache';
import { uploadMedia } from '../media/MediaUpload';
import { reportInBackground } from '../runtime/Background';
import { withMutex } from '../storage/Mutex';
import { OutboxService } from './OutboxService';

const run = randomUUID();

export const outboxes = new OutboxService<Account>((account) => ({
    memberId: account.id,
    storage: account.storage,
    api: account.api,
    upload: (photoId, file) => uploadMedia(account.api, { client_id: photoId, purpose: 'diary' }, file),
    withMutex,
    newId: randomUUID,
    reportError: reportInBackground,
    clock: {
        read: () => ({ wall: Date.now(), ticks: performance.now(), run, believed: account.serverNow() }),
        after(milliseconds, action) {
            const timer = setTimeout(action, milliseconds);
            return () => clearTimeout(timer);
        },
    },
}));

// A refused note waits for its author, so it keeps no signed-out session open.
accounts.countUnsentWith(async (account) => {
    const outbox = outboxes.of(account);
    await outbox.load();
    return outbox.contents.drafts.filter((draft) => !draft.refusal).length;
});

/** Sends every signed-in carer's notes, locked or not. Answers with the function that stops it. */
export function startOutboxes(): () => void {
    const followSessions = () => outboxes.sendFor(accounts.senders());
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && outboxes.wake());
    const stops = [
        () => foreground.remove(),
        () => outboxes.sendFor([]),
        accounts.onChange(followSessions),
        useConnectionStore.subscribe(({ state }) => state === 'online' && outboxes.wake()),
        socket.subscribe(({ type }) => type === 'ready' && outboxes.wake()),
        outboxes.changed.subscribe((account) => account !== accounts.active() && accounts.settle()),
        outboxes.delivered.subscribe((entry, account) => storeEntry(account, entry)),
    ];
    followSessions();
    return () => stops.forEach((stop) => stop());
}
