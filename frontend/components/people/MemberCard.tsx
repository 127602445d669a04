import type { Member } from '@carehome/contract/members';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { space } from '../../styles/scales';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Avatar } from './Avatar';

interface Props {
    member: Pick<Member, 'display_name' | 'email' | 'avatar_key'>;
    detail: string;
}

export function MemberCard({ member, detail }: Props) {
    const { crowded } = useTheme();
    return (
        <Card style={!crowded && styles.card}>
            <Avatar name={member.display_name} size={64} photoKey={member.avatar_key} />
            <View style={styles.texts}>
                <AppText variant="heading">{member.display_name}</AppText>
                <AppText variant="caption" tone="soft">
                    {detail}
                </AppText>
                {member.email && (
                    <AppText variant="caption" tone="soft" selectable>
                        {member.email}
                    </AppText>
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
    texts: { flexShrink: 1 },
});
