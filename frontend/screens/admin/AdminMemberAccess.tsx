import { link, memberChange, memberEndpoints, type Link, type Member } from '@carehome/contract/members';
import { isStaff } from '@carehome/contract/roles';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorBanner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Field } from '../../components/kit/Field';
import { ConfirmDialog, LeaveGuard } from '../../components/kit/Question';
import { RowGroup, ToggleRow } from '../../components/kit/Row';
import { useAccount } from '../../hooks/useAccount';
import { useConnection } from '../../hooks/useConnection';
import { useForm } from '../../hooks/useForm';
import { useResident } from '../../hooks/useResidents';
import { goBack } from '../../services/runtime/Navigation';
import { space } from '../../styles/scales';
import { AdminAccessEnd } from './AdminAccessEnd';
import { linkOf, linksToSave } from './AdminLinkChanges';
import { AdminResidentChoice } from './AdminResidentChoice';
import { AdminRoleChoice } from './AdminRoleChoice';
import { useAdminMemberWrite } from './useAdminMemberWrite';

function LinkSettings({
    value,
    withRelation,
    onChange,
}: {
    value: Link;
    withRelation: boolean;
    onChange: (link: Link) => void;
}) {
    const { t } = useTranslation('admin');
    const name = useResident(value.resident_id)?.name ?? '';
    return (
        <RowGroup>
            {withRelation && (
                <View style={{ padding: space.lg }}>
                    <Field
                        label={t('access.relation', { name })}
                        hint={t('access.relationHint')}
                        value={value.relation ?? ''}
                        onChangeText={(relation) => onChange({ ...value, relation })}
                        error={link.safeParse(value).error?.issues[0]?.message}
                    />
                </View>
            )}
            <ToggleRow
                icon={HeartPulse}
                label={t('access.healthNotes', { name })}
                detail={t(value.health_notes ? 'access.healthShown' : 'access.healthWithheld')}
                value={value.health_notes}
                onChange={(health_notes) => onChange({ ...value, health_notes })}
            />
        </RowGroup>
    );
}

export function AdminMemberAccess({ member }: { member: Member }) {
    const { t } = useTranslation(['admin', 'common']);
    const [asking, setAsking] = useState(false);
    const { api } = useAccount();
    const { online } = useConnection();
    const change = useAdminMemberWrite(memberEndpoints.change);
    const form = useForm({
        schema: memberChange.required().extend({ links: link.array() }),
        initialValues: { role: member.role, links: member.links, access_ends_at: member.access_ends_at },
        refusalFields: { last_admin: 'role', name_taken: 'role' },
        async onSubmit({ role, links, access_ends_at }) {
            // Only what this admin changed is sent, so that it undoes nothing that another did meanwhile.
            const body = {
                role: role === member.role ? undefined : role,
                access_ends_at: access_ends_at === member.access_ends_at ? undefined : access_ends_at,
                links: await linksToSave(api, member, isStaff(role) ? [] : links),
            };
            await change.send({ params: { id: member.id }, body });
            goBack();
        },
    });
    const { role, links } = form.values;
    const save = () => (role === member.role ? form.submit() : setAsking(true));

    const linkTo = (id: string) => links.find(({ resident_id }) => resident_id === id) ?? linkOf(member, id);

    const replace = (changed: Link) =>
        form.set(
            'links',
            links.map((other) => (other.resident_id === changed.resident_id ? changed : other)),
        );

    return (
        <>
            <AdminRoleChoice value={role} onChange={(value) => form.set('role', value)} error={form.errorOf('role')} />
            <AdminResidentChoice
                role={role}
                value={links.map(({ resident_id }) => resident_id)}
                onChange={(ids) => form.set('links', ids.map(linkTo))}
                error={form.errorOf('links')}
            />
            {!isStaff(role) &&
                links.map((value) => (
                    <LinkSettings
                        key={value.resident_id}
                        value={value}
                        withRelation={role === 'relative'}
                        onChange={replace}
                    />
                ))}
            <AdminAccessEnd value={form.values.access_ends_at} onChange={(time) => form.set('access_ends_at', time)} />
            <ErrorBanner error={form.failure} onRetry={save} />
            <Button
                label={t('members.saveAccess')}
                busy={form.isSubmitting}
                disabled={!online || !form.dirty}
                onPress={save}
            />
            {asking && (
                <ConfirmDialog
                    title={t(`roleChange.${role}.title`, { name: member.display_name })}
                    message={t(`roleChange.${role}.message`)}
                    confirmLabel={t('roleChange.confirm')}
                    onConfirm={form.submit}
                    onClose={() => setAsking(false)}
                />
            )}
            <LeaveGuard when={form.unsaved} />
        </>
    );
}
