import {
    notificationEndpoints,
    notificationRules,
    notificationType,
    type NotificationType,
} from '@carehome/contract/notifications';
import { isStaff } from '@carehome/contract/roles';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/kit/AppText';
import { Banner, ErrorBanner } from '../../components/kit/Banner';
import { RowGroup, ToggleRow } from '../../components/kit/Row';
import { Screen } from '../../components/kit/Screen';
import { LoadingState } from '../../components/kit/ScreenState';
import { useAccount, useMe } from '../../hooks/useAccount';
import { useConnection } from '../../hooks/useConnection';
import { useNotificationSettings } from '../../hooks/useNotifications';
import { useWrite } from '../../hooks/useWrite';
import { askPermission } from '../../services/notifications/NotificationService';
import { tray } from '../../services/notifications/NotificationTray';
import { inBackground } from '../../services/runtime/Background';
import { useNotificationStore } from '../../store/notificationStore';
import { NOTIFICATION_ICONS } from './NotificationIcons';

function PermissionBanner() {
    const { t } = useTranslation('notifications');
    const permission = useNotificationStore((state) => state.permission);
    if (!permission || permission === 'granted') return null;
    const remedy = permission === 'askable' ? askPermission : tray.openSettings;
    const label = t(permission === 'askable' ? 'permission.allow' : 'permission.settings');
    return (
        <Banner
            icon={BellOff}
            message={t(`permission.${permission}`)}
            action={remedy && { label, onPress: () => inBackground(remedy()) }}
        />
    );
}

export function NotificationSettingsScreen() {
    const { t } = useTranslation('notifications');
    const { role } = useMe();
    const account = useAccount();
    const { online } = useConnection();
    const { item: settings, loading, error, refresh } = useNotificationSettings();
    const change = useWrite(notificationEndpoints.changeSettings, {
        onDone: (_saved, { body }) =>
            account.updateItems(notificationEndpoints.readSettings, undefined, (held) => ({ ...held, ...body })),
    });
    const types = notificationType.options.filter(
        (type) => settings?.[type] !== undefined && (isStaff(role) || !notificationRules[type].staffOnly),
    );
    const turn = (type: NotificationType, on: boolean) => inBackground(change.send({ body: { [type]: on } }));

    return (
        <Screen title={t('title')}>
            <PermissionBanner />
            {loading && <LoadingState />}
            <ErrorBanner error={error} onRetry={refresh} />
            <ErrorBanner error={change.error} onRetry={change.retry} />
            {settings && (
                <RowGroup title={t('tellMe')}>
                    {types.map((type) => (
                        <ToggleRow
                            key={type}
                            icon={NOTIFICATION_ICONS[type]}
                            label={t(`types.${type}.label`)}
                            detail={t(`types.${type}.detail`)}
                            value={settings[type] === true}
                            disabled={!online}
                            onChange={(on) => turn(type, on)}
                        />
                    ))}
                </RowGroup>
            )}
            <AppText variant="caption" tone="soft">
                {t('reach')}
            </AppText>
        </Screen>
    );
}
