import type pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { isLoopback } from '../Hosts';
import type { Settings } from '../Settings';
import { StartError } from '../StartError';
import { verifiedTls } from '../tls/OutgoingTls';

const TLS_OFF = ['disable', 'false', '0'];

/** Takes out the parameters with which the driver would choose how much to verify. */
function parseDatabaseUrl(url: string) {
    const [address, ...query] = url.split('?');
    const parameters = new URLSearchParams(query.join('?'));
    const mode = parameters.get('sslmode') ?? parameters.get('ssl');
    const rootFile = parameters.get('sslrootcert');
    for (const name of ['sslmode', 'ssl', 'sslrootcert', 'uselibpqcompat', 'connectionString']) parameters.delete(name);
    try {
        const config = parseIntoClientConfig(`${address}?${parameters}`);
        return { config, mode, caFile: rootFile && rootFile !== 'system' ? rootFile : undefined };
    } catch {
        throw new StartError('DATABASE_URL cannot be read. Percent-encode special characters in its password.');
    }
}

/** Gives fields and no connection string, because the driver lets a string overrule the `ssl` field. */
export function postgresOptions(settings: Settings): pg.PoolConfig {
    const { config, mode, caFile: caInUrl } = parseDatabaseUrl(settings.databaseUrl ?? '');
    const host = config.host || process.env.PGHOST || 'localhost';
    const caFile = settings.databaseCaFile ?? caInUrl;

    const asksForTls = Boolean(caFile) || (mode !== null && ![...TLS_OFF, 'allow', 'prefer'].includes(mode));
    if (host.startsWith('/') || (isLoopback(host) && !asksForTls)) return { ...config, host, ssl: false };

    if (mode !== null && [...TLS_OFF, 'no-verify'].includes(mode)) {
        throw new StartError(
            'DATABASE_URL may not turn off TLS or its verification. For a private CA, set DATABASE_CA_FILE.',
        );
    }
    const { cert, key } = typeof config.ssl === 'object' ? config.ssl : {};
    return { ...config, host, ssl: { cert, key, ...verifiedTls('DATABASE_CA_FILE', caFile) } };
}
