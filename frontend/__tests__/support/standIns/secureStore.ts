export const items = new Map();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

function checked(key) {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`SecureStore refuses the key "${key}".`);
    return key;
}

export const getItem = (key) => items.get(checked(key)) ?? null;
export const setItem = (key, value) => void items.set(checked(key), value);
export const getItemAsync = async (key) => getItem(key);
export const setItemAsync = async (key, value) => setItem(key, value);
export const deleteItemAsync = async (key) => void items.delete(checked(key));
