import type { Comment, CommentEndpoints } from '@carehome/contract/comments';
import { isStaff } from '@carehome/contract/roles';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '../../hooks/useAccount';
import { useMoment } from '../../hooks/useClock';
import { useComments } from '../../hooks/useComments';
import { bothNames } from '../../services/text/ReaderText';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { AppText } from '../kit/AppText';
import { Badge } from '../kit/Badge';
import { ErrorBanner } from '../kit/Banner';
import { Button } from '../kit/Button';
import { LoadingState } from '../kit/ScreenState';
import { CommentMenu } from './CommentMenu';

export interface CommentsProps {
    endpoints: CommentEndpoints;
    targetId: string;
}

/** The comments on a diary entry or a post, as a chat. `CommentComposer` goes in the screen's footer. */
export function CommentThread({ endpoints, targetId }: CommentsProps) {
    const { t } = useTranslation('diary');
    const styles = useStyles();
    const me = useMe();
    const { items, loading, error, refresh, hasMore, loadingMore, loadMore } = useComments(endpoints, targetId);

    return (
        <View style={styles.thread}>
            <AppText variant="heading">{t('comments.title')}</AppText>
            {loading && <LoadingState />}
            {!loading && !error && items.length === 0 && <AppText tone="soft">{t('comments.none')}</AppText>}
            {items.map((comment) => (
                <View key={comment.id} style={[styles.line, comment.author_id === me.id && styles.ownLine]}>
                    <CommentBubble comment={comment} />
                    <CommentMenu comment={comment} endpoints={endpoints} />
                </View>
            ))}
            <ErrorBanner error={error} onRetry={refresh} />
            {hasMore && <Button variant="quiet" label={t('comments.more')} busy={loadingMore} onPress={loadMore} />}
        </View>
    );
}

function CommentBubble({ comment }: { comment: Comment }) {
    const { t } = useTranslation(['diary', 'moderation']);
    const styles = useStyles();
    const moment = useMoment();
    const own = comment.author_id === useMe().id;
    const name = own
        ? t('comments.you')
        : bothNames(comment.author_name ?? t('comments.formerMember'), comment.author_name_now);
    const fromStaff = !own && comment.author_role !== null && isStaff(comment.author_role);

    return (
        <View testID="comment" style={[styles.bubble, own ? styles.own : styles.other]}>
            <AppText variant="caption" tone="action" bold>
                {fromStaff ? t('comments.byStaff', { name }) : name}
            </AppText>
            {comment.staff_only && <Badge label={t('entry.staffOnly')} icon={EyeOff} />}
            {comment.hidden && <Badge label={t('moderation:hidden')} tone="caution" />}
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
    line: { flexDirection: 'row', alignItems: 'center' },
    ownLine: { flexDirection: 'row-reverse' },
    bubble: {
        flexShrink: 1,
        maxWidth: '88%',
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
        borderRadius: radius.card,
    },
    own: { backgroundColor: colors.actionWash, borderBottomRightRadius: space.xs },
    other: { backgroundColor: colors.raised, borderBottomLeftRadius: space.xs },
    time: { alignSelf: 'flex-end' },
}));
