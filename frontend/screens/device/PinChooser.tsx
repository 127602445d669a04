import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/kit/Screen';
import { choosePin, isGuessable } from '../../services/account/PinService';
import { PinPad } from './PinPad';

interface Props {
    onChosen?(): void;
    back: false | (() => void);
    children?: ReactNode;
}

export function PinChooser({ onChosen, back, children }: Props) {
    const { t } = useTranslation('device');
    const [first, setFirst] = useState<string | null>(null);

    async function onEntered(pin: string) {
        if (first === null) return isGuessable(pin) ? t('pin.guessable') : setFirst(pin);
        if (pin !== first) {
            setFirst(null);
            return t('pin.mismatch');
        }
        await choosePin(pin);
        onChosen?.();
    }

    return (
        <Screen title={t(first ? 'pin.repeat' : 'pin.choose')} back={back}>
            <PinPad prompt={t(first ? 'pin.repeatHint' : 'pin.chooseHint')} onEntered={onEntered} />
            {children}
        </Screen>
    );
}
