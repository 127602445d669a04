import { statusEndpoints } from '@carehome/contract/status';
import { identify } from '../repository/SessionRepository';
import { sumUpTallies } from '../repository/system/IntegrityRepository';
import { ping } from '../repository/system/JobRepository';
import { Refusal } from '../security/Refusal';
import { readBackupRecord } from '../service/backup/BackupRecord';
import { mailNewWarnings, standingWarnings } from '../service/health/Warnings';
import type { Wiring } from './Route';

export function wireStatus({ route, core, certificates, jobs }: Wiring): void {
    route(statusEndpoints.health, async () => {
        await ping(core.database.system);
        if (core.disk.isFull()) throw new Refusal('storage_full');
        return { status: 'ok' as const };
    });

    route(statusEndpoints.read, async ({ db }) => {
        await identify(db);
        return {
            warnings: await standingWarnings(core, certificates),
            certificate_expires_at: certificates.expiresAt().toISOString(),
            last_backup_at: (await readBackupRecord(core.settings)).last_good?.created_at ?? null,
        };
    });

    jobs.add({ name: 'mail-warnings', everySeconds: 60, run: () => mailNewWarnings(core, certificates) });
    jobs.add({ name: 'sum-up-tallies', everySeconds: 600, run: () => sumUpTallies(core.database.system) });
}
