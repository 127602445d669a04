import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDay } from '../../../services/text/TimeFormat';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Dialog } from '../dialogs/Dialog';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import type { DayCalendarProps } from './DayCalendar';
import { DayPicker } from './DayPicker';
import { useFieldStyles } from './Field';
import { FieldError } from './FieldError';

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
