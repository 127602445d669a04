import { Redirect } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { HOME } from '../../services/Navigation';
import { useSession } from '../../store/sessionStore';

const PLACES = { signed_out: '/sign-in', locked: '/unlock', consenting: '/consent', signed_in: HOME } as const;

/** Shows its content at the allowed stages of a session, and otherwise sends the member to where they belong. */
export function SessionGuard({ allow, children }: { allow: (keyof typeof PLACES)[]; children?: ReactNode }) {
    const stage = useSession(({ status, me }) => (status === 'signed_in' && !me?.consent_at ? 'consenting' : status));
    const memberId = useSession(({ me }) => me?.id);
    if (stage === 'starting') return <LoadingState />;
    if (!allow.includes(stage)) return <Redirect href={PLACES[stage]} />;
    // No screen's state may pass from one member to the next.
    return <Fragment key={memberId}>{children}</Fragment>;
}
