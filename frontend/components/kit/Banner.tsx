import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { describeError, isWorthRetrying } from '../../services/api/ErrorText';
import { inkOf, toneColors, type Tone } from '../../styles/palette';
import { radius, space } from '../../styles/scales';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const icons = { neutral: Info, action: Info, good: CircleCheck, caution: TriangleAlert, alert: CircleAlert };

interface BannerProps {
    tone?: Tone;
    icon?: LucideIcon;
    title?: string;
    message: string;
    action?: { label: string; onPress: () => void };
    /** A strip from edge to edge, instead of a card. */
    flush?: boolean;
}

export function Banner({ tone = 'action', icon = icons[tone], title, message, action, flush }: BannerProps) {
    const { colors, crowded } = useTheme();
    const ink = inkOf(tone);
    const urgent = tone === 'alert';
    useEffect(() => {
        if (urgent) AccessibilityInfo.announceForAccessibility(message);
    }, [urgent, message]);
    return (
        <View
            role={urgent ? 'alert' : 'status'}
            style={[
                styles.banner,
                flush ? styles.strip : styles.card,
                { backgroundColor: toneColors(colors, tone).wash, borderColor: colors.hairline },
            ]}
        >
            <View style={styles.notice}>
                {!crowded && <Icon icon={icon} tone={ink} />}
                <View style={styles.texts}>
                    {title && (
                        <AppText variant="label" tone={ink}>
                            {title}
                        </AppText>
                    )}
                    <AppText variant={flush ? 'caption' : 'label'} tone={ink} style={styles.message}>
                        {message}
                    </AppText>
                </View>
            </View>
            {action && <Button {...action} variant="secondary" compact />}
        </View>
    );
}

export function ErrorBanner({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
    const { t } = useTranslation();
    if (!error) return null;
    const action = onRetry && isWorthRetrying(error) ? { label: t('retry'), onPress: onRetry } : undefined;
    return <Banner tone="alert" message={describeError(error)} action={action} />;
}

const styles = StyleSheet.create({
    banner: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: space.sm },
    card: { padding: space.md, borderWidth: 1, borderRadius: radius.card },
    strip: { paddingHorizontal: space.gutter, paddingVertical: space.sm, borderBottomWidth: 1 },
    notice: { flexGrow: 1, flexShrink: 1, flexBasis: 240, flexDirection: 'row', gap: space.md },
    texts: { flex: 1 },
    message: { fontWeight: '400' },
});
