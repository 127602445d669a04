import { memberEndpoints } from '@carehome/contract/members';
import { restoreEndpoints } from '@carehome/contract/restore';
import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/kit/Button';
import { ConfirmDialog } from '../../components/kit/Question';
import { Screen } from '../../components/kit/Screen';
import { EmptyState, ErrorState, LoadingState } from '../../components/kit/ScreenState';
import { useMe } from '../../hooks/useAccount';
import { useConnection } from '../../hooks/useConnection';
import { useItem } from '../../hooks/useItem';
import { useList, useWholeList } from '../../hooks/useList';
import { useResidentList } from '../../hooks/useResidents';
import { useWrite } from '../../hooks/useWrite';
import { accounts } from '../../services/account/AccountService';
import { ReviewOfEntries, ReviewOfMembers, ReviewOfTime } from './AdminReopenSteps';

const STEPS = ['time', 'members', 'entries'] as const;

function Review() {
    const { t } = useTranslation('admin');
    const { online } = useConnection();
    const [place, setPlace] = useState(0);
    const [asking, setAsking] = useState(false);
    const review = useItem(restoreEndpoints.review);
    const members = useWholeList(useList(memberEndpoints.list, { query: {} }, { persist: true }));
    const residents = useResidentList();
    const reopen = useWrite(restoreEndpoints.reopen, { onDone: () => accounts.refreshMembers() });

    const failed = [review, members, residents].find(({ error }) => error);
    if (failed || !review.item || [members, residents].some((list) => list.loading || list.hasMore)) {
        return (
            <Screen title={t('reopen.title')}>
                {failed ? <ErrorState error={failed.error} onRetry={failed.refresh} /> : <LoadingState />}
            </Screen>
        );
    }

    const step = STEPS[place] ?? 'entries';
    const isLast = step === 'entries';
    return (
        <Screen
            key={step}
            title={t('reopen.title')}
            subtitle={t('reopen.step', { step: place + 1, count: STEPS.length })}
            back={place === 0 || (() => setPlace(place - 1))}
        >
            {step === 'time' && <ReviewOfTime time={review.item.restored_from} />}
            {step === 'members' && <ReviewOfMembers members={members.items} residents={residents.items} />}
            {isLast && <ReviewOfEntries entries={review.item.entries} residents={residents.items} />}
            {/* Below the step's content and not in a footer, so that a second tap cannot skip a step. */}
            <Button
                label={t(`reopen.${step}.next`)}
                disabled={isLast && !online}
                onPress={() => (isLast ? setAsking(true) : setPlace(place + 1))}
            />
            {asking && (
                <ConfirmDialog
                    title={t('reopen.confirmTitle')}
                    message={t('reopen.confirmMessage')}
                    confirmLabel={t('reopen.confirm')}
                    onConfirm={() => reopen.send({})}
                    onClose={() => setAsking(false)}
                />
            )}
        </Screen>
    );
}

/** Reopening comes only after the backup's time, the members and the latest entries have each been shown. */
export function AdminReopenScreen() {
    const { t } = useTranslation('admin');
    const closed = Boolean(useMe().facility.closed_at);
    const [wasClosed] = useState(closed);
    if (closed) return <Review />;
    return (
        <Screen title={t('reopen.title')}>
            <EmptyState
                icon={DoorOpen}
                tone="good"
                title={t('reopen.open')}
                message={t(wasClosed ? 'reopen.reopenedMessage' : 'reopen.openMessage')}
                action={{ label: t('reopen.toAdmin'), onPress: () => router.dismissTo('/admin') }}
            />
        </Screen>
    );
}
