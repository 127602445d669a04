import { statfsSync } from 'node:fs';
import { codeOf } from './DataFolder';
import type { Settings } from './Settings';

const MEGABYTE = 1024 * 1024;
const RESERVE_BYTES = 500 * MEGABYTE;
const RESERVE_SHARE = 0.05;
/** A new file of the log, and a checkpoint. The embedded database dies if it cannot write those. */
const ENGINE_BYTES = 32 * MEGABYTE;
/** Longer than a device waits between two tries. */
const STAYS_FULL_MS = 120_000;

const DISK_FULL_STATE = '53100';

export const isOutOfRoom = (error: unknown) =>
    ['ENOSPC', 'EDQUOT', 'EFBIG', DISK_FULL_STATE].includes(codeOf(error) ?? '');

/** In bytes. Uploads stop well before the disk is full, since the database needs that room to go on taking notes. */
export function roomOn(folder: string): { free: number; total: number; forUploads: number } {
    const { bavail, blocks, bsize } = statfsSync(folder);
    const [free, total] = [bavail * bsize, blocks * bsize];
    return { free, total, forUploads: free - Math.min(RESERVE_BYTES, total * RESERVE_SHARE) };
}

/** The disk that the database is on. Of a PostgreSQL server's we know only what its errors tell. */
export class DatabaseDisk {
    private failedAt = -Infinity;

    constructor(private readonly settings: Settings) {}

    /** Nothing new is taken then, so that the home can go on reading, signing in and withdrawing access. */
    isDownToReserve(): boolean {
        return !this.settings.databaseUrl && roomOn(this.settings.dataDir).free < ENGINE_BYTES;
    }

    isFull(): boolean {
        return this.isDownToReserve() || performance.now() - this.failedAt < STAYS_FULL_MS;
    }

    noteFailure(error: unknown): void {
        if (codeOf(error) === DISK_FULL_STATE) this.failedAt = performance.now();
    }

    noteSuccess(): void {
        this.failedAt = -Infinity;
    }
}
