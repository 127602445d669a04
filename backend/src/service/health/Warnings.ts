import type { ServerWarning } from '@carehome/contract/status';
import type { Certificates } from '../../config/tls/Certificates';
import { claimWarningMails, firstHomeAt, releaseWarningMail } from '../../repository/system/WarningRepository';
import { hasRelay } from '../../security/CallRelayCredentials';
import { isBackupOverdue, readBackupRecord } from '../backup/BackupRecord';
import type { Core } from '../Core';
import { measureDisks } from './DiskSpace';

const MAIL_KEPT_MS = 7 * 24 * 60 * 60 * 1000;

const SUBJECTS: Record<ServerWarning, string> = {
    disk_full: 'The server’s disk is full',
    database_damaged: 'Some of the records on the server are damaged',
    disk_filling: 'The server’s disk is filling up',
    backup_overdue: 'No backup has succeeded for two days',
    certificate_expiring: 'The server’s certificate ends soon',
    mail_not_sent: 'No e-mail is going out',
    mail_failing: 'Some e-mail could not be sent',
    no_relay: 'Calls from outside the home may not connect',
    unknown: 'The server needs attention',
};

/** The gravest first. */
export async function standingWarnings(core: Core, certificates: Certificates): Promise<ServerWarning[]> {
    const { settings, database, disk, mail } = core;
    const backups = await readBackupRecord(settings);
    const warnings: ServerWarning[] = [];
    if (disk.isFull()) warnings.push('disk_full');
    if (backups.damage_found) warnings.push('database_damaged');
    if (measureDisks(settings).some(({ isFilling }) => isFilling)) warnings.push('disk_filling');
    if (isBackupOverdue(backups, await firstHomeAt(database.system))) warnings.push('backup_overdue');
    if (certificates.expiresSoon()) warnings.push('certificate_expiring');
    warnings.push(...mail.warnings());
    if (!hasRelay(settings)) warnings.push('no_relay');
    return warnings;
}

/** Each admin is mailed each warning once, and again only after it has cleared. */
export async function mailNewWarnings(core: Core, certificates: Certificates): Promise<void> {
    const { settings, database, mail, log } = core;
    // Nobody calls a server from outside that only its own computer can reach.
    const standing = (await standingWarnings(core, certificates)).filter(
        (warning) => !(warning === 'no_relay' && settings.isLocalhost),
    );
    for (const { id, email, warning } of await claimWarningMails(database.system, standing)) {
        try {
            await mail.send({
                to: email,
                subject: `Care Home: ${SUBJECTS[warning]}`,
                text:
                    `${SUBJECTS[warning]}.\n\nThe Admin tab says what this means, for as long as it lasts:\n${settings.publicUrl}/admin\n\n` +
                    'Please pass this on to whoever runs the server. The command "carehome doctor" tells them what to do.\n\n' +
                    'Every admin gets this mail once. It comes again only if the problem goes away and returns.\n',
                expiresAt: new Date(Date.now() + MAIL_KEPT_MS),
            });
        } catch (err) {
            log.error({ err }, 'A warning was not mailed, and will be tried again');
            await releaseWarningMail(database.system, id, warning);
        }
    }
}
