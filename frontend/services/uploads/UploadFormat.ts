import * as z from 'zod';

/** A photo or a video that the server has not confirmed yet, as the device stores it. Its id is its `client_id`. */
export const storedUpload = z.object({
    version: z.literal(1),
    id: z.string(),
    purpose: z.enum(['photo', 'video']),
    residentId: z.string(),
    caption: z.string().nullable(),
    contentType: z.string(),
    size: z.number(),
    parts: z.number(),
    createdAt: z.number(),
    /** A confirmation that has had no answer. A record that does not say may have had one. */
    attempt: z.object({}).nullable().default({}),
    /** Why the last try failed. `final` means that the file itself is at fault, so another try cannot help. */
    failure: z.object({ message: z.string(), final: z.boolean() }).nullable(),
});
export type StoredUpload = z.infer<typeof storedUpload>;

/** A camera's temporary file: a file: address on a phone, a blob: address in a browser. */
export interface Recording {
    uri: string;
    size: number;
    contentType: string;
}
