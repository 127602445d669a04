import type { Transaction } from '../../config/database/Database';
import { StartError } from '../../config/StartError';
import {
    ENTRIES,
    findBrokenIndex,
    findBrokenReference,
    isDamage,
    readTallies,
    TALLIES,
    type RowCounts,
} from '../../repository/system/IntegrityRepository';
import type { Baseline } from './BackupFormat';

export class DatabaseDamaged extends StartError {
    constructor(cause: string, otherwise = '') {
        super(
            `The database is damaged: ${cause}. Keep every earlier backup, and restore the last good one${otherwise}.`,
        );
    }
}

const OR_ACCEPT = ', or go on without those rows with "carehome backup --accept-loss"';

const shortName = (table: string) => table.replace(/^public\./, '');

/** The engine's own errors about its files, in the same words as what the checks find. */
export const asDamage = (error: unknown) => (isDamage(error) ? new DatabaseDamaged(error.message) : error);

export interface Proof extends Pick<Baseline, 'entries' | 'lost_rows'> {
    /** A backup holds no indexes, so it is still worth making, and is the cure. */
    indexProblem?: string;
}

/** Holds the rows that were read against all that is known of them. With no `baseline`, what is lost is accepted. */
export async function proveDatabase(
    db: Transaction,
    rows: RowCounts,
    baseline: Pick<Baseline, 'entries' | 'lost_rows'> | undefined,
): Promise<Proof> {
    // A database that an older release left has no tallies.
    const tallies = TALLIES in rows ? await readTallies(db) : {};
    const lost_rows: RowCounts = {};
    for (const [table, tally] of Object.entries(tallies)) {
        const held = rows[table] ?? 0;
        if (held >= tally) continue;
        lost_rows[table] = tally - held;
        if (baseline && tally - held > (baseline.lost_rows[table] ?? 0))
            throw new DatabaseDamaged(`${shortName(table)} holds ${held} of its ${tally} rows`, OR_ACCEPT);
    }

    const entries = rows[ENTRIES] ?? 0;
    if (baseline && entries < baseline.entries)
        throw new DatabaseDamaged(
            `it holds ${entries} diary entries, and held ${baseline.entries} at the last backup`,
            OR_ACCEPT,
        );

    const parent = await findBrokenReference(db);
    if (parent) throw new DatabaseDamaged(`${parent} has lost rows that others refer to`);

    const indexed = await findBrokenIndex(db, rows);
    const indexProblem =
        indexed &&
        `An index of ${shortName(indexed)} is damaged. A backup made now, restored with --moving, rebuilds it and loses nothing more.`;
    return { entries, lost_rows, indexProblem };
}

export const NOTHING_LOST = { entries: 0, lost_rows: {} };
