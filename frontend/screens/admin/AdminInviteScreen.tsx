import { inviteEndpoints, newInvite, type Invite, type SentInvite } from '@carehome/contract/invites';
import { memberEndpoints, type Member } from '@carehome/contract/members';
import { isStaff, type Role } from '@carehome/contract/roles';
import { useLocalSearchParams } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { EmailField, Field } from '../../components/kit/Field';
import { LeaveGuard } from '../../components/kit/Question';
import { RowGroup, ToggleRow } from '../../components/kit/Row';
import { Screen } from '../../components/kit/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useConnection } from '../../hooks/useConnection';
import { useForm } from '../../hooks/useForm';
import { useWrite } from '../../hooks/useWrite';
import { isRefusal } from '../../services/api/ApiError';
import { goBack } from '../../services/runtime/Navigation';
import { AdminAccessEnd } from './AdminAccessEnd';
import { AdminInviteCodeDialog } from './AdminInviteCodeDialog';
import { LinkMemberQuestion, OpenInviteQuestion, SamePersonQuestion } from './AdminInviteQuestions';
import type { InviteTerms } from './AdminInviteSummary';
import { notYetLinked } from './AdminLinkChanges';
import { AdminResidentChoice } from './AdminResidentChoice';
import { AdminRoleChoice } from './AdminRoleChoice';

/** What the admin has answered about one address. It holds for no other. */
interface Answers {
    email: string;
    replaces?: boolean;
    samePerson?: boolean;
}

const termsOf = ({ role, resident_ids, health_notes, access_ends_at }: InviteTerms): InviteTerms => ({
    role,
    resident_ids: isStaff(role) ? [] : resident_ids,
    health_notes: isStaff(role) || health_notes,
    access_ends_at,
});

function useInviteForm(residentId: string | undefined) {
    const { api } = useAccount();
    const create = useWrite(inviteEndpoints.create, { invalidates: [inviteEndpoints.list] });
    const [answers, setAnswers] = useState<Answers | null>(null);
    const [found, setFound] = useState<{ open?: Invite; member?: Member; sent?: SentInvite }>({});
    const form = useForm({
        schema: newInvite,
        initialValues: {
            email: '',
            display_name: '',
            role: 'relative' as Role,
            resident_ids: residentId ? [residentId] : [],
            health_notes: true,
            access_ends_at: null as string | null,
        },
        refusalFields: { address_taken: 'email', resident_has_login: 'resident_ids' },
        async onSubmit({ email, display_name }) {
            const terms = termsOf(form.values);
            const given = answers?.email === form.values.email ? answers : null;
            const [invites, members] = await Promise.all([
                api.call(inviteEndpoints.list, { query: { email } }),
                api.call(memberEndpoints.list, { query: { email } }),
            ]);
            const [open] = invites.items;
            const member = members.items.find(({ role, status }) => role === 'relative' && status !== 'removed');
            if (member && terms.role === 'relative' && notYetLinked(member, terms.resident_ids).length > 0)
                return setFound({ member });
            if (open && !given?.replaces) return setFound({ open });
            setFound({
                sent: await create.send({ body: { email, display_name, ...terms, same_person: given?.samePerson } }),
            });
        },
    });

    function answer(more: Omit<Answers, 'email'>) {
        const { email } = form.values;
        setAnswers({ ...(answers?.email === email && answers), email, ...more });
        setFound({});
    }
    return { form, found, answers, answer, dismiss: () => setFound({}) };
}

export function AdminInviteScreen() {
    const { t } = useTranslation('admin');
    const { resident } = useLocalSearchParams<{ resident?: string }>();
    const { online } = useConnection();
    const { form, found, answers, answer, dismiss } = useInviteForm(resident);
    const [finished, setFinished] = useState(false);
    const { values } = form;
    const asksSamePerson = isRefusal(form.failure, 'address_was_member');

    // Each after the render that brings the form up to date, or lifts the question about leaving.
    const submit = useEffectEvent(form.submit);
    useEffect(() => void (answers && submit()), [answers]);
    useEffect(() => void (finished && goBack()), [finished]);

    return (
        <Screen
            title={t('invite.title')}
            footer={
                <>
                    <ErrorBanner error={!asksSamePerson && form.failure} onRetry={form.submit} />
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
            <AdminRoleChoice value={values.role} onChange={(role) => form.set('role', role)} />
            <AdminResidentChoice
                role={values.role}
                value={values.resident_ids}
                onChange={(ids) => form.set('resident_ids', ids)}
                error={form.errorOf('resident_ids')}
            />
            {!isStaff(values.role) && (
                <RowGroup>
                    <ToggleRow
                        icon={HeartPulse}
                        label={t('invite.healthNotes')}
                        detail={t(values.health_notes ? 'access.healthShown' : 'access.healthWithheld')}
                        value={values.health_notes}
                        onChange={(shown) => form.set('health_notes', shown)}
                    />
                </RowGroup>
            )}
            <AdminAccessEnd
                value={values.access_ends_at}
                onChange={(time) => form.set('access_ends_at', time)}
                error={form.errorOf('access_ends_at')}
            />
            {asksSamePerson && (
                <SamePersonQuestion
                    email={values.email}
                    onReply={(samePerson) => answer({ samePerson })}
                    onClose={form.dismissFailure}
                />
            )}
            {found.open && (
                <OpenInviteQuestion
                    open={found.open}
                    wanted={termsOf(values)}
                    onChoose={({ display_name, ...terms }) => {
                        void form.setValues({
                            ...values,
                            ...terms,
                            display_name: values.display_name || (display_name ?? ''),
                        });
                        answer({ replaces: true });
                    }}
                    onClose={dismiss}
                />
            )}
            {found.member && (
                <LinkMemberQuestion
                    member={found.member}
                    wanted={termsOf(values)}
                    onLinked={() => setFinished(true)}
                    onClose={dismiss}
                />
            )}
            {found.sent && !finished && <AdminInviteCodeDialog invite={found.sent} onClose={() => setFinished(true)} />}
            <LeaveGuard when={form.dirty && !found.sent && !finished} />
        </Screen>
    );
}
