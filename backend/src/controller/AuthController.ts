import { authEndpoints } from '@carehome/contract/auth';
import { setTimeout } from 'node:timers/promises';
import { endSession, listSessions } from '../repository/SessionRepository';
import { purgeSignInData } from '../repository/system/SignInRepository';
import { setUpFirstFacility } from '../service/accounts/FacilityService';
import { refreshSession, requestCode, verifyCode } from '../service/accounts/SignInService';
import { done, type Wiring } from './Route';

/** Longer than storing a code and its mail takes, so that the time of the answer does not show whether that happened. */
const CODE_ANSWER_MS = 250;

export function wireAuth({ route, core, jobs }: Wiring): void {
    route(authEndpoints.setUp, ({ body }) => setUpFirstFacility(core, body));
    route(authEndpoints.requestCode, ({ body }) =>
        Promise.all([setTimeout(CODE_ANSWER_MS), requestCode(core, body.email)]).then(done),
    );
    route(authEndpoints.verify, ({ body }) => verifyCode(core, body));
    route(authEndpoints.refresh, ({ body }) => refreshSession(core, body.refresh_token));
    route(authEndpoints.signOut, ({ db, actor }) => endSession(db, actor.sessionId).then(done));
    route(authEndpoints.listSessions, ({ db, query }) => listSessions(db, query));
    route(authEndpoints.endSession, ({ db, params }) => endSession(db, params.id).then(done));

    jobs.add({ name: 'purge-sign-in-data', everySeconds: 600, run: () => purgeSignInData(core.database.system) });
    jobs.add({ name: 'purge-mail-files', everySeconds: 60, run: () => core.mail.purgeExpired() });
}
