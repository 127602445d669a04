import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/kit/Question';

export type Discarded = 'note' | 'inDoubt' | 'change' | 'photo' | 'withdrawal' | 'typed' | 'unreadable';

interface Props {
    what: Discarded;
    onConfirm(): unknown;
    onClose(): void;
}

export function DiscardDialog({ what, ...handlers }: Props) {
    const { t } = useTranslation('editor');
    return (
        <ConfirmDialog
            title={t(`discard.${what}.title`)}
            message={t(`discard.${what}.message`)}
            confirmLabel={t('discard.confirm')}
            cancelLabel={t('discard.keep')}
            danger
            {...handlers}
        />
    );
}
