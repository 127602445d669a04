import Delete from 'lucide-react-native/icons/delete';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { Icon } from '../../components/kit/Icon';
import { Touchable } from '../../components/kit/Touchable';
import { PIN_LENGTH } from '../../services/account/PinService';
import { describeError } from '../../services/api/ErrorText';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';

const ERASE = 'Backspace';
const ROWS = [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    ['', '0', ERASE],
];

interface Props {
    prompt: string;
    /** Answers with what is wrong with the PIN, if anything. */
    onEntered(pin: string): Promise<string | void>;
}

export function PinPad({ prompt, onEntered }: Props) {
    const { t } = useTranslation('device');
    const styles = useStyles();
    const keySize = useWindowDimensions().height < 700 ? 56 : 72;
    // Fast fingers press again before the next render.
    const digits = useRef('');
    const [count, setCount] = useState(0);
    const [problem, setProblem] = useState<string | null>(null);

    function show(pin: string) {
        digits.current = pin;
        setCount(pin.length);
    }

    async function press(key: string) {
        if (digits.current.length === PIN_LENGTH) return;
        setProblem(null);
        show(key === ERASE ? digits.current.slice(0, -1) : digits.current + key);
        if (digits.current.length < PIN_LENGTH) return;
        setProblem((await onEntered(digits.current).catch(describeError)) ?? null);
        show('');
    }

    const onKeyboard = useEffectEvent(({ key }: KeyboardEvent) => (/^\d$/.test(key) || key === ERASE) && press(key));
    useEffect(() => {
        if (Platform.OS !== 'web') return;
        const listener = (event: KeyboardEvent) => onKeyboard(event);
        document.addEventListener('keydown', listener);
        return () => document.removeEventListener('keydown', listener);
    }, []);

    return (
        <View style={styles.frame}>
            <View aria-live="polite" style={styles.prompt}>
                <AppText center tone={problem ? 'alert' : 'soft'}>
                    {problem ?? prompt}
                </AppText>
            </View>
            <View
                accessible
                role="img"
                aria-label={t('pin.progress', { count, length: PIN_LENGTH })}
                style={styles.row}
            >
                {Array.from({ length: PIN_LENGTH }, (_, place) => (
                    <View key={place} style={[styles.dot, place < count && styles.filled]} />
                ))}
            </View>
            <View style={styles.pad}>
                {ROWS.map((row) => (
                    <View key={row.join()} style={styles.row}>
                        {row.map((key) =>
                            key ? (
                                <Touchable
                                    key={key}
                                    aria-label={key === ERASE ? t('pin.erase') : key}
                                    onPress={() => press(key)}
                                    style={[
                                        styles.key,
                                        key !== ERASE && styles.digit,
                                        { width: keySize, height: keySize },
                                    ]}
                                >
                                    {key === ERASE ? (
                                        <Icon icon={Delete} tone="text" size={28} />
                                    ) : (
                                        <AppText allowFontScaling={false} style={styles.numeral}>
                                            {key}
                                        </AppText>
                                    )}
                                </Touchable>
                            ) : (
                                <View key={key} style={{ width: keySize }} />
                            ),
                        )}
                    </View>
                ))}
            </View>
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    frame: { alignItems: 'center', gap: space.lg },
    prompt: { minHeight: 52, justifyContent: 'center' },
    row: { flexDirection: 'row', gap: space.gutter },
    dot: { width: 16, height: 16, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.outline },
    filled: { backgroundColor: colors.action, borderColor: colors.action },
    pad: {
        gap: space.md,
        marginTop: space.sm,
        padding: space.xl,
        borderWidth: 1,
        borderColor: colors.hairline,
        borderRadius: 40,
        backgroundColor: colors.card,
    },
    key: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
    digit: { backgroundColor: colors.raised },
    numeral: { fontSize: 30, lineHeight: 36, userSelect: 'none' },
}));
