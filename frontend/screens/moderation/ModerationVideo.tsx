import { messageEndpoints } from '@carehome/contract/messages';
import { useVideoPlayer, VideoView } from 'expo-video';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useApi } from '../../hooks/useAccount';
import { useAttempt } from '../../hooks/useAttempt';
import { ownServerUrl } from '../../services/ServerAddress';
import { radius } from '../../styles/scales';

/** The link is asked for on the tap, since the queue may have been open for longer than a link lasts. */
export function ModerationVideo({ id }: { id: string }) {
    const { t } = useTranslation('moderation');
    const api = useApi();
    const [address, setAddress] = useState<string | null>(null);
    const watch = useAttempt(async () => {
        const { url } = await api.call(messageEndpoints.read, { params: { id } });
        setAddress(url && ownServerUrl(url));
    });

    if (address) return <Player address={address} />;
    return (
        <>
            <Button variant="secondary" icon={Play} label={t('queue.watch')} busy={watch.busy} onPress={watch.run} />
            <ErrorBanner error={watch.error} />
        </>
    );
}

function Player({ address }: { address: string }) {
    const player = useVideoPlayer(address, (created) => created.play());
    return <VideoView player={player} nativeControls style={styles.video} />;
}

const styles = StyleSheet.create({ video: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.field } });
