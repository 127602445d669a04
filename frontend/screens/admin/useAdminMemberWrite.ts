import type { Endpoint } from '@carehome/contract/endpoint';
import { memberEndpoints } from '@carehome/contract/members';
import { residentEndpoints } from '@carehome/contract/residents';
import { useWrite } from '../../hooks/useWrite';

/** Residents are refreshed too, since each lists the family who read their diary. */
export const useAdminMemberWrite = <Call extends Endpoint>(endpoint: Call) =>
    useWrite(endpoint, { invalidates: [memberEndpoints.list, memberEndpoints.read, residentEndpoints.list] });
