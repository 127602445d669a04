import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUploadProgress, useUploadQueue } from '../../hooks/useUploads';
import { mayHaveArrived } from '../../services/api/Arrival';
import { inBackground } from '../../services/runtime/Background';
import type { StoredUpload } from '../../services/uploads/UploadFormat';
import { discardQuestion } from '../../services/uploads/UploadTexts';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { AppText } from '../kit/AppText';
import { Badge } from '../kit/Badge';
import { Button } from '../kit/Button';
import { Cluster } from '../kit/Cluster';
import { ConfirmDialog } from '../kit/Question';

function Progress({ share }: { share: number }) {
    const { t } = useTranslation('gallery');
    const styles = useStyles();
    const percent = Math.floor(share * 100);
    return (
        <>
            <AppText variant="label" tone="soft">
                {percent < 100 ? t('upload.sending', { percent }) : t('upload.checking')}
            </AppText>
            <View role="progressbar" aria-label={t('upload.progress')} aria-valuenow={percent} style={styles.track}>
                <View style={[styles.done, { width: `${percent}%` }]} />
            </View>
        </>
    );
}

/** How far an upload has come, or why it failed, with what the member can do about it. */
export function UploadStatus({ upload }: { upload: StoredUpload }) {
    const { t } = useTranslation(['gallery', 'common']);
    const styles = useStyles();
    const queue = useUploadQueue();
    const share = useUploadProgress(upload.id);
    const [discarding, setDiscarding] = useState(false);
    const failed = share === undefined;
    return (
        <View style={styles.status}>
            {failed ? (
                <View role="alert" style={styles.status}>
                    <Cluster>
                        <Badge tone="alert" icon={CircleAlert} label={t('upload.failed')} />
                    </Cluster>
                    <AppText variant="caption">{upload.failure?.message ?? t('upload.interrupted')}</AppText>
                </View>
            ) : (
                <Progress share={share} />
            )}
            <Cluster>
                {failed && !upload.failure?.final && (
                    <Button
                        label={t('common:retry')}
                        icon={RotateCw}
                        compact
                        onPress={() => inBackground(queue.send(upload))}
                    />
                )}
                <Button label={t('upload.discard')} variant="secondary" compact onPress={() => setDiscarding(true)} />
            </Cluster>
            {discarding && (
                <ConfirmDialog
                    {...discardQuestion(upload.purpose, mayHaveArrived(upload))}
                    danger
                    onConfirm={() => queue.discard(upload.id)}
                    onClose={() => setDiscarding(false)}
                />
            )}
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    status: { gap: space.sm },
    track: { height: 8, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.raised },
    done: { height: '100%', backgroundColor: colors.action },
}));
