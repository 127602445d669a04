import { memberEndpoints, type Member } from '@carehome/contract/members';
import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/kit/Field';
import { ConfirmDialog, FormDialog } from '../../components/kit/Question';
import { Row, RowGroup } from '../../components/kit/Row';
import { useConnection } from '../../hooks/useConnection';
import { useForm } from '../../hooks/useForm';
import { AdminCarerTablets } from './AdminCarerTablets';
import { AdminDeletionRecordRow } from './AdminDeletionRecordRow';
import { useAdminMemberWrite } from './useAdminMemberWrite';

interface DialogProps {
    member: Member;
    onClose: () => void;
}

function AddressDialog({ member, onClose }: DialogProps) {
    const { t } = useTranslation(['admin', 'common']);
    const change = useAdminMemberWrite(memberEndpoints.changeAddress);
    const form = useForm({
        schema: memberEndpoints.changeAddress.body,
        initialValues: { email: '' },
        refusalFields: { address_taken: 'email' },
        async onSubmit(body) {
            await change.send({ params: { id: member.id }, body });
            onClose();
        },
    });
    return (
        <FormDialog title={t('members.changeAddress')} form={form} confirmLabel={t('common:save')} onClose={onClose}>
            <EmailField
                label={t('members.newAddress')}
                hint={t('members.addressHint')}
                autoComplete="off"
                autoFocus
                onSubmitEditing={form.submit}
                {...form.field('email')}
            />
        </FormDialog>
    );
}

function StandingDialog({ member, verb, onClose }: DialogProps & { verb: 'remove' | 'restore' }) {
    const { t } = useTranslation('admin');
    const write = useAdminMemberWrite(memberEndpoints[verb]);
    return (
        <ConfirmDialog
            title={t(`members.${verb}Title`, { name: member.display_name })}
            message={t(`members.${verb}Message`)}
            confirmLabel={t(`members.${verb}`)}
            danger={verb === 'remove'}
            onConfirm={() => write.send({ params: { id: member.id } })}
            onClose={onClose}
        >
            {verb === 'remove' && <AdminCarerTablets memberId={member.id} />}
        </ConfirmDialog>
    );
}

export function AdminMemberAccount({ member }: { member: Member }) {
    const { t } = useTranslation('admin');
    const { online } = useConnection();
    const [open, setOpen] = useState<'address' | 'remove' | 'restore' | null>(null);
    const close = () => setOpen(null);
    const removed = member.status === 'removed';
    const opens = (dialog: typeof open) => ({ trailing: null, disabled: !online, onPress: () => setOpen(dialog) });
    return (
        <>
            <RowGroup title={t('members.account')}>
                {removed && (
                    <Row icon={UserRoundCheck} tone="good" label={t('members.restore')} {...opens('restore')} />
                )}
                {!removed && <Row icon={AtSign} label={t('members.changeAddress')} {...opens('address')} />}
                {!removed && <Row icon={UserRoundX} tone="alert" label={t('members.remove')} {...opens('remove')} />}
                <Row
                    icon={ScrollText}
                    label={t('log.title')}
                    onPress={() => router.push({ pathname: '/admin/log', params: { member: member.id } })}
                />
                {removed && <AdminDeletionRecordRow member={member} />}
            </RowGroup>
            {open === 'address' && <AddressDialog member={member} onClose={close} />}
            {open && open !== 'address' && <StandingDialog member={member} verb={open} onClose={close} />}
        </>
    );
}
