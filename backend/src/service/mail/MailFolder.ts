import { createHash, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import MimeNode from 'nodemailer/lib/mime-node';
import { codeOf, replacePrivateFile } from '../../config/DataFolder';
import type { Settings } from '../../config/Settings';
import type { Mail, MailCarrier } from './Mail';

/** Written at, expires at, recipient, random. Names sort by age. */
const FILE_NAME = /^\d+-(?<expiresAt>\d+)-(?<recipient>[0-9a-f]+)-[0-9a-f]+\.eml/;

const recipientId = (address: string) =>
    createHash('sha256').update(address.trim().toLowerCase()).digest('hex').slice(0, 16);

/** The body is left unencoded, so that an operator can copy a code or a link straight from the file. */
function toEml(from: string, { to, subject, text }: Mail) {
    const headers = new MimeNode('text/plain; charset=utf-8')
        .setHeader({ From: from, To: to, Subject: subject, 'Content-Transfer-Encoding': '8bit' })
        .buildHeaders();
    return `${headers}\r\n\r\n${text.replace(/\r?\n/g, '\r\n')}\r\n`;
}

export function createMailFolder(settings: Settings) {
    const path = join(settings.dataDir, 'mail');

    async function removeWhere(isUnwanted: (fields: Record<string, string>) => boolean) {
        for (const name of existsSync(path) ? await readdir(path) : []) {
            const fields = FILE_NAME.exec(name)?.groups;
            if (fields && isUnwanted(fields)) await rm(join(path, name), { force: true });
        }
    }

    const carrier: MailCarrier = {
        // A localhost server's one user is whoever reads the folder.
        reachesPeople: settings.isLocalhost,
        check: async () => undefined,
        async carry(mail) {
            const name = [Date.now(), mail.expiresAt.getTime(), recipientId(mail.to), randomBytes(4).toString('hex')];
            try {
                await replacePrivateFile(join(path, `${name.join('-')}.eml`), toEml(settings.mailFrom, mail));
            } catch (error) {
                return { message: `Mail cannot be written to ${path} (${codeOf(error)}).`, isFinal: false };
            }
            if (mail.code && settings.isLocalhost) console.log(`Code for ${mail.to}: ${mail.code}`);
            return undefined;
        },
    };

    return {
        path,
        carrier,
        purgeExpired: () => removeWhere(({ expiresAt }) => Number(expiresAt) <= Date.now()),
        forget: (address: string) => removeWhere(({ recipient }) => recipient === recipientId(address)),
    };
}
