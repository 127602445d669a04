import { Platform } from 'react-native';

/** Names this device in its owner's list of sessions. */
export function deviceName(): string {
    if (Platform.OS === 'android') return Platform.constants.Model;
    return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
