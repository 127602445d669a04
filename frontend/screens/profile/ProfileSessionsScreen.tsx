import { authEndpoints } from '@carehome/contract/auth';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/kit/AppText';
import { PagedList } from '../../components/kit/PagedList';
import { Screen } from '../../components/kit/Screen';
import { EmptyState } from '../../components/kit/ScreenState';
import { SessionCard } from '../../components/people/SessionCard';
import { useList } from '../../hooks/useList';

export function ProfileSessionsScreen() {
    const { t } = useTranslation('profile');
    const list = useList(authEndpoints.listSessions, { query: {} }, { fresh: true });
    return (
        <Screen title={t('sessions.title')} scroll={false}>
            <PagedList
                list={list}
                header={<AppText tone="soft">{t('sessions.intro')}</AppText>}
                empty={<EmptyState icon={MonitorSmartphone} title={t('sessions.none')} />}
                renderItem={({ item }) => <SessionCard session={item} />}
            />
        </Screen>
    );
}
