import type { ErrorBody } from '@carehome/contract/errors';
import type { ErrorCode } from '@carehome/contract/refusals';

/** `not_api` is an answer that did not come from our API, such as a Wi-Fi login page or a proxy's error page. */
export type ApiErrorKind = 'refused' | 'timeout' | 'unreachable' | 'certificate' | 'not_api';

export class ApiError extends Error {
    readonly kind: ApiErrorKind;
    readonly status?: number;
    readonly code?: string;
    readonly fields: Record<string, string>;

    constructor(kind: ApiErrorKind, answer: Partial<ErrorBody> & { status?: number } = {}) {
        super(answer.message ?? kind);
        this.name = 'ApiError';
        this.kind = kind;
        this.status = answer.status;
        this.code = answer.code;
        this.fields = answer.fields ?? {};
    }

    /** Whether the same request may succeed later. */
    get transient(): boolean {
        const status = this.status ?? 0;
        return this.kind !== 'refused' || status >= 500 || status === 408 || status === 429;
    }
}

/** With no codes given, any refusal counts. */
export const isRefusal = (error: unknown, ...codes: ErrorCode[]): error is ApiError =>
    error instanceof ApiError &&
    error.kind === 'refused' &&
    (codes.length === 0 || codes.some((code) => code === error.code));

export const isTransient = (error: unknown): boolean => error instanceof ApiError && error.transient;

/** The server says that the member may not see this, or no longer. */
export const isDenied = (error: unknown): boolean => isRefusal(error) && (error.status === 403 || error.status === 404);
