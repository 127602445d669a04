import { useTranslation } from 'react-i18next';
import { describeError, isWorthRetrying } from '../../../services/api/ErrorText';
import { Banner } from '../Banner';

export function ErrorBanner({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
    const { t } = useTranslation();
    if (!error) return null;
    const action = onRetry && isWorthRetrying(error) ? { label: t('retry'), onPress: onRetry } : undefined;
    return <Banner tone="alert" message={describeError(error)} action={action} />;
}
