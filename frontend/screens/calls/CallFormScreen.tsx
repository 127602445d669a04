import { callEndpoints } from '@carehome/contract/calls';
import { limits } from '@carehome/contract/limits';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/kit/Screen';
import { ErrorState, LoadingState } from '../../components/kit/ScreenState';
import { useList, useWholeList } from '../../hooks/useList';
import { useResident } from '../../hooks/useResidents';
import { CallForm } from './CallForm';

export function CallFormScreen({ residentId }: { residentId: string }) {
    const { t } = useTranslation('calls');
    const atOnce = useLocalSearchParams().when === 'now';
    const resident = useResident(residentId);
    const people = useWholeList(
        useList(callEndpoints.invitees, { params: { id: residentId }, query: { limit: limits.maxPageSize } }),
    );
    const title = t(atOnce ? 'callNow' : 'schedule');
    if (resident && !people.loading && !people.hasMore && !people.error) {
        return <CallForm title={title} resident={resident} people={people.items} atOnce={atOnce} />;
    }
    return (
        <Screen title={title} subtitle={resident?.name}>
            {people.error ? <ErrorState error={people.error} onRetry={people.refresh} /> : <LoadingState />}
        </Screen>
    );
}
