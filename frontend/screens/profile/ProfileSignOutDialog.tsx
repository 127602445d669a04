import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { accounts } from '../../services/AccountService';

export function ProfileSignOutDialog({ onClose }: { onClose: () => void }) {
    const { t } = useTranslation('profile');
    return (
        <ConfirmDialog
            title={t('signOut.title')}
            message={t('signOut.message')}
            confirmLabel={t('signOut.label')}
            danger
            onConfirm={() => accounts.signOut()}
            onClose={onClose}
        ></ConfirmDialog>
    );
}
