import { inviteEndpoints, newInvite, type SentInvite } from '@carehome/contract/invites';
import { isStaff, type Role } from '@carehome/contract/roles';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/kit/AppText';
import { ErrorBanner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Dialog } from '../../components/kit/Dialog';
import { EmailField, Field } from '../../components/kit/Field';
import { LeaveGuard } from '../../components/kit/Question';
import { Screen } from '../../components/kit/Screen';
import { useConnection } from '../../hooks/useConnection';
import { useForm } from '../../hooks/useForm';
import { useWrite } from '../../hooks/useWrite';
import { isRefusal } from '../../services/api/ApiError';
import { goBack } from '../../services/runtime/Navigation';
import { AdminInviteCodeDialog } from './AdminInviteCodeDialog';
import { AdminResidentChoice } from './AdminResidentChoice';
import { AdminRoleChoice } from './AdminRoleChoice';

export function AdminInviteScreen() {
    const { t } = useTranslation(['admin', 'common']);
    const { resident } = useLocalSearchParams<{ resident?: string }>();
    const { online } = useConnection();
    const create = useWrite(inviteEndpoints.create, { invalidates: [inviteEndpoints.list] });
    const [sent, setSent] = useState<SentInvite | null>(null);
    const [answer, setAnswer] = useState<{ email: string; same: boolean } | null>(null);
    const form = useForm({
        schema: newInvite,
        initialValues: {
            email: '',
            display_name: '',
            role: 'relative' as Role,
            resident_ids: resident ? [resident] : [],
        },
        refusalFields: { address_taken: 'email', resident_has_login: 'resident_ids' },
        async onSubmit(invite) {
            const resident_ids = isStaff(invite.role) ? [] : invite.resident_ids;
            // The answer holds for the address that it was given for, and no other.
            const same_person = answer?.email === form.values.email ? answer.same : undefined;
            setSent(await create.send({ body: { ...invite, resident_ids, same_person } }));
        },
    });
    const asking = isRefusal(form.failure, 'address_was_member');

    function reply(same: boolean) {
        setAnswer({ email: form.values.email, same });
        form.submit();
    }

    return (
        <Screen
            title={t('invite.title')}
            footer={
                <>
                    <ErrorBanner error={!asking && form.failure} onRetry={form.submit} />
                    <Button
                        label={t('invite.send')}
                        busy={form.isSubmitting}
                        disabled={!online}
                        onPress={form.submit}
                    />
                </>
            }
        >
            <EmailField label={t('invite.email')} autoComplete="off" {...form.field('email')} />
            <Field label={t('invite.name')} autoComplete="off" autoCapitalize="words" {...form.field('display_name')} />
            <AdminRoleChoice value={form.values.role} onChange={(role) => form.set('role', role)} />
            <AdminResidentChoice
                role={form.values.role}
                value={form.values.resident_ids}
                onChange={(ids) => form.set('resident_ids', ids)}
                error={form.errorOf('resident_ids')}
            />
            {asking && (
                <Dialog title={t('invite.sameTitle')} onClose={form.dismissFailure}>
                    <AppText tone="soft">{t('invite.sameMessage', { email: form.values.email })}</AppText>
                    <Button label={t('invite.different')} variant="secondary" onPress={() => reply(false)} />
                    <Button label={t('invite.same')} variant="secondary" onPress={() => reply(true)} />
                    <Button label={t('common:cancel')} variant="quiet" onPress={form.dismissFailure} />
                </Dialog>
            )}
            {sent && (
                <AdminInviteCodeDialog
                    invite={sent}
                    onClose={() => {
                        setSent(null);
                        goBack();
                    }}
                />
            )}
            <LeaveGuard when={form.unsaved} />
        </Screen>
    );
}
