import { restoreEndpoints } from '@carehome/contract/restore';
import { readRestoreReview, reopenHome } from '../repository/RestoreRepository';
import { isAnyoneShutOut } from '../repository/system/ClosureRepository';
import { done, type Wiring } from './Route';

export function wireRestore({ route, core }: Wiring): void {
    route(restoreEndpoints.notice, async () => ({ closed: await isAnyoneShutOut(core.database.system) }));
    route(restoreEndpoints.review, ({ db }) => readRestoreReview(db));
    route(restoreEndpoints.reopen, ({ db }) => reopenHome(db).then(done));
}
