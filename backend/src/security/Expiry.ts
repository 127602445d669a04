/** How far the clocks of two servers may differ. */
const SLACK_MS = 60_000;

/** A token or link that would last longer than a new one was made by a wrong clock, and counts as expired. */
export function isCurrent(expiresAt: number, lifetimeMs: number): boolean {
    const left = expiresAt - Date.now();
    return left > 0 && left <= lifetimeMs + SLACK_MS;
}
