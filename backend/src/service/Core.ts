import type { Database } from '../config/database/Database';
import { openDatabase } from '../config/database/DatabaseEngine';
import { prepareDataFolder } from '../config/DataFolder';
import { createLogger, type Logger } from '../config/Logger';
import { loadSecret } from '../config/Secret';
import type { Settings } from '../config/Settings';
import { Signer } from '../security/Signer';
import { TokenIssuer } from '../security/TokenIssuer';
import { createMailService, type MailService } from './mail/MailService';
import { upgradeDatabase } from './Upgrade';

/** What the server and the operator's commands both stand on. */
export interface Core {
    settings: Settings;
    log: Logger;
    database: Database;
    signer: Signer;
    tokens: TokenIssuer;
    mail: MailService;
    close(): Promise<void>;
}

export async function openCore(settings: Settings): Promise<Core> {
    const log = createLogger();
    await prepareDataFolder(settings);
    const signer = new Signer(await loadSecret(settings));
    const database = await openDatabase(settings, log);
    await database.system.transaction(upgradeDatabase);
    const mail = createMailService(settings, log, database.system, signer);

    return {
        settings,
        log,
        database,
        signer,
        tokens: new TokenIssuer(signer),
        mail,
        async close() {
            await mail.close();
            await database.close();
        },
    };
}
