import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { inkOf, toneColors, type Ink, type Tone } from '../../styles/palette';

/** Always decoration: the text or label beside it carries the meaning. */
export function Icon({ icon: Glyph, tone = 'soft', size }: { icon: LucideIcon; tone?: Ink; size?: number }) {
    const { colors, residentMode } = useTheme();
    return (
        <View aria-hidden>
            <Glyph color={colors[tone]} size={size ?? (residentMode ? 30 : 22)} />
        </View>
    );
}

export function IconTile({ icon, tone = 'action', size = 40 }: { icon: LucideIcon; tone?: Tone; size?: number }) {
    const { wash } = toneColors(useTheme().colors, tone);
    const tile = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: wash };
    return (
        <View style={[tile, { alignItems: 'center', justifyContent: 'center' }]}>
            <Icon icon={icon} tone={inkOf(tone)} size={size * 0.55} />
        </View>
    );
}
