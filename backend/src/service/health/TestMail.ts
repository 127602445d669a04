import { randomUUID } from 'node:crypto';
import type { Settings } from '../../config/Settings';
import { createMailRelay } from '../mail/MailRelay';

/** Straight to the mail server, in one try. Answers with what went wrong, if anything did. */
export async function sendTestMail(smtpUrl: string, settings: Settings, to: string): Promise<string | undefined> {
    const mail = {
        to,
        subject: 'Care Home test message',
        text: `Whoever runs ${settings.publicUrl} is checking that its mail arrives. You need do nothing.\n`,
        expiresAt: new Date(),
    };
    return (await createMailRelay(smtpUrl, settings).carry(mail, randomUUID()))?.message;
}
