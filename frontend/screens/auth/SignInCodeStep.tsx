import { authEndpoints, verification } from '@carehome/contract/auth';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, ErrorBanner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { CodeField, Field } from '../../components/kit/Field';
import { useAttempt } from '../../hooks/useAttempt';
import { useForm } from '../../hooks/useForm';
import { deviceName } from '../../services/account/DeviceName';
import { publicApi } from '../../services/api/ApiClient';
import { AuthClosedNotice } from './AuthClosedNotice';
import { AuthFrame } from './AuthFrame';
import { useAuthSession } from './useAuthSession';

interface Props {
    email: string;
    inviteCode: string;
    onBack: () => void;
}

export function SignInCodeStep({ email, inviteCode, onBack }: Props) {
    const { t } = useTranslation('auth');
    const openSession = useAuthSession();
    const [resent, setResent] = useState(false);
    const form = useForm({
        schema: verification.pick({ code: true, invite_code: true }),
        initialValues: { code: '', invite_code: inviteCode },
        refusalFields: {
            code_refused: 'code',
            code_locked: 'code',
            invite_required: 'invite_code',
            invite_refused: 'invite_code',
        },
        onSubmit({ code, invite_code }) {
            const body = { email, code, invite_code: invite_code || undefined, device_name: deviceName() };
            return openSession(() => publicApi.call(authEndpoints.verify, { body }));
        },
    });
    const resend = useAttempt(async () => {
        setResent(false);
        await publicApi.call(authEndpoints.requestCode, { body: { email } });
        setResent(true);
    });
    return (
        <AuthFrame icon={MailCheck} title={t('code.title')} intro={t('code.intro', { email })}>
            <AuthClosedNotice />
            <Field
                label={t('code.label')}
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
                onSubmitEditing={form.submit}
                {...form.field('code')}
            />
            <CodeField
                label={t('code.invite')}
                hint={t('code.inviteHint')}
                onSubmitEditing={form.submit}
                {...form.field('invite_code')}
            />
            <ErrorBanner error={form.failure} onRetry={form.submit} />
            <Button label={t('code.signIn')} busy={form.isSubmitting} onPress={form.submit} />
            {resent && <Banner tone="good" message={t('code.resent')} />}
            <ErrorBanner error={resend.error} />
            <View>
                <Button label={t('code.resend')} variant="quiet" busy={resend.busy} onPress={resend.run} />
                <Button label={t('code.otherAddress')} variant="quiet" onPress={onBack} />
            </View>
        </AuthFrame>
    );
}
