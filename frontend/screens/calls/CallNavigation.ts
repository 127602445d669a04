import { router } from 'expo-router';
import { useCallStore } from '../../store/callStore';

export const enterCall = (id: string) => useCallStore.setState({ joinedId: id });

export function openCall(id: string, how: 'navigate' | 'replace' = 'navigate'): void {
    enterCall(id);
    router[how](`/call/${id}`);
}
