import type { LucideIcon } from 'lucide-react-native';
import { isRefusal, isTransient } from '../../services/api/ApiError';
import { Screen } from '../kit/Screen';
import { EmptyState, ErrorState, LoadingState } from '../kit/ScreenState';

interface Props {
    title: string;
    /** What to say when the server no longer shows the item. */
    gone: string;
    icon: LucideIcon;
    error: Error | null;
    refresh: () => Promise<void>;
}

/** The screen of a photo or a video message that is not at hand. */
export function MediaMissing({ title, gone, icon, error, refresh }: Props) {
    function state() {
        if (!error) return <LoadingState />;
        if (isRefusal(error) && !isTransient(error)) return <EmptyState icon={icon} title={gone} />;
        return <ErrorState error={error} onRetry={refresh} />;
    }
    return <Screen title={title}>{state()}</Screen>;
}
