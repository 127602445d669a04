import type { NotificationPayload, NotificationType } from '@carehome/contract/notifications';
import type { Notice } from '../../repository/system/EventRepository';

const QUIET_MS = 3000;
const LONGEST_MS = 20_000;

/** What each member is to be told. */
export type Burst = Map<string, NotificationPayload>;

/** Gathers a home's events of one type until they pause, since a phone that is back in range sends all of its notes in a row. */
export class NotificationBursts {
    private readonly open = new Map<string, { burst: Burst; since: number; timer: NodeJS.Timeout }>();

    constructor(private readonly onEnd: (type: NotificationType, burst: Burst) => void) {}

    add(type: NotificationType, { facility_id, id, resident_id }: Notice, memberIds: string[]): void {
        if (memberIds.length === 0) return;
        const key = `${type}/${facility_id}`;
        const { burst, since, timer } = this.open.get(key) ?? this.begin(type, key);
        if (performance.now() - since < LONGEST_MS - QUIET_MS) timer.refresh();
        for (const memberId of memberIds) {
            const earlier = burst.get(memberId) ?? { resident_id, count: 0 };
            const sameResident = earlier.resident_id === resident_id;
            burst.set(memberId, { id, resident_id: sameResident ? resident_id : null, count: earlier.count + 1 });
        }
    }

    close(): void {
        for (const { timer } of this.open.values()) clearTimeout(timer);
    }

    private begin(type: NotificationType, key: string) {
        const burst: Burst = new Map();
        const timer = setTimeout(() => {
            this.open.delete(key);
            this.onEnd(type, burst);
        }, QUIET_MS);
        const begun = { burst, since: performance.now(), timer };
        this.open.set(key, begun);
        return begun;
    }
}
