import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, View } from 'react-native';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { AppText } from './AppText';
import { Cluster } from './Cluster';
import { FieldError } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
    label: string;
    icon?: LucideIcon;
    selected?: boolean;
    onPress: () => void;
    role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({ label, icon, selected = false, onPress, role = 'button' }: ChipProps) {
    const styles = useStyles();
    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={role === 'button' ? undefined : selected}
            onPress={onPress}
            style={[styles.chip, selected && styles.selected]}
        >
            {icon && <Icon icon={icon} tone={selected ? 'onAction' : 'action'} />}
            <AppText variant="label" tone={selected ? 'onAction' : 'text'}>
                {label}
            </AppText>
        </Touchable>
    );
}

interface ChoiceChipsProps<Value> {
    label: string;
    options: readonly { value: Value; label: string; icon?: LucideIcon }[];
    value: Value | null | undefined;
    onChange: (value: Value) => void;
    error?: string;
    hideLabel?: boolean;
    /** One line that scrolls sideways, out to the screen's edges. */
    scroll?: boolean;
}

export function ChoiceChips<Value>(props: ChoiceChipsProps<Value>) {
    const { label, options, value, onChange, error, hideLabel, scroll } = props;
    const styles = useStyles();
    const chips = options.map((option) => (
        <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
        />
    ));
    return (
        <View style={styles.group}>
            {!hideLabel && <AppText variant="label">{label}</AppText>}
            <View role="radiogroup" aria-label={label}>
                {scroll ? (
                    <ScrollView
                        horizontal
                        showsHorizontalScrollIndicator={false}
                        keyboardShouldPersistTaps="handled"
                        style={styles.bleed}
                        contentContainerStyle={styles.line}
                    >
                        {chips}
                    </ScrollView>
                ) : (
                    <Cluster>{chips}</Cluster>
                )}
            </View>
            {error && <FieldError message={error} />}
        </View>
    );
}

const useStyles = themedStyles(({ colors, target }) => ({
    chip: {
        minHeight: target,
        minWidth: target,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.xs,
        borderRadius: radius.pill,
        backgroundColor: colors.raised,
    },
    selected: { backgroundColor: colors.action },
    group: { gap: space.sm },
    bleed: { marginHorizontal: -space.gutter },
    line: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: 2 },
}));
