import { newResident, residentEndpoints, type Resident } from '@carehome/contract/residents';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/kit/Field';
import { FormDialog } from '../../components/kit/Question';
import { useForm } from '../../hooks/useForm';
import { useWrite } from '../../hooks/useWrite';

const refreshes = { invalidates: [residentEndpoints.list] };

/** Edits `resident`, or adds one. */
export function AdminResidentDialog({ resident, onClose }: { resident?: Resident; onClose: () => void }) {
    const { t } = useTranslation(['admin', 'common']);
    const create = useWrite(residentEndpoints.create, refreshes);
    const change = useWrite(residentEndpoints.change, refreshes);
    const form = useForm({
        schema: newResident,
        initialValues: { name: resident?.name ?? '', room: resident?.room ?? '' },
        async onSubmit(body) {
            await (resident ? change.send({ params: { id: resident.id }, body }) : create.send({ body }));
            onClose();
        },
    });
    const typing = { autoComplete: 'off', autoCorrect: false, onSubmitEditing: form.submit } as const;
    return (
        <FormDialog
            title={t(resident ? 'residents.edit' : 'residents.add')}
            form={form}
            confirmLabel={t('common:save')}
            onClose={onClose}
        >
            <Field label={t('residents.name')} autoCapitalize="words" autoFocus {...typing} {...form.field('name')} />
            <Field label={t('residents.room')} {...typing} {...form.field('room')} />
        </FormDialog>
    );
}
