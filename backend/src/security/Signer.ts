import { createHmac, timingSafeEqual } from 'node:crypto';

/** Keyed hashes of the server's secret. Each use has a purpose of its own, so that no result passes for another. */
export class Signer {
    constructor(private readonly secret: Buffer) {}

    bytes(purpose: string, ...parts: (string | number)[]): Buffer {
        return createHmac('sha256', this.secret)
            .update(JSON.stringify([purpose, ...parts.map(String)]))
            .digest();
    }

    sign(purpose: string, ...parts: (string | number)[]): string {
        return this.bytes(purpose, ...parts).toString('base64url');
    }

    matches(signature: string, purpose: string, ...parts: (string | number)[]): boolean {
        const given = Buffer.from(signature);
        const expected = Buffer.from(this.sign(purpose, ...parts));
        return given.length === expected.length && timingSafeEqual(given, expected);
    }
}
