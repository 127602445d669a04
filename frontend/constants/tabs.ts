import { isStaff, type Role } from '@carehome/contract/roles';
import type { LucideIcon } from 'lucide-react-native';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Images from 'lucide-react-native/icons/images';
import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart';
import Newspaper from 'lucide-react-native/icons/newspaper';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import Video from 'lucide-react-native/icons/video';
import type common from '../locales/en/common';

export interface Tab {
    /** The route's file in app/(app)/(tabs), and the key of its label. */
    name: keyof typeof common.tabs;
    icon: LucideIcon;
    allow: (role: Role) => boolean;
}

const everyone = () => true;
export const isAdmin = (role: Role) => role === 'admin';

/** In order of importance: on a narrow screen the last ones go under More. A refused tab's address leads Home. */
export const TABS: Tab[] = [
    { name: 'diary', icon: BookHeart, allow: everyone },
    { name: 'gallery', icon: Images, allow: everyone },
    { name: 'messages', icon: MessageSquareHeart, allow: everyone },
    { name: 'calls', icon: Video, allow: everyone },
    { name: 'intranet', icon: Newspaper, allow: isStaff },
    { name: 'admin', icon: ShieldCheck, allow: isAdmin },
    { name: 'profile', icon: UserRound, allow: everyone },
];

/** The room that a tab has in the side rail, in multiples of its label's font size. */
export const TAB_EMS = 5.1;

/** The least width of a tab in the bar: enough for its label in bold, and for the mark behind its icon. */
export const tabWidth = (label: string, fontSize: number) => Math.max(label.length * 0.63, 4) * fontSize;

/** As many tabs as fit in `length`, leaving room for More when that is not all of them. */
export function splitTabs<Item extends { label: string }>(
    tabs: Item[],
    more: string,
    length: number,
    sizeOf: (label: string) => number,
) {
    const fits = (labels: string[]) => labels.reduce((sum, label) => sum + sizeOf(label), 0) <= length;
    const labels = tabs.map(({ label }) => label);
    let shown = tabs.length;
    if (!fits(labels)) while (shown > 1 && !fits([...labels.slice(0, shown), more])) shown--;
    return { shown: tabs.slice(0, shown), overflow: tabs.slice(shown) };
}
