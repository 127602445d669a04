import { cleanup, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { routingQueue } from 'expo-router/build/global-state/routingQueue';
import { renderRouter } from 'expo-router/testing-library';
import https from 'node:https';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { accounts } from '../../services/account/AccountService';
import { useSession } from '../../store/sessionStore';
import { newSession } from './server';
import { setOnline } from './standIns/netInfo';

/** Gives the app a session of its own, so that signing out leaves the test's client for that member working. */
export async function signIn({ email }) {
    const tokens = await newSession(email);
    await accounts.signIn(tokens);
}

/** Renders the real routes at `path`, signed in as `member` unless that is null. */
export async function openApp(member, path = '/') {
    // An answer that reached the last test's screen after its end may have left a move, such as Back, for this router.
    routingQueue.queue = [];
    const app = renderRouter(join(__dirname, '../../app'), { initialUrl: member ? '/' : path });
    jest.useRealTimers();
    // A real server and socket update the screens at any time, which no act() can wrap.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    await waitFor(() => expect(useSession.getState().status).not.toBe('starting'));
    if (!member) return app;

    await signIn(member);
    await waitFor(() => expect(['/', '/sign-in']).not.toContain(app.getPathname()));
    if (path !== '/') router.navigate(path);
    return app;
}

afterEach(async () => {
    cleanup();
    setOnline(true);
    await accounts.signOut();
});

// Ending the session on the server follows in the background, and would find Jest's environment gone.
afterAll(async () => {
    do await sleep(250);
    while (Object.keys(https.globalAgent.sockets).length > 0);
});
