import type { Database } from './Database';
import { openEmbeddedDatabase } from './EmbeddedDatabase';
import type { Logger } from './Logger';
import { postgresOptions } from './PostgresConnection';
import { openPostgresDatabase } from './PostgresDatabase';
import type { Settings } from './Settings';

export const openDatabase = (settings: Settings, log: Logger): Promise<Database> =>
    settings.databaseUrl
        ? openPostgresDatabase(postgresOptions(settings), log)
        : openEmbeddedDatabase(settings.dataDir, log);
