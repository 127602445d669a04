import { diaryEndpoints, type Entry } from '@carehome/contract/diary';
import type { EditRight } from '@carehome/contract/diaryRules';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Cluster } from '../../components/kit/Cluster';
import { ReasonDialog } from '../../components/kit/Question';
import { useAccount, useMe } from '../../hooks/useAccount';
import { useConnection } from '../../hooks/useConnection';
import { useWrite } from '../../hooks/useWrite';
import { storeEntry } from '../../services/cache/DiaryCache';
import { DiaryRefileDialog } from './DiaryRefileDialog';

export function DiaryEntryActions({ entry, right }: { entry: Entry; right: EditRight }) {
    const { t } = useTranslation(['diary', 'common']);
    const account = useAccount();
    const { role } = useMe();
    const { online } = useConnection();
    const [asking, setAsking] = useState<'withdraw' | 'refile' | null>(null);
    const close = () => setAsking(null);
    const look = { compact: true, variant: 'secondary' } as const;

    const edit = () => router.push({ pathname: '/write', params: { resident: entry.resident_id, entry: entry.id } });
    const showHistory = () => router.push(`/entry/${entry.id}/versions`);
    const withdrawal = useWrite(diaryEndpoints.withdraw, { onDone: (withdrawn) => storeEntry(account, withdrawn) });
    const withdraw = (reason: string) => withdrawal.send({ params: { id: entry.id }, body: { reason } });

    return (
        <>
            {right === 'window_closed' && <Banner icon={Lock} message={t('entry.windowClosed')} />}
            <Cluster>
                {(right === 'free' || right === 'with_reason') && (
                    <>
                        <Button {...look} label={t('common:edit')} icon={Pencil} onPress={edit} />
                        <Button
                            {...look}
                            label={t('withdraw.action')}
                            icon={Ban}
                            disabled={!online}
                            onPress={() => setAsking('withdraw')}
                        />
                        <Button
                            {...look}
                            label={t('refile.action')}
                            icon={UserX}
                            disabled={!online}
                            onPress={() => setAsking('refile')}
                        />
                    </>
                )}
                <Button {...look} label={t('versions.title')} icon={History} onPress={showHistory} />
                {role === 'admin' && entry.version > 1 && (
                    <Button
                        {...look}
                        label={t('had.title')}
                        icon={Users}
                        onPress={() => router.push(`/entry/${entry.id}/readers`)}
                    />
                )}
            </Cluster>
            {asking === 'withdraw' && (
                <ReasonDialog
                    title={t('withdraw.title')}
                    message={t('withdraw.message')}
                    label={t('withdraw.reason')}
                    confirmLabel={t('withdraw.confirm')}
                    danger
                    onConfirm={withdraw}
                    onClose={close}
                />
            )}
            {asking === 'refile' && <DiaryRefileDialog entry={entry} onClose={close} />}
        </>
    );
}
