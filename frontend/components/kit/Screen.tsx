import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../../services/runtime/Navigation';
import { column, FLOATING_HEIGHT, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { AppText } from './AppText';
import { IconButton } from './Button';

export interface ScreenBodyProps {
    /** False leaves the scrolling to the content, such as a list. */
    scroll?: boolean;
    /** Stays in view, above the keyboard. */
    footer?: ReactNode;
    floating?: ReactNode;
    children: ReactNode;
}

/** What floats over the top of every screen's body, clear of its title. */
export const OverlayContext = createContext<ReactNode>(null);

const ClearanceContext = createContext<number>(space.xl);

/** The content style of whatever scrolls on a screen: the column, its gutters and room for a floating action. */
export function useScrollContent() {
    const paddingBottom = useContext(ClearanceContext);
    return { ...column, flexGrow: 1, paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom };
}

function ScrollingColumn({ children }: { children: ReactNode }) {
    const content = useScrollContent();
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            contentContainerStyle={[content, { gap: space.gutter }]}
        >
            {children}
        </ScrollView>
    );
}

export function ScreenBody({ scroll = true, footer, floating, children }: ScreenBodyProps) {
    const styles = useStyles();
    const overlay = useContext(OverlayContext);
    return (
        <ClearanceContext value={floating ? FLOATING_HEIGHT + 2 * space.xl : space.xl}>
            <View style={styles.body}>
                {scroll ? <ScrollingColumn>{children}</ScrollingColumn> : children}
                {floating && <View style={styles.floating}>{floating}</View>}
                {overlay}
            </View>
            {footer && (
                <View style={styles.footer}>
                    <View style={styles.footerColumn}>{footer}</View>
                </View>
            )}
        </ClearanceContext>
    );
}

interface ScreenProps extends ScreenBodyProps {
    title: string;
    subtitle?: string;
    /** A function replaces going back. */
    back?: boolean | (() => void);
    actions?: ReactNode;
}

/** The frame of every screen outside the tabs. The root layout keeps it clear of the status bar and the keyboard. */
export function Screen({ title, subtitle, back = true, actions, ...body }: ScreenProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
            <View style={styles.header}>
                {back && <IconButton label={t('back')} icon={ArrowLeft} onPress={back === true ? goBack : back} />}
                <View style={[styles.titles, !back && styles.inset]}>
                    <AppText variant="title" numberOfLines={2} style={styles.title}>
                        {title}
                    </AppText>
                    {Boolean(subtitle) && (
                        <AppText variant="caption" tone="soft" numberOfLines={2}>
                            {subtitle}
                        </AppText>
                    )}
                </View>
                {actions}
            </View>
            <ScreenBody {...body} />
        </View>
    );
}

const useStyles = themedStyles(({ colors, type, crowded }) => ({
    body: { flex: 1 },
    floating: {
        ...column,
        position: 'absolute',
        bottom: space.lg,
        alignItems: 'flex-end',
        paddingHorizontal: space.gutter,
        pointerEvents: 'box-none',
    },
    footer: { borderTopWidth: 1, borderColor: colors.hairline },
    footerColumn: { ...column, gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
    screen: { flex: 1, backgroundColor: colors.page },
    header: { ...column, minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.sm },
    titles: { flex: 1 },
    // The header does not scroll, so with large text it must leave the content some room.
    title: crowded ? { fontSize: type.label.fontSize, lineHeight: type.label.fontSize * 1.2 } : {},
    inset: { paddingLeft: space.md },
}));
