import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { accounts } from '../../services/account/AccountService';
import { useSession } from '../../store/sessionStore';
import { IconButton } from '../kit/Button';

export function LockButton() {
    const { t } = useTranslation('device');
    const shared = useSession((session) => session.shared);
    return shared ? <IconButton label={t('lock')} icon={Lock} onPress={() => accounts.lock()} /> : null;
}
