import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { Badge } from '../kit/Badge';

/** Marks an item that only admins still see. */
export function HiddenBadge() {
    const { t } = useTranslation('moderation');
    return <Badge tone="caution" icon={EyeOff} label={t('hidden')} />;
}
