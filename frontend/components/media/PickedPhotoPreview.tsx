import ImageIcon from 'lucide-react-native/icons/image';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { dataUri } from '../../services/media/DataUri';
import type { PickedPhoto } from '../../services/media/PhotoPicker';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { PhotoFrame, type PhotoFrameProps } from './PhotoFrame';

/** A photo that is not uploaded yet. One that is still HEIC is one that this device could not decode. */
export function PickedPhotoPreview({ photo, ...frame }: PhotoFrameProps & { photo: PickedPhoto }) {
    const { t } = useTranslation('media');
    const { bytes, contentType } = photo;
    const uri = useMemo(
        () => (contentType === 'image/heic' ? undefined : dataUri(bytes, contentType)),
        [bytes, contentType],
    );
    return (
        <PhotoFrame uri={uri} {...frame}>
            <Icon icon={ImageIcon} tone="soft" />
            <AppText variant="caption" tone="soft" center>
                {t('attached')}
            </AppText>
        </PhotoFrame>
    );
}
