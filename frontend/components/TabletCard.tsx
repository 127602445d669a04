import { authEndpoints } from '@carehome/contract/auth';
import { tabletEndpoints, type Tablet } from '@carehome/contract/tablets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '../hooks/useAccount';
import { useConnection } from '../hooks/useConnection';
import { useWrite } from '../hooks/useWrite';
import { formatMoment } from '../services/TimeFormat';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { ConfirmDialog } from './ConfirmDialog';

export function TabletCard({ tablet }: { tablet: Tablet }) {
    const { t } = useTranslation('tablets');
    const zone = useMe().facility.time_zone;
    const { online } = useConnection();
    const end = useWrite(authEndpoints.endSession, { invalidates: [tabletEndpoints.list] });
    const [ending, setEnding] = useState(false);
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
            <Button
                label={t('list.end')}
                accessibilityLabel={t('list.endOf', { name })}
                variant="secondary"
                compact
                disabled={!online}
                onPress={() => setEnding(true)}
            />
            {ending && (
                <ConfirmDialog
                    title={t('list.endTitle', { name })}
                    message={t('list.endMessage')}
                    confirmLabel={t('list.end')}
                    danger
                    onConfirm={() => end.send({ params: { id: tablet.id } })}
                    onClose={() => setEnding(false)}
                />
            )}
        </Card>
    );
}
