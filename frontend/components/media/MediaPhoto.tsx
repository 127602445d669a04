import type { Rendition } from '@carehome/contract/media';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { usePhoto } from '../../hooks/usePhoto';
import { AppText } from '../kit/AppText';
import { IconButton } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { PhotoFrame, type PhotoFrameProps } from './PhotoFrame';

interface MediaPhotoProps extends PhotoFrameProps {
    mediaKey: string;
    size: Rendition;
    /** A signed link to this size from a list, which saves a request. */
    url?: string | null;
    /** Draws nothing until the photo is there, as over an avatar's initials. */
    quiet?: boolean;
}

export function MediaPhoto({ mediaKey, size, url, quiet, ...frame }: MediaPhotoProps) {
    const { t } = useTranslation('media');
    const { colors } = useTheme();
    const { uri, trouble, retry } = usePhoto(mediaKey, size, url);
    if (quiet && !uri) return null;

    return (
        <PhotoFrame uri={uri} {...frame}>
            {!trouble && <ActivityIndicator color={colors.soft} accessibilityLabel={t('loading')} />}
            {trouble === 'failed' && <IconButton label={t('retry')} icon={RotateCw} onPress={retry} />}
            {trouble === 'offline' && <Icon icon={CloudOff} tone="soft" />}
            {trouble === 'gone' && <Icon icon={ImageOff} tone="soft" />}
            {trouble && (
                <AppText variant="caption" tone="soft" center>
                    {t(`trouble.${trouble}`)}
                </AppText>
            )}
        </PhotoFrame>
    );
}
