import { itemEvent } from '@carehome/contract/events';
import { reportEndpoints } from '@carehome/contract/reports';
import { inBackground } from '../services/runtime/Background';
import { useAccount } from './useAccount';
import { useList } from './useList';
import { useSocketEvent } from './useSocketEvent';

/** The open reports, kept current. For admins. */
export function useReportQueue() {
    const account = useAccount();
    useSocketEvent(itemEvent, ({ type }) => {
        if (type === 'report.changed' || type === 'diary.updated')
            inBackground(account.invalidate(reportEndpoints.list));
    });
    return useList(reportEndpoints.list);
}
