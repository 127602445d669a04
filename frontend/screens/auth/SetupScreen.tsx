import { authEndpoints, setup } from '@carehome/contract/auth';
import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { EmailField, Field } from '../../components/kit/Field';
import { useForm } from '../../hooks/useForm';
import { deviceName } from '../../services/account/DeviceName';
import { publicApi } from '../../services/api/ApiClient';
import { deviceZone } from '../../services/text/TimeFormat';
import { AuthFrame } from './AuthFrame';
import { useLinkFragment } from './useAuthLink';
import { useAuthSession } from './useAuthSession';

export function SetupScreen() {
    const { t } = useTranslation('auth');
    const token = useLinkFragment();
    const openSession = useAuthSession();
    const form = useForm({
        schema: setup.omit({ token: true }),
        initialValues: { name: '', time_zone: deviceZone(), admin_name: '', admin_email: '' },
        onSubmit(home) {
            const body = { ...home, token, device_name: deviceName() };
            return openSession(() => publicApi.call(authEndpoints.setUp, { body }));
        },
    });

    if (token === '') {
        return (
            <AuthFrame icon={House} title={t('setup.title')} intro={t('setup.noLink')}>
                <Button label={t('setup.toSignIn')} variant="secondary" onPress={() => router.replace('/sign-in')} />
            </AuthFrame>
        );
    }
    return (
        <AuthFrame icon={House} title={t('setup.title')} intro={t('setup.intro')}>
            <Field label={t('setup.name')} autoCapitalize="words" {...form.field('name')} />
            <Field
                label={t('setup.zone')}
                hint={t('setup.zoneHint')}
                autoCapitalize="none"
                autoCorrect={false}
                {...form.field('time_zone')}
            />
            <Field label={t('yourName')} autoComplete="name" autoCapitalize="words" {...form.field('admin_name')} />
            <EmailField
                label={t('setup.email')}
                hint={t('setup.emailHint')}
                autoComplete="email"
                onSubmitEditing={form.submit}
                {...form.field('admin_email')}
            />
            <ErrorBanner error={form.failure} onRetry={form.submit} />
            <Button label={t('setup.create')} busy={form.isSubmitting} onPress={form.submit} />
        </AuthFrame>
    );
}
