import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { describeError, isWorthRetrying } from '../services/ErrorText';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
    const { t } = useTranslation(['errors', 'common']);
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
