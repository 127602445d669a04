import { reportEndpoints, type ReportTarget } from '@carehome/contract/reports';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../hooks/useWrite';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { ReasonDialog } from '../kit/Question';

interface Props {
    targetType: ReportTarget;
    targetId: string;
    onClose: () => void;
}

/** Asks what is wrong with an item, sends that to the admins, and says that it arrived. */
export function ReportDialog({ targetType, targetId, onClose }: Props) {
    const { t } = useTranslation(['moderation', 'common']);
    const { send } = useWrite(reportEndpoints.create);
    const arrived = useRef(false);
    const [thanking, setThanking] = useState(false);

    async function report(reason: string) {
        await send({ body: { target_type: targetType, target_id: targetId, reason } });
        arrived.current = true;
    }

    if (thanking) {
        return (
            <Dialog title={t('report.sent')} onClose={onClose}>
                <AppText tone="soft">{t('report.sentMessage')}</AppText>
                <Button label={t('common:done')} onPress={onClose} />
            </Dialog>
        );
    }
    return (
        <ReasonDialog
            title={t(`report.titles.${targetType}`)}
            message={t('report.message')}
            label={t('report.reason')}
            confirmLabel={t('report.send')}
            onConfirm={report}
            onClose={() => (arrived.current ? setThanking(true) : onClose())}
        />
    );
}
