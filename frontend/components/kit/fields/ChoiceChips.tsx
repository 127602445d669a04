import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../../styles/scales';
import { AppText } from '../AppText';
import { Cluster } from '../Cluster';
import { Chip } from './Chip';
import { FieldError } from './FieldError';

interface Props<Value> {
    label: string;
    options: readonly { value: Value; label: string; icon?: LucideIcon }[];
    value: Value | null | undefined;
    onChange: (value: Value) => void;
    error?: string;
    hideLabel?: boolean;
    /** One line that scrolls sideways, out to the screen's edges. */
    scroll?: boolean;
}

export function ChoiceChips<Value>({ label, options, value, onChange, error, hideLabel, scroll }: Props<Value>) {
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

const styles = StyleSheet.create({
    group: { gap: space.sm },
    bleed: { marginHorizontal: -space.gutter },
    line: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: 2 },
});
