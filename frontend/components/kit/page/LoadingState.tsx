import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../../contexts/ThemeContext';
import { space } from '../../../styles/scales';

export function LoadingState() {
    const { t } = useTranslation();
    const { colors } = useTheme();
    return (
        <ActivityIndicator
            aria-label={t('loading')}
            size="large"
            color={colors.action}
            style={{ flexGrow: 1, padding: space.xl }}
        />
    );
}
