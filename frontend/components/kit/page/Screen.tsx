import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../../../services/runtime/Navigation';
import { column, space } from '../../../styles/scales';
import { themedStyles } from '../../../styles/themedStyles';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';

interface Props extends ScreenBodyProps {
    title: string;
    subtitle?: string;
    /** A function replaces going back. */
    back?: boolean | (() => void);
    actions?: ReactNode;
}

/** The frame of every screen outside the tabs. The root layout keeps it clear of the status bar and the keyboard. */
export function Screen({ title, subtitle, back = true, actions, ...body }: Props) {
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
    screen: { flex: 1, backgroundColor: colors.page },
    header: { ...column, minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.sm },
    titles: { flex: 1 },
    // The header does not scroll, so with large text it must leave the content some room.
    title: crowded ? { fontSize: type.label.fontSize, lineHeight: type.label.fontSize * 1.2 } : {},
    inset: { paddingLeft: space.md },
}));
