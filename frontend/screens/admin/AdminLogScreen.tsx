import { auditEndpoints } from '@carehome/contract/audit';
import { memberEndpoints } from '@carehome/contract/members';
import { useLocalSearchParams } from 'expo-router';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/kit/Chip';
import { Cluster } from '../../components/kit/Cluster';
import { PagedList } from '../../components/kit/PagedList';
import { Screen } from '../../components/kit/Screen';
import { EmptyState } from '../../components/kit/ScreenState';
import { PersonDialog, type PersonChoice } from '../../components/people/PersonDialog';
import { useList, useWholeList } from '../../hooks/useList';
import { useResidents } from '../../hooks/useResidents';
import { residentDetail } from '../../services/text/ResidentText';
import { AdminLogCard } from './AdminLogCard';
import { memberStanding } from './AdminMemberText';

interface FilterProps {
    kind: 'member' | 'resident';
    people: PersonChoice[];
    value: string | undefined;
    onChange(id: string | undefined): void;
}

function LogFilter({ kind, people, value, onChange }: FilterProps) {
    const { t } = useTranslation('admin');
    const [choosing, setChoosing] = useState(false);
    const label = t(`log.filter.${kind}`);
    if (value) {
        const name = people.find(({ id }) => id === value)?.name ?? label;
        return <Chip label={t('log.filter.only', { name })} icon={X} selected onPress={() => onChange(undefined)} />;
    }

    function choose(id: string) {
        setChoosing(false);
        onChange(id);
    }

    return (
        <>
            <Chip label={label} icon={ListFilter} onPress={() => setChoosing(true)} />
            {choosing && (
                <PersonDialog
                    title={label}
                    searchLabel={t('log.filter.search')}
                    people={people}
                    onChoose={choose}
                    onClose={() => setChoosing(false)}
                />
            )}
        </>
    );
}

export function AdminLogScreen() {
    const { t } = useTranslation('admin');
    const [memberId, setMemberId] = useState(useLocalSearchParams<{ member?: string }>().member);
    const [residentId, setResidentId] = useState<string>();
    const filtering = Boolean(memberId ?? residentId);
    const list = useList(
        auditEndpoints.list,
        { query: { member_id: memberId, resident_id: residentId } },
        { persist: !filtering, fresh: true },
    );
    const members = useWholeList(useList(memberEndpoints.list, { query: {} }, { persist: true })).items.map(
        (member) => ({
            id: member.id,
            name: member.display_name,
            detail: memberStanding(member),
        }),
    );
    const residents = useResidents().residents.map((resident) => ({ ...resident, detail: residentDetail(resident) }));

    return (
        <Screen title={t('log.title')} scroll={false}>
            <PagedList
                list={list}
                header={
                    <Cluster>
                        <LogFilter kind="member" people={members} value={memberId} onChange={setMemberId} />
                        <LogFilter kind="resident" people={residents} value={residentId} onChange={setResidentId} />
                    </Cluster>
                }
                empty={<EmptyState icon={ScrollText} title={t('log.none')} message={t('log.noneMessage')} />}
                renderItem={({ item }) => <AdminLogCard record={item} />}
            />
        </Screen>
    );
}
