import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { isDenied } from '../../../services/api/ApiError';
import { describeError, isWorthRetrying } from '../../../services/api/ErrorText';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
    const { t } = useTranslation(['errors', 'common']);
    if (isDenied(error)) return <EmptyState icon={EyeOff} title={t('notAvailable')} message={describeError(error)} />;
    return (
        <EmptyState
            icon={CircleAlert}
            tone="alert"
            title={t('loadFailed')}
            message={describeError(error)}
            action={isWorthRetrying(error) ? { label: t('common:retry'), onPress: onRetry } : undefined}
        />
    );
}
