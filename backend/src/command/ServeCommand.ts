import type { Settings } from '../config/Settings';
import { startServer } from '../Server';
import { needsSetup } from '../service/accounts/FacilityService';
import { openCore, type Core } from '../service/Core';
import { acceptOperatorTasks } from './OperatorChannel';

const trustAdvice = (caFile: string) => `
Browsers will warn until you trust this server's own certificate authority,
${caFile}
  macOS:           open the file in Keychain Access and set it to Always Trust
  Windows:         certutil -user -addstore Root ca.pem
  Linux, Firefox:  import it under Authorities in the browser's certificate settings`;

async function setupAdvice({ database, settings, tokens }: Core): Promise<string | undefined> {
    if (!(await needsSetup(database.system))) return undefined;
    return `Set up your home and its first admin. This link works once, for an hour:\n${settings.publicUrl}/setup#${tokens.issueSetup()}`;
}

/** `prepare` runs before the first request, and answers with what to tell the operator once the server is ready. */
export async function serve(settings: Settings, prepare = setupAdvice): Promise<void> {
    console.log('Opening the database…');
    const core = await openCore(settings);
    const advice = await prepare(core);
    const channel = await acceptOperatorTasks(core);
    const server = await startServer(core);

    const stop = async () => {
        await server.close();
        await channel.close();
        await core.close();
        process.exit(0);
    };
    let stopping: Promise<void> | undefined;
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));

    const notes = [server.caFile && trustAdvice(server.caFile), advice && `\n${advice}`];
    console.log([`Care Home is ready at ${settings.publicUrl}`, ...notes].filter(Boolean).join('\n'));
}
