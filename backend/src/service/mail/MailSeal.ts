import { compactDecrypt, CompactEncrypt } from 'jose';
import type { Signer } from '../../security/Signer';
import type { Mail } from './Mail';

/** A waiting mail holds a code that signs its reader in, so the database gets it encrypted. */
export class MailSeal {
    private readonly key: Buffer;

    constructor(signer: Signer) {
        this.key = signer.bytes('waiting mail');
    }

    close(mail: Mail): Promise<string> {
        return new CompactEncrypt(Buffer.from(JSON.stringify(mail)))
            .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
            .encrypt(this.key);
    }

    /** Answers with nothing if the server's secret has changed, which has voided the mail's code too. */
    async open(sealed: string): Promise<Mail | undefined> {
        const opened = await compactDecrypt(sealed, this.key).catch(() => undefined);
        if (!opened) return undefined;
        const mail = JSON.parse(Buffer.from(opened.plaintext).toString()) as Mail;
        return { ...mail, expiresAt: new Date(mail.expiresAt) };
    }
}
