import { email } from '@carehome/contract/fields';
import * as z from 'zod';
import type { Settings } from '../config/Settings';
import { needHome } from '../service/backup/BackupSnapshot';
import {
    checkBackups,
    checkCertificate,
    checkClock,
    checkDatabase,
    checkDisks,
    checkMail,
    checkRelay,
    failed,
    type Finding,
} from '../service/health/Checks';
import { explainFailure } from './Failure';
import { runReadingTask } from './OperatorChannel';

async function examine(settings: Settings) {
    needHome(settings);
    return runReadingTask(settings, 'examine');
}

/** Changes nothing, and runs each check whatever became of the others. */
export async function doctor(settings: Settings, options: { mailTo?: string }): Promise<void> {
    const { mail_to } = z.object({ mail_to: email.optional() }).parse({ mail_to: options.mailTo });
    const examined = examine(settings);
    const facts = await examined.catch(() => undefined);
    const checks: Record<string, () => Finding | Promise<Finding>> = {
        certificate: () => checkCertificate(settings),
        mail: () => checkMail(settings, mail_to ?? facts?.firstAdmin),
        disk: () => checkDisks(settings),
        clock: () => checkClock(facts),
        database: async () => checkDatabase(settings, await examined),
        relay: () => checkRelay(settings),
        backup: () => checkBackups(settings, facts),
    };
    for (const [name, check] of Object.entries(checks)) {
        const { verdict, text } = await Promise.resolve()
            .then(check)
            .catch((error: unknown) => failed(explainFailure(error) ?? String(error)));
        console.log(`${verdict.padEnd(4)}  ${name.padEnd(11)}  ${text.replace(/\s+/g, ' ')}`);
        if (verdict === 'FAIL') process.exitCode = 1;
    }
}
