import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../contexts/ThemeContext';

/** Keeps every screen clear of the status bar, a notch at the side and the keyboard. */
export function ShellFrame({ children }: { children: ReactNode }) {
    const { colors, scheme } = useTheme();
    const { top, left, right } = useSafeAreaInsets();
    useEffect(() => void setBackgroundColorAsync(colors.page), [colors.page]);
    return (
        <KeyboardAvoidingView
            role="main"
            behavior="padding"
            style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right, backgroundColor: colors.page }}
        >
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {children}
        </KeyboardAvoidingView>
    );
}
