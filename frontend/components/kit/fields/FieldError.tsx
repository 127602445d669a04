import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '../AppText';

export function FieldError({ id, message }: { id?: string; message: string }) {
    useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
    return (
        <AppText id={id} role="alert" variant="label" tone="alert">
            {message}
        </AppText>
    );
}
