import { tabletEndpoints } from '@carehome/contract/tablets';
import { listTablets } from '../repository/TabletRepository';
import { createTabletCode, signTabletIn } from '../service/accounts/TabletService';
import type { Wiring } from './Route';

export function wireTablets({ route, core }: Wiring): void {
    route(tabletEndpoints.createCode, ({ db, params }) => createTabletCode(core, db, params.id));
    route(tabletEndpoints.signIn, ({ body }) => signTabletIn(core, body));
    route(tabletEndpoints.list, ({ db, query }) => listTablets(db, query));
}
