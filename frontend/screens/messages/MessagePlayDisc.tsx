import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';

/** `inverted` is for a ground in the action colour. */
export function MessagePlayDisc({ size, inverted }: { size: number; inverted?: boolean }) {
    const { action, onAction } = useTheme().colors;
    const [disc, ink] = inverted ? [onAction, action] : [action, onAction];
    const round = { width: size, height: size, borderRadius: size / 2, backgroundColor: disc };
    return (
        <View aria-hidden style={[round, { alignItems: 'center', justifyContent: 'center' }]}>
            <Play color={ink} fill={ink} size={size * 0.42} />
        </View>
    );
}
