import { FUTURE_SLACK, OLDEST_BELIEVABLE, TRAVEL_TIME } from '@carehome/contract/diaryRules';
import type { Draft } from './DraftFormat';
import type { ClockReading } from './OutboxPorts';

/** The device's clocks and the server's, read together. */
export interface ClockFix extends ClockReading {
    server: number;
}

/**
 * When Save was pressed, on the server's clock; null when it cannot be known.
 *
 * The device's clock may have jumped before Save, which spoils the time it believed then, or after, which spoils
 * counting back from now. The steady ticks settle which, unless the app was closed or the device slept in between.
 */
export function serverTimeOf(saved: ClockReading, now: ClockFix): number | null {
    const sameRun = saved.run === now.run;
    const latest = now.server - (sameRun ? now.ticks - saved.ticks : 0);
    // A small difference is the reply's own travel time, and correcting for it would shuffle notes.
    const drift = now.server - now.wall;
    const countedBack = saved.wall + (Math.abs(drift) <= TRAVEL_TIME ? 0 : drift);
    const possible = [countedBack, saved.believed].filter(
        (time) => time <= latest + FUTURE_SLACK && time >= latest - OLDEST_BELIEVABLE,
    );
    const confirmed = sameRun ? possible.find((time) => time >= latest - FUTURE_SLACK) : undefined;
    const agreed = Math.max(...possible) - Math.min(...possible) <= FUTURE_SLACK ? possible[0] : undefined;
    return confirmed ?? agreed ?? null;
}

export const believedTimeOf = (draft: Draft): number => draft.note.happenedAt ?? draft.saved.believed;

/** The server files a time that it cannot read under the time of receipt, marked as uncertain. */
export function timesToSend(draft: Draft, now: ClockFix): { occurred_at: string; saved_at: string } {
    const savedAt = serverTimeOf(draft.saved, now);
    if (savedAt === null) return { occurred_at: 'unknown', saved_at: 'unknown' };
    const earlierBy = Math.max(0, draft.saved.believed - believedTimeOf(draft));
    return { occurred_at: new Date(savedAt - earlierBy).toISOString(), saved_at: new Date(savedAt).toISOString() };
}
