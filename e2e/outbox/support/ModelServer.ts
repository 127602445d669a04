import { diaryEndpoints, type Entry } from '@carehome/contract/diary';
import { correctDeviceTime } from '@carehome/contract/diaryRules';
import type { Endpoint } from '@carehome/contract/endpoint';
import { refusals, type ErrorCode } from '@carehome/contract/refusals';
import { ApiError } from '../../../frontend/services/api/ApiError';

export const refusal = (code: ErrorCode) =>
    new ApiError('refused', { status: refusals[code][0], code, message: refusals[code][1] });

// eslint-disable-next-line @typescript-eslint/no-explicit-any
export type Request = { params?: { id: string }; body?: any };

/** The diary as the outbox meets it, small enough to run thousands of times. */
export class ModelServer {
    readonly entries: Entry[] = [];
    readonly archived = new Set<string>();
    everRefused = false;
    private readonly lastChange = new Map<string, string>();

    constructor(private readonly now: () => number) {}

    answer(member: string, endpoint: Endpoint, { params, body }: Request = {}) {
        if (!params) return { id: member, server_time: new Date(this.now()).toISOString() };
        if (endpoint === diaryEndpoints.create) return { ...this.create(member, params.id, body) };
        const entry = this.entries[Number(params.id)]!;
        if (entry.author_id !== member) throw refusal('not_allowed');
        if (endpoint === diaryEndpoints.read) return { ...entry };
        if (entry.withdrawn_at) throw refusal('entry_withdrawn');
        if (endpoint === diaryEndpoints.change) this.change(entry, body);
        if (endpoint === diaryEndpoints.withdraw) Object.assign(entry, { text: null, withdrawn_at: 'now' });
        if (endpoint === diaryEndpoints.attachPhoto) {
            if (!entry.photo_pending) throw refusal('photo_not_expected');
            Object.assign(entry, { photo_key: body.photo_key, photo_pending: false });
        }
        return { ...entry };
    }

    private create(member: string, resident: string, body: Request['body']): Entry {
        const known = this.entries.find((entry) => entry.author_id === member && entry.client_id === body.client_id);
        if (known?.client_id) return known;
        this.everRefused ||= this.archived.has(resident);
        if (this.archived.has(resident)) throw refusal('resident_archived');
        const occurredAt = correctDeviceTime(body.occurred_at, body.device_time, this.now());
        const entry = {
            ...body,
            id: String(this.entries.length),
            resident_id: resident,
            author_id: member,
            photo_key: null,
            occurred_at: new Date(occurredAt ?? this.now()).toISOString(),
            time_uncertain: occurredAt === null,
            withdrawn_at: null,
            version: 1,
        };
        this.entries.push(entry);
        return entry;
    }

    private change(entry: Entry, body: Request['body']): void {
        if (this.lastChange.get(entry.id) === JSON.stringify(body)) return;
        if (body.version !== entry.version) throw refusal('version_conflict');
        Object.assign(entry, body, { version: entry.version + 1 });
        this.lastChange.set(entry.id, JSON.stringify(body));
    }
}
