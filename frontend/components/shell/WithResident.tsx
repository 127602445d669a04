import type { Resident } from '@carehome/contract/residents';
import { Fragment, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useCurrentResident } from '../../hooks/useResidents';
import { useScrollContent } from '../kit/Screen';
import { ErrorState, LoadingState } from '../kit/ScreenState';
import { NoResidents } from './NoResidents';

/** Starts its content afresh for each resident, so that nothing of one shows under another's name. */
export function WithResident({ children }: { children: (resident: Resident) => ReactNode }) {
    const content = useScrollContent();
    const { resident, isPending, error, refetch } = useCurrentResident();
    if (resident) return <Fragment key={resident.id}>{children(resident)}</Fragment>;
    if (isPending) return <LoadingState />;
    return (
        <ScrollView tabIndex={0} contentContainerStyle={content}>
            {error ? <ErrorState error={error} onRetry={refetch} /> : <NoResidents />}
        </ScrollView>
    );
}
