import type { Post } from '@carehome/contract/posts';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/kit/Screen';
import { EmptyState, ErrorState, LoadingState } from '../../components/kit/ScreenState';
import { usePost } from '../../hooks/usePosts';

/** Stands in for a post's screen while the post loads, and once it is gone. */
export function IntranetWithPost({ id, children }: { id: string; children: (post: Post) => ReactNode }) {
    const { t } = useTranslation('intranet');
    const { post, gone, error, refresh } = usePost(id);
    if (post) return children(post);

    const toFeed = { label: t('post.toFeed'), onPress: () => router.dismissTo('/intranet') };
    const waiting = error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />;
    return (
        <Screen title={t('post.title')}>
            {gone ? (
                <EmptyState icon={EyeOff} title={t('post.gone')} message={t('post.goneHint')} action={toFeed} />
            ) : (
                waiting
            )}
        </Screen>
    );
}
