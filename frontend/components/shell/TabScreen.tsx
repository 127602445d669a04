import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, CONTENT_WIDTH, space, WIDE_FROM } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { AppText } from '../kit/AppText';
import { ScreenBody, type ScreenBodyProps } from '../kit/Screen';
import { LockButton } from './LockButton';
import { ResidentChip } from './ResidentChip';

interface Props extends ScreenBodyProps {
    title: string;
    /** Shows whose content this is, and opens the picker. */
    resident?: boolean;
    actions?: ReactNode;
}

export function TabScreen({ title, resident, actions, ...body }: Props) {
    const styles = useStyles();
    const { width } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const oneLine = width >= CONTENT_WIDTH;
    return (
        <View style={[styles.screen, width >= WIDE_FROM && { paddingBottom: insets.bottom }]}>
            <View style={styles.header}>
                <View style={styles.line}>
                    <AppText variant="title" style={styles.title}>
                        {title}
                    </AppText>
                    {resident && oneLine && (
                        <View style={styles.inlineChip}>
                            <ResidentChip />
                        </View>
                    )}
                    <View style={styles.actions}>
                        {actions}
                        <LockButton />
                    </View>
                </View>
                {resident && !oneLine && <ResidentChip />}
            </View>
            <ScreenBody {...body} />
        </View>
    );
}

const useStyles = themedStyles(({ colors, target }) => ({
    screen: { flex: 1, backgroundColor: colors.page },
    header: { ...column, gap: space.xs, paddingHorizontal: space.gutter, paddingVertical: space.sm },
    line: { minHeight: target, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', alignContent: 'center' },
    title: { marginRight: 'auto' },
    inlineChip: { flex: 1, marginLeft: space.gutter, marginRight: space.md },
    actions: { flexDirection: 'row', marginRight: -space.md },
}));
