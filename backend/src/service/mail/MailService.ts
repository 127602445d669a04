import type { Invite } from '@carehome/contract/invites';
import type { ServerWarning } from '@carehome/contract/status';
import type { Db, Queryable } from '../../config/database/Database';
import type { Logger } from '../../config/Logger';
import type { Settings } from '../../config/Settings';
import {
    dropExpiredMail,
    mailOfInvite,
    queueMail,
    recordLoss,
    type InviteCode,
} from '../../repository/system/MailQueueRepository';
import type { Signer } from '../../security/Signer';
import type { Mail } from './Mail';
import { MailDispatcher } from './MailDispatcher';
import { createMailFolder } from './MailFolder';
import { createMailRelay } from './MailRelay';
import { MailSeal } from './MailSeal';

export interface MailService {
    /** Resolves once the mail is in the database. It does not wait for a mail server. */
    send(mail: Mail): Promise<void>;
    /** For a mail that must be stored with its cause or not at all. A server sends it seconds after the commit. */
    queue(transaction: Queryable, mail: Mail): Promise<void>;
    sendInvite(invite: InviteCode, mail: Mail): Promise<Invite['mail']>;
    /** Takes on all waiting mail. A command does not, since its settings may not be the server's: it tries only its own. */
    start(): Promise<void>;
    warnings(): ServerWarning[];
    purgeExpired(): Promise<void>;
    /** Removes an address's files. Its waiting mail goes by rules/mail.sql. */
    forget(address: string): Promise<void>;
    close(): Promise<void>;
}

export function createMailService(settings: Settings, log: Logger, system: Db, signer: Signer): MailService {
    // Files from before SMTP_URL was set still expire and can still be erased.
    const folder = createMailFolder(settings);
    const carrier = settings.smtpUrl ? createMailRelay(settings.smtpUrl, settings) : folder.carrier;
    const seal = new MailSeal(signer);
    const dispatcher = new MailDispatcher(system, seal, carrier, log);
    if (!carrier.reachesPeople) log.warn(`No mail is going out, as SMTP_URL is not set. It is kept in ${folder.path}.`);

    const store = async (db: Queryable, mail: Mail, invite?: InviteCode) =>
        queueMail(
            db,
            { recipient: mail.to, sealed: await seal.close(mail), isCode: !!mail.code, expiresAt: mail.expiresAt },
            invite,
        );

    async function send(mail: Mail, invite?: InviteCode) {
        const id = await store(system, mail, invite);
        if (!id) return;
        const firstTry = dispatcher.tryNow(id, !!mail.code);
        if (!settings.smtpUrl) await firstTry;
    }

    return {
        send: (mail) => send(mail),
        queue: async (transaction, mail) => void (await store(transaction, mail)),
        async sendInvite(invite, mail) {
            await send(mail, invite);
            return mailOfInvite(system, invite.id);
        },
        start: () => dispatcher.start(),
        warnings() {
            if (!carrier.reachesPeople) return ['mail_not_sent'];
            return dispatcher.isFailing ? ['mail_failing'] : [];
        },
        async purgeExpired() {
            const count = await dropExpiredMail(system);
            if (count > 0) {
                log.error({ count }, 'Mail was given up, as it expired before it could go out');
                await recordLoss(system);
            }
            await folder.purgeExpired();
        },
        forget: folder.forget,
        close: () => dispatcher.close(),
    };
}
