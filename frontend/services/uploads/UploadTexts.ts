import { i18n } from '../../locales/i18n';
import { describeError } from '../api/ErrorText';
import { StorageFullError } from '../storage/SealedStorage';
import type { StoredUpload } from './UploadFormat';

export const describeUploadError = (error: unknown): string =>
    error instanceof StorageFullError ? i18n.t('gallery:upload.deviceFull') : describeError(error);

export const discardQuestion = (purpose: StoredUpload['purpose'], inDoubt = false) => ({
    title: i18n.t(`gallery:upload.discardTitle.${purpose}`),
    message: i18n.t(inDoubt ? 'gallery:upload.discardInDoubt' : 'gallery:upload.discardMessage'),
    confirmLabel: i18n.t('gallery:upload.discard'),
    cancelLabel: i18n.t('gallery:upload.keep'),
});
