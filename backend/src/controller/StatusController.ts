import { statusEndpoints, type ServerWarning } from '@carehome/contract/status';
import { identify } from '../repository/SessionRepository';
import { ping } from '../repository/system/JobRepository';
import { hasRelay } from '../security/CallRelayCredentials';
import type { Wiring } from './Route';

export function wireStatus({ route, core, certificates }: Wiring): void {
    route(statusEndpoints.health, async () => {
        await ping(core.database.system);
        return { status: 'ok' as const };
    });

    route(statusEndpoints.read, async ({ db }) => {
        await identify(db);
        const warnings: ServerWarning[] = [...core.mail.warnings()];
        if (certificates.expiresSoon()) warnings.push('certificate_expiring');
        if (!hasRelay(core.settings)) warnings.push('no_relay');
        return { warnings, certificate_expires_at: certificates.expiresAt().toISOString() };
    });
}
