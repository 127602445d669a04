import { meEndpoints } from '@carehome/contract/me';
import { readMe } from '../repository/MemberRepository';
import { changeProfile, readAvatarKey } from '../repository/ProfileRepository';
import { removeQueuedFiles } from '../service/media/MediaSweeper';
import type { Wiring } from './Route';

export function wireProfile({ route, core }: Wiring): void {
    route(meEndpoints.change, async ({ db, body }) => {
        await changeProfile(db, body);
        if (body.avatar_key !== undefined) await removeQueuedFiles(core);
        return readMe(db);
    });
    route(meEndpoints.photoOf, ({ db, params }) => readAvatarKey(db, params.id));
}
