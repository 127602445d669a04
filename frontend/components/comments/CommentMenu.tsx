import type { Comment, CommentEndpoints } from '@carehome/contract/comments';
import { commentModerationEndpoints } from '@carehome/contract/reports';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useConnection } from '../../hooks/useConnection';
import { useWrite } from '../../hooks/useWrite';
import { IconButton } from '../kit/Button';
import { ConfirmDialog } from '../kit/Question';
import { ModerationMenu } from '../moderation/ModerationMenu';

function TakeBackButton({ onConfirm }: { onConfirm(): unknown }) {
    const { t } = useTranslation('diary');
    const { online } = useConnection();
    const [asking, setAsking] = useState(false);
    return (
        <>
            <IconButton
                label={t('comments.takeBack.action')}
                icon={Trash}
                disabled={!online}
                onPress={() => setAsking(true)}
            />
            {asking && (
                <ConfirmDialog
                    title={t('comments.takeBack.title')}
                    message={t('comments.takeBack.message')}
                    confirmLabel={t('comments.takeBack.confirm')}
                    danger
                    onConfirm={onConfirm}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
}

export function CommentMenu({ comment, endpoints }: { comment: Comment; endpoints: CommentEndpoints }) {
    const { t } = useTranslation('moderation');
    const account = useAccount();
    const params = { id: comment.id };
    const onDone = () => account.invalidate(endpoints.list, { id: comment.target_id });
    const hiding = useWrite(commentModerationEndpoints.setHidden, { onDone });
    const removal = useWrite(commentModerationEndpoints.remove, { onDone });
    const remove = () => removal.send({ params });
    if (comment.text === null) return null;
    if (comment.author_id === account.id && comment.author_role === 'relative')
        return <TakeBackButton onConfirm={remove} />;

    return (
        <ModerationMenu
            label={t('commentOptions')}
            targetType="comment"
            item={comment}
            setHidden={(hidden) => hiding.send({ params, body: { hidden } })}
            remove={comment.target_type === 'diary' ? undefined : remove}
        />
    );
}
