import type * as Phone from './Mutex';

export const withMutex: typeof Phone.withMutex = async (name, work) => navigator.locks.request(name, work);
