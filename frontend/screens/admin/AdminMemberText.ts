import type { Member } from '@carehome/contract/members';
import { i18n } from '../../locales/i18n';

/** The role, and the status unless it is the usual one: "Relative · Removed". */
export function memberStanding({ role, status }: Member): string {
    const roleName = i18n.t(`roles.${role}`);
    return status === 'active' ? roleName : `${roleName} · ${i18n.t(`admin:members.status.${status}`)}`;
}
