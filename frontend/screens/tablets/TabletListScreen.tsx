import Tablet from 'lucide-react-native/icons/tablet';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { TabletCard } from '../../components/TabletCard';
import { useTablets } from '../../hooks/useTablets';

export function TabletListScreen() {
    const { t } = useTranslation('tablets');
    return (
        <Screen title={t('list.title')} scroll={false}>
            <PagedList
                list={useTablets()}
                empty={<EmptyState icon={Tablet} title={t('list.empty')} message={t('list.emptyHint')} />}
                renderItem={({ item }) => <TabletCard tablet={item} />}
            />
        </Screen>
    );
}
