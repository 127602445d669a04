import { authEndpoints } from '@carehome/contract/auth';
import { tabletEndpoints, type Tablet } from '@carehome/contract/tablets';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '../../hooks/useAccount';
import { useWrite } from '../../hooks/useWrite';
import { formatMoment } from '../../services/text/TimeFormat';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { ConfirmButton } from '../kit/Question';

export function TabletCard({ tablet }: { tablet: Tablet }) {
    const { t } = useTranslation('tablets');
    const zone = useMe().facility.time_zone;
    const end = useWrite(authEndpoints.endSession, { invalidates: [tabletEndpoints.list] });
    const name = tablet.resident_name;
    return (
        <Card>
            <View>
                <AppText bold>{name}</AppText>
                <AppText variant="caption" tone="soft">
                    {t('list.started', {
                        device: tablet.device_name ?? t('list.unnamed'),
                        name: tablet.created_by_name,
                        moment: formatMoment(tablet.created_at, zone),
                    })}
                </AppText>
                <AppText variant="caption" tone="soft">
                    {t('list.used', { moment: formatMoment(tablet.last_used_at, zone) })}
                </AppText>
            </View>
            <ConfirmButton
                label={t('list.end')}
                accessibilityLabel={t('list.endOf', { name })}
                title={t('list.endTitle', { name })}
                message={t('list.endMessage')}
                onConfirm={() => end.send({ params: { id: tablet.id } })}
            />
        </Card>
    );
}
