import type { Role } from '@carehome/contract/roles';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { RoleGuard } from './RoleGuard';

/** Makes a route of a screen, for the roles that `allow` passes. Another item or resident starts the screen afresh. */
export function route(Screen: ComponentType<{ id: string; residentId: string }>, allow?: (role: Role) => boolean) {
    return function Route() {
        const { id = '', resident = '' } = useLocalSearchParams<{ id?: string; resident?: string }>();
        const screen = <Screen key={id + resident} id={id} residentId={resident} />;
        return allow ? <RoleGuard allow={allow}>{screen}</RoleGuard> : screen;
    };
}
