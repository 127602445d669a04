import { isStaff } from '@carehome/contract/roles';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../components/kit/Row';
import { MemberCard } from '../../components/people/MemberCard';
import { TabScreen } from '../../components/shell/TabScreen';
import { useMe } from '../../hooks/useAccount';
import { useOwnDeletion } from '../../hooks/useDeletion';
import { ProfileAppearance } from './ProfileAppearance';
import { ProfileSignOutDialog } from './ProfileSignOutDialog';

const DELETION_DETAILS = { pending: 'waitingDetail', rejected: 'rejectedDetail', done: 'detail' } as const;

export function ProfileScreen() {
    const { t } = useTranslation(['profile', 'common', 'device', 'tablets', 'notifications', 'deletion']);
    const me = useMe();
    const [deletion] = useOwnDeletion().items;
    const [leaving, setLeaving] = useState(false);
    return (
        <TabScreen title={t('common:tabs.profile')}>
            <MemberCard
                member={me}
                detail={t('roleAt', { role: t(`common:roles.${me.role}`), home: me.facility.name })}
            />
            <RowGroup>
                <Row
                    icon={UserRoundPen}
                    label={t('details.title')}
                    detail={t('details.detail')}
                    onPress={() => router.push('/profile/details')}
                />
                <Row
                    icon={Bell}
                    label={t('notifications:title')}
                    detail={t('notifications:detail')}
                    onPress={() => router.push('/profile/notifications')}
                />
            </RowGroup>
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
                {isStaff(me.role) && (
                    <Row
                        icon={Tablet}
                        label={t('tablets:code.title')}
                        detail={t('tablets:code.detail')}
                        onPress={() => router.push('/profile/tablet')}
                    />
                )}
                <Row
                    icon={Trash2}
                    tone={deletion && 'caution'}
                    label={t('deletion:own.title')}
                    detail={t(`deletion:own.${deletion ? DELETION_DETAILS[deletion.state] : 'detail'}`)}
                    onPress={() => router.push('/profile/deletion')}
                />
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
