import type { Api } from '../api/ApiClient';
import type { SealedStorage } from '../storage/SealedStorage';

export interface PhotoFile {
    bytes: Uint8Array;
    contentType: string;
}

/** One member's storage. A write is whole or absent, and survives a crash once it has returned. */
export type OutboxStorage = Omit<SealedStorage, 'readOrNull'>;

export interface ClockReading {
    /** The device's date and time, which may jump. */
    wall: number;
    /** Milliseconds that never jump, but stand still while the device sleeps and start again with each `run`. */
    ticks: number;
    run: string;
    /** What the app takes the server's time to be, from their last contact. */
    believed: number;
}

export interface OutboxClock {
    read(): ClockReading;
    /** Answers with a function that cancels the wait. */
    after(milliseconds: number, action: () => void): () => void;
}

/** Everything that one member's outbox takes from the world. */
export interface OutboxPorts {
    memberId: string;
    storage: OutboxStorage;
    clock: OutboxClock;
    api: Pick<Api, 'call'>;
    /** Answers with the media key; the same id gives the same key. */
    upload(photoId: string, file: PhotoFile): Promise<string>;
    /** Holds across browser tabs. */
    withMutex<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
    newId(): string;
    reportError(error: unknown): void;
}
