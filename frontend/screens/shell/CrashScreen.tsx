import { router, type ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/kit/Button';
import { Screen } from '../../components/kit/Screen';
import { EmptyState } from '../../components/kit/ScreenState';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { reportError } from '../../services/runtime/CrashReports';
import { HOME } from '../../services/runtime/Navigation';
import { ShellFrame } from './ShellFrame';

function Crash({ error, retry, children }: ErrorBoundaryProps & { children?: ReactNode }) {
    const { t } = useTranslation(['errors', 'common']);
    useEffect(() => reportError(error), [error]);
    return (
        <Screen title={t('crash.title')} back={false}>
            <EmptyState icon={TriangleAlert} tone="caution" title={t('crash.heading')} message={t('crash.message')} />
            <Button label={t('common:retry')} onPress={retry} />
            {children}
        </Screen>
    );
}

/** Takes the place of one screen. The navigation and the sending of notes go on around it. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
    const { t } = useTranslation();
    function goHome() {
        router.replace(HOME);
        void retry();
    }
    return (
        <Crash error={error} retry={retry}>
            <Button label={t('notFound.home')} variant="secondary" onPress={goHome} />
        </Crash>
    );
}

/** Takes the place of the root layout, so it brings its own theme and has no Home to go to. */
export function CrashRootScreen(props: ErrorBoundaryProps) {
    return (
        <ThemeProvider residentMode={false}>
            <ShellFrame>
                <Crash {...props} />
            </ShellFrame>
        </ThemeProvider>
    );
}
