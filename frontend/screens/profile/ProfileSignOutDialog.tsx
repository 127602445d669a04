import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/kit/Banner';
import { ConfirmDialog } from '../../components/kit/Question';
import { useUnsentCount } from '../../hooks/useOutbox';
import { accounts } from '../../services/account/AccountService';

export function ProfileSignOutDialog({ onClose }: { onClose: () => void }) {
    const { t } = useTranslation('profile');
    const { unsent, attention } = useUnsentCount();
    return (
        <ConfirmDialog
            title={t('signOut.title')}
            message={t('signOut.message')}
            confirmLabel={t('signOut.label')}
            danger
            onConfirm={() => accounts.signOut()}
            onClose={onClose}
        >
            {unsent > attention && <Banner message={t('signOut.unsent', { count: unsent - attention })} />}
            {attention > 0 && <Banner tone="caution" message={t('signOut.attention', { count: attention })} />}
        </ConfirmDialog>
    );
}
