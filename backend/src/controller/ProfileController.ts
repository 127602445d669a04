import { meEndpoints } from '@carehome/contract/me';
import { giveConsent } from '../repository/MemberRepository';
import { changeProfile, readAvatarKey, readMe } from '../repository/ProfileRepository';
import { removeQueuedFiles } from '../service/media/MediaSweeper';
import type { Wiring } from './Route';

export function wireProfile({ route, core }: Wiring): void {
    route(meEndpoints.read, ({ db }) => readMe(db));
    route(meEndpoints.consent, ({ db, body }) => giveConsent(db, body.display_name).then(() => readMe(db)));
    route(meEndpoints.change, async ({ db, body }) => {
        await changeProfile(db, body);
        if (body.avatar_key !== undefined) await removeQueuedFiles(core);
        return readMe(db);
    });
    route(meEndpoints.photoOf, ({ db, params }) => readAvatarKey(db, params.id));
}
