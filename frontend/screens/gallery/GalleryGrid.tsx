import type { GalleryPhoto } from '@carehome/contract/gallery';
import type { Resident } from '@carehome/contract/residents';
import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PagedList } from '../../components/kit/PagedList';
import { EmptyState } from '../../components/kit/ScreenState';
import { Touchable } from '../../components/kit/Touchable';
import { HiddenBadge } from '../../components/media/HiddenBadge';
import { MediaPhoto } from '../../components/media/MediaPhoto';
import { useTheme } from '../../contexts/ThemeContext';
import { useGallery } from '../../hooks/useMediaLists';
import { useUploads } from '../../hooks/useUploads';
import { CONTENT_WIDTH, radius, space } from '../../styles/scales';
import { GalleryUploadCard } from './GalleryUploadCard';
import { useGalleryTexts } from './useGalleryTexts';

function Tile({ photo, columns }: { photo: GalleryPhoto; columns: number }) {
    const { label } = useGalleryTexts(photo);
    const params = { id: photo.id, resident: photo.resident_id };
    return (
        <Touchable
            role="link"
            testID="gallery-photo"
            aria-label={label}
            style={[styles.tile, { width: `${100 / columns}%` }]}
            onPress={() => router.push({ pathname: '/photo/[id]', params })}
        >
            <MediaPhoto
                mediaKey={photo.media_key}
                size="thumbnail"
                url={photo.thumbnail_url}
                label={label}
                style={styles.photo}
            />
            <View style={styles.badge}>{photo.hidden && <HiddenBadge />}</View>
        </Touchable>
    );
}

export function GalleryGrid({ resident, mayAdd }: { resident: Resident; mayAdd: boolean }) {
    const { t } = useTranslation('gallery');
    const { residentMode, crowded } = useTheme();
    const wide = useWindowDimensions().width >= CONTENT_WIDTH;
    const list = useGallery(resident.id);
    const uploads = useUploads('photo', resident.id);
    const columns = (residentMode || crowded ? 2 : 3) + Number(wide);
    const hint = mayAdd ? t('empty.hint', { name: resident.name }) : undefined;
    const empty = (
        <EmptyState icon={Images} title={t('empty.title')} message={residentMode ? t('empty.resident') : hint} />
    );
    return (
        <PagedList
            // A list cannot change its number of columns.
            key={columns}
            list={list}
            numColumns={columns}
            columnWrapperStyle={styles.row}
            ItemSeparatorComponent={null}
            windowSize={5}
            header={
                uploads.length > 0 && uploads.map((upload) => <GalleryUploadCard key={upload.id} upload={upload} />)
            }
            empty={uploads.length > 0 ? <View /> : empty}
            renderItem={({ item }) => <Tile photo={item} columns={columns} />}
        />
    );
}

const HALF_GAP = 3;

const styles = StyleSheet.create({
    row: { marginHorizontal: -HALF_GAP },
    tile: { aspectRatio: 1, padding: HALF_GAP },
    photo: { flex: 1, borderRadius: radius.field },
    badge: { position: 'absolute', left: space.sm, bottom: space.sm },
});
