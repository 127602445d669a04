import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useSession } from '../../store/sessionStore';
import { SignInAddressStep } from './SignInAddressStep';
import { SignInCodeStep } from './SignInCodeStep';
import { useInviteLink } from './useAuthLink';

function SignInSteps(link: { email: string; inviteCode: string }) {
    const [email, setEmail] = useState(link.email);
    const [codeSent, setCodeSent] = useState(false);

    function askForCode(address: string) {
        setEmail(address);
        setCodeSent(true);
    }

    if (!codeSent) return <SignInAddressStep email={email} onSent={askForCode} />;
    return <SignInCodeStep email={email} inviteCode={link.inviteCode} onBack={() => setCodeSent(false)} />;
}

export function SignInScreen() {
    const link = useInviteLink();
    const needsPin = useSession((session) => session.needsPin);
    if (needsPin) return <Redirect href="/unlock" />;
    return <SignInSteps key={`${link.email} ${link.inviteCode}`} {...link} />;
}
