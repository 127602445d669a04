import { router } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useAccount';
import { EmptyState } from '../kit/ScreenState';

export function NoResidents() {
    const { t } = useTranslation('residents');
    const { role } = useMe();
    const add = { label: t('none.add'), onPress: () => router.push('/admin/residents?add=1') };
    return (
        <EmptyState
            icon={UsersRound}
            title={t('none.title')}
            message={t(`none.${role}`)}
            action={role === 'admin' ? add : undefined}
        />
    );
}
