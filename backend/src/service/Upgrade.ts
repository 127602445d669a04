import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Db, Transaction } from '../config/database/Database';
import { isOutOfRoom } from '../config/DiskRoom';
import { MIGRATIONS_DIR, RULES_DIR } from '../config/Installation';
import { StartError } from '../config/StartError';
import { MAILED_TYPES_RULE } from '../repository/system/NotificationQueueRepository';
import {
    appliedMigrations,
    applyMigrations,
    applyRules,
    beginUpgrade,
    checksumOfRules,
    dropRules,
    recordChecksums,
    type SqlFile,
} from '../repository/system/SchemaRepository';

const checksumOf = (text: string) => createHash('sha256').update(text).digest('hex');

const readSqlFiles = (folder: string): SqlFile[] =>
    readdirSync(folder)
        .filter((name) => name.endsWith('.sql'))
        .sort()
        .map((name) => {
            const text = readFileSync(join(folder, name), 'utf8');
            return { name, text, checksum: checksumOf(text) };
        });

export const knownMigrations = () => readSqlFiles(MIGRATIONS_DIR);

/** Brings a database of any age, or an empty one, to this release. Migrations run while no rule stands. */
export async function upgradeDatabase(db: Transaction): Promise<void> {
    const known = knownMigrations();
    const rules = [...readSqlFiles(RULES_DIR).map(({ text }) => text), MAILED_TYPES_RULE];
    const rulesChecksum = checksumOf(rules.join());

    await beginUpgrade(db);
    const applied = await appliedMigrations(db);
    for (const { name, checksum } of applied) {
        const file = known.find((migration) => migration.name === name);
        if (!file) throw new StartError(`This database comes from a newer release (${name}). Upgrade the server.`);
        if (checksum && checksum !== file.checksum)
            throw new StartError(`The migration ${name} has changed since this database ran it. Restore that file.`);
    }
    const pending = known.filter(({ name }) => !applied.some((migration) => migration.name === name));
    if (pending.length === 0 && (await checksumOfRules(db)) === rulesChecksum) return;

    await dropRules(db);
    await applyMigrations(db, pending);
    await recordChecksums(db, known);
    await applyRules(db, rules, rulesChecksum);
}

/** `ifEmpty` may refuse. It runs under the upgrade's lock, so a second server's first start cannot mislead it. */
export async function upgradeAtStart(system: Db, ifEmpty: () => void): Promise<void> {
    try {
        await system.transaction(async (db) => {
            await beginUpgrade(db);
            if ((await appliedMigrations(db)).length === 0) ifEmpty();
            await upgradeDatabase(db);
        });
    } catch (error) {
        if (!(error instanceof Error && 'severity' in error)) throw error;
        const advice = isOutOfRoom(error)
            ? 'Its disk is full. Free some space and start again.'
            : 'Put that right, or go back to the release before.';
        throw new StartError(
            `The database could not be brought up to this release, and is unchanged: ${error.message.replaceAll('\n', ' ')}. ${advice}`,
        );
    }
}
