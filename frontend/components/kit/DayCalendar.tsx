import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import Calendar from 'react-native-calendars/src/calendar';
import { addDays, formatDay } from '../../services/text/TimeFormat';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Touchable } from './Touchable';

/** Days are YYYY-MM-DD. */
export interface DayCalendarProps {
    value?: string;
    onChange: (day: string) => void;
    min?: string;
    max?: string;
}

const A_MONDAY = '2024-01-01';
const WEEK = Array.from({ length: 7 }, (_, index) => addDays(A_MONDAY, index));

interface HeaderProps {
    month: { toString(format: string): string };
    addMonth: (months: number) => void;
}

// The library's own header and days have small targets, ignore the text size and fail keyboards on the web.
function MonthHeader({ month, addMonth }: HeaderProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <>
            <View style={styles.line}>
                <IconButton label={t('previousMonth')} icon={ChevronLeft} onPress={() => addMonth(-1)} />
                <AppText aria-live="polite" bold center style={styles.share}>
                    {formatDay(month.toString('yyyy-MM-dd'), 'month')}
                </AppText>
                <IconButton label={t('nextMonth')} icon={ChevronRight} onPress={() => addMonth(1)} />
            </View>
            <View aria-hidden style={styles.line}>
                {WEEK.map((day) => (
                    <AppText key={day} variant="caption" tone="soft" center style={styles.share}>
                        {formatDay(day, 'weekday')}
                    </AppText>
                ))}
            </View>
        </>
    );
}

interface DayProps {
    date?: DateData;
    marking?: { selected?: boolean };
    state?: string;
    onPress?: (date?: DateData) => void;
}

function Day({ date, marking, state, onPress }: DayProps) {
    const styles = useStyles();
    if (!date) return null;
    const selected = marking?.selected;
    return (
        <Touchable
            aria-label={formatDay(date.dateString, 'headingWithYear')}
            aria-current={selected}
            accessibilityState={{ selected }}
            disabled={state === 'disabled'}
            onPress={() => onPress?.(date)}
            style={[styles.day, state === 'today' && styles.today, selected && styles.selected]}
        >
            <AppText
                variant="label"
                tone={selected ? 'onAction' : 'text'}
                maxFontSizeMultiplier={1.3}
                style={styles.number}
            >
                {date.day}
            </AppText>
        </Touchable>
    );
}

export default function DayCalendar({ value, onChange, min, max }: DayCalendarProps) {
    const styles = useStyles();
    return (
        <Calendar
            initialDate={value ?? max}
            minDate={min}
            maxDate={max}
            firstDay={1}
            hideExtraDays
            markedDates={value ? { [value]: { selected: true } } : undefined}
            onDayPress={(day) => onChange(day.dateString)}
            customHeader={MonthHeader}
            dayComponent={Day}
            theme={{ calendarBackground: 'transparent', weekVerticalMargin: 0 }}
            style={styles.calendar}
        />
    );
}

const useStyles = themedStyles(({ colors, target, crowded }) => ({
    calendar: { marginHorizontal: -space.lg, paddingLeft: 0, paddingRight: 0 },
    line: { flexDirection: 'row', alignItems: 'center', paddingBottom: space.xs },
    share: { flex: 1 },
    day: {
        width: '100%',
        minHeight: target,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
    },
    // Seven columns share the width, however large the text.
    number: crowded ? { fontSize: 20 } : {},
    today: { backgroundColor: colors.actionWash },
    selected: { backgroundColor: colors.action },
}));
