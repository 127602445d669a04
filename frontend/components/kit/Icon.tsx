import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import type { Ink } from '../../styles/palette';

/** Always decoration: the text or label beside it carries the meaning. */
export function Icon({ icon: Glyph, tone = 'soft', size }: { icon: LucideIcon; tone?: Ink; size?: number }) {
    const { colors, residentMode } = useTheme();
    return (
        <View aria-hidden>
            <Glyph color={colors[tone]} size={size ?? (residentMode ? 30 : 22)} />
        </View>
    );
}
