import type { ReportTarget } from '@carehome/contract/reports';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../hooks/useConnection';
import { IconButton } from '../kit/Button';
import { ReportDialog } from './ReportDialog';

export function ReportButton(target: { targetType: ReportTarget; targetId: string }) {
    const { t } = useTranslation('moderation');
    const { online } = useConnection();
    const [asking, setAsking] = useState(false);
    return (
        <>
            <IconButton
                label={t(`report.titles.${target.targetType}`)}
                icon={Flag}
                disabled={!online}
                onPress={() => setAsking(true)}
            />
            {asking && <ReportDialog {...target} onClose={() => setAsking(false)} />}
        </>
    );
}
