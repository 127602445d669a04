import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoMatches } from '../../components/NoMatches';
import { NoResidents } from '../../components/NoResidents';
import { PagedList } from '../../components/PagedList';
import { PersonRow } from '../../components/PersonRow';
import { Screen } from '../../components/Screen';
import { SearchPill } from '../../components/SearchPill';
import { useCurrentResident, useResidentList } from '../../hooks/useResidents';
import { goBack } from '../../services/Navigation';
import { residentDetail, searchResidents } from '../../services/ResidentText';

export function ResidentPickerScreen() {
    const { t } = useTranslation('residents');
    const list = useResidentList();
    const { resident: current, choose } = useCurrentResident();
    const [search, setSearch] = useState('');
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
                        onPress={() => {
                            choose(item.id);
                            goBack();
                        }}
                    />
                )}
            />
        </Screen>
    );
}
