import type { Resident } from '@carehome/contract/residents';
import { mayContribute } from '@carehome/contract/roles';
import { router } from 'expo-router';
import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FloatingAction } from '../../components/kit/Button';
import { PagedList } from '../../components/kit/PagedList';
import { EmptyState } from '../../components/kit/ScreenState';
import { TabScreen } from '../../components/shell/TabScreen';
import { WithResident } from '../../components/shell/WithResident';
import { useTheme } from '../../contexts/ThemeContext';
import { useMe } from '../../hooks/useAccount';
import { useConnection } from '../../hooks/useConnection';
import { useMessages } from '../../hooks/useMediaLists';
import { useCurrentResident } from '../../hooks/useResidents';
import { useUploads } from '../../hooks/useUploads';
import { MessageBigPlay } from './MessageBigPlay';
import { MessageBubble, MessageUploadBubble } from './MessageBubble';

function MessageThread({ resident, mayAdd }: { resident: Resident; mayAdd: boolean }) {
    const { t } = useTranslation('messages');
    const { residentMode } = useTheme();
    const list = useMessages(resident.id);
    const uploads = useUploads('video', resident.id);
    const hint = mayAdd ? t('empty.hint', { name: resident.name }) : undefined;
    const message = residentMode ? t('empty.resident') : hint;
    const empty = <EmptyState icon={MessageSquareHeart} title={t('empty.title')} message={message} />;
    return (
        <PagedList
            list={list}
            header={
                uploads.length > 0 && uploads.map((upload) => <MessageUploadBubble key={upload.id} upload={upload} />)
            }
            empty={uploads.length > 0 ? <View /> : empty}
            renderItem={({ item }) => {
                const onPlay = () => router.push({ pathname: '/message/[id]', params: { id: item.id } });
                if (residentMode) return <MessageBigPlay message={item} onPlay={onPlay} />;
                return <MessageBubble message={item} resident={resident} onPlay={onPlay} />;
            }}
        />
    );
}

export function MessagesScreen() {
    const { t } = useTranslation('messages');
    const { role } = useMe();
    const { online } = useConnection();
    const { resident } = useCurrentResident();
    const mayAdd = mayContribute(role) && resident?.archived === false;
    const record = mayAdd && (
        <FloatingAction
            label={t('recorder.action')}
            icon={Video}
            disabled={!online}
            onPress={() => router.push({ pathname: '/message/new', params: { resident: resident.id } })}
        />
    );
    return (
        <TabScreen title={t('title')} resident scroll={false} floating={record}>
            <WithResident>{(current) => <MessageThread resident={current} mayAdd={mayAdd} />}</WithResident>
        </TabScreen>
    );
}
