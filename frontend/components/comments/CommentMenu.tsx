import type { Comment, CommentEndpoints } from '@carehome/contract/comments';
import { commentModerationEndpoints } from '@carehome/contract/reports';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useWrite } from '../../hooks/useWrite';
import { ModerationMenu } from '../moderation/ModerationMenu';

export function CommentMenu({ comment, endpoints }: { comment: Comment; endpoints: CommentEndpoints }) {
    const { t } = useTranslation('moderation');
    const account = useAccount();
    const params = { id: comment.id };
    const onDone = () => account.invalidate(endpoints.list, { id: comment.target_id });
    const hiding = useWrite(commentModerationEndpoints.setHidden, { onDone });
    const removal = useWrite(commentModerationEndpoints.remove, { onDone });
    if (comment.text === null) return null;

    return (
        <ModerationMenu
            label={t('commentOptions')}
            targetType="comment"
            item={comment}
            setHidden={(hidden) => hiding.send({ params, body: { hidden } })}
            remove={() => removal.send({ params })}
        />
    );
}
