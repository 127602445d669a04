import ServerOff from 'lucide-react-native/icons/server-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/kit/Banner';
import { useConnection } from '../../hooks/useConnection';

const LOOK = {
    no_network: { icon: WifiOff, tone: 'caution' },
    no_server: { icon: ServerOff, tone: 'caution' },
    certificate: { icon: ShieldAlert, tone: 'alert' },
} as const;

export function ConnectionBanner() {
    const { t } = useTranslation('device');
    const { state } = useConnection();
    return state === 'online' ? null : <Banner flush {...LOOK[state]} message={t(`connection.${state}`)} />;
}
