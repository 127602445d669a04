import { residentEndpoints, type Resident } from '@carehome/contract/residents';
import { tabletEndpoints, type TabletCode } from '@carehome/contract/tablets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/kit/AppText';
import { ErrorBanner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { CodeToCopy } from '../../components/kit/CodeToCopy';
import { Dialog, DialogButtons } from '../../components/kit/Dialog';
import { useMe } from '../../hooks/useAccount';
import { useAttempt } from '../../hooks/useAttempt';
import { useWrite } from '../../hooks/useWrite';
import { formatClock } from '../../services/text/TimeFormat';

export function TabletCodeDialog({ resident: { id, name }, onClose }: { resident: Resident; onClose: () => void }) {
    const { t } = useTranslation(['tablets', 'common']);
    const zone = useMe().facility.time_zone;
    const [made, setMade] = useState<TabletCode | null>(null);
    const create = useWrite(tabletEndpoints.createCode, { invalidates: [residentEndpoints.list] });
    const make = useAttempt(async () => setMade(await create.send({ params: { id } })));

    if (!made) {
        return (
            <Dialog title={t('code.question', { name })} onClose={onClose}>
                <AppText tone="soft">{t('code.logged')}</AppText>
                <ErrorBanner error={make.error} />
                <DialogButtons confirmLabel={t('code.make')} busy={make.busy} onConfirm={make.run} onCancel={onClose} />
            </Dialog>
        );
    }
    return (
        <Dialog title={t('code.made', { name })} onClose={onClose} persistent>
            <AppText tone="soft">{t('code.steps')}</AppText>
            <CodeToCopy testID="tablet-code" code={made.code} />
            <AppText variant="caption" tone="soft">
                {t('code.note', { time: formatClock(made.expires_at, zone) })}
            </AppText>
            <Button label={t('common:done')} onPress={onClose} />
        </Dialog>
    );
}
