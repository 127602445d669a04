import { router } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { FloatingAction } from '../../components/kit/Button';
import { PagedList } from '../../components/kit/PagedList';
import { EmptyState } from '../../components/kit/ScreenState';
import { TabScreen } from '../../components/shell/TabScreen';
import { useConnection } from '../../hooks/useConnection';
import { usePosts } from '../../hooks/usePosts';
import { IntranetPostCard } from './IntranetPostCard';

export function IntranetScreen() {
    const { t } = useTranslation('intranet');
    const { online } = useConnection();
    const posts = usePosts();
    const write = () => router.push('/post/new');
    return (
        <TabScreen
            title={t('title')}
            scroll={false}
            floating={<FloatingAction label={t('editor.title')} icon={Plus} disabled={!online} onPress={write} />}
        >
            <PagedList
                list={posts}
                renderItem={({ item }) => <IntranetPostCard post={item} />}
                empty={<EmptyState icon={Newspaper} title={t('empty')} message={t('emptyHint')} />}
            />
        </TabScreen>
    );
}
