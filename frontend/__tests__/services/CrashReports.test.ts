import { waitFor } from '@testing-library/react-native';

const SECRET = 'Edith fell\n    at dinner (room.4:12:30)';
const CONSENTED = { status: 'signed_in', me: { consent_at: '2027-01-01T00:00:00Z' } };

/** Starts the app's side over a stand-in that, like Crashlytics, installs a handler of its own. */
function start({ linked = true, development = false } = {}) {
    jest.resetModules();
    const endApp = jest.fn();
    const sent = [];
    const crashlytics = { isCrashlyticsCollectionEnabled: false, unsent: ['a crash before consent'] };
    let handler = endApp;
    globalThis.ErrorUtils = { getGlobalHandler: () => handler, setGlobalHandler: (next) => (handler = next) };
    const getCrashlytics = jest.fn(() => {
        handler = (error) => sent.push(error);
        return crashlytics;
    });
    jest.doMock('expo-constants', () => ({ expoConfig: { extra: { crashReports: linked } } }));
    jest.doMock('@react-native-firebase/crashlytics', () => ({
        getCrashlytics,
        recordError: (_, error) => sent.push(error),
        deleteUnsentReports: async () => (crashlytics.unsent = []),
        setCrashlyticsCollectionEnabled: async (_, on) => (crashlytics.isCrashlyticsCollectionEnabled = on),
    }));
    const { reportError, startCrashReports } = require('../../services/runtime/CrashReports');
    const { useSession } = require('../../store/sessionStore');
    jest.replaceProperty(globalThis, '__DEV__', development);
    startCrashReports();
    jest.restoreAllMocks();
    return {
        reportError,
        useSession,
        crashlytics,
        getCrashlytics,
        sent,
        endApp,
        crash: (error) => handler(error, true),
    };
}

test.each([{ linked: false }, { development: true }])('Crashlytics is not even started with %o', (build) => {
    const { reportError, useSession, getCrashlytics } = start(build);
    useSession.setState(CONSENTED);
    reportError(new Error(SECRET));
    expect(getCrashlytics).not.toHaveBeenCalled();
});

test('reports are sent only between consent and sign-out', async () => {
    const { reportError, useSession, crashlytics, sent } = start();
    useSession.setState({ status: 'signed_in', me: { consent_at: null } });
    reportError(new Error());
    expect([sent, crashlytics.isCrashlyticsCollectionEnabled]).toEqual([[], false]);

    useSession.setState(CONSENTED);
    await waitFor(() => expect(crashlytics).toEqual({ isCrashlyticsCollectionEnabled: true, unsent: [] }));
    reportError(new Error());
    useSession.setState({ status: 'signed_out', me: null });
    reportError(new Error());
    expect([sent.length, crashlytics.isCrashlyticsCollectionEnabled]).toEqual([1, false]);
});

test('a report and the native crash hold an error’s kind and frames, but none of its words', () => {
    const { useSession, sent, endApp, crash } = start();
    useSession.setState(CONSENTED);
    crash(Object.assign(new TypeError(SECRET, { cause: SECRET }), { config: SECRET }));
    crash(SECRET);

    expect(sent.map(({ message }) => message)).toEqual(['TypeError', 'Error']);
    expect(sent[0].stack).toContain('CrashReports.test.ts');
    expect(endApp.mock.calls.map(([, fatal]) => fatal)).toEqual([true, true]);
    for (const error of [...sent, ...endApp.mock.calls.map(([error]) => error)]) {
        expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toMatch(/Edith|dinner/);
    }
});
