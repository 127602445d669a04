import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { isDenied } from '../../services/api/ApiError';
import { describeError, isWorthRetrying } from '../../services/api/ErrorText';
import type { Tone } from '../../styles/palette';
import { space } from '../../styles/scales';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './Icon';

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

interface EmptyStateProps {
    icon: LucideIcon;
    tone?: Tone;
    title: string;
    message?: string;
    action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
    return (
        <View style={styles.state}>
            <IconTile icon={icon} tone={tone} size={72} />
            <AppText variant="heading" center>
                {title}
            </AppText>
            {message && (
                <AppText tone="soft" center>
                    {message}
                </AppText>
            )}
            {action && (
                <View style={styles.action}>
                    <Button {...action} variant="secondary" />
                </View>
            )}
        </View>
    );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
    const { t } = useTranslation(['errors', 'common']);
    if (isDenied(error)) return <EmptyState icon={EyeOff} title={t('notAvailable')} message={describeError(error)} />;
    return (
        <EmptyState
            icon={CircleAlert}
            tone="alert"
            title={t('loadFailed')}
            message={describeError(error)}
            action={isWorthRetrying(error) ? { label: t('common:retry'), onPress: onRetry } : undefined}
        />
    );
}

export function NoMatches() {
    const { t } = useTranslation('residents');
    return <EmptyState icon={SearchX} title={t('noMatch.title')} message={t('noMatch.message')} />;
}

const styles = StyleSheet.create({
    state: {
        flexGrow: 1,
        width: '100%',
        maxWidth: 420,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.md,
        paddingHorizontal: space.md,
        paddingVertical: space.xxl,
    },
    action: { maxWidth: '100%', marginTop: space.sm },
});
