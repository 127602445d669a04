import { diaryEndpoints, type Entry } from '@carehome/contract/diary';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonDialog } from '../../components/kit/Question';
import { PersonDialog } from '../../components/people/PersonDialog';
import { useAccount } from '../../hooks/useAccount';
import { useResidents } from '../../hooks/useResidents';
import { useWrite } from '../../hooks/useWrite';
import { reloadEntry, storeEntry } from '../../services/cache/DiaryCache';
import { inBackground } from '../../services/runtime/Background';
import { narrowingOf, whoReads } from '../../services/text/ReaderText';
import { residentDetail, residentWithRoom } from '../../services/text/ResidentText';

export function DiaryRefileDialog({ entry, onClose }: { entry: Entry; onClose(): void }) {
    const { t } = useTranslation(['diary', 'common']);
    const account = useAccount();
    const { residents } = useResidents();
    const [chosenId, setChosenId] = useState<string | null>(null);
    const chosen = residents.find(({ id }) => id === chosenId);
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
                title={t('refile.confirmTitle', { resident: residentWithRoom(chosen) })}
                message={t('refile.message', { readers: whoReads(chosen, narrowingOf(entry)) })}
                label={t('withdraw.reason')}
                confirmLabel={t('refile.confirm')}
                onConfirm={(reason) =>
                    refile.send({ params: { id: entry.id }, body: { resident_id: chosen.id, reason } })
                }
                onClose={onClose}
            />
        );
    }

    const people = residents
        .filter(({ id, archived }) => id !== entry.resident_id && !archived)
        .map((resident) => ({ ...resident, detail: residentDetail(resident) }));
    return (
        <PersonDialog
            title={t('refile.title')}
            searchLabel={t('refile.search')}
            people={people}
            onChoose={setChosenId}
            onClose={onClose}
        />
    );
}
