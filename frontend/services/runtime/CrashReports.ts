import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { useSession, type Session } from '../../store/sessionStore';
import { inBackground } from './Background';

const FRAME = /^\s+at .*(:\d+:\d+|\(native)\)?$/;

/** Set while reports may be sent. */
let record: ((error: Error) => void) | null = null;

/** An error's kind and where it happened. Its message, cause and fields can all quote a note or a name. */
function anonymous(thrown: unknown): Error {
    const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error();
    const error = new Error(/^\w+$/.test(name) ? name : 'Error');
    // The stack begins with the message, which may have lines that look like frames.
    const lines = stack.replace(`: ${message}`, '').split('\n');
    error.stack = [error.message, ...lines.filter((line) => FRAME.test(line))].join('\n');
    return error;
}

export function reportError(error: unknown): void {
    record?.(anonymous(error));
}

/** Does nothing in development, in tests, and in a build without the Firebase files. */
export function startCrashReports(): void {
    if (__DEV__ || !Constants.expoConfig?.extra?.crashReports) return;

    const endApp = ErrorUtils.getGlobalHandler();
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- loading it fails where it is not linked
    const sdk = require('@react-native-firebase/crashlytics') as typeof Crashlytics;
    const crashlytics = sdk.getCrashlytics();
    // This replaces the handler that Crashlytics has just installed, which would send the message.
    // React Native puts the error into the native crash, so it too gets the anonymous one.
    ErrorUtils.setGlobalHandler((error, fatal) => {
        reportError(error);
        endApp(anonymous(error), fatal);
    });

    async function collect(allowed: boolean): Promise<void> {
        if (allowed === crashlytics.isCrashlyticsCollectionEnabled) return;
        // While collection is off, crashes are still kept on the device.
        if (allowed) await sdk.deleteUnsentReports(crashlytics);
        await sdk.setCrashlyticsCollectionEnabled(crashlytics, record !== null);
    }

    function follow({ status, me }: Session): void {
        if (status === 'starting' || status === 'locked') return;
        record = me?.consent_at ? (error) => sdk.recordError(crashlytics, error) : null;
        inBackground(collect(record !== null));
    }

    follow(useSession.getState());
    useSession.subscribe(follow);
}
