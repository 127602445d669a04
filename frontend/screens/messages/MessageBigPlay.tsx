import type { VideoMessage } from '@carehome/contract/messages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { Badge } from '../../components/kit/Badge';
import { Touchable } from '../../components/kit/Touchable';
import { useMe } from '../../hooks/useAccount';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { MessagePlayDisc } from './MessagePlayDisc';
import { isNewTo, originOf } from './MessageTexts';

/** A message in resident mode: the whole card is its play button. */
export function MessageBigPlay({ message, onPlay }: { message: VideoMessage; onPlay: () => void }) {
    const { t } = useTranslation('messages');
    const styles = useStyles();
    const me = useMe();
    const origin = originOf(me, message);
    return (
        <Touchable testID="video-message" style={styles.card} onPress={onPlay}>
            <MessagePlayDisc size={120} />
            <View style={styles.texts}>
                <AppText bold style={styles.name}>
                    {origin.name}
                </AppText>
                <AppText variant="caption" tone="soft">
                    {origin.moment}
                </AppText>
                {isNewTo(me, message) && <Badge tone="action" label={t('state.new')} />}
            </View>
        </Touchable>
    );
}

const useStyles = themedStyles(({ colors, type }) => ({
    card: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: space.gutter,
        padding: space.gutter,
        borderWidth: 1,
        borderColor: colors.hairline,
        borderRadius: radius.dialog,
        backgroundColor: colors.card,
    },
    texts: { flexGrow: 1, flexShrink: 1, flexBasis: 160, alignItems: 'flex-start', gap: space.xs },
    name: type.heading,
}));
