import { Platform } from 'react-native';
import { ApiError } from './ApiError';

/** A browser talks to the server that served the page, and a phone to the one named when the app was built. */
export function serverOrigin(): string {
    const address = Platform.OS === 'web' ? location.origin : process.env.EXPO_PUBLIC_API_URL?.trim();
    if (!address || !/^https:\/\//i.test(address)) {
        throw new Error(`The server’s address (EXPO_PUBLIC_API_URL) must start with https://, but is "${address}".`);
    }
    return new URL(address).origin;
}

/** Passes an upload or media address that is on our own server, over HTTPS, and refuses any other. */
export function ownServerUrl(url: string): string {
    if (url.startsWith(`${serverOrigin()}/`)) return url;
    throw new ApiError('not_api', { message: 'Refused an address that is not on this home’s server.' });
}
