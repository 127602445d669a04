import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { TABS } from '../../constants/tabs';
import { useTheme } from '../../contexts/ThemeContext';
import { useMe } from '../../hooks/useAccount';
import { WIDE_FROM } from '../../styles/scales';
import { RoleGuard } from './RoleGuard';
import { ShellTabBar } from './ShellTabBar';

/** On the web a tab that is left only goes behind the others, where the keyboard would still walk through it. */
function TabScene({ children }: { children: ReactNode }) {
    const behind = !useIsFocused() && Platform.OS === 'web';
    return <View style={[{ flex: 1 }, behind && { visibility: 'hidden' }]}>{children}</View>;
}

export function ShellTabs() {
    const { role } = useMe();
    const { colors } = useTheme();
    const rail = useWindowDimensions().width >= WIDE_FROM;
    const tabs = TABS.filter(({ allow }) => allow(role));
    return (
        <Tabs
            screenOptions={{
                headerShown: false,
                tabBarPosition: rail ? 'left' : 'bottom',
                sceneStyle: { backgroundColor: colors.page },
            }}
            screenLayout={({ route, children }) => (
                <RoleGuard allow={() => tabs.some(({ name }) => name === route.name)}>
                    <TabScene>{children}</TabScene>
                </RoleGuard>
            )}
            tabBar={({ state, navigation }) => (
                <ShellTabBar
                    tabs={tabs}
                    rail={rail}
                    current={state.routes[state.index]?.name}
                    onChoose={(name) => navigation.navigate(name)}
                />
            )}
        >
            {TABS.map(({ name }) => (
                <Tabs.Screen key={name} name={name} />
            ))}
        </Tabs>
    );
}
