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

/** The width that a one-word label such as "Messages" needs, in multiples of its font size. */
export const TAB_EMS = 5.1;

export function splitTabs<Item>(tabs: Item[], length: number, fontSize: number) {
    const places = Math.max(2, Math.floor(length / (fontSize * TAB_EMS)));
    const shown = tabs.length <= places ? tabs.length : places - 1;
    return { shown: tabs.slice(0, shown), overflow: tabs.slice(shown) };
}
