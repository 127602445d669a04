import * as SecureStore from 'expo-secure-store';

// Readable with the screen off, so that queued notes keep sending, and never restored onto another device.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
    get: (name: string): Promise<string | null> => SecureStore.getItemAsync(name, options),
    set: (name: string, value: string): Promise<void> => SecureStore.setItemAsync(name, value, options),
    remove: (name: string): Promise<void> => SecureStore.deleteItemAsync(name, options),
};
