import Tablet from 'lucide-react-native/icons/tablet';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/kit/PagedList';
import { Screen } from '../../components/kit/Screen';
import { EmptyState } from '../../components/kit/ScreenState';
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
