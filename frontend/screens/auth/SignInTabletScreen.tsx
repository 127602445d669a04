import { tabletEndpoints, tabletSignIn } from '@carehome/contract/tablets';
import { router } from 'expo-router';
import Tablet from 'lucide-react-native/icons/tablet';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { CodeField } from '../../components/kit/Field';
import { useForm } from '../../hooks/useForm';
import { deviceName } from '../../services/account/DeviceName';
import { publicApi } from '../../services/api/ApiClient';
import { AuthClosedNotice } from './AuthClosedNotice';
import { AuthFrame } from './AuthFrame';
import { useAuthSession } from './useAuthSession';

export function SignInTabletScreen() {
    const { t } = useTranslation('tablets');
    const openSession = useAuthSession();
    const form = useForm({
        schema: tabletSignIn.pick({ code: true }),
        initialValues: { code: '' },
        refusalFields: { tablet_code_refused: 'code' },
        onSubmit: ({ code }) =>
            openSession(() => publicApi.call(tabletEndpoints.signIn, { body: { code, device_name: deviceName() } })),
    });
    return (
        <AuthFrame icon={Tablet} title={t('signIn.title')} intro={t('signIn.intro')}>
            <AuthClosedNotice />
            <CodeField label={t('signIn.label')} onSubmitEditing={form.submit} {...form.field('code')} />
            <ErrorBanner error={form.failure} onRetry={form.submit} />
            <Button label={t('signIn.submit')} busy={form.isSubmitting} onPress={form.submit} />
            <Button label={t('signIn.back')} variant="quiet" onPress={() => router.dismissTo('/sign-in')} />
        </AuthFrame>
    );
}
