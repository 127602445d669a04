import { residentEndpoints } from '@carehome/contract/residents';
import { changeResident, createResident, listResidents } from '../repository/ResidentRepository';
import type { Wiring } from './Route';

export function wireResidents({ route }: Wiring): void {
    route(residentEndpoints.list, ({ db, query }) => listResidents(db, query));
    route(residentEndpoints.create, ({ db, body }) => createResident(db, body));
    route(residentEndpoints.change, ({ db, params, body }) => changeResident(db, params.id, body));
}
