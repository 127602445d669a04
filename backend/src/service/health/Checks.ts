import { X509Certificate } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pino } from 'pino';
import { hostOf, isLoopback } from '../../config/Hosts';
import { retiredSecretProblem } from '../../config/Secret';
import type { Settings } from '../../config/Settings';
import { openCertificates } from '../../config/tls/Certificates';
import { hasRelay } from '../../security/CallRelayCredentials';
import { readRecipient } from '../backup/BackupKey';
import { isBackupOverdue, readBackupRecord } from '../backup/BackupRecord';
import type { DatabaseFacts } from './DatabaseCheck';
import { describeBytes, measureDisks } from './DiskSpace';
import { sendTestMail } from './TestMail';

/** A note is worth knowing, but may be what the operator chose. */
export interface Finding {
    verdict: 'ok' | 'note' | 'FAIL';
    text: string;
}

const ok = (text: string): Finding => ({ verdict: 'ok', text });
const note = (text: string): Finding => ({ verdict: 'note', text });
export const failed = (text: string): Finding => ({ verdict: 'FAIL', text });

const CLOCK_TOLERANCE_MS = 60_000;

const utc = (time: string | number | Date) => `${new Date(time).toISOString().slice(0, 16).replace('T', ' ')} UTC`;

/** Only read, since opening the local CA under the wrong PUBLIC_URL or clock would replace it. */
function checkLocalAuthority({ dataDir, isLocalhost }: Settings): Finding {
    const file = join(dataDir, 'tls', 'ca.pem');
    if (!existsSync(file)) return note('None is set, so the first start makes a local CA.');
    const { validFrom, validTo } = new X509Certificate(readFileSync(file));
    if (Date.now() < Date.parse(validFrom) || Date.now() > Date.parse(validTo))
        return failed(
            `The local CA is valid from ${utc(validFrom)} to ${utc(validTo)}. Check the clock, then restart the server.`,
        );
    const renews = `The server renews its own, from the local CA in ${file}.`;
    return isLocalhost
        ? ok(renews)
        : note(`${renews} Every device must trust that CA; TLS_CERT_FILE spares them this.`);
}

export async function checkCertificate(settings: Settings): Promise<Finding> {
    if (!settings.tls) return checkLocalAuthority(settings);
    const certificates = await openCertificates(settings, pino({ enabled: false }));
    certificates.close();
    const end = utc(certificates.expiresAt());
    if (certificates.expiresSoon()) return failed(`It expires at ${end}. Renew the files; no restart is needed.`);
    return ok(`It covers ${hostOf(settings.publicUrl)} until ${end}.`);
}

export async function checkMail(settings: Settings, to: string | undefined): Promise<Finding> {
    const { smtpUrl, isLocalhost, dataDir } = settings;
    if (!smtpUrl) {
        const kept = `With no SMTP_URL, mail is only written to ${join(dataDir, 'mail')}.`;
        return isLocalhost ? note(kept) : failed(`${kept} Set it, or nobody gets a sign-in code.`);
    }
    if (!to) return failed('There is no admin to send a test message to. Pass --mail-to with your address.');
    const problem = await sendTestMail(smtpUrl, settings, to);
    if (problem) return failed(`${problem} Check SMTP_URL and MAIL_FROM.`);
    return ok(`${hostOf(smtpUrl)} took a test message for ${to}. See that it arrives, and not as spam.`);
}

export function checkDisks(settings: Settings): Finding {
    const disks = measureDisks(settings);
    if (disks.length === 0) return failed(`${settings.dataDir} does not exist. Check DATA_DIR.`);
    const room = disks
        .map(({ folder, free, total }) => `${describeBytes(free)} of ${describeBytes(total)} free for ${folder}`)
        .join(', ');
    if (disks.some((disk) => disk.isFilling))
        return failed(`Only ${room}. Free some space or enlarge the disk: uploads stop first, and then notes.`);
    return ok(`${room}.${settings.databaseUrl ? ' PostgreSQL’s own disk cannot be seen from here.' : ''}`);
}

/** No outside service is asked, so the clock is held against the database's and against what is stored. */
export function checkClock(facts: DatabaseFacts | undefined): Finding {
    const now = `It is ${utc(Date.now())} here`;
    if (!facts) return note(`${now}. Compare that with your own watch, as the database could not be asked.`);
    const advice = 'Turn on time synchronisation, as with "timedatectl set-ntp true".';
    const { clockGapMs, lastWriteAt } = facts;
    if (clockGapMs > CLOCK_TOLERANCE_MS)
        return failed(`${now}, and the database’s clock differs by ${Math.round(clockGapMs / 60_000)} min. ${advice}`);
    if (lastWriteAt && Date.parse(lastWriteAt) - Date.now() > CLOCK_TOLERANCE_MS)
        return failed(`${now}, but it was ${utc(lastWriteAt)} when the last record was stored. ${advice}`);
    return ok(`${now}, which fits the records. Compare it with your own watch.`);
}

export function checkDatabase(settings: Settings, { entries, indexProblem }: DatabaseFacts): Finding {
    const problem = indexProblem ?? retiredSecretProblem(settings);
    return problem
        ? failed(problem)
        : ok(`It holds ${entries} diary entries, and its tallies, references and indexes agree.`);
}

export function checkRelay(settings: Settings): Finding {
    const urls = settings.turn?.urls ?? [];
    if (!hasRelay(settings))
        return note('There is no turn: address in TURN_URLS, so calls from outside the home may not connect.');
    const local = urls.find((url) => {
        const address = url.replace(/^\w+:/, 'https://');
        return !URL.canParse(address) || (isLoopback(hostOf(address)) && !settings.isLocalhost);
    });
    if (local) return failed(`No other device can reach ${local}. Put the relay’s public name and port in TURN_URLS.`);
    return ok(`Devices are given ${urls.join(', ')}. Only a call from outside shows that it answers.`);
}

export async function checkBackups(settings: Settings, facts: DatabaseFacts | undefined): Promise<Finding> {
    readRecipient(settings.dataDir);
    const record = await readBackupRecord(settings);
    const last = record.last_good
        ? `The last good one is of ${utc(record.last_good.created_at)}.`
        : 'None has been made yet.';
    if (record.damage_found) return failed(`${last} A later try found damage. Run "carehome backup" to see what.`);
    if (isBackupOverdue(record, facts?.firstHomeAt ?? null))
        return failed(`${last} Run "carehome backup" now, and see why the nightly one does not run.`);
    return record.last_good ? ok(last) : note(`${last} Set up the nightly backup.`);
}
