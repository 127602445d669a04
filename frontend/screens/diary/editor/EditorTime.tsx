import { firstReceipt } from '@carehome/contract/diaryRules';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentDialog } from '../../../components/kit/MomentDialog';
import { Row } from '../../../components/kit/Row';
import { useAccount, useMe } from '../../../hooks/useAccount';
import { useMoment } from '../../../hooks/useClock';
import { addDays, dayKey, wallTimeToInstant } from '../../../services/text/TimeFormat';
import type { Editor } from './useEditor';

const MINUTE = 60_000;
const QUICK_MINUTES = [15, 30, 60, 120] as const;
const DAYS_BACK = 60;

/** `savedAt` is for a note that is already queued. Nothing in it can have happened later. */
export function EditorTime({ editor: { form, standing }, savedAt }: { editor: Editor; savedAt?: number }) {
    const { t } = useTranslation('editor');
    const account = useAccount();
    const zone = useMe().facility.time_zone;
    const moment = useMoment();
    const [openedAt, setOpenedAt] = useState<number | null>(null);
    const { corrects, entry } = standing;
    const { happenedAt, occurredAt } = form.values;
    const time = corrects
        ? (occurredAt ?? (entry ? Date.parse(entry.occurred_at) : corrects.note.occurredAt))
        : (happenedAt ?? savedAt);

    // A correction that comes too late is saved as a new entry, which takes its time from `happenedAt`.
    const choose = (chosen: number | null) =>
        void form.setValues((values) => ({ ...values, happenedAt: chosen, occurredAt: corrects ? chosen : null }));

    function dialog(now: number) {
        const latest = corrects ? (entry ? firstReceipt(entry) : now) : (savedAt ?? now);
        const shortcuts = [
            ...(corrects ? [] : [{ label: t(savedAt ? 'when.atSave' : 'when.now'), value: null }]),
            ...QUICK_MINUTES.map((minutes) => ({ label: t(`when.ago.m${minutes}`), value: now - minutes * MINUTE })),
        ];
        return (
            <MomentDialog
                title={t('when.label')}
                zone={zone}
                value={time ?? latest}
                earliest={wallTimeToInstant(addDays(dayKey(latest, zone), -DAYS_BACK), '00:00', zone).getTime()}
                latest={latest}
                outOfRange={corrects ? t('when.afterReceipt', { when: moment(latest) }) : t('when.future')}
                shortcuts={shortcuts}
                onChoose={choose}
                onClose={() => setOpenedAt(null)}
            />
        );
    }

    return (
        <>
            <Row
                label={t('when.label')}
                icon={Clock}
                detail={time ? moment(time) : corrects ? undefined : t('when.now')}
                onPress={() => setOpenedAt(account.serverNow())}
            />
            {openedAt !== null && dialog(openedAt)}
        </>
    );
}
