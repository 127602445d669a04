import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/kit/AppText';
import { ActionMenu } from '../../components/kit/Dialog';
import { Icon } from '../../components/kit/Icon';
import { Touchable } from '../../components/kit/Touchable';
import { splitTabs, TAB_EMS, tabWidth, type Tab } from '../../constants/tabs';
import { useTheme } from '../../contexts/ThemeContext';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';

/** Beyond this, a small phone would have room for one tab and More. */
const MAX_LABEL_SIZE = 20;

function useLabelSize() {
    const { fontScale } = useWindowDimensions();
    return Math.min(useTheme().type.caption.fontSize * Math.max(1, fontScale), MAX_LABEL_SIZE);
}

function TabButton({
    label,
    icon,
    selected,
    rail,
    onPress,
}: {
    label: string;
    icon: LucideIcon;
    selected: boolean;
    rail: boolean;
    onPress: () => void;
}) {
    const styles = useStyles();
    const fontSize = useLabelSize();
    const tone = selected ? 'action' : 'soft';
    return (
        <Touchable
            role="tab"
            aria-label={label}
            aria-selected={selected}
            onPress={onPress}
            style={[
                styles.tab,
                rail ? { height: fontSize * TAB_EMS } : { flex: 1, minWidth: tabWidth(label, fontSize) },
            ]}
        >
            <View style={[styles.mark, selected && styles.selected]}>
                <Icon icon={icon} tone={tone} />
            </View>
            <AppText
                tone={tone}
                bold={selected}
                allowFontScaling={false}
                style={{ fontSize, lineHeight: fontSize + 5 }}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

interface Props {
    tabs: Tab[];
    current: string | undefined;
    rail: boolean;
    onChoose: (name: string) => void;
}

export function ShellTabBar({ tabs, current, rail, onChoose }: Props) {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { width, height } = useWindowDimensions();
    const length = rail ? height - insets.top - insets.bottom : width - insets.left - insets.right;
    const labelSize = useLabelSize();
    const [menuOpen, setMenuOpen] = useState(false);

    const choices = tabs.map(({ name, icon }) => ({
        label: t(`tabs.${name}`),
        icon,
        selected: name === current,
        onPress: () => onChoose(name),
    }));
    const { shown, overflow } = splitTabs(choices, t('tabs.more'), length, (label) =>
        rail ? labelSize * TAB_EMS : tabWidth(label, labelSize),
    );
    const list = (
        <View role="tablist" aria-label={t('tabs.label')} style={!rail && styles.line}>
            {shown.map((choice) => (
                <TabButton key={choice.label} {...choice} rail={rail} />
            ))}
            {overflow.length > 0 && (
                <TabButton
                    label={t('tabs.more')}
                    icon={Ellipsis}
                    rail={rail}
                    selected={overflow.some(({ selected }) => selected)}
                    onPress={() => setMenuOpen(true)}
                />
            )}
        </View>
    );

    return (
        <View
            style={[
                rail ? [styles.rail, { width: labelSize * TAB_EMS + space.xxl }] : styles.bar,
                { paddingBottom: insets.bottom },
            ]}
        >
            {list}
            {menuOpen && <ActionMenu title={t('tabs.more')} actions={overflow} onClose={() => setMenuOpen(false)} />}
        </View>
    );
}

const useStyles = themedStyles(({ colors, target }) => ({
    bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
    rail: { paddingTop: space.xs, borderRightWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
    line: { flexDirection: 'row' },
    tab: { minHeight: target, alignItems: 'center', justifyContent: 'center', gap: 2, paddingVertical: 6 },
    mark: { paddingHorizontal: 18, paddingVertical: space.xs, borderRadius: radius.pill },
    selected: { backgroundColor: colors.actionWash },
}));
