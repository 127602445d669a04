import { diaryEndpoints, type Entry, type HandoverRow } from '@carehome/contract/diary';
import { limits } from '@carehome/contract/limits';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { Banner } from '../../components/kit/Banner';
import { IconButton } from '../../components/kit/Button';
import { ChoiceChips } from '../../components/kit/Chip';
import { PagedList } from '../../components/kit/PagedList';
import { Screen } from '../../components/kit/Screen';
import { EmptyState } from '../../components/kit/ScreenState';
import { Avatar } from '../../components/people/Avatar';
import { useTheme } from '../../contexts/ThemeContext';
import { useMe } from '../../hooks/useAccount';
import { useServerNow } from '../../hooks/useClock';
import { useList } from '../../hooks/useList';
import { roomName } from '../../services/text/ResidentText';
import { dayKey } from '../../services/text/TimeFormat';
import { column, space } from '../../styles/scales';
import { DiaryEntryCard } from './DiaryEntryCard';

const PERIODS = [12, 24] as const;

type Row = { id: string; resident: HandoverRow; entry?: Entry };

const lacksEntry = (resident: HandoverRow) => resident.entries.every((entry) => entry.withdrawn_at);

/** Those with no entry come first, since they are what is left to do. */
const toRows = (residents: HandoverRow[]): Row[] =>
    [...residents.filter(lacksEntry), ...residents.filter((resident) => !lacksEntry(resident))].flatMap((resident) => [
        { id: resident.id, resident },
        ...resident.entries.map((entry) => ({ id: entry.id, resident, entry })),
    ]);

export function DiaryHandoverScreen() {
    const { t } = useTranslation('diary');
    const today = dayKey(useServerNow(), useMe().facility.time_zone);
    const [hours, setHours] = useState<(typeof PERIODS)[number]>(12);
    const list = useList(diaryEndpoints.handover, { query: { hours, limit: limits.maxPageSize } }, { persist: true });
    const rows = useMemo(() => toRows(list.items), [list.items]);
    const missing = list.items.filter(lacksEntry).length;

    const summary =
        missing > 0 ? (
            <Banner tone="caution" icon={CircleAlert} message={t('handover.missing', { count: missing })} />
        ) : (
            <Banner tone="good" icon={CircleCheck} message={t('handover.complete')} />
        );

    return (
        <Screen title={t('handover.title')} scroll={false}>
            <View style={styles.filterBar}>
                <ChoiceChips
                    label={t('handover.period')}
                    hideLabel
                    options={PERIODS.map((value) => ({ value, label: t('handover.hours', { count: value }) }))}
                    value={hours}
                    onChange={setHours}
                />
            </View>
            <PagedList<Row>
                list={list}
                items={rows}
                header={rows.length > 0 && !list.hasMore ? summary : undefined}
                renderItem={({ item: { resident, entry } }) =>
                    entry ? (
                        <DiaryEntryCard entry={entry} today={today} editable={false} withDay />
                    ) : (
                        <ResidentHeading resident={resident} />
                    )
                }
                empty={
                    <EmptyState icon={ClipboardList} title={t('handover.empty')} message={t('handover.emptyHint')} />
                }
                windowSize={7}
            />
        </Screen>
    );
}

function ResidentHeading({ resident }: { resident: HandoverRow }) {
    const { t } = useTranslation('diary');
    const { crowded } = useTheme();
    const lacking = lacksEntry(resident);
    const details = [resident.room && roomName(resident.room), lacking && t('handover.none')];

    return (
        <View testID="handover-resident" style={styles.resident}>
            {!crowded && <Avatar name={resident.name} />}
            <View style={styles.fill}>
                <AppText variant="heading">{resident.name}</AppText>
                <AppText variant="caption" tone={lacking ? 'caution' : 'soft'}>
                    {details.filter(Boolean).join(' · ')}
                </AppText>
            </View>
            <IconButton
                label={t('handover.addFor', { name: resident.name })}
                icon={Plus}
                filled={lacking}
                onPress={() => router.push({ pathname: '/write', params: { resident: resident.id } })}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    filterBar: { ...column, paddingHorizontal: space.gutter, paddingBottom: space.sm, gap: space.sm },
    resident: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginTop: space.sm },
    fill: { flex: 1 },
});
