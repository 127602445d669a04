import { Redirect, router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/kit/AppText';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Screen } from '../../components/kit/Screen';
import { PersonRow } from '../../components/people/PersonRow';
import { accounts } from '../../services/account/AccountService';
import { unlock } from '../../services/account/PinService';
import { useSession, type Person } from '../../store/sessionStore';
import { PinChooser } from './PinChooser';
import { PinPad } from './PinPad';

const signInByMail = () => router.replace('/sign-in');

export function LockScreen() {
    const { t } = useTranslation(['device', 'common']);
    const { status, people, needsPin, sealedDrafts } = useSession();
    const [chosenId, setChosenId] = useState<string | null>(null);
    const [lockedOut, setLockedOut] = useState<string | null>(null);
    const chosen = people.find(({ id }) => id === chosenId);

    async function tryPin({ id, name }: Person, pin: string) {
        const { unlocked, triesLeft } = await unlock(id, pin);
        if (unlocked) return;
        if (triesLeft) return t('locked.wrongPin', { count: triesLeft });
        if (triesLeft === 0) setLockedOut(name);
    }

    function choose(id: string) {
        setLockedOut(null);
        setChosenId(id);
    }

    if (status === 'signed_out' && !chosenId) return <Redirect href="/sign-in" />;

    if (needsPin) {
        return (
            <PinChooser back={false}>
                <Button variant="quiet" label={t('common:cancel')} onPress={() => accounts.lock()} />
            </PinChooser>
        );
    }

    if (chosen) {
        return (
            <Screen title={chosen.name} back={() => setChosenId(null)}>
                <PinPad prompt={t('locked.enterPin')} onEntered={(pin) => tryPin(chosen, pin)} />
                <Button variant="quiet" label={t('locked.forgot')} onPress={signInByMail} />
            </Screen>
        );
    }

    return (
        <Screen title={t('locked.title')} back={false}>
            {lockedOut && <Banner tone="alert" message={t('locked.lockedOut', { name: lockedOut })} />}
            {chosenId && !lockedOut && <Banner tone="alert" message={t('ended')} />}
            {people.length > 0 && <AppText tone="soft">{t('locked.hint')}</AppText>}
            {people.map(({ id, name }) => (
                <PersonRow key={id} name={name} onPress={() => choose(id)} />
            ))}
            <Button variant="secondary" icon={Mail} label={t('locked.someoneElse')} onPress={signInByMail} />
            {sealedDrafts > 0 && <Banner tone="caution" message={t('sealedDrafts', { count: sealedDrafts })} />}
        </Screen>
    );
}
