import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Chip } from '../../../components/kit/Chip';
import { Cluster } from '../../../components/kit/Cluster';
import { DayField } from '../../../components/kit/DayField';
import { Dialog, DialogButtons } from '../../../components/kit/Dialog';
import { Row } from '../../../components/kit/Row';
import { TimeField } from '../../../components/kit/TimeField';
import { useAccount, useMe } from '../../../hooks/useAccount';
import { useMoment } from '../../../hooks/useClock';
import { useForm } from '../../../hooks/useForm';
import { addDays, dayKey, parseClock, wallClock, wallTimeToInstant } from '../../../services/text/TimeFormat';

const MINUTE = 60_000;
const QUICK_MINUTES = [15, 30, 60, 120] as const;
const DAYS_BACK = 60;

interface Props {
    value: number | null;
    /** For a note that is already queued. Nothing in it can have happened later. */
    savedAt?: number;
    onChange(value: number | null): void;
}

function EditorTimeDialog({ value, savedAt, onChange, onClose }: Props & { onClose(): void }) {
    const { t } = useTranslation('editor');
    const zone = useMe().facility.time_zone;
    const now = useAccount().serverNow();
    const latest = savedAt ?? now;
    const lastDay = dayKey(latest, zone);

    function choose(time: number | null) {
        onChange(time);
        onClose();
    }

    const form = useForm({
        initialValues: { day: dayKey(value ?? latest, zone), clock: wallClock(value ?? latest, zone) },
        schema: z.object({ day: z.string(), clock: z.string() }).transform(({ day, clock }, context) => {
            const parsed = parseClock(clock);
            const time = parsed ? wallTimeToInstant(day, parsed, zone).getTime() : null;
            if (time !== null && time <= latest) return time;
            context.addIssue({
                code: 'custom',
                path: ['clock'],
                message: t(parsed ? 'when.future' : 'when.unreadable'),
            });
            return z.NEVER;
        }),
        onSubmit: choose,
    });

    return (
        <Dialog title={t('when.label')} onClose={onClose}>
            <Cluster>
                <Chip label={t(savedAt ? 'when.atSave' : 'when.now')} onPress={() => choose(null)} />
                {QUICK_MINUTES.filter((minutes) => now - minutes * MINUTE <= latest).map((minutes) => (
                    <Chip
                        key={minutes}
                        label={t(`when.ago.m${minutes}`)}
                        onPress={() => choose(now - minutes * MINUTE)}
                    />
                ))}
            </Cluster>
            <DayField
                label={t('when.day')}
                value={form.values.day}
                min={addDays(lastDay, -DAYS_BACK)}
                max={lastDay}
                onChange={(day) => form.set('day', day)}
            />
            <TimeField label={t('when.time')} {...form.field('clock')} onSubmitEditing={form.submit} />
            <DialogButtons busy={false} confirmLabel={t('when.set')} onConfirm={form.submit} onCancel={onClose} />
        </Dialog>
    );
}

export function EditorTime(props: Props) {
    const { t } = useTranslation('editor');
    const moment = useMoment();
    const [choosing, setChoosing] = useState(false);
    const time = props.value ?? props.savedAt;
    return (
        <>
            <Row
                label={t('when.label')}
                icon={Clock}
                detail={time === undefined ? t('when.now') : moment(new Date(time).toISOString())}
                onPress={() => setChoosing(true)}
            />
            {choosing && <EditorTimeDialog {...props} onClose={() => setChoosing(false)} />}
        </>
    );
}
