import type { ServerWarning } from '@carehome/contract/status';
import type { Logger } from '../../config/Logger';
import type { Settings } from '../../config/Settings';
import type { Mail } from './Mail';
import { createMailFolder } from './MailFolder';
import { createMailRelay } from './MailRelay';

export interface MailService {
    send(mail: Mail): Promise<void>;
    warnings(): ServerWarning[];
    purgeExpired(): Promise<void>;
    forget(address: string): Promise<void>;
    close(): Promise<void>;
}

export function createMailService(settings: Settings, log: Logger): MailService {
    const folder = createMailFolder(settings);
    // Files from before SMTP_URL was set still expire and can still be erased.
    if (settings.smtpUrl) return { ...folder, ...createMailRelay(settings.smtpUrl, settings, log) };

    const warnings: ServerWarning[] = settings.isLocalhost ? [] : ['mail_not_sent'];
    if (!settings.isLocalhost) log.warn(`No mail is going out, as SMTP_URL is not set. It is kept in ${folder.path}.`);
    return { ...folder, warnings: () => warnings, close: async () => undefined };
}
