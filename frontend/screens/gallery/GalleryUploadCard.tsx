import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { Card } from '../../components/kit/Card';
import { PickedPhotoPreview } from '../../components/media/PickedPhotoPreview';
import { UploadStatus } from '../../components/media/UploadStatus';
import { useUploadQueue } from '../../hooks/useUploads';
import type { StoredUpload } from '../../services/uploads/UploadFormat';
import { radius, space } from '../../styles/scales';

export function GalleryUploadCard({ upload }: { upload: StoredUpload }) {
    const { t } = useTranslation('gallery');
    const { store } = useUploadQueue();
    const [bytes, setBytes] = useState<Uint8Array | null>(null);
    const { id, contentType, caption } = upload;

    // A quick upload is gone before its picture is read. One that is unreadable says so in its status.
    useEffect(() => void store.readPart(id).then(setBytes, () => setBytes(null)), [store, id]);

    return (
        <Card testID="gallery-upload" style={styles.card}>
            <View style={styles.picture}>
                {bytes && (
                    <PickedPhotoPreview
                        photo={{ bytes, contentType }}
                        label={t('upload.photo')}
                        style={styles.picture}
                    />
                )}
            </View>
            <View style={styles.texts}>
                {caption && <AppText numberOfLines={2}>{caption}</AppText>}
                <UploadStatus upload={upload} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', flexWrap: 'wrap' },
    picture: { width: 96, height: 96, borderRadius: radius.field },
    texts: { flexGrow: 1, flexShrink: 1, flexBasis: 180, gap: space.sm },
});
