import type { Post } from '@carehome/contract/posts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { Card } from '../../components/kit/Card';
import { Touchable } from '../../components/kit/Touchable';
import { useMoment } from '../../hooks/useClock';
import { space } from '../../styles/scales';
import { IntranetCommentsButton } from './IntranetCommentsButton';
import { IntranetPostBadges } from './IntranetPostBadges';

export function IntranetPostCard({ post }: { post: Post }) {
    const { t } = useTranslation('intranet');
    const moment = useMoment();
    return (
        <Card testID="post" style={styles.card}>
            <Touchable role="link" onPress={() => router.push(`/post/${post.id}`)} style={styles.summary}>
                <IntranetPostBadges post={post} />
                <AppText variant="heading">{post.title}</AppText>
                <AppText numberOfLines={3}>{post.excerpt}</AppText>
            </Touchable>
            <View style={styles.foot}>
                <AppText variant="caption" tone="soft" style={styles.byline}>
                    {t('byline', { name: post.author_name, moment: moment(post.created_at) })}
                </AppText>
                <IntranetCommentsButton post={post} compact />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, padding: 0, paddingBottom: space.xs },
    summary: { gap: space.sm, padding: space.lg, paddingBottom: space.xs },
    foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
    byline: { flexGrow: 1, flexBasis: '50%', paddingLeft: space.lg, paddingRight: space.sm },
});
