import { lazy, Suspense } from 'react';
import { LoadingState } from '../page/LoadingState';
import type { DayCalendarProps } from './DayCalendar';

// The calendar library brings lodash and its own date library, which the diary's first load can do without.
const DayCalendar = lazy(() => import('./DayCalendar'));

export function DayPicker(props: DayCalendarProps) {
    return (
        <Suspense fallback={<LoadingState />}>
            <DayCalendar {...props} />
        </Suspense>
    );
}
