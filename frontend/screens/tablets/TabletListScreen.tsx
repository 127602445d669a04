import Tablet from 'lucide-react-native/icons/tablet';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/kit/page/EmptyState';
import { PagedList } from '../../components/kit/page/PagedList';
import { Screen } from '../../components/kit/page/Screen';
import { TabletCard } from '../../components/tablets/TabletCard';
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
