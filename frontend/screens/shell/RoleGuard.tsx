import type { Role } from '@carehome/contract/roles';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '../../hooks/useAccount';
import { HOME } from '../../services/runtime/Navigation';

/** A courtesy only: the database refuses the data whatever the screen shows. */
export function RoleGuard({ allow, children }: { allow: (role: Role) => boolean; children: ReactNode }) {
    return allow(useMe().role) ? children : <Redirect href={HOME} />;
}
