import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoMatches() {
    const { t } = useTranslation('residents');
    return <EmptyState icon={SearchX} title={t('noMatch.title')} message={t('noMatch.message')} />;
}
