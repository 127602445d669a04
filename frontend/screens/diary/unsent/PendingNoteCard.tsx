import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import ImageIcon from 'lucide-react-native/icons/image';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/kit/AppText';
import { Badge } from '../../../components/kit/Badge';
import { Banner, ErrorBanner } from '../../../components/kit/Banner';
import { Button } from '../../../components/kit/Button';
import { Card } from '../../../components/kit/Card';
import { Cluster } from '../../../components/kit/Cluster';
import { useAccount } from '../../../hooks/useAccount';
import { useAttempt } from '../../../hooks/useAttempt';
import { useMoment } from '../../../hooks/useClock';
import { useConnection } from '../../../hooks/useConnection';
import { useDelay, type PendingNote } from '../../../hooks/useOutbox';
import { mayHaveArrived } from '../../../services/api/Arrival';
import { outboxes } from '../../../services/outbox/AppOutbox';
import { wordingOf, type Draft } from '../../../services/outbox/DraftFormat';
import { onlyPhotoLeft } from '../../../services/outbox/DraftRules';
import { believedTimeOf } from '../../../services/outbox/DraftTime';
import { inBackground } from '../../../services/runtime/Background';
import { space } from '../../../styles/scales';
import { themedStyles } from '../../../styles/themedStyles';
import { DiaryBadges } from '../DiaryBadges';
import { DiscardDialog, type Discarded } from './DiscardDialog';

const STATE_LOOK = { sent: { icon: Check, tone: 'good' }, attention: { icon: CircleAlert, tone: 'alert' } } as const;
const WAITING_LOOK = { icon: Clock, tone: 'caution' } as const;
const TOO_LATE_TO_EDIT = ['edit_window_closed', 'entry_withdrawn'];
const NO_USE_RETRYING = [...TOO_LATE_TO_EDIT, 'version_conflict', 'reason_required'];

function stateOf({ draft, sent }: PendingNote, flowing: boolean) {
    if (sent) return 'sent';
    if (draft.refusal) return 'attention';
    if (draft.withdrawReason) return 'withdrawing';
    if (onlyPhotoLeft(draft)) return 'photo';
    if (flowing) return 'sending';
    return draft.target ? 'change' : 'waiting';
}

function discardedBy(draft: Draft): Discarded {
    if (draft.withdrawReason) return 'withdrawal';
    if (draft.target) return onlyPhotoLeft(draft) ? 'photo' : 'change';
    return mayHaveArrived(draft) ? 'inDoubt' : 'note';
}

function PendingNoteActions({ draft }: { draft: Draft }) {
    const { t } = useTranslation(['editor', 'common']);
    const outbox = outboxes.of(useAccount());
    // The question is about the note as it stood when asked, even if it is sent meanwhile.
    const [discarding, setDiscarding] = useState<Draft | null>(null);
    const code = draft.refusal?.code;
    const open = () => router.push({ pathname: '/write', params: { resident: draft.residentId, draft: draft.id } });
    const saveAsNew = useAttempt(() => outbox.saveAsNewEntry(draft));
    const offersNewEntry = code && TOO_LATE_TO_EDIT.includes(code) && !draft.withdrawReason;
    return (
        <Cluster>
            <ErrorBanner error={saveAsNew.error} />
            {offersNewEntry && <Button label={t('saveAsNew')} compact busy={saveAsNew.busy} onPress={saveAsNew.run} />}
            {code && !NO_USE_RETRYING.includes(code) && (
                <Button label={t('common:retry')} compact onPress={() => inBackground(outbox.retry(draft.id))} />
            )}
            {!draft.withdrawReason && (
                <Button
                    label={t(code === 'version_conflict' ? 'actions.compare' : 'actions.change')}
                    variant="secondary"
                    compact
                    onPress={open}
                />
            )}
            {(!draft.withdrawReason || code) && (
                <Button label={t('actions.discard')} variant="quiet" compact onPress={() => setDiscarding(draft)} />
            )}
            {discarding && (
                <DiscardDialog
                    what={discardedBy(discarding)}
                    onConfirm={() => outbox.discard(discarding, t('discard.withdrawReason'))}
                    onClose={() => setDiscarding(null)}
                />
            )}
        </Cluster>
    );
}

export const PendingNoteCard = memo(function PendingNoteCard({ draft, sent }: PendingNote) {
    const { t } = useTranslation('editor');
    const styles = useStyles();
    const moment = useMoment();
    const delay = useDelay(draft);
    const state = stateOf({ draft, sent }, useConnection().online && !delay);
    const { note, refusal } = draft;
    const look = state === 'sent' || state === 'attention' ? STATE_LOOK[state] : WAITING_LOOK;
    return (
        <View testID="pending-note">
            <Card style={[styles.card, refusal && styles.refused]}>
                <View style={styles.heading}>
                    <View style={styles.badges}>
                        <DiaryBadges of={wordingOf(note)} />
                    </View>
                    <AppText variant="caption" tone="soft" bold>
                        {moment(new Date(believedTimeOf(draft)).toISOString())}
                    </AppText>
                </View>
                <AppText selectable>{note.text}</AppText>
                <Cluster>
                    <Badge label={t(`state.${state}`)} {...look} />
                    {note.photo.kind === 'local' && <Badge label={t('photo.waiting')} icon={ImageIcon} />}
                </Cluster>
                {refusal && (
                    <Banner
                        tone="alert"
                        message={onlyPhotoLeft(draft) ? t('photoRefused', { cause: refusal.message }) : refusal.message}
                    />
                )}
                {delay && !sent && !refusal && (
                    <Banner
                        tone="caution"
                        message={t(state === 'photo' ? 'photoDelayed' : 'delayed', { cause: delay })}
                    />
                )}
                {!sent && <PendingNoteActions draft={draft} />}
            </Card>
        </View>
    );
});

const useStyles = themedStyles(({ colors }) => ({
    card: { gap: space.md, borderStyle: 'dashed', borderColor: colors.outline },
    refused: { borderStyle: 'solid', borderColor: colors.alert },
    badges: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
    heading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: space.sm,
    },
}));
