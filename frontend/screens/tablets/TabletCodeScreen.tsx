import type { Resident } from '@carehome/contract/residents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/kit/AppText';
import { PagedList } from '../../components/kit/PagedList';
import { Screen } from '../../components/kit/Screen';
import { NoMatches } from '../../components/kit/ScreenState';
import { SearchPill } from '../../components/kit/SearchPill';
import { PersonRow } from '../../components/people/PersonRow';
import { NoResidents } from '../../components/shell/NoResidents';
import { useResidentList } from '../../hooks/useResidents';
import { residentDetail, searchResidents } from '../../services/text/ResidentText';
import { TabletCodeDialog } from './TabletCodeDialog';

export function TabletCodeScreen() {
    const { t } = useTranslation('tablets');
    const list = useResidentList();
    const [search, setSearch] = useState('');
    const [chosen, setChosen] = useState<Resident | null>(null);
    const present = list.items.filter(({ archived }) => !archived);
    return (
        <Screen title={t('code.title')} scroll={false}>
            <PagedList
                list={list}
                items={searchResidents(present, search)}
                header={
                    <>
                        <AppText tone="soft">{t('code.intro')}</AppText>
                        <SearchPill label={t('code.search')} value={search} onChangeText={setSearch} />
                    </>
                }
                empty={present.length > 0 ? <NoMatches /> : <NoResidents />}
                renderItem={({ item }) => (
                    <PersonRow name={item.name} detail={residentDetail(item)} onPress={() => setChosen(item)} />
                )}
            />
            {chosen && <TabletCodeDialog resident={chosen} onClose={() => setChosen(null)} />}
        </Screen>
    );
}
