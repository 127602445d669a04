import type { Post } from '@carehome/contract/posts';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/kit/Badge';
import { Cluster } from '../../components/kit/Cluster';

export function IntranetPostBadges({ post }: { post: Post }) {
    const { t } = useTranslation(['intranet', 'moderation']);
    if (!post.pinned && !post.hidden) return null;
    return (
        <Cluster>
            {post.pinned && <Badge label={t('pinned')} tone="action" icon={Pin} />}
            {post.hidden && <Badge label={t('moderation:hidden')} tone="caution" icon={EyeOff} />}
        </Cluster>
    );
}
