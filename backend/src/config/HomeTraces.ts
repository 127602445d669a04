import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { embeddedFolder } from './database/EmbeddedDatabase';
import { replacePrivateFile, restoringFolder } from './DataFolder';
import { secretFile } from './Secret';
import type { Settings } from './Settings';
import { StartError } from './StartError';

// An empty home in place of a lost one would hide the loss, and the nightly backups would then replace the good ones.

const engineFile = (dataDir: string) => join(dataDir, 'engine');
const engineOf = ({ databaseUrl }: Settings) => (databaseUrl ? 'postgresql' : 'embedded');

function lastEngine(dataDir: string): string | undefined {
    return existsSync(engineFile(dataDir)) ? readFileSync(engineFile(dataDir), 'utf8').trim() : undefined;
}

const OR_START_AGAIN =
    'or move DATA_DIR aside and restore a backup with "carehome restore". A new home needs an empty DATA_DIR and MEDIA_DIR. Nothing was changed.';

/** Each of these is made only once a database stands, so a first start that is killed leaves none of them. */
const traceOfHome = ({ dataDir, mediaDir }: Settings) =>
    [engineFile(dataDir), secretFile(dataDir), join(mediaDir, 'files')].find(existsSync);

/** Before anything is opened or made. */
export function checkDataFolder(settings: Settings): void {
    const { dataDir, databaseUrl } = settings;
    if (existsSync(restoringFolder(dataDir))) {
        throw new StartError(
            `A restore into ${dataDir} has not finished. If it is no longer running, empty DATA_DIR, MEDIA_DIR and any database in DATABASE_URL, and run "carehome restore" again.`,
        );
    }
    if (databaseUrl) return;
    if (lastEngine(dataDir) === 'postgresql') {
        throw new StartError(
            `The home in ${dataDir} keeps its records in PostgreSQL, but DATABASE_URL is not set. Set it again, ${OR_START_AGAIN}`,
        );
    }
    const trace = !existsSync(embeddedFolder(dataDir)) && traceOfHome(settings);
    if (trace) {
        throw new StartError(
            `${embeddedFolder(dataDir)} is missing, though ${trace} shows that a home was here. Put that folder back, set DATABASE_URL if the home used it, ${OR_START_AGAIN}`,
        );
    }
}

/** For a database that has turned out to hold no tables. */
export function checkHomeIsNew(settings: Settings): void {
    const { dataDir, databaseUrl } = settings;
    const embedded = embeddedFolder(dataDir);
    const wasEmbedded = existsSync(embedded) && lastEngine(dataDir) !== 'postgresql';
    const trace = databaseUrl && wasEmbedded ? embedded : traceOfHome(settings);
    if (!trace) return;
    const [place, wayBack] = databaseUrl
        ? ['DATABASE_URL', wasEmbedded ? 'Unset DATABASE_URL' : 'Correct DATABASE_URL']
        : [embedded, 'Put the right folder back'];
    throw new StartError(
        `The database in ${place} is empty, though ${trace} shows that a home was here. ${wayBack}, ${OR_START_AGAIN}`,
    );
}

/** Once the database stands. */
export async function markDataFolder(settings: Settings): Promise<void> {
    if (lastEngine(settings.dataDir) !== engineOf(settings))
        await replacePrivateFile(engineFile(settings.dataDir), `${engineOf(settings)}\n`);
}
