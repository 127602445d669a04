import { LINK_SECONDS } from '@carehome/contract/media';
import { messageEndpoints } from '@carehome/contract/messages';
import { useIsFocused } from 'expo-router';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useConnection } from '../../hooks/useConnection';
import { ownServerUrl } from '../../services/api/ServerAddress';
import { EmptyState, ErrorState, LoadingState } from '../kit/ScreenState';
import { VideoPlayer } from './VideoPlayer';

/** A link that is nearly at its end counts as expired. */
const LINK_MS = (LINK_SECONDS - 60) * 1000;

type Stage =
    | { name: 'playing'; position: number; uri: string; signedAt: number }
    | { name: 'refused'; position: number; error: Error }
    | { name: 'asking' | 'unplayable' | 'stopped'; position: number };

interface Props {
    id: string;
    onWatched?: () => void;
}

function LinkedPlayer({ id, onWatched }: Props) {
    const { t } = useTranslation(['messages', 'common']);
    const { api } = useAccount();
    const { online } = useConnection();
    const [stage, setStage] = useState<Stage>({ name: 'asking', position: 0 });
    const { name, position } = stage;
    const retry = () => setStage({ name: 'asking', position });

    // A list's link may be hours old, so each playing asks for its own.
    useEffect(() => {
        if (name !== 'asking') return;
        api.call(messageEndpoints.read, { params: { id } })
            .then(({ url }) =>
                setStage({ name: 'playing', position, uri: ownServerUrl(url ?? ''), signedAt: Date.now() }),
            )
            .catch((error: Error) => setStage({ name: 'refused', position, error }));
    }, [api, id, name, position]);

    if (stage.name === 'asking') return <LoadingState />;
    if (stage.name === 'playing') {
        // No player tells the HTTP status, so the link's age has to say whether it was a 403.
        const onFailure = (reached: number | null) => {
            const trouble = reached === null && position === 0 && online ? 'unplayable' : 'stopped';
            setStage({
                name: Date.now() - stage.signedAt > LINK_MS ? 'asking' : trouble,
                position: reached ?? position,
            });
        };
        return <VideoPlayer uri={stage.uri} autoplay startAt={position} onWatched={onWatched} onFailure={onFailure} />;
    }
    return (
        <ScrollView tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
            {stage.name === 'refused' ? (
                <ErrorState error={stage.error} onRetry={retry} />
            ) : (
                <EmptyState
                    icon={VideoOff}
                    tone="caution"
                    title={t(`player.${stage.name}.title`)}
                    message={t(`player.${stage.name}.message`)}
                    action={{ label: t('common:retry'), onPress: retry }}
                />
            )}
        </ScrollView>
    );
}

/** Plays a video message at once, and falls silent when another screen, such as a call, covers it. */
export function MessagePlayer(props: Props) {
    return useIsFocused() ? <LinkedPlayer key={props.id} {...props} /> : null;
}
