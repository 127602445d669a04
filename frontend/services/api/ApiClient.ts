import type { Answer, Endpoint, Sent } from '@carehome/contract/endpoint';
import { errorBody } from '@carehome/contract/errors';
import axios, { type AxiosResponse } from 'axios';
import { Signal } from '../runtime/Signal';
import { ApiError, isRefusal } from './ApiError';
import { serverOrigin } from './ServerAddress';

const CALL_TIMEOUT_MS = 15_000;
const DOWNLOAD_TIMEOUT_MS = 120_000;

// Phones and Node name the cause. Browsers hide it from scripts.
const CERTIFICATE_TROUBLE = /certificate|CERT_|CertPath|trust anchor|SSLPeerUnverified|not verified|chain validation/i;

export interface CallOptions {
    signal?: AbortSignal;
    timeout?: number;
}

export interface DownloadedFile {
    bytes: Uint8Array;
    contentType: string;
    fileName: string | null;
}

/** `Sent<E>`, where a query with no required field may be left out. */
export type Input<E extends Endpoint> = Omit<Sent<E>, 'query'> & Partial<Sent<E>>;

export interface Api {
    call<E extends Endpoint>(endpoint: E, sent?: Input<E>, options?: CallOptions): Promise<Answer<E>>;
    download<E extends Endpoint>(endpoint: E, sent?: Input<E>, options?: CallOptions): Promise<DownloadedFile>;
}

export interface Credentials {
    accessToken(): Promise<string>;
    /** Answers with a token other than the one that the server refused. */
    renew(refused: string): Promise<string>;
}

export interface RequestParts {
    params?: Record<string, unknown>;
    query?: Record<string, unknown>;
    body?: unknown;
}

/** Tells after each request whether our API answered it. */
export const apiContact = new Signal<[answered: boolean]>();

const http = axios.create({
    // XMLHttpRequest follows every redirect, and React Native's Request drops the option that forbids it.
    adapter: ['http', 'fetch'],
    maxRedirects: 0,
    fetchOptions: { redirect: 'manual' },
    validateStatus: null,
    transformResponse: [],
});

const fillPath = (path: string, params: RequestParts['params']) =>
    path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params?.[name])));

function jsonOf({ data }: AxiosResponse<string | ArrayBuffer>): unknown {
    try {
        return JSON.parse(typeof data === 'string' ? data : new TextDecoder().decode(data));
    } catch {
        return undefined;
    }
}

function failureOf(error: unknown): unknown {
    if (!axios.isAxiosError(error) || error.code === 'ERR_CANCELED') return error;
    apiContact.emit(false);
    if (error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT') return new ApiError('timeout');
    const cause = `${error.code} ${error.message} ${error.cause?.message}`;
    return new ApiError(CERTIFICATE_TROUBLE.test(cause) ? 'certificate' : 'unreachable');
}

function foreignAnswer(status: number): ApiError {
    apiContact.emit(false);
    return new ApiError('not_api', { status });
}

async function request(
    endpoint: Endpoint,
    { params, query, body }: RequestParts,
    options: CallOptions & { responseType: 'text' | 'arraybuffer' },
    token?: string,
): Promise<AxiosResponse> {
    const response = await http
        .request({
            ...options,
            method: endpoint.method,
            url: `${serverOrigin()}/api${fillPath(endpoint.path, params)}`,
            params: query,
            data: endpoint.method === 'GET' ? undefined : (body ?? {}),
            headers: token ? { Authorization: `Bearer ${token}` } : {},
        })
        .catch((error: unknown) => Promise.reject(failureOf(error)));
    const { status } = response;
    if (status >= 200 && status < 300) return response;

    const refusal = errorBody.safeParse(jsonOf(response));
    if (status < 400 || !refusal.success) throw foreignAnswer(status);
    apiContact.emit(status !== 503);
    throw new ApiError('refused', { status, ...refusal.data });
}

export function createApi(credentials?: Credentials): Api {
    const send: typeof request = async (endpoint, parts, options) => {
        if (!credentials || endpoint.access === 'public') return request(endpoint, parts, options);
        const token = await credentials.accessToken();
        try {
            return await request(endpoint, parts, options, token);
        } catch (error) {
            if (!isRefusal(error, 'signed_out')) throw error;
            return request(endpoint, parts, options, await credentials.renew(token));
        }
    };

    return {
        async call<E extends Endpoint>(endpoint: E, sent?: Input<E>, options?: CallOptions) {
            const response = await send(endpoint, (sent ?? {}) as RequestParts, {
                signal: options?.signal,
                timeout: options?.timeout ?? CALL_TIMEOUT_MS,
                responseType: 'text',
            });
            const answer = endpoint.response?.safeParse(jsonOf(response));
            if (!answer?.success) throw foreignAnswer(response.status);
            apiContact.emit(true);
            return answer.data as Answer<E>;
        },

        async download(endpoint, sent, options) {
            const { data, headers, status } = await send(endpoint, (sent ?? {}) as RequestParts, {
                signal: options?.signal,
                timeout: options?.timeout ?? DOWNLOAD_TIMEOUT_MS,
                responseType: 'arraybuffer',
            });
            const contentType = String(headers['content-type'] ?? 'application/octet-stream');
            if (contentType.startsWith('text/html')) throw foreignAnswer(status);
            const fileName = /filename="?([\w.-]+)/.exec(String(headers['content-disposition']))?.[1] ?? null;
            return { bytes: new Uint8Array(data), contentType, fileName };
        },
    };
}

export const publicApi = createApi();
