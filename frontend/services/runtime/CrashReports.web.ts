import type * as Phone from './CrashReports';

// Crashlytics has no web build, so a browser's errors stay in its console.
export const reportError: typeof Phone.reportError = () => undefined;
export const startCrashReports: typeof Phone.startCrashReports = () => undefined;
