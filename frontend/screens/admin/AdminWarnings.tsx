import { statusEndpoints } from '@carehome/contract/status';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/kit/Banner';
import { useMe } from '../../hooks/useAccount';
import { useItem } from '../../hooks/useItem';
import { dayKey, formatDay } from '../../services/text/TimeFormat';

export function AdminWarnings() {
    const { t } = useTranslation('admin');
    const zone = useMe().facility.time_zone;
    const { item: status } = useItem(statusEndpoints.read, {}, { persist: false });
    if (!status) return null;
    const day = formatDay(dayKey(status.certificate_expires_at, zone));
    return [...new Set(status.warnings)].map((warning) => (
        <Banner
            key={warning}
            tone="caution"
            title={t(`warnings.${warning}.title`, { day })}
            message={t(`warnings.${warning}.message`)}
        />
    ));
}
