import { ACCESS_TOKEN_SECONDS, type Tokens } from '@carehome/contract/auth';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Actor } from '../config/database/Database';
import { isCurrent } from './Expiry';
import { Refusal } from './Refusal';
import type { Signer } from './Signer';

const SETUP_LINK_MS = 60 * 60 * 1000;

export interface Bearer extends Actor {
    expiresAt: number;
}

/** A valid token only names a session. Whether that session still stands is asked of the database each time. */
export class TokenIssuer {
    private readonly accessKey: Buffer;
    // Checking a signature costs about as much as the rest of a diary request.
    private readonly verified = new LRUCache<string, Bearer>({ max: 10_000 });

    constructor(private readonly signer: Signer) {
        this.accessKey = signer.bytes('access token');
    }

    /** A generation always gives the same refresh token, so a refresh whose answer was lost can be repeated. */
    async issue({ subject, sessionId }: Actor, generation: number): Promise<Tokens> {
        const accessToken = await new SignJWT({ sid: sessionId, gen: generation })
            .setProtectedHeader({ alg: 'HS256' })
            .setSubject(subject)
            .setIssuedAt()
            .setExpirationTime(`${ACCESS_TOKEN_SECONDS}s`)
            .sign(this.accessKey);
        return {
            access_token: accessToken,
            refresh_token: `${sessionId}.${generation}.${this.signer.sign('refresh token', sessionId, generation)}`,
        };
    }

    async readAccess(token: string): Promise<Bearer> {
        const bearer = this.verified.get(token) ?? (await this.verify(token));
        if (!isCurrent(bearer.expiresAt, ACCESS_TOKEN_SECONDS * 1000)) throw new Refusal('signed_out');
        return bearer;
    }

    readRefresh(token: string): { sessionId: string; generation: number } {
        const [sessionId = '', generation = '', signature = ''] = token.split('.');
        if (!this.signer.matches(signature, 'refresh token', sessionId, generation)) throw new Refusal('signed_out');
        return { sessionId, generation: Number(generation) };
    }

    issueSetup(): string {
        const expiresAt = Date.now() + SETUP_LINK_MS;
        return `${expiresAt}.${this.signer.sign('set-up link', expiresAt)}`;
    }

    isValidSetup(token: string): boolean {
        const [expiresAt = '', signature = ''] = token.split('.');
        return this.signer.matches(signature, 'set-up link', expiresAt) && isCurrent(Number(expiresAt), SETUP_LINK_MS);
    }

    private async verify(token: string): Promise<Bearer> {
        try {
            const { payload } = await jwtVerify<{ sub: string; sid: string; exp: number }>(token, this.accessKey, {
                algorithms: ['HS256'],
            });
            const bearer = { subject: payload.sub, sessionId: payload.sid, expiresAt: payload.exp * 1000 };
            this.verified.set(token, bearer);
            return bearer;
        } catch (error) {
            throw error instanceof errors.JOSEError ? new Refusal('signed_out') : error;
        }
    }
}
