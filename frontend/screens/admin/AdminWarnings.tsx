import { statusEndpoints, type ServerWarning } from '@carehome/contract/status';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/kit/Banner';
import { useMe } from '../../hooks/useAccount';
import { useItem } from '../../hooks/useItem';
import { dayKey, formatDay, formatMoment } from '../../services/text/TimeFormat';

const GRAVE: ServerWarning[] = ['disk_full', 'database_damaged'];

export function AdminWarnings() {
    const { t } = useTranslation('admin');
    const zone = useMe().facility.time_zone;
    const { item: status } = useItem(statusEndpoints.read, {}, { persist: false });
    if (!status) return null;
    const day = formatDay(dayKey(status.certificate_expires_at, zone));
    const lastBackup = status.last_backup_at
        ? t('lastBackup', { moment: formatMoment(status.last_backup_at, zone) })
        : '';
    return [...new Set(status.warnings)].map((warning) => (
        <Banner
            key={warning}
            tone={GRAVE.includes(warning) ? 'alert' : 'caution'}
            title={t(`warnings.${warning}.title`, { day })}
            message={t(`warnings.${warning}.message`, { lastBackup }).trim()}
        />
    ));
}
