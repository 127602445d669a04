import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/kit/Screen';
import { EmptyState } from '../../components/kit/ScreenState';

export function NotFoundScreen() {
    const { t } = useTranslation();
    return (
        <Screen title={t('notFound.title')} back={false}>
            <EmptyState
                icon={Compass}
                title={t('notFound.message')}
                action={{ label: t('notFound.home'), onPress: () => router.replace('/') }}
            />
        </Screen>
    );
}
