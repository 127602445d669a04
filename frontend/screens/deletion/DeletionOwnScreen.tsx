import Image from 'lucide-react-native/icons/image';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { DeletionRequestPanel } from '../../components/deletion/DeletionRequestPanel';
import { Row, RowGroup } from '../../components/kit/Row';
import { Screen } from '../../components/kit/Screen';

export function DeletionOwnScreen() {
    const { t } = useTranslation('deletion');
    const point = (name: 'account' | 'sent' | 'record') => ({
        label: t(`own.${name}.label`),
        detail: t(`own.${name}.detail`),
    });
    return (
        <Screen title={t('own.title')}>
            <RowGroup title={t('own.goes')}>
                <Row icon={UserRound} {...point('account')} />
                <Row icon={Image} {...point('sent')} />
            </RowGroup>
            <RowGroup title={t('own.stays')}>
                <Row icon={NotebookPen} {...point('record')} />
            </RowGroup>
            <DeletionRequestPanel variant="danger" />
        </Screen>
    );
}
