import { authEndpoints, codeRequest } from '@carehome/contract/auth';
import { router } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { EmailField } from '../../components/kit/Field';
import { useForm } from '../../hooks/useForm';
import { publicApi } from '../../services/api/ApiClient';
import { useSession } from '../../store/sessionStore';
import { AuthClosedNotice } from './AuthClosedNotice';
import { AuthFrame } from './AuthFrame';

export function SignInAddressStep({ email, onSent }: { email: string; onSent: (email: string) => void }) {
    const { t } = useTranslation(['auth', 'device', 'tablets']);
    const { people, ended, sealedDrafts, shared } = useSession();
    const form = useForm({
        schema: codeRequest,
        initialValues: { email },
        async onSubmit(body) {
            await publicApi.call(authEndpoints.requestCode, { body });
            onSent(body.email);
        },
    });
    return (
        <AuthFrame icon={HeartHandshake} title={t('address.title')} intro={t('address.intro')}>
            <AuthClosedNotice />
            {ended && <Banner tone="caution" message={t('device:ended')} />}
            {sealedDrafts > 0 && <Banner message={t('device:sealedDrafts', { count: sealedDrafts })} />}
            <EmailField
                label={t('address.label')}
                autoComplete={shared ? 'off' : 'email'}
                enterKeyHint="send"
                onSubmitEditing={form.submit}
                {...form.field('email')}
            />
            <ErrorBanner error={form.failure} onRetry={form.submit} />
            <Button label={t('address.send')} busy={form.isSubmitting} onPress={form.submit} />
            {!shared && (
                <Button label={t('tablets:signIn.link')} variant="quiet" onPress={() => router.push('/tablet')} />
            )}
            {people.length > 0 && (
                <Button label={t('device:backToPins')} variant="quiet" onPress={() => router.dismissTo('/unlock')} />
            )}
        </AuthFrame>
    );
}
