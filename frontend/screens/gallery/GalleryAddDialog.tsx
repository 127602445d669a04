import { optionalText } from '@carehome/contract/fields';
import { limits } from '@carehome/contract/limits';
import type { Resident } from '@carehome/contract/residents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Dialog, DialogButtons } from '../../components/kit/Dialog';
import { Field } from '../../components/kit/Field';
import { PhotoButtons } from '../../components/media/PhotoButtons';
import { PickedPhotoPreview } from '../../components/media/PickedPhotoPreview';
import { useForm } from '../../hooks/useForm';
import { useUploadQueue } from '../../hooks/useUploads';
import type { PickedPhoto } from '../../services/media/PhotoPicker';
import { describeUploadError } from '../../services/uploads/UploadTexts';
import { radius } from '../../styles/scales';

interface Props {
    resident: Resident;
    onClose: () => void;
}

const captioned = z.object({ caption: optionalText(limits.caption) });

function CaptionForm({ photo, resident, onClose }: Props & { photo: PickedPhoto }) {
    const { t } = useTranslation('gallery');
    const queue = useUploadQueue();
    const form = useForm({
        schema: captioned,
        initialValues: { caption: '' },
        async onSubmit({ caption = null }) {
            await queue.add({ purpose: 'photo', residentId: resident.id, caption }, photo);
            onClose();
        },
    });
    return (
        <>
            <PickedPhotoPreview photo={photo} label={t('add.chosen')} contentFit="contain" style={styles.preview} />
            <Field
                label={t('add.caption')}
                limit={limits.caption}
                onSubmitEditing={form.submit}
                {...form.field('caption')}
            />
            {Boolean(form.failure) && <Banner tone="alert" message={describeUploadError(form.failure)} />}
            <DialogButtons
                confirmLabel={t('add.submit')}
                busy={form.isSubmitting}
                onConfirm={form.submit}
                onCancel={onClose}
            />
        </>
    );
}

export function GalleryAddDialog({ resident, onClose }: Props) {
    const { t } = useTranslation(['gallery', 'common']);
    const [photo, setPhoto] = useState<PickedPhoto | null>(null);
    return (
        <Dialog title={t('add.title', { name: resident.name })} onClose={onClose} persistent={photo !== null}>
            {photo ? (
                <CaptionForm photo={photo} resident={resident} onClose={onClose} />
            ) : (
                <>
                    <PhotoButtons onPicked={setPhoto} />
                    <Button label={t('common:cancel')} variant="quiet" onPress={onClose} />
                </>
            )}
        </Dialog>
    );
}

const styles = StyleSheet.create({ preview: { height: 220, borderRadius: radius.field } });
