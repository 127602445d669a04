import { Stack } from 'expo-router';
import { useTheme } from '../../contexts/ThemeContext';

export function ShellStack({ animation = 'default' }: { animation?: 'default' | 'none' }) {
    const { colors } = useTheme();
    return <Stack screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor: colors.page } }} />;
}
