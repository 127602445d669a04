import { memberEndpoints, type Member } from '@carehome/contract/members';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/kit/Icon';
import { PagedList } from '../../components/kit/PagedList';
import { Screen } from '../../components/kit/Screen';
import { NoMatches } from '../../components/kit/ScreenState';
import { SearchPill } from '../../components/kit/SearchPill';
import { PersonRow } from '../../components/people/PersonRow';
import { useList, useWholeList } from '../../hooks/useList';
import { useResidents } from '../../hooks/useResidents';
import { searchPeople } from '../../services/text/PeopleSearch';
import { residentNames } from '../../services/text/ResidentText';
import { AdminInviteAction } from './AdminInviteAction';
import { memberStanding } from './AdminMemberText';

const removedLast = (one: Member, other: Member) =>
    Number(one.status === 'removed') - Number(other.status === 'removed');

export function AdminMembersScreen() {
    const { t } = useTranslation('admin');
    const list = useWholeList(useList(memberEndpoints.list, { query: {} }, { persist: true }));
    const { residents } = useResidents();
    const [search, setSearch] = useState('');

    function detailOf(member: Member) {
        const linkedIds = member.links.map((link) => link.resident_id);
        return [memberStanding(member), residentNames(residents, linkedIds)].filter(Boolean).join(' · ');
    }

    const textOf = (member: Member) => [member.display_name, member.email, detailOf(member)].join(' ');
    return (
        <Screen title={t('members.title')} scroll={false} floating={<AdminInviteAction />}>
            <PagedList
                list={list}
                items={searchPeople(list.items, search, textOf).sort(removedLast)}
                header={<SearchPill label={t('members.search')} value={search} onChangeText={setSearch} />}
                empty={<NoMatches />}
                renderItem={({ item }) => (
                    <PersonRow
                        name={item.display_name}
                        photoKey={item.avatar_key}
                        detail={detailOf(item)}
                        trailing={<Icon icon={ChevronRight} />}
                        onPress={() => router.push(`/admin/members/${item.id}`)}
                    />
                )}
            />
        </Screen>
    );
}
