import axios from 'axios';

export interface Transfer {
    url: string;
    headers: Record<string, string>;
    signal: AbortSignal;
    onSent(bytes: number): void;
}

export interface TransferAnswer {
    status: number;
    body: string;
}

/** Uses XMLHttpRequest, since fetch tells nothing of an upload's progress. */
export async function putBody(body: Blob | ArrayBuffer, transfer: Transfer): Promise<TransferAnswer> {
    const { status, data } = await axios.put<string>(transfer.url, body, {
        adapter: ['xhr', 'http'],
        headers: transfer.headers,
        signal: transfer.signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ loaded }) => transfer.onSent(loaded),
    });
    return { status, body: data };
}
