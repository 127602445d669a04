import { postEndpoints, type Post, type PostChange } from '@carehome/contract/posts';
import { router } from 'expo-router';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useTranslation } from 'react-i18next';
import { ModerationMenu } from '../../components/moderation/ModerationMenu';
import { useAccount } from '../../hooks/useAccount';
import { useWrite } from '../../hooks/useWrite';

export function IntranetPostMenu({ post }: { post: Post }) {
    const { t } = useTranslation('intranet');
    const account = useAccount();
    const params = { id: post.id };
    const invalidates = [postEndpoints.list, postEndpoints.read];
    const changing = useWrite(postEndpoints.change, { invalidates });
    const removing = useWrite(postEndpoints.remove, {
        invalidates,
        onDone() {
            account.updateItems(postEndpoints.list, undefined, (held) => (held.id === post.id ? null : held));
            router.dismissTo('/intranet');
        },
    });
    const change = (body: PostChange) => changing.send({ params, body });
    const pinning = post.pinned ? 'unpin' : 'pin';

    return (
        <ModerationMenu
            label={t('post.options')}
            targetType="post"
            item={post}
            setHidden={(hidden) => change({ hidden })}
            remove={() => removing.send({ params })}
            firstAction={{
                label: t(`${pinning}.label`),
                title: t(`${pinning}.title`),
                message: t(`${pinning}.message`),
                icon: post.pinned ? PinOff : Pin,
                run: () => change({ pinned: !post.pinned }),
            }}
        />
    );
}
