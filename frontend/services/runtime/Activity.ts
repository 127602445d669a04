import { Signal } from './Signal';

let touchedAt = 0;

/** Comes while `lastTouchedAt` still tells of the touch before. */
export const touched = new Signal();

/** Someone touched the screen or typed. */
export function noteActivity(): void {
    touched.emit();
    touchedAt = Date.now();
}

export const lastTouchedAt = (): number => touchedAt;
export const untouchedFor = (): number => Date.now() - touchedAt;
