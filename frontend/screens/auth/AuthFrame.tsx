import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/kit/AppText';
import { IconTile } from '../../components/kit/Icon';
import { ScreenBody } from '../../components/kit/Screen';
import { space } from '../../styles/scales';

interface Props {
    icon: LucideIcon;
    title: string;
    intro: string;
    children: ReactNode;
}

export function AuthFrame({ icon, title, intro, children }: Props) {
    const insets = useSafeAreaInsets();
    return (
        <ScreenBody>
            <View style={[styles.column, { paddingBottom: insets.bottom }]}>
                <IconTile icon={icon} size={64} />
                <View style={styles.heading}>
                    <AppText variant="title">{title}</AppText>
                    <AppText tone="soft">{intro}</AppText>
                </View>
                {children}
            </View>
        </ScreenBody>
    );
}

const styles = StyleSheet.create({
    column: { width: '100%', maxWidth: 480, margin: 'auto', gap: space.gutter, paddingTop: space.xl },
    heading: { gap: space.sm },
});
