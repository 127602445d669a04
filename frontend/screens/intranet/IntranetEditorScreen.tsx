import { limits } from '@carehome/contract/limits';
import { newPost, postEndpoints } from '@carehome/contract/posts';
import { router } from 'expo-router';
import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/kit/AppText';
import { ErrorBanner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Field } from '../../components/kit/Field';
import { LeaveGuard } from '../../components/kit/Question';
import { RowGroup, ToggleRow } from '../../components/kit/Row';
import { Screen } from '../../components/kit/Screen';
import { useMe } from '../../hooks/useAccount';
import { useConnection } from '../../hooks/useConnection';
import { useForm } from '../../hooks/useForm';
import { useWrite } from '../../hooks/useWrite';
import { IntranetBodyLoader } from './IntranetBodyLoader';

export function IntranetEditorScreen() {
    const { t } = useTranslation('intranet');
    const { role } = useMe();
    const { online } = useConnection();
    const { send } = useWrite(postEndpoints.create, { invalidates: [postEndpoints.list] });
    const form = useForm({
        schema: newPost,
        initialValues: { title: '', body_html: '', pinned: false },
        async onSubmit(body) {
            await send({ body });
            router.dismissTo('/intranet');
        },
    });

    const footer = (
        <>
            <ErrorBanner error={form.failure} />
            {!online && (
                <AppText variant="caption" tone="soft">
                    {t('editor.offline')}
                </AppText>
            )}
            <Button label={t('editor.publish')} disabled={!online} busy={form.isSubmitting} onPress={form.submit} />
        </>
    );
    return (
        <Screen title={t('editor.title')} subtitle={t('editor.audience')} footer={footer}>
            <LeaveGuard when={form.unsaved} />
            <Field label={t('editor.titleField')} limit={limits.postTitle} {...form.field('title')} />
            <IntranetBodyLoader error={form.errorOf('body_html')} onChange={(html) => form.set('body_html', html)} />
            {role === 'admin' && (
                <RowGroup>
                    <ToggleRow
                        label={t('editor.pin')}
                        detail={t('editor.pinHint')}
                        icon={Pin}
                        value={form.values.pinned}
                        onChange={(pinned) => form.set('pinned', pinned)}
                    />
                </RowGroup>
            )}
        </Screen>
    );
}
