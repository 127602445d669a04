import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { FloatingAction } from '../../components/kit/Button';
import { useConnection } from '../../hooks/useConnection';

export function AdminInviteAction() {
    const { t } = useTranslation('admin');
    const { online } = useConnection();
    return (
        <FloatingAction
            label={t('invites.add')}
            icon={Plus}
            disabled={!online}
            onPress={() => router.push('/admin/invite')}
        />
    );
}
