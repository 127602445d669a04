import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { Network } from './support/Namespaces';
import { careServerOn } from './support/CareServer';

const network = new Network();
afterAll(() => network.close());

const HARMLESS = ['OK', 'INFO', 'DEBUG'];

/** A private CA publishes no revocation list and runs no OCSP responder. */
const FROM_A_PRIVATE_CA = ['cert_revocation'];

test('testssl.sh reports nothing at LOW or above', { timeout: 900_000 }, async () => {
    const [scanner, host] = [network.addHost('scanner'), network.addHost('care')];
    const server = careServerOn(host, join(network.folder, 'data'));
    await server.serve();
    const report = join(network.folder, 'report.json');

    const options = ['--nodns', 'none', '--ip', host.address, '--add-ca', server.caFile, '--jsonfile', report];
    const scan = scanner.start('testssl', [...options, '--quiet', '--color', '0', '--warnings', 'off', server.url]);
    await scan.exited;

    const findings = JSON.parse(readFileSync(report, 'utf8'));
    const finding = (id) => findings.find((entry) => entry.id === id)?.finding;
    expect(
        findings.filter(({ id, severity }) => !HARMLESS.includes(severity) && !FROM_A_PRIVATE_CA.includes(id)),
    ).toEqual([]);
    expect(['TLS1_1', 'TLS1_2', 'cert_chain_of_trust', 'heartbleed', 'HSTS_time'].map(finding), scan.output).toEqual([
        'not offered',
        'offered',
        'passed.',
        expect.stringContaining('not vulnerable'),
        expect.stringContaining('730 days'),
    ]);
});
