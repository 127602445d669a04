import { meEndpoints, profileChange } from '@carehome/contract/me';
import { randomUUID } from 'expo-crypto';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { ErrorBanner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Field } from '../../components/kit/Field';
import { LeaveGuard } from '../../components/kit/Question';
import { Screen } from '../../components/kit/Screen';
import { PhotoButtons } from '../../components/media/PhotoButtons';
import { PickedPhotoPreview } from '../../components/media/PickedPhotoPreview';
import { Avatar } from '../../components/people/Avatar';
import { useAccount, useMe } from '../../hooks/useAccount';
import { useConnection } from '../../hooks/useConnection';
import { useForm } from '../../hooks/useForm';
import { useWrite } from '../../hooks/useWrite';
import { accounts } from '../../services/account/AccountService';
import { uploadMedia } from '../../services/media/MediaUpload';
import type { PickedPhoto } from '../../services/media/PhotoPicker';
import { inBackground } from '../../services/runtime/Background';
import { goBack } from '../../services/runtime/Navigation';
import { space } from '../../styles/scales';

const PHOTO_SIZE = 128;

/** Held behind a function, since Formik would copy and compare a photo's bytes one by one. */
type PhotoChoice = 'kept' | 'removed' | { clientId: string; picked: () => PickedPhoto };

const schema = profileChange.pick({ display_name: true }).extend({ photo: z.custom<PhotoChoice>() });

export function ProfileDetailsScreen() {
    const { t } = useTranslation(['profile', 'auth', 'common']);
    const me = useMe();
    const account = useAccount();
    const { online } = useConnection();
    const change = useWrite(meEndpoints.change, { onDone: (changed) => accounts.setMe(changed) });

    async function keyOf(photo: PhotoChoice): Promise<string | null | undefined> {
        if (photo === 'kept') return undefined;
        if (photo === 'removed') return null;
        return uploadMedia(account.api, { client_id: photo.clientId, purpose: 'avatar' }, photo.picked());
    }

    const form = useForm({
        schema,
        initialValues: { display_name: me.display_name, photo: 'kept' as PhotoChoice },
        async onSubmit({ display_name, photo }) {
            await change.send({ body: { display_name, avatar_key: await keyOf(photo) } });
            inBackground(account.data.recheck());
            goBack();
        },
    });
    const { photo } = form.values;
    const keptKey = photo === 'kept' ? me.avatar_key : null;
    const picked = typeof photo === 'object' && photo.picked();

    return (
        <Screen title={t('details.title')}>
            <View style={styles.photo}>
                {picked ? (
                    <PickedPhotoPreview photo={picked} label={t('details.photo')} style={styles.preview} />
                ) : (
                    <Avatar name={me.display_name} size={PHOTO_SIZE} photoKey={keptKey} />
                )}
                {(picked || keptKey) && (
                    <Button
                        label={t('details.removePhoto')}
                        icon={Trash2}
                        variant="quiet"
                        onPress={() => form.set('photo', 'removed')}
                    />
                )}
                <PhotoButtons
                    onPicked={(chosen) => form.set('photo', { clientId: randomUUID(), picked: () => chosen })}
                />
            </View>
            <Field
                label={t('auth:yourName')}
                hint={t('auth:consent.nameHint')}
                autoComplete="name"
                autoCapitalize="words"
                {...form.field('display_name')}
            />
            <ErrorBanner error={form.failure} onRetry={form.submit} />
            <Button label={t('common:save')} busy={form.isSubmitting} disabled={!online} onPress={form.submit} />
            <LeaveGuard when={form.unsaved} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    photo: { alignItems: 'center', gap: space.md },
    preview: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: PHOTO_SIZE / 2 },
});
