import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { inkOf, toneColors, type Tone } from '../../styles/palette';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'action', size = 40 }: { icon: LucideIcon; tone?: Tone; size?: number }) {
    const { wash } = toneColors(useTheme().colors, tone);
    const tile = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: wash };
    return (
        <View style={[tile, { alignItems: 'center', justifyContent: 'center' }]}>
            <Icon icon={icon} tone={inkOf(tone)} size={size * 0.55} />
        </View>
    );
}
