import '../services/runtime/ZodSetup';
import '../locales/i18n';
import { DeviceProvider } from '../contexts/DeviceProvider';
import { ThemeProvider } from '../contexts/ThemeContext';
import { useOutboxSending } from '../hooks/useOutbox';
import { CrashRootScreen, CrashScreen } from '../screens/shell/CrashScreen';
import { ShellFrame } from '../screens/shell/ShellFrame';
import { ShellStack } from '../screens/shell/ShellStack';
import { startCrashReports } from '../services/runtime/CrashReports';
import { useSession } from '../store/sessionStore';

startCrashReports();

export const ErrorBoundary = CrashRootScreen;
export const unstable_settings = { screenErrorBoundary: CrashScreen };

export default function RootLayout() {
    useOutboxSending();
    const residentMode = useSession(({ me }) => me?.role === 'resident');
    return (
        <ThemeProvider residentMode={residentMode}>
            <DeviceProvider>
                <ShellFrame>
                    <ShellStack animation="none" />
                </ShellFrame>
            </DeviceProvider>
        </ThemeProvider>
    );
}
