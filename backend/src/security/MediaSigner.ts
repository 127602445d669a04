import { LINK_SECONDS, type LinkUse, type Rendition, type UploadStatus } from '@carehome/contract/media';
import type { Actor } from '../config/database/Database';
import { isCurrent } from './Expiry';
import { Refusal } from './Refusal';
import type { Signer } from './Signer';

export const linkExpiry = (now = Date.now()): number => Math.floor(now / 1000) + LINK_SECONDS;

/**
 * Signs addresses that a player or an uploader can use without a header. A link grants nothing by itself: it names the
 * session that asked for it, and each use is decided again as that session.
 */
export class MediaSigner {
    constructor(
        private readonly signer: Signer,
        private readonly publicUrl: string,
    ) {}

    address(use: LinkUse, mediaKey: string, { subject, sessionId }: Actor, expiry = linkExpiry()): string {
        const path = use === 'upload' ? use : `file/${use}`;
        const claims = [subject, sessionId, expiry];
        const token = [...claims, this.signer.sign('media', use, mediaKey, ...claims)].join('.');
        return `${this.publicUrl}/api/media/${mediaKey}/${path}?token=${token}`;
    }

    /** For an item of a list, which has no file until it is ready. */
    linkTo(item: { media_key: string; status: UploadStatus }, rendition: Rendition, actor: Actor): string | null {
        return item.status === 'ready' ? this.address(rendition, item.media_key, actor) : null;
    }

    /** The session that a link was given to. Refuses a link that is altered, too old, or for something else. */
    actorOf(use: LinkUse, mediaKey: string, token: string): Actor {
        const [subject = '', sessionId = '', expiry = '', ...signature] = token.split('.');
        const genuine = this.signer.matches(signature.join('.'), 'media', use, mediaKey, subject, sessionId, expiry);
        if (!genuine || !isCurrent(Number(expiry) * 1000, LINK_SECONDS * 1000)) throw new Refusal('link_expired');
        return { subject, sessionId };
    }
}
