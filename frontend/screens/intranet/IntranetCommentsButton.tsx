import type { Post } from '@carehome/contract/posts';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/kit/Button';

export function IntranetCommentsButton({ post, compact }: { post: Post; compact?: boolean }) {
    const { t } = useTranslation('intranet');
    return (
        <Button
            label={post.comment_count > 0 ? t('comments', { count: post.comment_count }) : t('comment')}
            icon={MessageCircle}
            variant={compact ? 'quiet' : 'secondary'}
            compact={compact}
            onPress={() => router.push(`/post/${post.id}/comments`)}
        />
    );
}
