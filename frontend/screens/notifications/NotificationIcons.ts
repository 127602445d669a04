import type { NotificationType } from '@carehome/contract/notifications';
import type { LucideIcon } from 'lucide-react-native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pin from 'lucide-react-native/icons/pin';
import Video from 'lucide-react-native/icons/video';

export const NOTIFICATION_ICONS: Record<NotificationType, LucideIcon> = {
    diary_entry: NotebookPen,
    video_message: Clapperboard,
    call_reminder: Video,
    pinned_post: Pin,
};
