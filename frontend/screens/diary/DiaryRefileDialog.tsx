import { diaryEndpoints, type Entry } from '@carehome/contract/diary';
import type { Resident } from '@carehome/contract/residents';
import { foldForSearch } from '@carehome/contract/text';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/kit/AppText';
import { Dialog } from '../../components/kit/Dialog';
import { ReasonDialog } from '../../components/kit/Question';
import { SearchPill } from '../../components/kit/SearchPill';
import { PersonRow } from '../../components/people/PersonRow';
import { useAccount } from '../../hooks/useAccount';
import { useResidents } from '../../hooks/useResidents';
import { useWrite } from '../../hooks/useWrite';
import { reloadEntry, storeEntry } from '../../services/cache/DiaryCache';
import { inBackground } from '../../services/runtime/Background';
import { roomName } from '../../services/text/ResidentText';

export function DiaryRefileDialog({ entry, onClose }: { entry: Entry; onClose(): void }) {
    const { t } = useTranslation(['diary', 'common']);
    const account = useAccount();
    const { residents } = useResidents();
    const [search, setSearch] = useState('');
    const [chosen, setChosen] = useState<Resident | null>(null);
    const refile = useWrite(diaryEndpoints.refile, {
        onDone(copy) {
            storeEntry(account, copy);
            inBackground(reloadEntry(account, entry.id, entry.resident_id));
            router.replace(`/entry/${copy.id}`);
        },
    });

    if (chosen) {
        return (
            <ReasonDialog
                title={t('refile.confirmTitle', { name: chosen.name })}
                message={t('refile.message', { name: chosen.name })}
                label={t('withdraw.reason')}
                confirmLabel={t('refile.confirm')}
                onConfirm={(reason) =>
                    refile.send({ params: { id: entry.id }, body: { resident_id: chosen.id, reason } })
                }
                onClose={onClose}
            />
        );
    }

    const choices = residents
        .filter(({ id, archived }) => id !== entry.resident_id && !archived)
        .filter(({ name, room }) => foldForSearch(`${name} ${room ?? ''}`).includes(foldForSearch(search)));
    return (
        <Dialog title={t('refile.title')} onClose={onClose}>
            <SearchPill label={t('refile.search')} value={search} onChangeText={setSearch} />
            {choices.map((resident) => (
                <PersonRow
                    key={resident.id}
                    name={resident.name}
                    detail={resident.room ? roomName(resident.room) : undefined}
                    onPress={() => setChosen(resident)}
                />
            ))}
            {choices.length === 0 && <AppText tone="soft">{t('refile.nobody')}</AppText>}
        </Dialog>
    );
}
