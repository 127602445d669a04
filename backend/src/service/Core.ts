import type { Database } from '../config/database/Database';
import { openDatabase } from '../config/database/DatabaseEngine';
import { prepareDataFolder } from '../config/DataFolder';
import { DatabaseDisk } from '../config/DiskRoom';
import { checkDataFolder, checkHomeIsNew, markDataFolder } from '../config/HomeTraces';
import { createLogger, type Logger } from '../config/Logger';
import { loadSecret } from '../config/Secret';
import type { Settings } from '../config/Settings';
import { Signer } from '../security/Signer';
import { TokenIssuer } from '../security/TokenIssuer';
import { createMailService, type MailService } from './mail/MailService';
import { upgradeAtStart } from './Upgrade';

/** What the server and the operator's commands both stand on. */
export interface Core {
    settings: Settings;
    log: Logger;
    database: Database;
    disk: DatabaseDisk;
    signer: Signer;
    tokens: TokenIssuer;
    mail: MailService;
    close(): Promise<void>;
}

export async function openCore(settings: Settings): Promise<Core> {
    const log = createLogger();
    checkDataFolder(settings);
    await prepareDataFolder(settings);
    const database = await openDatabase(settings, log);
    await upgradeAtStart(database.system, () => checkHomeIsNew(settings));
    await markDataFolder(settings);
    const signer = new Signer(await loadSecret(settings));
    const mail = createMailService(settings, log, database.system, signer);

    return {
        settings,
        log,
        database,
        disk: new DatabaseDisk(settings),
        signer,
        tokens: new TokenIssuer(signer),
        mail,
        async close() {
            await mail.close();
            await database.close();
        },
    };
}
