import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { withMutex } from './Mutex';
import { secrets } from './SecretStore';

/** AES-256-GCM, laid out as nonce, ciphertext, tag. Bytes open only under the `label` that they were sealed with. */
export interface Cipher {
    seal(plain: Uint8Array, label: Uint8Array): Promise<Uint8Array>;
    open(sealed: Uint8Array, label: Uint8Array): Promise<Uint8Array>;
}

const KEY_NAME = 'storage-key';

async function loadKey(): Promise<AESEncryptionKey> {
    const stored = await secrets.get(KEY_NAME);
    if (stored) return AESEncryptionKey.import(stored, 'hex');
    const made = await AESEncryptionKey.generate();
    await secrets.set(KEY_NAME, await made.encoded('hex'));
    return made;
}

let key: AESEncryptionKey | undefined;

/** Rejects while the key cannot be read, which is not the same as data that does not open. */
export async function loadCipher(): Promise<Cipher> {
    const loaded = (key ??= await withMutex(KEY_NAME, loadKey));
    return {
        seal: async (plain, label) => (await aesEncryptAsync(plain, loaded, { additionalData: label })).combined(),
        open: async (sealed, label) =>
            aesDecryptAsync(AESSealedData.fromCombined(sealed), loaded, { additionalData: label }),
    };
}
