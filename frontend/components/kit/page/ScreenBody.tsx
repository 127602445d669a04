import { createContext, useContext, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { column, FLOATING_HEIGHT, space } from '../../../styles/scales';
import { themedStyles } from '../../../styles/themedStyles';

export interface ScreenBodyProps {
    /** False leaves the scrolling to the content, such as a list. */
    scroll?: boolean;
    /** Stays in view, above the keyboard. */
    footer?: ReactNode;
    floating?: ReactNode;
    children: ReactNode;
}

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
    return (
        <ClearanceContext value={floating ? FLOATING_HEIGHT + 2 * space.xl : space.xl}>
            <View style={styles.body}>
                {scroll ? <ScrollingColumn>{children}</ScrollingColumn> : children}
                {floating && <View style={styles.floating}>{floating}</View>}
            </View>
            {footer && (
                <View style={styles.footer}>
                    <View style={styles.footerColumn}>{footer}</View>
                </View>
            )}
        </ClearanceContext>
    );
}

const useStyles = themedStyles(({ colors }) => ({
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
}));
