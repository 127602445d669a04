import { callEndpoints } from '@carehome/contract/calls';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/kit/Screen';
import { ErrorState, LoadingState } from '../../components/kit/ScreenState';
import { useServerNow } from '../../hooks/useClock';
import { useItem } from '../../hooks/useItem';
import { useCallStore } from '../../store/callStore';
import { CallCard } from './CallCard';
import { enterCall } from './CallNavigation';
import { CallRoom } from './CallRoom';

function CallLobby({ read }: { read: ReturnType<typeof useItem<typeof callEndpoints.read>> }) {
    const { t } = useTranslation('calls');
    const now = useServerNow(1000);
    return (
        <Screen title={t('room.title')} subtitle={read.item?.resident_name}>
            {read.loading && <LoadingState />}
            {read.error && <ErrorState error={read.error} onRetry={read.refresh} />}
            {read.item && <CallCard call={read.item} now={now} onJoin={enterCall} />}
        </Screen>
    );
}

/** Reached by a link or a reload, it waits for Join to be pressed. */
export function CallScreen({ id }: { id: string }) {
    const read = useItem(callEndpoints.read, { params: { id } });
    const joined = useCallStore((state) => state.joinedId === id);
    return joined ? <CallRoom id={id} call={read.item} /> : <CallLobby read={read} />;
}
