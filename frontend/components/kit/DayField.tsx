import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDay } from '../../services/text/TimeFormat';
import { AppText } from './AppText';
import { Button } from './Button';
import type { DayCalendarProps } from './DayCalendar';
import { Dialog } from './Dialog';
import { FieldError, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { LoadingState } from './ScreenState';
import { Touchable } from './Touchable';

// The calendar library brings lodash and its own date library, which the diary's first load can do without.
const DayCalendar = lazy(() => import('./DayCalendar'));

export function DayPicker(props: DayCalendarProps) {
    return (
        <Suspense fallback={<LoadingState />}>
            <DayCalendar {...props} />
        </Suspense>
    );
}

export function DayField({ label, error, onChange, ...picker }: DayCalendarProps & { label: string; error?: string }) {
    const { t } = useTranslation();
    const styles = useFieldStyles();
    const [open, setOpen] = useState(false);
    const shown = picker.value ? formatDay(picker.value) : t('chooseDay');

    function choose(day: string) {
        setOpen(false);
        onChange(day);
    }

    return (
        <View style={styles.field}>
            <AppText variant="label">{label}</AppText>
            <Touchable
                aria-label={`${label}: ${shown}`}
                onPress={() => setOpen(true)}
                style={[styles.box, styles.picker, Boolean(error) && styles.refused]}
            >
                <AppText>{shown}</AppText>
                <Icon icon={CalendarDays} tone="action" />
            </Touchable>
            {error && <FieldError message={error} />}
            {open && (
                <Dialog title={label} onClose={() => setOpen(false)}>
                    <DayPicker {...picker} onChange={choose} />
                    <Button label={t('cancel')} variant="quiet" onPress={() => setOpen(false)} />
                </Dialog>
            )}
        </View>
    );
}
