import { expect, test } from 'vitest';
import { newAddress } from '../../backend/test/support/TestHome';
import { createSmtp, reply } from '../../backend/test/support/TestSmtp';
import { shown } from '../support/diary';
import { useSite } from '../support/Site';

const smtp = await createSmtp();
const site = useSite({ env: { SMTP_URL: smtp.url } });

test('each invite shows whether its mail is waiting, sent or failed', async () => {
    const home = await site.createHome();
    const [known, unknown] = [newAddress(), newAddress()];
    for (const email of [known, unknown]) await home.admin.must.post('/invites', { email, role: 'employee' });
    const app = await site.open(home.admin, { path: '/admin/invites' });
    await expect.poll(() => app.page.getByText('E-mail waiting').count()).toBe(2);

    smtp.answer = (address) => (address === unknown ? reply(550, 'No such mailbox') : undefined);
    await smtp.listen();
    await site.server.sql('update waiting_mails set due_at = now()');
    for (const state of ['E-mail sent', 'E-mail failed']) await shown(app, state).waitFor();
    await app.screenshot('invites-mail');
    expect(smtp.to(known)).toHaveLength(1);
});
