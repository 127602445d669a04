import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/kit/Button';
import { MessagePlayer } from '../../components/media/MessagePlayer';
import { radius } from '../../styles/scales';

/** Waits for a tap, since the player starts at once. */
export function ModerationVideo({ id }: { id: string }) {
    const { t } = useTranslation('moderation');
    const [watching, setWatching] = useState(false);
    if (!watching) {
        return <Button variant="secondary" icon={Play} label={t('queue.watch')} onPress={() => setWatching(true)} />;
    }
    return (
        <View style={styles.video}>
            <MessagePlayer id={id} />
        </View>
    );
}

const styles = StyleSheet.create({
    video: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.field, overflow: 'hidden' },
});
