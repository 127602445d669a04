import type { Member } from '@carehome/contract/members';
import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/kit/Question';
import { Row } from '../../components/kit/Row';
import { useConnection } from '../../hooks/useConnection';
import { useDeletionRequest } from '../../hooks/useDeletion';

/** For a removed member, who cannot sign in to ask. */
export function AdminDeletionRecordRow({ member }: { member: Member }) {
    const { t } = useTranslation('deletion');
    const { online } = useConnection();
    const request = useDeletionRequest();
    const [asking, setAsking] = useState(false);

    async function record() {
        await request.send({ body: { member_id: member.id } });
        router.push('/admin/deletion');
    }

    return (
        <>
            <Row
                icon={Trash2}
                tone="alert"
                label={t('record.label')}
                trailing={null}
                disabled={!online}
                onPress={() => setAsking(true)}
            />
            {asking && (
                <ConfirmDialog
                    title={t('record.title', { name: member.display_name })}
                    message={t('record.message')}
                    confirmLabel={t('record.confirm')}
                    onConfirm={record}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
}
