export interface Mail {
    to: string;
    subject: string;
    text: string;
    /** When the mail's code stops working. It is neither kept nor tried again after that. */
    expiresAt: Date;
    /** A sign-in code. Somebody is waiting for it, so it goes before all other mail, and replaces an earlier one. */
    code?: string;
}

export interface MailFailure {
    /** For the operator. It names no recipient. */
    message: string;
    /** Trying this mail again would not help. */
    isFinal: boolean;
}

export const LONGEST_SEND_SECONDS = 60;

/** Where mail goes: a mail server, or a folder. Each call answers with nothing if it went well. */
export interface MailCarrier {
    /** Mail other than sign-in codes waits while the last minute has seen this many tries. */
    perMinute?: number;
    reachesPeople: boolean;
    check(): Promise<MailFailure | undefined>;
    carry(mail: Mail, id: string): Promise<MailFailure | undefined>;
}
