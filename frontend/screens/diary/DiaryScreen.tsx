import type { Resident } from '@carehome/contract/residents';
import { isStaff } from '@carehome/contract/roles';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Download from 'lucide-react-native/icons/download';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FloatingAction, IconButton } from '../../components/kit/Button';
import { DayPicker } from '../../components/kit/DayField';
import { ActionMenu, Dialog } from '../../components/kit/Dialog';
import { SearchPill } from '../../components/kit/SearchPill';
import { TabScreen } from '../../components/shell/TabScreen';
import { WithResident } from '../../components/shell/WithResident';
import { useAccount, useMe } from '../../hooks/useAccount';
import { useCurrentResident } from '../../hooks/useResidents';
import type { DiaryFilter } from '../../services/cache/DiaryFilter';
import { dayKey } from '../../services/text/TimeFormat';
import { column, space } from '../../styles/scales';
import { DiaryList } from './DiaryList';

export function DiaryScreen() {
    const { t } = useTranslation('diary');
    const { resident } = useCurrentResident();
    if (resident) return <ResidentDiary key={resident.id} resident={resident} />;
    return (
        <TabScreen title={t('title')} scroll={false}>
            <WithResident>{() => null}</WithResident>
        </TabScreen>
    );
}

function ResidentDiary({ resident }: { resident: Resident }) {
    const { t } = useTranslation('diary');
    const account = useAccount();
    const me = useMe();
    const staff = isStaff(me.role);
    const [filter, setFilter] = useState<DiaryFilter>({});
    const [open, setOpen] = useState<'menu' | 'calendar' | null>(null);
    const searching = filter.q !== undefined;

    const menu = [
        { label: t('filter.jump'), icon: CalendarDays, onPress: () => setOpen('calendar') },
        { label: t('export.title'), icon: Download, onPress: () => router.push('/export') },
    ];

    function add() {
        // A filter could hide the new entry, which would look as if it were lost.
        setFilter({});
        router.push({ pathname: '/write', params: { resident: resident.id } });
    }

    function jumpTo(until: string) {
        setFilter({ ...filter, until });
        setOpen(null);
    }

    return (
        <TabScreen
            title={t('title')}
            resident
            scroll={false}
            actions={
                <>
                    {staff && (
                        <IconButton
                            label={t('handover.title')}
                            icon={ClipboardList}
                            onPress={() => router.push('/handover')}
                        />
                    )}
                    <IconButton
                        label={t(searching ? 'filter.closeSearch' : 'filter.search')}
                        icon={searching ? X : Search}
                        onPress={() => setFilter({ ...filter, q: searching ? undefined : '' })}
                    />
                    <IconButton label={t('more')} icon={EllipsisVertical} onPress={() => setOpen('menu')} />
                </>
            }
            floating={
                staff && !resident.archived ? <FloatingAction label={t('add')} icon={Plus} onPress={add} /> : undefined
            }
        >
            {filter.q !== undefined && (
                <View style={styles.filterBar}>
                    <SearchPill
                        label={t('filter.search')}
                        value={filter.q}
                        onChangeText={(q) => setFilter({ ...filter, q })}
                        autoFocus
                    />
                </View>
            )}
            <DiaryList resident={resident} filter={filter} onFilter={setFilter} />
            {open === 'menu' && <ActionMenu title={resident.name} actions={menu} onClose={() => setOpen(null)} />}
            {open === 'calendar' && (
                <Dialog title={t('filter.jump')} onClose={() => setOpen(null)}>
                    <DayPicker
                        value={filter.until}
                        max={dayKey(account.serverNow(), me.facility.time_zone)}
                        onChange={jumpTo}
                    />
                </Dialog>
            )}
        </TabScreen>
    );
}

const styles = StyleSheet.create({
    filterBar: { ...column, paddingHorizontal: space.gutter, paddingBottom: space.sm, gap: space.sm },
});
