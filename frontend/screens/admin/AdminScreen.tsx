import { router } from 'expo-router';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Mail from 'lucide-react-native/icons/mail';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Tablet from 'lucide-react-native/icons/tablet';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../components/kit/Row';
import { TabScreen } from '../../components/shell/TabScreen';
import { AdminDeletionRow } from './AdminDeletionRow';
import { AdminModerationRow } from './AdminModerationRow';
import { AdminWarnings } from './AdminWarnings';

export function AdminScreen() {
    const { t } = useTranslation(['admin', 'common', 'tablets']);
    const page = (name: 'invite' | 'residents' | 'members' | 'invites' | 'log') => ({
        label: t(`${name}.title`),
        detail: t(`${name}.detail`),
        onPress: () => router.push(`/admin/${name}`),
    });
    return (
        <TabScreen title={t('common:tabs.admin')}>
            <AdminWarnings />
            <RowGroup title={t('people')}>
                <Row icon={UserRoundPlus} {...page('invite')} />
                <Row icon={BedDouble} {...page('residents')} />
                <Row icon={UsersRound} {...page('members')} />
                <Row icon={Mail} {...page('invites')} />
                <Row
                    icon={Tablet}
                    label={t('tablets:list.title')}
                    detail={t('tablets:list.detail')}
                    onPress={() => router.push('/admin/tablets')}
                />
            </RowGroup>
            <RowGroup title={t('records')}>
                <AdminModerationRow />
                <AdminDeletionRow />
                <Row icon={ScrollText} {...page('log')} />
            </RowGroup>
        </TabScreen>
    );
}
