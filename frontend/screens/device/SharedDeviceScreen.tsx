import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { ConfirmDialog } from '../../components/kit/Question';
import { Row, RowGroup } from '../../components/kit/Row';
import { Screen } from '../../components/kit/Screen';
import { accounts } from '../../services/account/AccountService';
import { stopSharing } from '../../services/account/PinService';
import { useSession } from '../../store/sessionStore';
import { PinChooser } from './PinChooser';

export function SharedDeviceScreen() {
    const { t } = useTranslation('device');
    const { shared, people } = useSession();
    const [step, setStep] = useState<'overview' | 'pin' | 'stop'>('overview');
    const toOverview = () => setStep('overview');

    if (step === 'pin') return <PinChooser back={toOverview} onChosen={toOverview} />;

    return (
        <Screen title={t('title')}>
            {!shared && <AppText>{t('sharing.about')}</AppText>}
            <AppText tone="soft">{t('sharing.rules')}</AppText>
            {shared ? (
                <>
                    <Button icon={Lock} label={t('lock')} onPress={() => accounts.lock()} />
                    <RowGroup title={t('sharing.people')}>
                        {people.map(({ id, name }) => (
                            <Row key={id} icon={UserRound} label={name} />
                        ))}
                    </RowGroup>
                    <RowGroup>
                        <Row icon={KeyRound} label={t('sharing.changePin')} onPress={() => setStep('pin')} />
                        <Row icon={UserRoundX} tone="alert" label={t('sharing.stop')} onPress={() => setStep('stop')} />
                    </RowGroup>
                </>
            ) : (
                <Button icon={KeyRound} label={t('sharing.start')} onPress={() => setStep('pin')} />
            )}
            {step === 'stop' && (
                <ConfirmDialog
                    danger
                    title={t('sharing.stopTitle')}
                    message={t('sharing.stopMessage')}
                    confirmLabel={t('sharing.stop')}
                    onConfirm={stopSharing}
                    onClose={toOverview}
                />
            )}
        </Screen>
    );
}
