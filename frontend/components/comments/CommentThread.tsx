import type { Comment, CommentEndpoints } from '@carehome/contract/comments';
import { isStaff } from '@carehome/contract/roles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '../../hooks/useAccount';
import { useComments } from '../../hooks/useComments';
import { useMoment } from '../../hooks/useMoment';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { LoadingState } from '../LoadingState';

export interface CommentsProps {
    endpoints: CommentEndpoints;
    targetId: string;
}

/** The comments on a diary entry or a post, as a chat. `CommentComposer` goes in the screen's footer. */
export function CommentThread({ endpoints, targetId }: CommentsProps) {
    const { t } = useTranslation('diary');
    const styles = useStyles();
    const { items, loading, error, refresh, hasMore, loadingMore, loadMore } = useComments(endpoints, targetId);

    return (
        <View style={styles.thread}>
            <AppText variant="heading">{t('comments.title')}</AppText>
            {loading && <LoadingState />}
            {!loading && !error && items.length === 0 && <AppText tone="soft">{t('comments.none')}</AppText>}
            {items.map((comment) => (
                <CommentBubble key={comment.id} comment={comment} />
            ))}
            <ErrorBanner error={error} onRetry={refresh} />
            {hasMore && <Button variant="quiet" label={t('comments.more')} busy={loadingMore} onPress={loadMore} />}
        </View>
    );
}

function CommentBubble({ comment }: { comment: Comment }) {
    const { t } = useTranslation(['diary', 'common']);
    const styles = useStyles();
    const moment = useMoment();
    const own = comment.author_id === useMe().id;
    const name = own ? t('comments.you') : (comment.author_name ?? t('comments.formerMember'));
    const fromStaff = !own && comment.author_role !== null && isStaff(comment.author_role);

    return (
        <View testID="comment" style={[styles.bubble, own ? styles.own : styles.other]}>
            <AppText variant="caption" tone="action" bold>
                {fromStaff ? t('comments.byStaff', { name }) : name}
            </AppText>
            <AppText selectable tone={comment.text === null ? 'soft' : 'text'}>
                {comment.text ?? t('comments.erased')}
            </AppText>
            <AppText variant="caption" tone="soft" style={styles.time}>
                {moment(comment.created_at)}
            </AppText>
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    thread: { gap: space.sm },
    bubble: { maxWidth: '88%', paddingHorizontal: space.lg, paddingVertical: space.sm, borderRadius: radius.card },
    own: { alignSelf: 'flex-end', backgroundColor: colors.actionWash, borderBottomRightRadius: space.xs },
    other: { alignSelf: 'flex-start', backgroundColor: colors.raised, borderBottomLeftRadius: space.xs },
    time: { alignSelf: 'flex-end' },
}));
