import { errorBody } from '@carehome/contract/errors';
import { mediaEndpoints, type Purpose } from '@carehome/contract/media';
import type { Api } from '../api/ApiClient';
import { ApiError } from '../api/ApiError';
import { ownServerUrl } from '../api/ServerAddress';
import { putFile } from './LocalFile';
import type { PickedPhoto } from './PhotoPicker';
import { putBody, type Transfer, type TransferAnswer } from './PutBody';

export interface UploadDetails {
    /** One per file, and the same at each retry. */
    client_id: string;
    purpose: Purpose;
    resident_id?: string;
    caption?: string | null;
}

export type UploadSource = PickedPhoto | { uri: string; size: number; contentType: string };

export interface UploadOptions {
    onProgress?(share: number): void;
    /** The confirmation is what publishes a photo or a video message. */
    beforeConfirming?(): Promise<void>;
    signal?: AbortSignal;
}

/** An upload may take as long as it needs, but not stand still. */
const STALL_MS = 45_000;
/** Photos are processed one at a time, so a confirmation may wait behind others. */
const CONFIRM_TIMEOUT_MS = 90_000;

const sizeOf = (file: UploadSource) => ('bytes' in file ? file.bytes.length : file.size);

function failureOf({ status, body }: TransferAnswer): ApiError {
    try {
        return new ApiError('refused', { status, ...errorBody.parse(JSON.parse(body)) });
    } catch {
        return new ApiError('not_api', { status });
    }
}

async function send(url: string, file: UploadSource, { onProgress, signal }: UploadOptions): Promise<void> {
    const stopper = new AbortController();
    const stop = () => stopper.abort();
    let stallTimer = setTimeout(stop, STALL_MS);
    signal?.addEventListener('abort', stop);

    const transfer: Transfer = {
        url,
        headers: { 'Content-Type': 'application/octet-stream' },
        signal: stopper.signal,
        onSent(bytes) {
            clearTimeout(stallTimer);
            stallTimer = setTimeout(stop, STALL_MS);
            onProgress?.(Math.min(1, bytes / sizeOf(file)));
        },
    };
    const sending =
        'bytes' in file ? putBody(new Uint8Array(file.bytes).buffer, transfer) : putFile(file.uri, transfer);
    const answer = await sending
        .catch((error: unknown) => {
            throw signal?.aborted ? error : new ApiError(stopper.signal.aborted ? 'timeout' : 'unreachable');
        })
        .finally(() => {
            clearTimeout(stallTimer);
            signal?.removeEventListener('abort', stop);
        });
    // 409 means that an earlier try, whose answer was lost, has confirmed the file meanwhile.
    if (answer.status !== 200 && answer.status !== 409) throw failureOf(answer);
}

/** Starts, sends and confirms, and answers with the key of the ready file. Safe to repeat after any failure. */
export async function uploadMedia(
    api: Api,
    details: UploadDetails,
    file: UploadSource,
    options: UploadOptions = {},
): Promise<string> {
    const { signal } = options;
    const body = { ...details, content_type: file.contentType, size: sizeOf(file) };
    const { media_key: key, upload_url, status } = await api.call(mediaEndpoints.startUpload, { body }, { signal });
    if (status !== 'ready') {
        await send(ownServerUrl(upload_url), file, options);
        await options.beforeConfirming?.();
        await api.call(mediaEndpoints.confirm, { params: { key } }, { signal, timeout: CONFIRM_TIMEOUT_MS });
    }
    return key;
}
