import { galleryEndpoints } from '@carehome/contract/gallery';
import { messageEndpoints } from '@carehome/contract/messages';
import { mayContribute } from '@carehome/contract/roles';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useMe } from '../../hooks/useAccount';
import { useConnection } from '../../hooks/useConnection';
import { useResident } from '../../hooks/useResidents';
import { useWrite } from '../../hooks/useWrite';
import { dropPhoto } from '../../services/cache/PhotoCache';
import { goBack } from '../../services/runtime/Navigation';
import { IconButton } from '../kit/Button';
import { ConfirmDialog } from '../kit/Question';
import { ModerationMenu } from '../moderation/ModerationMenu';

const ENDPOINTS = { photo: galleryEndpoints, video: messageEndpoints };

interface Props {
    kind: keyof typeof ENDPOINTS;
    item: { id: string; resident_id: string; media_key: string; hidden: boolean };
    senderId: string;
}

/** For the header of an open photo or video message: its sender deletes it, others report it, admins moderate it. */
export function MediaActions({ kind, item, senderId }: Props) {
    const { t } = useTranslation(['gallery', 'moderation', 'common']);
    const account = useAccount();
    const me = useMe();
    const { online } = useConnection();
    const archived = useResident(item.resident_id)?.archived;
    const [deleting, setDeleting] = useState(false);
    const endpoints = ENDPOINTS[kind];
    const params = { id: item.id };
    const removal = useWrite(endpoints.remove, {
        async onDone() {
            goBack();
            account.updateItems(endpoints.list, undefined, (listed) => (listed.id === item.id ? null : listed));
            await dropPhoto(account, item.media_key);
        },
    });
    const hiding = useWrite(endpoints.setHidden, {
        onDone: () => Promise.all([account.invalidate(endpoints.list), account.invalidate(endpoints.read, params)]),
    });
    const remove = () => removal.send({ params });

    if (!mayContribute(me.role)) return null;
    if (me.role === 'admin' || senderId !== me.id) {
        return (
            <ModerationMenu
                label={t(`actions.${kind}.options`)}
                targetType={kind}
                item={{ ...item, author_id: senderId }}
                setHidden={(hidden) => hiding.send({ params, body: { hidden } })}
                remove={remove}
            />
        );
    }
    if (archived) return null;
    return (
        <>
            <IconButton
                label={t(`actions.${kind}.delete`)}
                icon={Trash}
                disabled={!online}
                onPress={() => setDeleting(true)}
            />
            {deleting && (
                <ConfirmDialog
                    title={t(`actions.${kind}.question`)}
                    message={t('moderation:questions.deleted.message')}
                    confirmLabel={t('common:delete')}
                    danger
                    onConfirm={remove}
                    onClose={() => setDeleting(false)}
                />
            )}
        </>
    );
}
