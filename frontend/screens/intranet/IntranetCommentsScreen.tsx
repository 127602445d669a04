import { postCommentEndpoints } from '@carehome/contract/posts';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CommentComposer } from '../../components/comments/CommentComposer';
import { CommentThread } from '../../components/comments/CommentThread';
import { Screen, useScrollContent } from '../../components/kit/Screen';
import { IntranetWithPost } from './IntranetWithPost';

export function IntranetCommentsScreen({ id }: { id: string }) {
    const { t } = useTranslation('diary');
    const content = useScrollContent();
    const scroll = useRef<ScrollView>(null);
    const comments = { endpoints: postCommentEndpoints, targetId: id };
    const showOwnComment = () => requestAnimationFrame(() => scroll.current?.scrollToEnd());

    return (
        <IntranetWithPost id={id}>
            {({ title }) => (
                <Screen
                    title={title}
                    scroll={false}
                    footer={
                        <CommentComposer
                            {...comments}
                            describeReaders={() => t('readers.staff')}
                            onSent={showOwnComment}
                        />
                    }
                >
                    <ScrollView
                        ref={scroll}
                        tabIndex={0}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={content}
                    >
                        <CommentThread {...comments} />
                    </ScrollView>
                </Screen>
            )}
        </IntranetWithPost>
    );
}
