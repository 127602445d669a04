import { deletionState, type DeletionState } from '@carehome/contract/deletion';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/kit/Chip';
import { PagedList } from '../../components/kit/PagedList';
import { Screen } from '../../components/kit/Screen';
import { EmptyState } from '../../components/kit/ScreenState';
import { useDeletionQueue } from '../../hooks/useDeletion';
import { DeletionCard } from './DeletionCard';

export function DeletionQueueScreen() {
    const { t } = useTranslation('deletion');
    const [state, setState] = useState<DeletionState>('pending');
    const queue = useDeletionQueue(state);
    return (
        <Screen title={t('queue.title')} scroll={false}>
            <PagedList
                list={queue}
                header={
                    <ChoiceChips
                        label={t('queue.show')}
                        hideLabel
                        options={deletionState.options.map((value) => ({ value, label: t(`queue.states.${value}`) }))}
                        value={state}
                        onChange={setState}
                    />
                }
                renderItem={({ item }) => <DeletionCard request={item} />}
                empty={
                    <EmptyState icon={ShieldCheck} title={t(`queue.empty.${state}`)} message={t('queue.emptyHint')} />
                }
            />
        </Screen>
    );
}
