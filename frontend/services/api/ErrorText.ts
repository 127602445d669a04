import { i18n } from '../../locales/i18n';
import { ApiError } from './ApiError';

/** The one place where a failure becomes words. A refusal keeps the server's own, which name its cause. */
export function describeError(error: unknown): string {
    if (!(error instanceof ApiError)) return i18n.t('errors:unexpected');
    if (error.kind !== 'refused') return i18n.t(`errors:${error.kind}`);
    if (error.code === 'not_allowed') return i18n.t('errors:notAllowed');
    return Object.values(error.fields).join(' ') || error.message;
}

export const isWorthRetrying = (error: unknown): boolean => !(error instanceof ApiError) || error.transient;
