import type * as Phone from './DeviceLock';

export const withLock: typeof Phone.withLock = async (name, work) => navigator.locks.request(name, work);
