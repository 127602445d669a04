import type { VideoMessage } from '@carehome/contract/messages';
import type { Resident } from '@carehome/contract/residents';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { Badge } from '../../components/kit/Badge';
import { Touchable } from '../../components/kit/Touchable';
import { HiddenBadge } from '../../components/media/HiddenBadge';
import { UploadStatus } from '../../components/media/UploadStatus';
import { useMe } from '../../hooks/useAccount';
import { formatMoment } from '../../services/text/TimeFormat';
import type { StoredUpload } from '../../services/uploads/UploadFormat';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { MessagePlayDisc } from './MessagePlayDisc';
import { formatLength, isNewTo, originOf } from './MessageTexts';

interface Props {
    message: VideoMessage;
    resident: Resident;
    onPlay: () => void;
}

/** What a sender most wants to know is whether the resident has watched it. */
function Receipt({ message: { seen_by: seenBy }, resident }: Omit<Props, 'onPlay'>) {
    const { t } = useTranslation('messages');
    if (seenBy.length === 0) return <Badge icon={Check} label={t('state.sent')} />;
    const byResident = resident.member_id !== null && seenBy.includes(resident.member_id);
    const label = byResident ? t('state.seenBy', { name: resident.name }) : t('state.seen');
    return <Badge tone="good" icon={CheckCheck} label={label} />;
}

export function MessageBubble({ message, resident, onPlay }: Props) {
    const { t } = useTranslation('messages');
    const styles = useStyles();
    const me = useMe();
    const own = message.sender_id === me.id;
    const origin = originOf(me, message);
    return (
        <View testID="video-message" style={[styles.message, own && styles.ownSide]}>
            <Touchable style={[styles.bubble, styles.playable, own ? styles.own : styles.other]} onPress={onPlay}>
                <MessagePlayDisc size={56} inverted={own} />
                <View style={styles.texts}>
                    <AppText tone={own ? 'onAction' : 'text'} bold numberOfLines={2}>
                        {own ? t('you') : origin.name}
                    </AppText>
                    <AppText variant="caption" tone={own ? 'onAction' : 'soft'}>
                        {t('details', { length: formatLength(message.duration_s ?? 0), moment: origin.moment })}
                    </AppText>
                </View>
                {isNewTo(me, message) && <Badge tone="action" label={t('state.new')} />}
            </Touchable>
            {own && <Receipt message={message} resident={resident} />}
            {message.hidden && <HiddenBadge />}
        </View>
    );
}

export function MessageUploadBubble({ upload }: { upload: StoredUpload }) {
    const { t } = useTranslation('messages');
    const styles = useStyles();
    const moment = formatMoment(upload.createdAt, useMe().facility.time_zone);
    return (
        <View testID="message-upload" style={[styles.message, styles.ownSide]}>
            <View style={[styles.bubble, styles.unsent]}>
                <View>
                    <AppText bold>{t('video')}</AppText>
                    <AppText variant="caption" tone="soft">
                        {moment}
                    </AppText>
                </View>
                <UploadStatus upload={upload} />
            </View>
        </View>
    );
}

const TAIL = 6;

const useStyles = themedStyles(({ colors, crowded }) => ({
    message: { width: crowded ? '100%' : '88%', maxWidth: 420, alignItems: 'flex-start', gap: space.xs },
    ownSide: { alignSelf: 'flex-end', alignItems: 'flex-end' },
    bubble: {
        alignSelf: 'stretch',
        gap: space.md,
        padding: space.md,
        borderWidth: 1,
        borderColor: colors.hairline,
        borderRadius: radius.dialog,
        backgroundColor: colors.card,
    },
    playable: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
    other: { borderBottomLeftRadius: TAIL },
    own: { borderBottomRightRadius: TAIL, borderColor: colors.action, backgroundColor: colors.action },
    unsent: { borderBottomRightRadius: TAIL, padding: space.lg },
    texts: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
}));
