const listeners = new Set();
let state = { type: 'wifi', isConnected: true, isInternetReachable: true };

/** Changes what the phone says of its network. Requests still get through. */
export function setOnline(online) {
    state = { type: online ? 'wifi' : 'none', isConnected: online, isInternetReachable: online };
    for (const listener of listeners) listener(state);
}

export const configure = jest.fn();
export const fetch = async () => state;
export const refresh = fetch;

export function addEventListener(listener) {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
}

export default { configure, fetch, refresh, addEventListener };
