import { isStaff } from '@carehome/contract/roles';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useMe } from '../../hooks/useAccount';
import { useCurrentResident, useResidents } from '../../hooks/useResidents';
import { residentDetail } from '../../services/text/ResidentText';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { AppText } from '../kit/AppText';
import { CountBadge } from '../kit/Badge';
import { Icon } from '../kit/Icon';
import { Touchable } from '../kit/Touchable';
import { Avatar } from '../people/Avatar';

export function ResidentChip() {
    const { t } = useTranslation('residents');
    const styles = useStyles();
    const { crowded, target } = useTheme();
    const { role } = useMe();
    const { residents } = useResidents();
    const { resident } = useCurrentResident();
    if (!resident) return null;

    const detail = residentDetail(resident);
    const identity = (
        <>
            {!crowded && <Avatar name={resident.name} size={target - space.sm} />}
            <View style={styles.texts}>
                <AppText variant={crowded ? 'caption' : 'body'} bold numberOfLines={2}>
                    {resident.name}
                </AppText>
                {detail !== '' && !crowded && (
                    <AppText variant="caption" tone="soft" numberOfLines={1}>
                        {detail}
                    </AppText>
                )}
            </View>
        </>
    );
    if (residents.length < 2 && !isStaff(role)) return <View style={styles.chip}>{identity}</View>;

    const count = residents.filter((other) => other.id !== resident.id && other.unread_count > 0).length;
    return (
        <Touchable onPress={() => router.push('/residents')} style={styles.chip}>
            {identity}
            <CountBadge count={count} label={t('othersWithNews', { count })} />
            <View role="img" aria-label={t('change')}>
                <Icon icon={ChevronDown} tone="action" />
            </View>
        </Touchable>
    );
}

const useStyles = themedStyles(({ colors, target, crowded }) => ({
    chip: {
        minHeight: target + space.xs,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingVertical: space.xs,
        paddingLeft: crowded ? space.gutter : 6,
        paddingRight: space.lg,
        borderWidth: 1,
        borderColor: colors.hairline,
        borderRadius: radius.pill,
        backgroundColor: colors.card,
    },
    texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
}));
