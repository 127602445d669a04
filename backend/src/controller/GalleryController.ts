import { galleryEndpoints, type GalleryPhoto } from '@carehome/contract/gallery';
import type { Actor } from '../config/database/Database';
import { deletePhoto, listPhotos, readPhoto, setPhotoHidden, type PhotoRow } from '../repository/GalleryRepository';
import { MediaSigner } from '../security/MediaSigner';
import { removeQueuedFiles } from '../service/media/MediaSweeper';
import { done, type Wiring } from './Route';

export function wireGallery({ route, core }: Wiring): void {
    const signer = new MediaSigner(core.signer, core.settings.publicUrl);
    const linked = (photo: PhotoRow, actor: Actor): GalleryPhoto => ({
        ...photo,
        url: signer.linkTo(photo, 'full', actor),
        thumbnail_url: signer.linkTo(photo, 'thumbnail', actor),
    });

    route(galleryEndpoints.list, async ({ db, actor, params, query }) => {
        const page = (await listPhotos(db, params.id, query)).parse();
        return { ...page, items: page.items.map((photo) => linked(photo, actor)) };
    });
    route(galleryEndpoints.read, async ({ db, actor, params }) => linked(await readPhoto(db, params.id), actor));
    route(galleryEndpoints.setHidden, async ({ db, actor, params, body }) =>
        linked(await setPhotoHidden(db, params.id, body.hidden), actor),
    );
    route(galleryEndpoints.remove, async ({ db, params }) => {
        await deletePhoto(db, params.id);
        return removeQueuedFiles(core).then(done);
    });
}
