import { Redirect, useGlobalSearchParams, useSegments, type Href } from 'expo-router';
import { Fragment, useEffect, useState, type ReactNode } from 'react';
import { LoadingState } from '../../components/kit/ScreenState';
import { HOME } from '../../services/runtime/Navigation';
import { useSession } from '../../store/sessionStore';

const PLACES = { signed_out: '/sign-in', locked: '/unlock', consenting: '/consent', signed_in: HOME } as const;

/** Where a link led before its reader had signed in. */
let heldLink: Href | null = null;

function HoldLink() {
    const [link] = useState({ pathname: `/${useSegments().join('/')}`, params: useGlobalSearchParams() });
    useEffect(() => void (heldLink = link), [link]);
    return null;
}

/** Shows its content at the allowed stages of a session, and otherwise sends the member to where they belong. */
export function SessionGuard({ allow, children }: { allow: (keyof typeof PLACES)[]; children?: ReactNode }) {
    const stage = useSession(({ status, me }) => (status === 'signed_in' && !me?.consent_at ? 'consenting' : status));
    const memberId = useSession(({ me }) => me?.id);
    const guardsApp = allow.includes('signed_in');
    const [entered, setEntered] = useState(false);
    if (guardsApp && stage === 'signed_in' && !entered) setEntered(true);
    useEffect(() => {
        if (entered) heldLink = null;
    }, [entered]);

    if (stage === 'starting') return <LoadingState />;
    // No screen's state may pass from one member to the next.
    if (allow.includes(stage)) return <Fragment key={memberId}>{children}</Fragment>;
    // Nor may their place: a screen that someone signed out of, or that locked, is not a link.
    const cameByLink = guardsApp && !entered && stage !== 'locked';
    return (
        <>
            {cameByLink && <HoldLink />}
            <Redirect href={(stage === 'signed_in' && heldLink) || PLACES[stage]} />
        </>
    );
}
