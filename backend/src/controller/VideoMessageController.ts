import { messageEndpoints, type VideoMessage } from '@carehome/contract/messages';
import type { Actor } from '../config/database/Database';
import {
    deleteMessage,
    listMessages,
    markSeen,
    readMessage,
    setMessageHidden,
    type MessageRow,
} from '../repository/VideoMessageRepository';
import { MediaSigner } from '../security/MediaSigner';
import { removeQueuedFiles } from '../service/media/MediaSweeper';
import { done, type Wiring } from './Route';

export function wireVideoMessages({ route, core }: Wiring): void {
    const signer = new MediaSigner(core.signer, core.settings.publicUrl);
    const linked = (message: MessageRow, actor: Actor): VideoMessage => ({
        ...message,
        url: signer.linkTo(message, 'full', actor),
    });

    route(messageEndpoints.list, async ({ db, actor, params, query }) => {
        const page = (await listMessages(db, params.id, query)).parse();
        return { ...page, items: page.items.map((message) => linked(message, actor)) };
    });
    route(messageEndpoints.read, async ({ db, actor, params }) => linked(await readMessage(db, params.id), actor));
    route(messageEndpoints.markSeen, async ({ db, actor, params }) => linked(await markSeen(db, params.id), actor));
    route(messageEndpoints.setHidden, async ({ db, actor, params, body }) =>
        linked(await setMessageHidden(db, params.id, body.hidden), actor),
    );
    route(messageEndpoints.remove, async ({ db, params }) => {
        await deleteMessage(db, params.id);
        return removeQueuedFiles(core).then(done);
    });
}
