import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import type { PhotoSource } from '../../services/media/PhotoChooser';
import { PhotoError, pickPhoto, type PickedPhoto } from '../../services/media/PhotoPicker';
import { space } from '../../styles/scales';
import { Banner } from '../kit/Banner';
import { Button } from '../kit/Button';
import { Cluster } from '../kit/Cluster';

interface PhotoButtonsProps {
    onPicked(photo: PickedPhoto): void;
    disabled?: boolean;
}

const SOURCES = [
    ['camera', Camera],
    ['library', Images],
] as const;

const styles = StyleSheet.create({ column: { gap: space.md } });

export function PhotoButtons({ onPicked, disabled }: PhotoButtonsProps) {
    const { t } = useTranslation('media');
    const [picking, setPicking] = useState<PhotoSource | null>(null);
    const [problem, setProblem] = useState<PhotoError['code'] | 'unknown' | null>(null);

    async function pick(source: PhotoSource) {
        setProblem(null);
        setPicking(source);
        try {
            const photo = await pickPhoto(source);
            if (photo) onPicked(photo);
        } catch (error) {
            setProblem(error instanceof PhotoError ? error.code : 'unknown');
        } finally {
            setPicking(null);
        }
    }

    // A browser's picker needs no permission, so this is only ever offered on a phone.
    const openSettings = { label: t('openSettings'), onPress: () => void Linking.openSettings() };
    return (
        <View style={styles.column}>
            <Cluster>
                {SOURCES.map(([source, icon]) => (
                    <Button
                        key={source}
                        label={t(`sources.${source}`)}
                        icon={icon}
                        variant="secondary"
                        compact
                        busy={picking === source}
                        disabled={disabled}
                        onPress={() => void pick(source)}
                    />
                ))}
            </Cluster>
            {problem && (
                <Banner
                    tone="alert"
                    message={t(`problems.${problem}`)}
                    action={problem === 'camera_denied' ? openSettings : undefined}
                />
            )}
        </View>
    );
}
