import { link, memberChange, memberEndpoints, type Link, type Member } from '@carehome/contract/members';
import { isStaff } from '@carehome/contract/roles';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorBanner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Field } from '../../components/kit/Field';
import { LeaveGuard } from '../../components/kit/Question';
import { RowGroup, ToggleRow } from '../../components/kit/Row';
import { useConnection } from '../../hooks/useConnection';
import { useForm } from '../../hooks/useForm';
import { useResident } from '../../hooks/useResidents';
import { goBack } from '../../services/runtime/Navigation';
import { space } from '../../styles/scales';
import { AdminResidentChoice } from './AdminResidentChoice';
import { AdminRoleChoice } from './AdminRoleChoice';
import { useAdminMemberWrite } from './useAdminMemberWrite';

function LinkSettings({ value, onChange }: { value: Link; onChange: (link: Link) => void }) {
    const { t } = useTranslation('admin');
    const name = useResident(value.resident_id)?.name ?? '';
    return (
        <RowGroup>
            <View style={{ padding: space.lg }}>
                <Field
                    label={t('access.relation', { name })}
                    hint={t('access.relationHint')}
                    value={value.relation ?? ''}
                    onChangeText={(relation) => onChange({ ...value, relation })}
                    error={link.safeParse(value).error?.issues[0]?.message}
                />
            </View>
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
    const { t } = useTranslation('admin');
    const { online } = useConnection();
    const change = useAdminMemberWrite(memberEndpoints.change);
    const form = useForm({
        schema: memberChange.required(),
        initialValues: { role: member.role, links: member.links },
        refusalFields: { last_admin: 'role' },
        async onSubmit({ role, links }) {
            await change.send({ params: { id: member.id }, body: { role, links: isStaff(role) ? [] : links } });
            goBack();
        },
    });
    const { role, links } = form.values;

    // A link that is unticked and ticked again comes back as it was, so withheld health notes stay withheld.
    const linkTo = (id: string): Link =>
        [...links, ...member.links].find(({ resident_id }) => resident_id === id) ??
        link.parse({ resident_id: id, health_notes: true });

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
            {role === 'relative' &&
                links.map((value) => <LinkSettings key={value.resident_id} value={value} onChange={replace} />)}
            <ErrorBanner error={form.failure} onRetry={form.submit} />
            <Button
                label={t('members.saveAccess')}
                busy={form.isSubmitting}
                disabled={!online || !form.dirty}
                onPress={form.submit}
            />
            <LeaveGuard when={form.unsaved} />
        </>
    );
}
