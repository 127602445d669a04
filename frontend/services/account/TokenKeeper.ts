import { ACCESS_TOKEN_SECONDS, authEndpoints, tokens, type Tokens } from '@carehome/contract/auth';
import { commonRefusals } from '@carehome/contract/errors';
import * as z from 'zod';
import { publicApi, type Credentials } from '../api/ApiClient';
import { ApiError, isRefusal } from '../api/ApiError';
import { withMutex } from '../storage/Mutex';
import { secrets } from '../storage/SecretStore';

/** Early enough for the socket to present the next token before the server closes it. */
const RENEW_AFTER_MS = (ACCESS_TOKEN_SECONDS - 120) * 1000;

/** `obtained_at` is on the device's clock, so that a wrong clock does not matter. */
const heldTokens = tokens.extend({ version: z.literal(1), obtained_at: z.number() });
type HeldTokens = z.infer<typeof heldTokens>;

const isFresh = (held: HeldTokens) => Math.abs(Date.now() - held.obtained_at) < RENEW_AFTER_MS;

/** One member's tokens. A refresh token used out of turn ends the session, so every change happens under a lock. */
export class TokenKeeper implements Credentials {
    private readonly name: string;
    private held: HeldTokens | null = null;
    private renewal: Promise<string> | null = null;

    constructor(
        memberId: string,
        private readonly onEnded: () => Promise<void>,
    ) {
        this.name = `tokens-${memberId}`;
    }

    async accessToken(): Promise<string> {
        const held = (this.held ??= await this.stored());
        return held && isFresh(held) ? held.access_token : this.renew(held?.access_token ?? '');
    }

    renew(refused: string): Promise<string> {
        this.renewal ??= withMutex(this.name, () => this.refresh(refused)).finally(() => (this.renewal = null));
        return this.renewal;
    }

    /** `alongside` runs under the same lock, so that the end of the old session cannot come between the two. */
    replace(pair: Tokens | null, alongside: () => Promise<void>): Promise<void> {
        return withMutex(this.name, async () => {
            await this.keep(pair);
            await alongside();
        });
    }

    async holds(pair: Tokens): Promise<boolean> {
        return (await this.stored())?.refresh_token === pair.refresh_token;
    }

    /** Another tab may have changed the tokens. */
    reread(): void {
        this.held = null;
    }

    private async refresh(refused: string): Promise<string> {
        const held = (this.held = await this.stored());
        if (!held) return this.end();
        if (held.access_token !== refused && isFresh(held)) return held.access_token;
        try {
            const pair = await publicApi.call(authEndpoints.refresh, { body: { refresh_token: held.refresh_token } });
            await this.keep(pair);
            return pair.access_token;
        } catch (error) {
            if (isRefusal(error) && error.status === 401) return this.end();
            throw error;
        }
    }

    private async end(): Promise<never> {
        await this.onEnded();
        await this.keep(null);
        const [status, message] = commonRefusals.signed_out;
        throw new ApiError('refused', { status, code: 'signed_out', message });
    }

    private async stored(): Promise<HeldTokens | null> {
        return heldTokens.safeParse(JSON.parse((await secrets.get(this.name)) ?? 'null')).data ?? null;
    }

    private async keep(pair: Tokens | null): Promise<void> {
        const held: HeldTokens | null = pair && { ...pair, version: 1, obtained_at: Date.now() };
        await (held ? secrets.set(this.name, JSON.stringify(held)) : secrets.remove(this.name));
        this.held = held;
    }
}
