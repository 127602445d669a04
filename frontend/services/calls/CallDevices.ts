import { Mutex } from 'async-mutex';
import { captureTracks, releaseTrack } from './CallPlatform';

export type TrackKind = 'audio' | 'video';
export type Tracks = Record<TrackKind, MediaStreamTrack | null>;
export type DeviceProblem = 'denied' | 'unavailable';

export interface OwnMedia extends Tracks {
    muted: boolean;
    frontCamera: boolean;
    problems: Record<TrackKind, DeviceProblem | null>;
}

export const NO_MEDIA: OwnMedia = {
    audio: null,
    video: null,
    muted: false,
    frontCamera: true,
    problems: { audio: null, video: null },
};

// A browser's name for a refused permission, and react-native-webrtc's.
const REFUSED = ['NotAllowedError', 'SecurityError'];

/** This device's camera and microphone. A camera that is off is closed, so that its light goes out too. */
export class CallDevices {
    media = NO_MEDIA;
    private closed = false;
    private readonly turns = new Mutex();

    constructor(private readonly onChange: () => void) {}

    /** Asks for both in one question, then for each that is still missing, to learn which one failed and why. */
    open(): Promise<void> {
        return this.turns.runExclusive(async () => {
            if (!this.media.audio && !this.media.video) await this.capture(['audio', 'video']);
            for (const kind of ['audio', 'video'] as const) {
                if (!this.media[kind]) await this.capture([kind]);
            }
        });
    }

    toggleMicrophone(): Promise<void> {
        return this.turns.runExclusive(async () => {
            const { audio, muted } = this.media;
            if (!audio) return this.capture(['audio']);
            audio.enabled = muted;
            this.change({ muted: !muted });
        });
    }

    toggleCamera(): Promise<void> {
        return this.turns.runExclusive(() => (this.media.video ? this.release('video') : this.capture(['video'])));
    }

    switchCamera(): Promise<void> {
        return this.turns.runExclusive(async () => {
            const { video, frontCamera } = this.media;
            if (!video) return;
            // Many phones cannot have both cameras open at once.
            releaseTrack(video);
            this.media = { ...this.media, video: null, frontCamera: !frontCamera };
            await this.capture(['video']);
        });
    }

    /** Also closes a device whose permission is granted only afterwards. */
    close(): Promise<void> {
        const releaseBoth = () => {
            this.release('audio');
            this.release('video');
        };
        this.closed = true;
        releaseBoth();
        return this.turns.runExclusive(releaseBoth);
    }

    private async capture(kinds: TrackKind[]): Promise<void> {
        if (this.closed) return;
        const camera = { facingMode: this.media.frontCamera ? 'user' : 'environment', width: 1280, height: 720 };
        try {
            const tracks = await captureTracks({
                audio: kinds.includes('audio'),
                video: kinds.includes('video') && camera,
            });
            for (const track of tracks) this.adopt(track);
        } catch (error) {
            const problem = REFUSED.includes((error as { name: string }).name) ? 'denied' : 'unavailable';
            for (const kind of kinds) this.report(kind, problem);
        }
    }

    private adopt(track: MediaStreamTrack): void {
        const kind = track.kind as TrackKind;
        // Unplugged, or taken by another app. The others would otherwise be left with a frozen picture.
        track.onended = () => {
            if (this.media[kind] !== track) return;
            this.release(kind);
            this.report(kind, 'unavailable');
        };
        this.change(kind === 'audio' ? { audio: track, muted: false } : { video: track });
        this.report(kind, null);
    }

    private report(kind: TrackKind, problem: DeviceProblem | null): void {
        this.change({ problems: { ...this.media.problems, [kind]: problem } });
    }

    private release(kind: TrackKind): void {
        const track = this.media[kind];
        if (!track) return;
        releaseTrack(track);
        this.change({ [kind]: null });
    }

    private change(change: Partial<OwnMedia>): void {
        this.media = { ...this.media, ...change };
        this.onChange();
    }
}
