import { deletionEndpoints, type DeletionPreview, type DeletionRequest } from '@carehome/contract/deletion';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { Banner, ErrorBanner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Dialog } from '../../components/kit/Dialog';
import { Icon } from '../../components/kit/Icon';
import { ConfirmDialog } from '../../components/kit/Question';
import { LoadingState } from '../../components/kit/ScreenState';
import { useAccount } from '../../hooks/useAccount';
import { useDeletionDecision } from '../../hooks/useDeletion';
import { useItem } from '../../hooks/useItem';
import { space } from '../../styles/scales';

type Counted = Exclude<keyof DeletionPreview, 'last_admin'>;

function Points(props: { title: string; icon: LucideIcon; tone: 'alert' | 'good'; points: string[] }) {
    return (
        <View style={styles.points}>
            <AppText variant="label">{props.title}</AppText>
            {props.points.map((point) => (
                <View key={point} style={styles.point}>
                    <Icon icon={props.icon} tone={props.tone} />
                    <AppText style={styles.text}>{point}</AppText>
                </View>
            ))}
        </View>
    );
}

/** Offers the erasure only once the admin can see what it takes. */
export function DeletionEraseDialog({ request, onClose }: { request: DeletionRequest; onClose: () => void }) {
    const { t } = useTranslation(['deletion', 'common']);
    const params = { id: request.id };
    const { item: preview, loading, error, refresh } = useItem(deletionEndpoints.preview, { params });
    const decision = useDeletionDecision();
    const account = useAccount();
    // Counts from an earlier look must not be shown again.
    useEffect(() => () => account.queries.removeQueries({ queryKey: [deletionEndpoints.preview.path] }), [account]);
    const title = t('erase.title', { name: request.member_name });

    if (!preview || preview.last_admin) {
        return (
            <Dialog title={title} onClose={onClose}>
                {loading && <LoadingState />}
                {preview && <Banner tone="caution" message={t('erase.lastAdmin')} />}
                <ErrorBanner error={error} onRetry={refresh} />
                <Button label={t('common:close')} variant="quiet" onPress={onClose} />
            </Dialog>
        );
    }

    const counts = (...kinds: Counted[]) =>
        kinds.filter((kind) => preview[kind] > 0).map((kind) => t(`erase.${kind}`, { count: preview[kind] }));
    const going = [t('erase.account'), ...counts('photos', 'videos', 'comments', 'posts', 'calls')];
    const staying = [t('erase.record'), ...counts('diary_entries', 'diary_comments', 'tablets')];
    return (
        <ConfirmDialog
            title={title}
            message={t('erase.message')}
            confirmLabel={t('erase.confirm')}
            danger
            onConfirm={() => decision.send({ params, body: { state: 'done' } })}
            onClose={onClose}
        >
            <Points title={t('erase.goes')} icon={X} tone="alert" points={going} />
            <Points title={t('erase.stays')} icon={Check} tone="good" points={staying} />
        </ConfirmDialog>
    );
}

const styles = StyleSheet.create({
    points: { gap: space.sm },
    point: { flexDirection: 'row', gap: space.sm },
    text: { flex: 1 },
});
