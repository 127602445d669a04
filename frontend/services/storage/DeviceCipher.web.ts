import { concatBytes } from '@noble/hashes/utils.js';
import { createStore, get, set } from 'idb-keyval';
import type * as Phone from './DeviceCipher';
import { withMutex } from './Mutex';

const KEY_NAME = 'storage-key';
const NONCE_BYTES = 12;

const keyStore = createStore('carehome-keys', 'keys');

// expo-crypto makes only keys that a script can export.
async function loadKey(): Promise<CryptoKey> {
    const stored = await get<CryptoKey>(KEY_NAME, keyStore);
    if (stored) return stored;
    const made = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
    await set(KEY_NAME, made, keyStore);
    return made;
}

const gcm = (nonce: Uint8Array, label: Uint8Array): AesGcmParams => ({
    name: 'AES-GCM',
    iv: nonce as BufferSource,
    additionalData: label as BufferSource,
});

// The key is read each time, since clearing the site's data takes it away under an open tab.
export const loadCipher: typeof Phone.loadCipher = async () => {
    const key = (await get<CryptoKey>(KEY_NAME, keyStore)) ?? (await withMutex(KEY_NAME, loadKey));
    return {
        async seal(plain, label) {
            const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
            const body = await crypto.subtle.encrypt(gcm(nonce, label), key, plain as BufferSource);
            return concatBytes(nonce, new Uint8Array(body));
        },
        async open(sealed, label) {
            const [nonce, body] = [sealed.subarray(0, NONCE_BYTES), sealed.subarray(NONCE_BYTES)];
            return new Uint8Array(await crypto.subtle.decrypt(gcm(nonce, label), key, body as BufferSource));
        },
    };
};
