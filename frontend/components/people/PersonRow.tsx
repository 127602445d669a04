import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { AppText } from '../kit/AppText';
import { CountBadge } from '../kit/Badge';
import { Icon } from '../kit/Icon';
import { Touchable } from '../kit/Touchable';
import { Avatar } from './Avatar';

interface Props {
    name: string;
    photoKey?: string | null;
    detail?: string;
    unread?: number;
    selected?: boolean;
    trailing?: ReactNode;
    onPress?: () => void;
}

export function PersonRow({ name, photoKey, detail, unread = 0, selected, trailing, onPress }: Props) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { crowded } = useTheme();
    const content = (
        <>
            {!crowded && <Avatar name={name} photoKey={photoKey} />}
            <View style={styles.texts}>
                <AppText bold>{name}</AppText>
                {Boolean(detail) && (
                    <AppText variant="caption" tone="soft">
                        {detail}
                    </AppText>
                )}
            </View>
            {trailing}
            <CountBadge count={unread} label={t('unread', { count: unread })} />
            {selected && <Icon icon={Check} tone="action" />}
        </>
    );
    if (!onPress) return <View style={styles.row}>{content}</View>;
    return (
        <Touchable
            aria-current={selected}
            accessibilityState={{ selected }}
            onPress={onPress}
            style={[styles.row, selected && styles.selected]}
        >
            {content}
        </Touchable>
    );
}

const useStyles = themedStyles(({ colors, target, crowded }) => ({
    row: {
        minHeight: target + space.gutter,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingVertical: space.sm,
        paddingLeft: crowded ? space.gutter : space.md,
        paddingRight: space.gutter,
        borderWidth: 1,
        borderColor: colors.hairline,
        borderRadius: radius.pill,
        backgroundColor: colors.card,
    },
    selected: { borderColor: colors.action },
    texts: { flex: 1 },
}));
