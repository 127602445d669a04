import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';

/** Its label starts its button's name, and the sender's name ends it. `inverted` is for a ground in the action colour. */
export function MessagePlayDisc({ size, inverted }: { size: number; inverted?: boolean }) {
    const { t } = useTranslation('messages');
    const { action, onAction } = useTheme().colors;
    const [disc, ink] = inverted ? [onAction, action] : [action, onAction];
    const round = { width: size, height: size, borderRadius: size / 2, backgroundColor: disc };
    return (
        <View role="img" aria-label={t('playFrom')} style={[round, { alignItems: 'center', justifyContent: 'center' }]}>
            <Play color={ink} fill={ink} size={size * 0.42} />
        </View>
    );
}
