import type { GalleryPhoto } from '@carehome/contract/gallery';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useAccount';
import { formatMoment } from '../../services/text/TimeFormat';

export function useGalleryTexts(photo: GalleryPhoto) {
    const { t } = useTranslation('gallery');
    const origin = {
        name: photo.uploader_name ?? t('formerMember'),
        moment: formatMoment(photo.created_at, useMe().facility.time_zone),
    };
    return { label: photo.caption ?? t('photoBy', origin), byline: t('byline', origin) };
}
