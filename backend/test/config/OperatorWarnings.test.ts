import { expect, onTestFinished, test } from 'vitest';
import { createAuthority, scratchFolder, writePair } from '../support/TestCertificates';
import { createHome } from '../support/TestHome';
import { startServer } from '../support/TestServer';

test('an admin is warned of a certificate that expires soon, until its renewal is in place', async () => {
    const authority = await createAuthority(['localhost']);
    const folder = scratchFolder();
    const started = await startServer({ env: writePair(folder, await authority.issue(undefined, { until: 20 })) });
    onTestFinished(() => started.stop());
    const { admin } = await createHome({ ...started, ca: authority.ca });
    const warnings = async () => (await admin.must.get('/status')).warnings;

    expect(await warnings()).toContain('certificate_expiring');
    expect(started.output()).toContain('The TLS certificate expires at');
    writePair(folder, await authority.issue());
    await expect.poll(warnings, { timeout: 30_000 }).not.toContain('certificate_expiring');
});
