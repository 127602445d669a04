import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/kit/AppText';
import { Button } from '../../../components/kit/Button';
import { MediaPhoto } from '../../../components/media/MediaPhoto';
import { PhotoButtons } from '../../../components/media/PhotoButtons';
import { PickedPhotoPreview } from '../../../components/media/PickedPhotoPreview';
import { radius, space } from '../../../styles/scales';
import type { Editor } from './useEditor';

export function EditorPhoto({ editor: { form, file, standing, setPhoto } }: { editor: Editor }) {
    const { t } = useTranslation('editor');
    const { photo } = form.values;
    const entryPhoto = photo.kind === 'unchanged' && !standing.closed ? standing.entry?.photo_key : null;
    const mediaKey = photo.kind === 'stored' ? photo.key : entryPhoto;
    if (photo.kind !== 'local' && !mediaKey) return <PhotoButtons onPicked={setPhoto} />;

    const frame = { label: t('photo.label'), style: styles.photo };
    const picked = file ? <PickedPhotoPreview photo={file} {...frame} /> : <AppText>{t('photo.waiting')}</AppText>;
    return (
        <View style={styles.row}>
            {mediaKey ? <MediaPhoto mediaKey={mediaKey} size="thumbnail" {...frame} /> : picked}
            <Button label={t('photo.remove')} icon={X} variant="secondary" compact onPress={() => setPhoto(null)} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.lg },
    photo: { width: 128, height: 96, borderRadius: radius.field },
});
