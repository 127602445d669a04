import * as z from 'zod';
import { SealedStorage } from './SealedStorage';
import type * as Phone from './SecretStore';

const storage = new SealedStorage('secrets');

export const secrets: typeof Phone.secrets = {
    get: (name) => storage.readOrNull(name, z.string()),
    set: (name, value) => storage.write(name, value),
    remove: (name) => storage.remove(name),
};
