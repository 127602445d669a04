import { join } from 'node:path';
import type { Host } from './Namespaces';

const COMMAND = join(import.meta.dirname, '../../../dist/server/carehome.js');
export const CARE_PORT = 8443;

/** The built `carehome` command on `host`, with a certificate from its own local CA unless `env` gives one. */
export function careServerOn(host: Host, dataDir: string, env: NodeJS.ProcessEnv = {}) {
    const url = `https://${host.name}:${CARE_PORT}`;
    const settings = { HOST: host.address, PORT: String(CARE_PORT), PUBLIC_URL: url, DATA_DIR: dataDir, ...env };
    const start = (...args: string[]) => host.start(process.execPath, [COMMAND, ...args], { env: settings });
    return {
        url,
        caFile: join(dataDir, 'tls', 'ca.pem'),
        start,
        serve: () => start('serve').waitFor(/is ready at/),
        run: (...args: string[]) => host.run(process.execPath, [COMMAND, ...args], settings),
    };
}
export type CareServer = ReturnType<typeof careServerOn>;
