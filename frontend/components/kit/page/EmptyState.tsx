import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../../styles/palette';
import { space } from '../../../styles/scales';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconTile } from '../IconTile';

interface Props {
    icon: LucideIcon;
    tone?: Tone;
    title: string;
    message?: string;
    action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, tone, title, message, action }: Props) {
    return (
        <View style={styles.state}>
            <IconTile icon={icon} tone={tone} size={72} />
            <AppText variant="heading" center>
                {title}
            </AppText>
            {message && (
                <AppText tone="soft" center>
                    {message}
                </AppText>
            )}
            {action && (
                <View style={styles.action}>
                    <Button {...action} variant="secondary" />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    state: {
        flexGrow: 1,
        width: '100%',
        maxWidth: 420,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.md,
        paddingHorizontal: space.md,
        paddingVertical: space.xxl,
    },
    action: { maxWidth: '100%', marginTop: space.sm },
});
