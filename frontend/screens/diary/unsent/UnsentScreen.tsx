import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/kit/AppText';
import { Badge } from '../../../components/kit/Badge';
import { Banner } from '../../../components/kit/Banner';
import { Button } from '../../../components/kit/Button';
import { Card } from '../../../components/kit/Card';
import { Cluster } from '../../../components/kit/Cluster';
import { Screen } from '../../../components/kit/Screen';
import { EmptyState, LoadingState } from '../../../components/kit/ScreenState';
import { useOutbox } from '../../../hooks/useOutbox';
import { useResidents } from '../../../hooks/useResidents';
import type { Typed } from '../../../services/outbox/DraftFormat';
import { space } from '../../../styles/scales';
import { addressOf } from '../editor/EditorOpening';
import { DiscardDialog } from './DiscardDialog';
import { PendingNoteCard } from './PendingNoteCard';

function HalfTypedCard({ typed }: { typed: Typed }) {
    const { t } = useTranslation('editor');
    const { outbox } = useOutbox();
    const [discarding, setDiscarding] = useState(false);
    const open = () => router.push({ pathname: '/write', params: addressOf(typed) });
    return (
        <Card style={{ gap: space.md }}>
            <Cluster>
                <Badge label={t('state.typed')} icon={Pencil} />
            </Cluster>
            <AppText selectable>{typed.note.text}</AppText>
            <Cluster>
                <Button label={t('actions.continue')} variant="secondary" compact onPress={open} />
                <Button label={t('actions.discard')} variant="quiet" compact onPress={() => setDiscarding(true)} />
            </Cluster>
            {discarding && (
                <DiscardDialog
                    what="typed"
                    onConfirm={() => outbox.forgetTyped(typed.slot)}
                    onClose={() => setDiscarding(false)}
                />
            )}
        </Card>
    );
}

function UnreadableNotice({ storageKey }: { storageKey: string }) {
    const { t } = useTranslation(['editor', 'common']);
    const { outbox } = useOutbox();
    const [removing, setRemoving] = useState(false);
    const action = { label: t('common:remove'), onPress: () => setRemoving(true) };
    return (
        <>
            <Banner tone="alert" message={t('unsent.unreadable')} action={action} />
            {removing && (
                <DiscardDialog
                    what="unreadable"
                    onConfirm={() => outbox.removeUnreadable(storageKey)}
                    onClose={() => setRemoving(false)}
                />
            )}
        </>
    );
}

/** Open to every role, since a carer whose role has changed must still be able to read and clear her notes. */
export function UnsentScreen() {
    const { t } = useTranslation('editor');
    const { outbox, loaded, drafts, typed, unreadable } = useOutbox();
    const { residents } = useResidents();
    const refusedFirst = [...drafts.filter(({ refusal }) => refusal), ...drafts.filter(({ refusal }) => !refusal)];
    const residentIds = new Set(
        [...refusedFirst, ...typed.map(({ basis }) => basis)].map(({ residentId }) => residentId),
    );
    const waiting = drafts.some(({ refusal }) => !refusal);
    const sendNow = (
        <Button label={t('unsent.sendNow')} icon={Send} variant="secondary" onPress={() => outbox.wake()} />
    );

    return (
        <Screen title={t('unsent.title')} footer={waiting ? sendNow : undefined}>
            {!loaded && <LoadingState />}
            {loaded && residentIds.size + unreadable.length === 0 && (
                <EmptyState icon={CircleCheck} title={t('unsent.empty')} message={t('unsent.emptyHint')} />
            )}
            {waiting && (
                <AppText variant="caption" tone="soft">
                    {t('unsent.about')}
                </AppText>
            )}
            {unreadable.map((key) => (
                <UnreadableNotice key={key} storageKey={key} />
            ))}
            {[...residentIds].map((id) => (
                <Fragment key={id}>
                    <AppText variant="heading">
                        {residents.find((resident) => resident.id === id)?.name ?? t('unknownResident')}
                    </AppText>
                    {refusedFirst
                        .filter(({ residentId }) => residentId === id)
                        .map((draft) => (
                            <PendingNoteCard key={draft.id} draft={draft} />
                        ))}
                    {typed
                        .filter(({ basis }) => basis.residentId === id)
                        .map((kept) => (
                            <HalfTypedCard key={kept.slot} typed={kept} />
                        ))}
                </Fragment>
            ))}
        </Screen>
    );
}
