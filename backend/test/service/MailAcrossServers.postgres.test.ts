import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../support/TestClient';
import { createFacility, newAddress } from '../support/TestHome';
import { holdJob } from '../support/TestJobs';
import { startServer } from '../support/TestServer';
import { createSmtp, nextMinute, startSmtp, waitingMail } from '../support/TestSmtp';

async function openTwo(env) {
    const first = await startServer({ env });
    const second = await startServer({ dataDir: first.dataDir, env: { ...env, DATABASE_URL: first.env.DATABASE_URL } });
    onTestFinished(() => Promise.all([first.stop(), second.stop()]));
    await holdJob(first, 'mail-warnings');
    const { admin } = await createFacility(first);
    const admins = [admin, createClient(second, admin.tokens)];
    const invite = (_, index) => admins[index % 2].must.post('/invites', { email: newAddress(), role: 'employee' });
    return { first, second, inviteMany: (length) => Promise.all(Array.from({ length }, invite)) };
}

test('two servers send each of 70 waiting invites once', async () => {
    const smtp = await createSmtp();
    const { first, inviteMany } = await openTwo({ SMTP_URL: smtp.url, MAIL_PER_MINUTE: '1000' });
    const invites = await inviteMany(70);
    await smtp.listen();
    await nextMinute(first);
    await expect.poll(() => waitingMail(first), { timeout: 40_000 }).toEqual([]);
    expect(smtp.received.map(({ to }) => to).sort()).toEqual(invites.map(({ email }) => email).sort());
});

test('two servers share one pace', async () => {
    const smtp = await startSmtp();
    const { first, inviteMany } = await openTwo({ SMTP_URL: smtp.url });
    await inviteMany(20);
    await expect.poll(() => waitingMail(first)).toHaveLength(12);
    await nextMinute(first);
    await expect.poll(() => waitingMail(first)).toHaveLength(4);
    expect(smtp.received).toHaveLength(16);
});

test('a mail whose server dies while sending it goes through the other', async () => {
    const smtp = await startSmtp();
    const { first, second, inviteMany } = await openTwo({ SMTP_URL: smtp.url });
    let tries = 0;
    smtp.answer = () => (++tries === 1 ? new Promise(() => undefined) : undefined);
    const [invite] = await inviteMany(1);
    await expect.poll(() => tries).toBe(1);
    await first.kill();
    await second.sql(`update waiting_mails set taken_at = taken_at - interval '90 seconds'`);
    await expect.poll(() => second.sql('select mail from invites')).toEqual([{ mail: 'sent' }]);
    expect(smtp.received).toMatchObject([{ to: invite.email }]);
});
