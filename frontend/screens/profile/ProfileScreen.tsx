import { isStaff } from '@carehome/contract/roles';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberCard } from '../../components/MemberCard';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { TabScreen } from '../../components/TabScreen';
import { useMe } from '../../hooks/useAccount';
import { ProfileAppearance } from './ProfileAppearance';
import { ProfileSignOutDialog } from './ProfileSignOutDialog';

export function ProfileScreen() {
    const { t } = useTranslation(['profile', 'common', 'device']);
    const me = useMe();
    const [leaving, setLeaving] = useState(false);
    return (
        <TabScreen title={t('common:tabs.profile')}>
            <MemberCard
                member={me}
                detail={t('roleAt', { role: t(`common:roles.${me.role}`), home: me.facility.name })}
            />
            <ProfileAppearance />
            <RowGroup title={t('account')}>
                <Row
                    icon={MonitorSmartphone}
                    label={t('sessions.title')}
                    detail={t('sessions.detail')}
                    onPress={() => router.push('/profile/sessions')}
                />
                {isStaff(me.role) && (
                    <Row
                        icon={KeyRound}
                        label={t('device:title')}
                        detail={t('sharedDevice')}
                        onPress={() => router.push('/profile/device')}
                    />
                )}
                <Row
                    icon={LogOut}
                    tone="alert"
                    label={t('signOut.label')}
                    trailing={null}
                    onPress={() => setLeaving(true)}
                />
            </RowGroup>
            {leaving && <ProfileSignOutDialog onClose={() => setLeaving(false)} />}
        </TabScreen>
    );
}
