import { messageEndpoints, type VideoMessage } from '@carehome/contract/messages';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/kit/Screen';
import { MediaActions } from '../../components/media/MediaActions';
import { MediaMissing } from '../../components/media/MediaMissing';
import { MessagePlayer } from '../../components/media/MessagePlayer';
import { useAccount, useMe } from '../../hooks/useAccount';
import { useItem } from '../../hooks/useItem';
import { useWrite } from '../../hooks/useWrite';
import { inBackground } from '../../services/runtime/Background';
import { isNewTo, originOf } from './MessageTexts';

export function MessageScreen({ id }: { id: string }) {
    const { t } = useTranslation('messages');
    const account = useAccount();
    const me = useMe();
    const read = useItem(messageEndpoints.read, { params: { id } });
    const markSeen = useWrite(messageEndpoints.markSeen, {
        onDone(seen) {
            const replace = (held: VideoMessage) => (held.id === id ? seen : held);
            account.updateItems(messageEndpoints.list, { id: seen.resident_id }, replace);
            account.updateItems(messageEndpoints.read, { id }, replace);
        },
    });
    const message = read.item;
    if (!message) return <MediaMissing title={t('video')} gone={t('player.gone')} icon={VideoOff} {...read} />;

    const origin = originOf(me, message);
    return (
        <Screen
            title={t('from', origin)}
            subtitle={origin.moment}
            scroll={false}
            actions={<MediaActions kind="video" item={message} senderId={message.sender_id} />}
        >
            <MessagePlayer
                id={id}
                onWatched={() => isNewTo(me, message) && inBackground(markSeen.send({ params: { id } }))}
            />
        </Screen>
    );
}
