import { diaryEndpoints, type Entry } from '@carehome/contract/diary';
import { meEndpoints } from '@carehome/contract/me';
import { refusals, type ErrorCode } from '@carehome/contract/refusals';
import { ApiError, isRefusal } from '../api/ApiError';
import { isTurnedDown } from '../api/Arrival';
import { wordingOf, type Draft, type Note, type Target } from './DraftFormat';
import {
    attempted,
    changed,
    created,
    followed,
    localPhotoId,
    located,
    nextStep,
    onlyPhotoLeft,
    photoSettled,
    refused,
    targetOf,
    type Filing,
    type Step,
} from './DraftRules';
import type { DraftStore } from './DraftStore';
import { timesToSend, type ClockFix } from './DraftTime';
import type { OutboxPorts } from './OutboxPorts';

const MENDS_ITSELF = ['signed_out', 'link_expired', 'upload_incomplete'];
const PHOTO_LOST = { code: 'photo_lost', message: 'The photo can no longer be opened on this device.' };
const needsRequest = (draft: Draft) => !['wait', 'upload', 'done'].includes(nextStep(draft));

function finalRefusal(error: unknown): Draft['refusal'] {
    if (!isTurnedDown(error) || !error.code || MENDS_ITSELF.includes(error.code)) return null;
    return { code: error.code, message: error.message };
}

function photoChange(note: Note, declaredPhoto: string | null) {
    const { photo } = note;
    if (photo.kind === 'unchanged') return {};
    if (photo.kind === 'local') return photo.id === declaredPhoto ? {} : { photo_key: null, photo_pending: true };
    return { photo_key: photo.kind === 'stored' ? photo.key : null, photo_pending: false };
}

/** Makes the requests that drafts need. Texts and photos go separately, so that no upload holds up a note. */
export class DraftSender {
    constructor(
        private readonly ports: OutboxPorts,
        private readonly store: DraftStore,
        private readonly onDelivered: (entry: Entry, draft: Draft) => void,
    ) {}

    /** True when nothing is left that trying again could send. */
    sendTexts(): Promise<boolean> {
        return this.alone('texts', async () => {
            if (this.store.contents.loaded && !this.store.contents.drafts.some(needsRequest)) return true;
            await this.store.load();
            const waiting = this.store.contents.drafts.filter(needsRequest);
            if (waiting.length === 0) return true;
            const fix = await this.reachServer();
            const residents = [...new Set(waiting.map((draft) => draft.residentId))];
            const queues = residents.map((id) => waiting.filter((draft) => draft.residentId === id));
            return (await Promise.all(queues.map((queue) => this.sendInOrder(queue, fix)))).every(Boolean);
        });
    }

    /** `onUploaded` has the text sender attach the photo, in turn with any change to the same note. */
    uploadPhotos(onUploaded: () => void): Promise<boolean> {
        return this.alone('photos', async () => {
            let finished = true;
            for (const { id } of this.store.contents.drafts.filter((draft) => nextStep(draft) === 'upload')) {
                if (await this.survive(() => this.upload(id))) onUploaded();
                else finished = false;
            }
            return finished;
        });
    }

    private alone(job: string, work: () => Promise<boolean>): Promise<boolean> {
        return this.survive(() => this.ports.withMutex(`outbox-${job}-${this.ports.memberId}`, work));
    }

    private async survive(work: () => Promise<boolean>): Promise<boolean> {
        try {
            return await work();
        } catch (error) {
            if (!(error instanceof ApiError)) this.ports.reportError(error);
            return false;
        }
    }

    /**
     * Comes before each round. It reads the server's clock, and in a dead spot it is the request that fails, so the
     * notes stay certainly unsent and can be changed or discarded without a trace.
     */
    private async reachServer(): Promise<ClockFix> {
        const me = await this.ports.api.call(meEndpoints.read);
        if (me.id !== this.ports.memberId) throw new Error('The session belongs to another member than the drafts.');
        return { ...this.ports.clock.read(), server: Date.parse(me.server_time) };
    }

    private async sendInOrder(queue: Draft[], fix: ClockFix): Promise<boolean> {
        let finished = true;
        for (const { id } of queue) {
            if (await this.survive(() => this.send(id, fix))) continue;
            finished = false;
            if (!this.store.contents.drafts.some((draft) => draft.id === id && onlyPhotoLeft(draft))) break;
        }
        return finished;
    }

    private async send(id: string, fix: ClockFix): Promise<true> {
        for (let draft = await this.begin(id); draft; draft = await this.begin(id)) {
            try {
                await this.request(nextStep(draft), draft, fix);
            } catch (error) {
                await this.noteRefusal(draft, error);
            }
        }
        return true;
    }

    /** Records that a request is about to leave, and answers with the draft as it was before. */
    private begin(id: string): Promise<Draft | null> {
        return this.store.exclusively(async () => {
            const draft = await this.store.read(id);
            if (!draft || !needsRequest(draft)) return null;
            const writesText = ['create', 'change'].includes(nextStep(draft));
            if (writesText && !draft.attempt) await this.store.put(id, attempted(draft));
            return draft;
        });
    }

    private request(step: Step, draft: Draft, fix: ClockFix): Promise<void> {
        const { target, insteadOf } = draft;
        if (!target) return insteadOf ? this.locate(draft, insteadOf) : this.create(draft, fix);
        if (step === 'change') return this.change(draft, target);
        if (step === 'withdraw') return this.withdraw(draft, target);
        return this.settlePhoto(draft, target, step === 'attach' ? (draft.uploaded?.key ?? null) : null);
    }

    /** Follows an entry through every refile. Each of those adds one version that is no edit. */
    private async filingOf({ id, version }: Pick<Target, 'id' | 'version'>): Promise<Filing> {
        const entry = await this.ports.api.call(diaryEndpoints.read, { params: { id } });
        if (!entry.refiled_to) return { entry, edits: entry.version - version };
        const copy = await this.filingOf({ id: entry.refiled_to, version: 1 });
        return { ...copy, edits: copy.edits + Math.max(0, entry.version - version - 1) };
    }

    private async locate(draft: Draft, insteadOf: Target): Promise<void> {
        const { entry } = await this.filingOf(insteadOf);
        await this.store.update(draft.id, (current) => located(current, insteadOf.note, entry));
    }

    private async create(draft: Draft, fix: ClockFix): Promise<void> {
        const { note } = draft;
        const entry = await this.ports.api.call(diaryEndpoints.create, {
            params: { id: draft.residentId },
            body: {
                client_id: draft.clientId,
                ...wordingOf(note),
                // If a discarded note never did arrive, the family should not meet it now.
                staff_only: note.staffOnly || draft.withdrawReason !== null,
                photo_pending: note.photo.kind === 'local',
                ...timesToSend(draft, fix),
            },
        });
        await this.record(draft, entry, (current) => created(current, entry));
    }

    private async change(draft: Draft, target: Target): Promise<void> {
        const sent = draft.attempt ?? { revision: draft.revision, note: draft.note };
        const { occurredAt } = sent.note;
        const changing = this.ports.api.call(diaryEndpoints.change, {
            params: { id: target.id },
            body: {
                version: target.version,
                ...wordingOf(sent.note),
                ...(occurredAt ? { occurred_at: new Date(occurredAt).toISOString() } : {}),
                reason: sent.note.reason,
                ...photoChange(sent.note, draft.declaredPhoto),
            },
        });
        const entry = await unlessRefused('entry_withdrawn', changing);
        if (entry) return this.record(draft, entry, (current) => changed(current, sent, entry));

        const filing = await this.filingOf(target);
        const code = filing.entry.withdrawn_at ? 'entry_withdrawn' : 'version_conflict';
        await this.store.update(draft.id, (current) => {
            const moved = { ...current, residentId: filing.entry.resident_id };
            const next = filing.entry.withdrawn_at ? null : followed(moved, filing);
            return next ?? refused(moved, draft, { code, message: refusals[code][1] });
        });
    }

    private async withdraw(draft: Draft, target: Target): Promise<void> {
        const sent = { params: { id: target.id }, body: { reason: draft.withdrawReason ?? '' } };
        const answer = await unlessRefused('entry_withdrawn', this.ports.api.call(diaryEndpoints.withdraw, sent));
        const entry = answer && !answer.refiled_to ? answer : (await this.filingOf(target)).entry;
        await this.record(draft, entry, (current) =>
            entry.withdrawn_at ? null : { ...current, residentId: entry.resident_id, target: targetOf(entry) },
        );
    }

    private async settlePhoto(draft: Draft, target: Target, key: string | null): Promise<void> {
        const params = { id: target.id };
        const attaching = this.ports.api.call(diaryEndpoints.attachPhoto, { params, body: { photo_key: key } });
        const entry =
            (await unlessRefused('photo_not_expected', attaching)) ??
            (await this.ports.api.call(diaryEndpoints.read, { params }));
        await this.record(draft, entry, (current) =>
            key === null || entry.photo_key === key
                ? photoSettled(current, draft.declaredPhoto, entry)
                : // The entry stopped waiting for it, so the photo has to be declared again, as an edit.
                  { ...current, textSent: false, declaredPhoto: null },
        );
    }

    private async upload(id: string): Promise<true> {
        const draft = await this.store.read(id);
        const photoId = draft && nextStep(draft) === 'upload' && localPhotoId(draft.note);
        if (!draft || !photoId) return true;
        const file = await this.store.readPhoto(draft.note);
        try {
            const key = file && (await this.ports.upload(photoId, file));
            this.store.setDelay('photos');
            await this.store.update(id, (current) =>
                key ? { ...current, uploaded: { photoId, key } } : refused(current, draft, PHOTO_LOST),
            );
        } catch (error) {
            await this.noteRefusal(draft, error);
        }
        return true;
    }

    private async noteRefusal(draft: Draft, error: unknown): Promise<void> {
        const delay = isRefusal(error, 'storage_full', 'upload_limit') ? error.message : undefined;
        this.store.setDelay(nextStep(draft) === 'upload' ? 'photos' : 'texts', delay);
        const refusal = finalRefusal(error);
        if (!refusal) throw error;
        await this.store.update(draft.id, (current) => refused(current, draft, refusal));
    }

    private async record(draft: Draft, entry: Entry, change: (current: Draft) => Draft | null): Promise<void> {
        this.store.setDelay('texts');
        this.onDelivered(entry, draft);
        await this.store.update(draft.id, change);
    }
}

async function unlessRefused(code: ErrorCode, request: Promise<Entry>): Promise<Entry | null> {
    try {
        return await request;
    } catch (error) {
        if (isRefusal(error, code)) return null;
        throw error;
    }
}
