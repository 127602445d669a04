import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';

/** Raw bytes by key. A write is whole or not at all. */
export interface Shelf {
    get(key: string): Promise<Uint8Array | null>;
    set(key: string, bytes: Uint8Array): Promise<void>;
    remove(key: string): Promise<void>;
    keys(): Promise<readonly string[]>;
}

const CHUNK = 8192;

function toBase64(bytes: Uint8Array): string {
    let binary = '';
    for (let at = 0; at < bytes.length; at += CHUNK) binary += String.fromCharCode(...bytes.subarray(at, at + CHUNK));
    return btoa(binary);
}

const entries: Shelf = {
    async get(key) {
        const stored = await AsyncStorage.getItem(key);
        return stored === null ? null : Uint8Array.from(atob(stored), (character) => character.charCodeAt(0));
    },
    set: (key, bytes) => AsyncStorage.setItem(key, toBase64(bytes)),
    remove: (key) => AsyncStorage.removeItem(key),
    keys: () => AsyncStorage.getAllKeys(),
};

const UNFINISHED = 'unfinished.tmp';

// The system may empty the cache folder, so everything lives in the documents folder.
const folder = () => new Directory(Paths.document, 'sealed');
const fileFor = (key: string) =>
    new File(folder(), encodeURIComponent(key).replaceAll('_', '%5F').replaceAll('%', '_'));
const keyOf = (fileName: string) => decodeURIComponent(fileName.replaceAll('_', '%'));

const blobs: Shelf = {
    async get(key) {
        const file = fileFor(key);
        return file.exists ? file.bytes() : null;
    },
    async set(key, bytes) {
        folder().create({ idempotent: true });
        const unfinished = new File(folder(), UNFINISHED);
        unfinished.write(bytes);
        unfinished.moveSync(fileFor(key), { overwrite: true });
    },
    async remove(key) {
        const file = fileFor(key);
        if (file.exists) file.delete();
    },
    async keys() {
        const files = folder().exists ? folder().list() : [];
        return files.filter(({ name }) => name !== UNFINISHED).map(({ name }) => keyOf(name));
    },
};

export const shelves = { entries, blobs };
export type ShelfName = keyof typeof shelves;
