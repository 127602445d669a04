import type { Post } from '@carehome/contract/posts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Screen } from '../../components/kit/Screen';
import { useTheme } from '../../contexts/ThemeContext';
import { useMoment } from '../../hooks/useClock';
import { column, space } from '../../styles/scales';
import { IntranetCommentsButton } from './IntranetCommentsButton';
import { IntranetFrame } from './IntranetFrame';
import { postPage } from './IntranetPage';
import { IntranetPostBadges } from './IntranetPostBadges';
import { IntranetPostMenu } from './IntranetPostMenu';
import { IntranetWithPost } from './IntranetWithPost';

export function IntranetPostScreen({ id }: { id: string }) {
    return <IntranetWithPost id={id}>{(post) => <OpenPost post={post} />}</IntranetWithPost>;
}

// A web view without scripts cannot report its height, so the post scrolls by itself and comments have their own screen.
function OpenPost({ post }: { post: Post }) {
    const { t } = useTranslation('intranet');
    const theme = useTheme();
    const { fontScale } = useWindowDimensions();
    const moment = useMoment();
    const byline = t('byline', { name: post.author_name, moment: moment(post.created_at) });
    return (
        <Screen
            title={t('post.title')}
            scroll={false}
            actions={<IntranetPostMenu post={post} />}
            footer={<IntranetCommentsButton post={post} />}
        >
            <View style={styles.badges}>
                <IntranetPostBadges post={post} />
            </View>
            <IntranetFrame title={post.title} page={postPage(post, byline, theme, fontScale)} />
        </Screen>
    );
}

const styles = StyleSheet.create({ badges: { ...column, paddingHorizontal: space.gutter } });
