import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useForm } from '../../hooks/useForm';
import { dayKey, parseClock, wallClock, wallTimeToInstant } from '../../services/text/TimeFormat';
import { Chip } from './Chip';
import { Cluster } from './Cluster';
import { DayField } from './DayField';
import { Dialog, DialogButtons } from './Dialog';
import { TimeField } from './TimeField';

interface Props {
    title: string;
    zone: string;
    value: number;
    earliest: number;
    latest: number;
    /** What to say of a time beyond those two. */
    outOfRange: string;
    /** Those out of range are left out. */
    shortcuts: { label: string; value: number | null }[];
    onChoose(value: number | null): void;
    onClose(): void;
}

/** Asks for a day and a time on the clock of `zone`. */
export function MomentDialog({
    title,
    zone,
    value,
    earliest,
    latest,
    outOfRange,
    shortcuts,
    onChoose,
    onClose,
}: Props) {
    const { t } = useTranslation();
    const fits = (time: number | null) => time === null || (time >= earliest && time <= latest);

    function choose(time: number | null) {
        onChoose(time);
        onClose();
    }

    const form = useForm({
        initialValues: { day: dayKey(value, zone), clock: wallClock(value, zone) },
        schema: z.object({ day: z.string(), clock: z.string() }).transform(({ day, clock }, context) => {
            const parsed = parseClock(clock);
            const time = parsed ? wallTimeToInstant(day, parsed, zone).getTime() : null;
            if (time !== null && fits(time)) return time;
            context.addIssue({
                code: 'custom',
                path: ['clock'],
                message: parsed ? outOfRange : t('moment.unreadable'),
            });
            return z.NEVER;
        }),
        onSubmit: choose,
    });

    return (
        <Dialog title={title} onClose={onClose}>
            <Cluster>
                {shortcuts
                    .filter((shortcut) => fits(shortcut.value))
                    .map((shortcut) => (
                        <Chip key={shortcut.label} label={shortcut.label} onPress={() => choose(shortcut.value)} />
                    ))}
            </Cluster>
            <DayField
                label={t('moment.day')}
                value={form.values.day}
                min={dayKey(earliest, zone)}
                max={dayKey(latest, zone)}
                onChange={(day) => form.set('day', day)}
            />
            <TimeField label={t('moment.time')} {...form.field('clock')} onSubmitEditing={form.submit} />
            <DialogButtons busy={false} confirmLabel={t('moment.set')} onConfirm={form.submit} onCancel={onClose} />
        </Dialog>
    );
}
