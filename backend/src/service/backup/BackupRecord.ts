import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';
import { replacePrivateFile } from '../../config/DataFolder';
import type { Settings } from '../../config/Settings';
import { baseline, type Baseline } from './BackupFormat';

const OVERDUE_MS = 48 * 60 * 60 * 1000;

const backupRecord = z.object({ last_good: baseline.optional(), damage_found: z.boolean().optional() });
type BackupRecord = z.infer<typeof backupRecord>;

/** Outside the database, which it vouches for, and in the one folder that all of a home's servers share. */
const recordFile = ({ mediaDir }: Settings) => join(mediaDir, 'last-backup.json');

/** One that cannot be read counts as no backup, which is then warned of. */
export const readBackupRecord = (settings: Settings): Promise<BackupRecord> =>
    readFile(recordFile(settings), 'utf8')
        .then((text) => backupRecord.parse(JSON.parse(text)))
        .catch(() => ({}));

const write = (settings: Settings, record: BackupRecord) =>
    replacePrivateFile(recordFile(settings), JSON.stringify(backupRecord.parse(record)));

export const recordGoodBackup = (settings: Settings, last_good: Baseline) => write(settings, { last_good });

export const recordDamage = async (settings: Settings) =>
    write(settings, { ...(await readBackupRecord(settings)), damage_found: true });

/** A new home has two days for its first. A time far ahead came from a wrong clock, and must not silence this. */
export function isBackupOverdue({ last_good }: BackupRecord, firstHomeAt: string | null): boolean {
    const since = last_good?.created_at ?? firstHomeAt;
    return since !== null && Math.abs(Date.now() - Date.parse(since)) > OVERDUE_MS;
}
