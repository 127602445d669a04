import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/kit/PagedList';
import { Screen } from '../../components/kit/Screen';
import { NoMatches } from '../../components/kit/ScreenState';
import { SearchPill } from '../../components/kit/SearchPill';
import { PersonRow } from '../../components/people/PersonRow';
import { NoResidents } from '../../components/shell/NoResidents';
import { useCurrentResident, useResidentList } from '../../hooks/useResidents';
import { accounts } from '../../services/account/AccountService';
import { inBackground } from '../../services/runtime/Background';
import { goBack } from '../../services/runtime/Navigation';
import { residentDetail, searchResidents } from '../../services/text/ResidentText';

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
