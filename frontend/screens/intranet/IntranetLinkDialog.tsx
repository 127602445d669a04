import { toPostLink } from '@carehome/contract/postLinks';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button } from '../../components/kit/Button';
import { Dialog, DialogButtons } from '../../components/kit/Dialog';
import { Field } from '../../components/kit/Field';
import { useForm } from '../../hooks/useForm';

/** A stretch of the editor's text, and what it links to so far. */
export interface LinkRange {
    start: number;
    end: number;
    text: string;
    url: string;
}

interface Props {
    range: LinkRange;
    onSave: (text: string, url: string) => void;
    onRemove: () => void;
    onClose: () => void;
}

export function IntranetLinkDialog({ range, onSave, onRemove, onClose }: Props) {
    const { t } = useTranslation('intranet');
    const form = useForm({
        schema: z.object({
            address: z
                .string()
                .transform(toPostLink)
                .pipe(z.string(t('link.badAddress'))),
            text: z.string(),
        }),
        initialValues: { address: range.url, text: range.text },
        onSubmit({ address, text }) {
            onSave(text.trim() ? text : address.replace(/^(mailto|tel):/, ''), address);
            onClose();
        },
    });

    function remove() {
        onRemove();
        onClose();
    }

    return (
        <Dialog title={t('link.title')} onClose={onClose} persistent={form.dirty}>
            <Field
                label={t('link.address')}
                autoCapitalize="none"
                autoCorrect={false}
                inputMode="url"
                onSubmitEditing={form.submit}
                {...form.field('address')}
            />
            <Field label={t('link.text')} onSubmitEditing={form.submit} {...form.field('text')} />
            {range.url !== '' && <Button label={t('link.remove')} variant="danger" onPress={remove} />}
            <DialogButtons confirmLabel={t('link.save')} busy={false} onConfirm={form.submit} onCancel={onClose} />
        </Dialog>
    );
}
