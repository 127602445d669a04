import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { Icon } from '../../components/kit/Icon';
import { Avatar } from '../../components/people/Avatar';
import type { Participant } from '../../services/calls/CallSession';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { CallPicture, CallSound } from './CallMedia';

interface Props {
    person: Omit<Participant, 'id' | 'member_id'>;
    /** Shown in place of the name. */
    label?: string;
    frame: LayoutRectangle;
    fit?: 'cover' | 'contain';
    mirror?: boolean;
    /** Lies over another tile. */
    raised?: boolean;
}

export function CallTile({ person, label = person.name, frame, fit = 'cover', mirror = false, raised = false }: Props) {
    const { t } = useTranslation('calls');
    const styles = useStyles();
    const { status, microphone, audio } = person;
    const picture = status === 'connected' && person.camera && person.video;
    const { x: left, y: top, width, height } = frame;
    return (
        <View
            testID="call-tile"
            role="group"
            aria-label={microphone ? label : t('room.mutedName', { name: label })}
            style={[styles.tile, raised && styles.raised, { left, top, width, height }]}
        >
            {audio && <CallSound track={audio} />}
            {picture && <CallPicture track={picture} fit={fit} mirror={mirror} raised={raised} />}
            {status === 'connected' && !picture && (
                <Avatar name={person.name} size={Math.min(120, Math.min(width, height) / 2.5)} />
            )}
            {status !== 'connected' && (
                <AppText variant="caption" tone="soft" center>
                    {t(`room.${status}`)}
                </AppText>
            )}
            <View style={[styles.name, { maxWidth: width - 2 * space.sm }]}>
                {!microphone && <Icon icon={MicOff} tone="alert" size={18} />}
                <AppText variant="caption" bold numberOfLines={1}>
                    {label}
                </AppText>
            </View>
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    tile: {
        position: 'absolute',
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radius.card,
        backgroundColor: colors.raised,
    },
    raised: { borderWidth: 2, borderColor: colors.page },
    name: {
        position: 'absolute',
        left: space.sm,
        bottom: space.sm,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: space.sm,
        paddingVertical: 2,
        borderRadius: radius.pill,
        backgroundColor: colors.card,
    },
}));
