import { useLocalSearchParams } from 'expo-router';

/** What a link holds after `#`, which browsers never send to a server. The router has decoded it already. */
export const useLinkFragment = (): string => useLocalSearchParams<{ '#'?: string }>()['#'] ?? '';

export function useInviteLink() {
    // URLSearchParams would decode a second time, and turn the + of name+tag@example.org into a space.
    const [, email = '', inviteCode = ''] = /^email=(.*?)(?:&invite=(.*))?$/.exec(useLinkFragment()) ?? [];
    return { email, inviteCode };
}
