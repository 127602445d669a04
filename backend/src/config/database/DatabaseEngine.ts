import type { Logger } from '../Logger';
import type { Settings } from '../Settings';
import type { Database } from './Database';
import { openEmbeddedDatabase } from './EmbeddedDatabase';
import { postgresOptions } from './PostgresConnection';
import { openPostgresDatabase } from './PostgresDatabase';

export const openDatabase = (settings: Settings, log: Logger): Promise<Database> =>
    settings.databaseUrl
        ? openPostgresDatabase(postgresOptions(settings), log)
        : openEmbeddedDatabase(settings.dataDir, log);
