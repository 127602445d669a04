import { existsSync } from 'node:fs';
import { roomOn } from '../../config/DiskRoom';
import type { Settings } from '../../config/Settings';

const GIGABYTE = 1024 ** 3;

export const describeBytes = (bytes: number) =>
    bytes < GIGABYTE ? `${Math.ceil(bytes / 1024 ** 2)} MB` : `${(bytes / GIGABYTE).toFixed(1)} GB`;

/** A backup leaves well more than the reserve at which uploads stop. */
export function roomForBackups(folder: string): number {
    const { free, total } = roomOn(folder);
    return free - Math.min(2 * GIGABYTE, total * 0.1);
}

/** Filling means some weeks of a home's videos before uploads stop, or the last fifth of a small disk. */
export const measureDisks = ({ dataDir, mediaDir }: Settings) =>
    [dataDir, mediaDir].filter(existsSync).map((folder) => {
        const { free, total } = roomOn(folder);
        return { folder, free, total, isFilling: free < Math.min(10 * GIGABYTE, total * 0.2) };
    });
