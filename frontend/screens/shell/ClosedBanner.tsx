import { router, usePathname } from 'expo-router';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/kit/Banner';
import { useMe } from '../../hooks/useAccount';

const REVIEW = '/admin/reopen';

function Notice() {
    const { t } = useTranslation('admin');
    if (usePathname() === REVIEW) return null;
    const action = { label: t('reopen.check'), onPress: () => router.navigate(REVIEW) };
    return <Banner flush tone="caution" icon={DoorClosed} message={t('reopen.banner')} action={action} />;
}

/** Only admins are signed in while a home is closed. */
export const ClosedBanner = () => (useMe().facility.closed_at ? <Notice /> : null);
