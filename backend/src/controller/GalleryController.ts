import { galleryEndpoints } from '@carehome/contract/gallery';
import { messageEndpoints } from '@carehome/contract/messages';
import type { Actor } from '../config/database/Database';
import { markSeen, messages, photos, type MessageRow, type PhotoRow } from '../repository/GalleryRepository';
import { MediaSigner } from '../security/MediaSigner';
import { removeQueuedFiles } from '../service/media/MediaSweeper';
import { done, type Wiring } from './Route';

export function wireGallery({ route, core }: Wiring): void {
    const signer = new MediaSigner(core.signer, core.settings.publicUrl);
    const photo = (actor: Actor) => (row: PhotoRow) => ({
        ...row,
        url: signer.linkTo(row, 'full', actor),
        thumbnail_url: signer.linkTo(row, 'thumbnail', actor),
    });
    const message = (actor: Actor) => (row: MessageRow) => ({ ...row, url: signer.linkTo(row, 'full', actor) });
    const removeFiles = () => removeQueuedFiles(core).then(done);

    route(galleryEndpoints.list, async ({ db, actor, params, query }) => {
        const page = (await photos.list(db, params.id, query)).parse();
        return { ...page, items: page.items.map(photo(actor)) };
    });
    route(galleryEndpoints.read, ({ db, actor, params }) => photos.read(db, params.id).then(photo(actor)));
    route(galleryEndpoints.setHidden, ({ db, actor, params, body }) =>
        photos.setHidden(db, params.id, body.hidden).then(photo(actor)),
    );
    route(galleryEndpoints.remove, ({ db, params }) => photos.remove(db, params.id).then(removeFiles));

    route(messageEndpoints.list, async ({ db, actor, params, query }) => {
        const page = (await messages.list(db, params.id, query)).parse();
        return { ...page, items: page.items.map(message(actor)) };
    });
    route(messageEndpoints.read, ({ db, actor, params }) => messages.read(db, params.id).then(message(actor)));
    route(messageEndpoints.markSeen, ({ db, actor, params }) => markSeen(db, params.id).then(message(actor)));
    route(messageEndpoints.setHidden, ({ db, actor, params, body }) =>
        messages.setHidden(db, params.id, body.hidden).then(message(actor)),
    );
    route(messageEndpoints.remove, ({ db, params }) => messages.remove(db, params.id).then(removeFiles));
}
