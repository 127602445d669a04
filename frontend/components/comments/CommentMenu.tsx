import type { Comment, CommentEndpoints } from '@carehome/contract/comments';
import { commentModerationEndpoints } from '@carehome/contract/reports';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { ModerationMenu } from '../moderation/ModerationMenu';

export function CommentMenu({ comment, endpoints }: { comment: Comment; endpoints: CommentEndpoints }) {
    const { t } = useTranslation('moderation');
    const account = useAccount();
    const params = { id: comment.id };
    const reload = () => account.invalidate(endpoints.list, { id: comment.target_id });
    if (comment.text === null) return null;

    return (
        <ModerationMenu
            label={t('commentOptions')}
            targetType="comment"
            item={comment}
            setHidden={(hidden) =>
                account.api.call(commentModerationEndpoints.setHidden, { params, body: { hidden } }).then(reload)
            }
            remove={() => account.api.call(commentModerationEndpoints.remove, { params }).then(reload)}
        />
    );
}
