import { galleryEndpoints, type GalleryPhoto } from '@carehome/contract/gallery';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { IconButton } from '../../components/kit/Button';
import { Screen } from '../../components/kit/Screen';
import { HiddenBadge } from '../../components/media/HiddenBadge';
import { MediaActions } from '../../components/media/MediaActions';
import { MediaMissing } from '../../components/media/MediaMissing';
import { MediaPhoto } from '../../components/media/MediaPhoto';
import { useItem } from '../../hooks/useItem';
import { useGallery } from '../../hooks/useMediaLists';
import { useResident } from '../../hooks/useResidents';
import { column, space } from '../../styles/scales';
import { GallerySwipe } from './GallerySwipe';
import { useGalleryTexts } from './useGalleryTexts';

/** The next page is fetched this many photos before it is needed. */
const LOOK_AHEAD = 5;

interface ViewerProps {
    photo: GalleryPhoto;
    onPrevious?: () => void;
    onNext?: () => void;
}

function Viewer({ photo, onPrevious, onNext }: ViewerProps) {
    const { t } = useTranslation('gallery');
    const { label, byline } = useGalleryTexts(photo);
    const { height } = useWindowDimensions();
    const resident = useResident(photo.resident_id);
    const turn = (onPress?: () => void) => ({ filled: true, disabled: !onPress, onPress: () => onPress?.() });
    return (
        <Screen
            title={t('viewer.title')}
            subtitle={resident?.name}
            scroll={false}
            actions={<MediaActions key={photo.id} kind="photo" item={photo} senderId={photo.uploader_id} />}
        >
            <GallerySwipe onPrevious={onPrevious} onNext={onNext}>
                <MediaPhoto
                    mediaKey={photo.media_key}
                    size="full"
                    url={photo.url}
                    label={label}
                    contentFit="contain"
                    style={styles.picture}
                />
            </GallerySwipe>
            <View style={styles.bar}>
                <IconButton label={t('viewer.previous')} icon={ChevronLeft} {...turn(onPrevious)} />
                <ScrollView tabIndex={0} style={{ maxHeight: height / 4 }} contentContainerStyle={styles.texts}>
                    {photo.hidden && <HiddenBadge />}
                    {photo.caption && <AppText center>{photo.caption}</AppText>}
                    <AppText variant="caption" tone="soft" center>
                        {byline}
                    </AppText>
                </ScrollView>
                <IconButton label={t('viewer.next')} icon={ChevronRight} {...turn(onNext)} />
            </View>
        </Screen>
    );
}

export function GalleryViewerScreen({ id: firstId, residentId }: { id: string; residentId: string }) {
    const { t } = useTranslation('gallery');
    // By id and not by place, so that a photo arriving meanwhile moves nothing.
    const [id, setId] = useState(firstId);
    const { items, loading, hasMore, loadMore } = useGallery(residentId);
    const index = items.findIndex((photo) => photo.id === id);
    const listed = index >= 0;
    // A link may lead to a photo beyond the pages at hand.
    const alone = useItem(galleryEndpoints.read, { params: { id } }, { enabled: !listed && !loading });

    const nearEnd = listed && hasMore && index >= items.length - LOOK_AHEAD;
    useEffect(() => void (nearEnd && loadMore()), [nearEnd, index, loadMore]);

    const photo = items[index] ?? alone.item;
    if (!photo) return <MediaMissing title={t('viewer.title')} gone={t('viewer.gone')} icon={ImageOff} {...alone} />;

    const turnTo = (neighbour?: GalleryPhoto) => (listed && neighbour ? () => setId(neighbour.id) : undefined);
    return <Viewer photo={photo} onPrevious={turnTo(items[index - 1])} onNext={turnTo(items[index + 1])} />;
}

const styles = StyleSheet.create({
    picture: { flex: 1 },
    bar: { ...column, flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
    texts: { alignItems: 'center', gap: space.xs },
});
