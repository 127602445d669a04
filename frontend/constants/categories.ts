import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Smile from 'lucide-react-native/icons/smile';
import Utensils from 'lucide-react-native/icons/utensils';

export const CATEGORY_LOOK = {
    mood: { icon: Smile, tone: 'caution' },
    meal: { icon: Utensils, tone: 'good' },
    activity: { icon: Footprints, tone: 'action' },
    health_note: { icon: HeartPulse, tone: 'alert' },
    other: { icon: NotebookPen, tone: 'neutral' },
} as const;
