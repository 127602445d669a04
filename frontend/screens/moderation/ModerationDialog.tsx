import { reportEndpoints, type Report, type ReportOutcome } from '@carehome/contract/reports';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, ReasonDialog } from '../../components/kit/Question';
import { useAccount } from '../../hooks/useAccount';
import { useWrite } from '../../hooks/useWrite';

interface Props {
    report: Report;
    outcome: ReportOutcome;
    onClose: () => void;
}

export function ModerationDialog({ report, outcome, onClose }: Props) {
    const { t } = useTranslation('moderation');
    const account = useAccount();
    const { send } = useWrite(reportEndpoints.resolve, { onDone: () => account.invalidate(reportEndpoints.list) });
    const shared = {
        danger: outcome === 'deleted',
        onConfirm: (reason?: string) => send({ params: { id: report.id }, body: { outcome, reason } }),
        onClose,
    };

    // A diary entry is part of the care record, so it is never removed and each change to it has a reason.
    if (report.target_type === 'diary' && outcome !== 'dismissed') {
        return (
            <ReasonDialog
                {...shared}
                title={t(`entryQuestions.${outcome}.title`)}
                message={t(`entryQuestions.${outcome}.message`)}
                label={t('entryQuestions.reason')}
                confirmLabel={t(`entryActions.${outcome}`)}
            />
        );
    }
    return (
        <ConfirmDialog
            {...shared}
            title={t(`questions.${outcome}.title`)}
            message={t(`questions.${outcome}.message`)}
            confirmLabel={t(`actions.${outcome}`)}
        />
    );
}
