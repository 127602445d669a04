import { File, Paths } from 'expo-file-system';
import type { Transfer, TransferAnswer } from './PutBody';

export const readFile = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

/** Deletes a picker's or a camera's temporary copy, and never a file outside the app's cache folder. */
export function discardFile(uri: string): void {
    const file = new File(uri);
    if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

/** Streams from disk, so a video is never held in memory. */
export const putFile = (uri: string, transfer: Transfer): Promise<TransferAnswer> =>
    new File(uri).upload(transfer.url, {
        httpMethod: 'PUT',
        headers: transfer.headers,
        signal: transfer.signal,
        // A background session would wait for the network for days, and never report a failure.
        sessionType: 'foreground',
        onProgress: ({ bytesSent }) => transfer.onSent(bytesSent),
    });
