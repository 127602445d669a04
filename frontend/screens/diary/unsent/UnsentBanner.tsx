import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/kit/AppText';
import { Icon } from '../../../components/kit/Icon';
import { Touchable } from '../../../components/kit/Touchable';
import { useTheme } from '../../../contexts/ThemeContext';
import { useConnection } from '../../../hooks/useConnection';
import { useUnsentCount } from '../../../hooks/useOutbox';
import { toneColors } from '../../../styles/palette';
import { space } from '../../../styles/scales';
import { themedStyles } from '../../../styles/themedStyles';

const USUAL_SEND_MS = 1500;

/** Online, a note is usually gone in a blink, and a strip that came and went would only shake the screen. */
function useOverdue(waiting: boolean): boolean {
    const [overdue, setOverdue] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setOverdue(waiting), waiting ? USUAL_SEND_MS : 0);
        return () => clearTimeout(timer);
    }, [waiting]);
    return waiting && overdue;
}

export function UnsentBanner() {
    const { t } = useTranslation('editor');
    const { colors } = useTheme();
    const styles = useStyles();
    const { online } = useConnection();
    const { unsent, attention, halfTyped } = useUnsentCount();
    const overdue = useOverdue(unsent > 0);
    const parts = [
        unsent > 0 && (overdue || !online || attention > 0) && t('unsent.count', { count: unsent }),
        attention > 0 && t('unsent.attention', { count: attention }),
        halfTyped > 0 && t('unsent.halfTyped', { count: halfTyped }),
    ].filter(Boolean);
    if (parts.length === 0) return null;

    const tone = attention > 0 ? 'alert' : 'action';
    return (
        <Touchable
            onPress={() => router.push('/unsent')}
            style={[styles.strip, { backgroundColor: toneColors(colors, tone).wash }]}
        >
            <Icon icon={attention > 0 ? CircleAlert : Clock} tone={tone} />
            <AppText variant="caption" tone={tone} bold style={styles.text}>
                {parts.join(' · ')}
            </AppText>
            <Icon icon={ChevronRight} tone={tone} />
        </Touchable>
    );
}

const useStyles = themedStyles(({ target }) => ({
    strip: {
        minHeight: target,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.gutter,
        paddingVertical: space.xs,
    },
    text: { flex: 1 },
}));
