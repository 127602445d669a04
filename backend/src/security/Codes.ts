import { randomInt } from 'node:crypto';

// 32 letters and digits, without I, O, 0 and 1, which are read as each other.
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export const newSignInCode = (): string => String(randomInt(1_000_000)).padStart(6, '0');

/** A code for people to type, in groups of four, with one character for each byte. */
export const spellCode = (bytes: Uint8Array): string =>
    Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length])
        .join('')
        .replace(/.{4}(?=.)/g, '$&-');
