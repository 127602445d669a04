import { deletionEndpoints } from '@carehome/contract/deletion';
import {
    listDeletionRequests,
    listOwnDeletionRequests,
    previewErasure,
    requestDeletion,
} from '../repository/DeletionRepository';
import { handleDeletion, removeQueuedMail } from '../service/accounts/DeletionService';
import type { Wiring } from './Route';

export function wireDeletion({ route, core, jobs }: Wiring): void {
    route(deletionEndpoints.create, ({ db, body }) => requestDeletion(db, body.member_id));
    route(deletionEndpoints.mine, ({ db, query }) => listOwnDeletionRequests(db, query));
    route(deletionEndpoints.list, ({ db, query }) => listDeletionRequests(db, query));
    route(deletionEndpoints.preview, ({ db, params }) => previewErasure(db, params.id));
    route(deletionEndpoints.decide, ({ db, params, body }) => handleDeletion(core, db, params.id, body));

    jobs.add({ name: 'remove-mail', everySeconds: 10, run: () => removeQueuedMail(core) });
}
