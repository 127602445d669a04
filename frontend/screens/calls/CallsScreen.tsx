import { isJoinable, isOver } from '@carehome/contract/calls';
import type { Resident } from '@carehome/contract/residents';
import { mayContribute } from '@carehome/contract/roles';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FloatingAction } from '../../components/kit/Button';
import { ChoiceChips } from '../../components/kit/Chip';
import { PagedList } from '../../components/kit/PagedList';
import { EmptyState } from '../../components/kit/ScreenState';
import { TabScreen } from '../../components/shell/TabScreen';
import { WithResident } from '../../components/shell/WithResident';
import { useTheme } from '../../contexts/ThemeContext';
import { useMe } from '../../hooks/useAccount';
import { useCalls, type CallSpan } from '../../hooks/useCalls';
import { useServerNow } from '../../hooks/useClock';
import { useConnection } from '../../hooks/useConnection';
import { useCurrentResident } from '../../hooks/useResidents';
import { CallCard } from './CallCard';
import { openCall } from './CallNavigation';

const SPANS: CallSpan[] = ['upcoming', 'past'];

function CallList({ resident }: { resident: Resident }) {
    const { t } = useTranslation('calls');
    const [span, setSpan] = useState<CallSpan>('upcoming');
    const list = useCalls(resident.id, span);
    const now = useServerNow(1000);
    const hint = span === 'upcoming' && !resident.archived ? t('empty.hint', { name: resident.name }) : undefined;
    return (
        <PagedList
            list={list}
            header={
                <ChoiceChips
                    label={t('spans.label')}
                    hideLabel
                    options={SPANS.map((value) => ({ value, label: t(`spans.${value}`) }))}
                    value={span}
                    onChange={setSpan}
                />
            }
            renderItem={({ item }) => <CallCard call={item} now={now} onJoin={openCall} />}
            empty={<EmptyState icon={Video} title={t(`empty.${span}`)} message={hint} />}
        />
    );
}

/** A resident sees one call: the one in progress, or else the next. */
function CallNext({ resident }: { resident: Resident }) {
    const { t } = useTranslation('calls');
    const list = useCalls(resident.id, 'upcoming');
    const now = useServerNow(1000);
    const calls = list.items.filter((call) => !isOver(call, now));
    const next =
        calls.findLast((call) => call.state === 'live') ?? calls.findLast((call) => isJoinable(call, now)) ?? calls[0];
    return (
        <PagedList
            list={list}
            items={next ? [next] : []}
            renderItem={({ item }) => <CallCard call={item} now={now} onJoin={openCall} />}
            empty={<EmptyState icon={Video} title={t('empty.upcoming')} message={t('empty.resident')} />}
        />
    );
}

export function CallsScreen() {
    const { t } = useTranslation('calls');
    const { role } = useMe();
    const { residentMode } = useTheme();
    const { online } = useConnection();
    const { resident } = useCurrentResident();
    const mayAdd = mayContribute(role) && resident?.archived === false;
    const toForm = (when: 'now' | 'later') => ({
        disabled: !online,
        onPress: () => router.push({ pathname: '/call/new', params: { resident: resident?.id, when } }),
    });
    return (
        <TabScreen
            title={t('title')}
            resident
            scroll={false}
            actions={mayAdd && <Button label={t('callNow')} icon={Video} variant="quiet" compact {...toForm('now')} />}
            floating={mayAdd && <FloatingAction label={t('schedule')} icon={CalendarPlus} {...toForm('later')} />}
        >
            <WithResident>
                {(current) => (residentMode ? <CallNext resident={current} /> : <CallList resident={current} />)}
            </WithResident>
        </TabScreen>
    );
}
