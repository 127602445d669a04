import type { ReportedItem, ReportTarget } from '@carehome/contract/reports';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { Badge } from '../../components/kit/Badge';
import { Button } from '../../components/kit/Button';
import { Cluster } from '../../components/kit/Cluster';
import { MediaPhoto } from '../../components/media/MediaPhoto';
import { useMoment } from '../../hooks/useClock';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { ModerationVideo } from './ModerationVideo';

const PAGES = { diary: '/entry', post: '/post' } as const;

export function ModerationItem({ kind, id, item }: { kind: ReportTarget; id: string; item: ReportedItem }) {
    const { t } = useTranslation('moderation');
    const styles = useStyles();
    const moment = useMoment();
    const { page_type: page, page_id: pageId } = item;
    const text = item.text ?? (kind === 'comment' ? t('queue.erased') : null);

    return (
        <View style={styles.item}>
            <AppText variant="caption" tone="soft">
                {t('queue.byline', { name: item.author_name, moment: moment(item.created_at) })}
            </AppText>
            {(item.resident_name !== null || item.hidden) && (
                <Cluster>
                    {item.resident_name !== null && <Badge label={t('queue.about', { name: item.resident_name })} />}
                    {item.hidden && (
                        <Badge label={t(kind === 'diary' ? 'staffOnly' : 'hidden')} tone="caution" icon={EyeOff} />
                    )}
                </Cluster>
            )}
            {item.title !== null && <AppText bold>{item.title}</AppText>}
            {kind === 'video' && <ModerationVideo id={id} />}
            {kind !== 'video' && item.media_key !== null && (
                <MediaPhoto
                    mediaKey={item.media_key}
                    size="full"
                    contentFit="contain"
                    label={t('kinds.photo')}
                    style={styles.photo}
                />
            )}
            {text !== null && <AppText selectable>{text}</AppText>}
            {page && (
                <View style={styles.open}>
                    <Button
                        compact
                        variant="quiet"
                        label={t(`queue.open.${page}`)}
                        onPress={() => router.push(`${PAGES[page]}/${pageId}`)}
                    />
                </View>
            )}
        </View>
    );
}

const useStyles = themedStyles(() => ({
    item: { gap: space.sm },
    photo: { width: '100%', maxWidth: 420, aspectRatio: 4 / 3, borderRadius: radius.field },
    open: { marginLeft: -space.lg, marginVertical: -space.sm },
}));
