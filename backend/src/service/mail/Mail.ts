export interface Mail {
    to: string;
    subject: string;
    text: string;
    /** When the mail's code stops working. It is neither kept nor tried again after that. */
    expiresAt: Date;
    code?: string;
}
