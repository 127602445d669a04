import type { AppNotification } from '@carehome/contract/notifications';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, AppState, View } from 'react-native';
import { IconButton } from '../../components/kit/Button';
import { Row } from '../../components/kit/Row';
import { useResident } from '../../hooks/useResidents';
import { dismissNotice, openNotification, titleOf } from '../../services/notifications/NotificationService';
import { useNotificationStore } from '../../store/notificationStore';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { NOTIFICATION_ICONS } from './NotificationIcons';

const SHOWN_MS = 10_000;

function Notice({ notice }: { notice: AppNotification }) {
    const { t } = useTranslation('notifications');
    const styles = useStyles();
    const resident = useResident(notice.payload.resident_id);

    // Its time runs only while someone can be looking.
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(titleOf(notice));
        const timer = () => setTimeout(() => AppState.currentState === 'background' || dismissNotice(notice), SHOWN_MS);
        let running = timer();
        const returning = AppState.addEventListener('change', () => {
            clearTimeout(running);
            running = timer();
        });
        return () => {
            clearTimeout(running);
            returning.remove();
        };
    }, [notice]);

    return (
        <View testID="notice" style={styles.notice}>
            <View style={styles.fill}>
                <Row
                    icon={NOTIFICATION_ICONS[notice.type]}
                    label={titleOf(notice)}
                    detail={resident ? t('about', { name: resident.name }) : t('tapToOpen')}
                    trailing={null}
                    onPress={() => openNotification(notice)}
                />
            </View>
            <IconButton label={t('dismiss')} icon={X} onPress={() => dismissNotice(notice)} />
        </View>
    );
}

/** Shows, one at a time, the notifications that the system would not. It floats below the title, so nothing moves under a finger. */
export function NotificationNotice() {
    const styles = useStyles();
    const inFront = useIsFocused();
    const notice = useNotificationStore(({ notices, quiet }) => (inFront && !quiet ? notices.at(-1) : undefined));
    return (
        <View aria-live="polite" style={styles.layer}>
            {notice && <Notice notice={notice} />}
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    layer: {
        position: 'absolute',
        top: space.xs,
        left: space.sm,
        right: space.sm,
        alignItems: 'center',
        pointerEvents: 'box-none',
    },
    notice: {
        width: '100%',
        maxWidth: 460,
        flexDirection: 'row',
        alignItems: 'center',
        paddingRight: space.sm,
        borderWidth: 2,
        borderColor: colors.action,
        borderRadius: radius.card,
        backgroundColor: colors.card,
    },
    fill: { flex: 1 },
}));
