import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { inkOf, toneColors, type Tone } from '../../styles/palette';
import { radius, space } from '../../styles/scales';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Badge({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: LucideIcon }) {
    const { colors, type } = useTheme();
    return (
        <View style={[styles.badge, { backgroundColor: toneColors(colors, tone).wash }]}>
            {icon && <Icon icon={icon} tone={inkOf(tone)} size={type.label.fontSize} />}
            <AppText variant="caption" tone={inkOf(tone)} bold>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: 10,
        paddingVertical: 3,
        borderRadius: radius.card,
    },
});
