import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoMatches } from '../../components/NoMatches';
import { NoResidents } from '../../components/NoResidents';
import { PagedList } from '../../components/PagedList';
import { PersonRow } from '../../components/PersonRow';
import { Screen } from '../../components/Screen';
import { SearchPill } from '../../components/SearchPill';
import { useCurrentResident, useResidentList } from '../../hooks/useResidents';
import { accounts } from '../../services/AccountService';
import { inBackground } from '../../services/Background';
import { goBack } from '../../services/Navigation';
import { residentDetail, searchResidents } from '../../services/ResidentText';

export function ResidentPickerScreen() {
    const { t } = useTranslation('residents');
    const list = useResidentList();
    const { resident: current, choose } = useCurrentResident();
    const [search, setSearch] = useState('');
    const leaving = useRef(false);

    // The picker stays until the choice is stored, so that a reload cannot bring back the resident before.
    function pick(id: string) {
        if (leaving.current) return;
        leaving.current = true;
        choose(id);
        inBackground(accounts.change(() => undefined).finally(goBack));
    }

    return (
        <Screen title={t('title')} scroll={false}>
            <PagedList
                list={list}
                items={searchResidents(list.items, search)}
                header={<SearchPill label={t('search')} value={search} onChangeText={setSearch} />}
                empty={list.items.length > 0 ? <NoMatches /> : <NoResidents />}
                renderItem={({ item }) => (
                    <PersonRow
                        name={item.name}
                        detail={residentDetail(item)}
                        unread={item.unread_count}
                        selected={item.id === current?.id}
                        onPress={() => pick(item.id)}
                    />
                )}
            />
        </Screen>
    );
}
