import type { Entry } from '@carehome/contract/diary';
import { arrivedLate } from '@carehome/contract/diaryRules';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { Badge } from '../../components/kit/Badge';
import { MediaPhoto } from '../../components/media/MediaPhoto';
import { useMe } from '../../hooks/useAccount';
import { useMoment } from '../../hooks/useClock';
import { formatClock } from '../../services/text/TimeFormat';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { DiaryBadges } from './DiaryBadges';
import { markMatches } from './DiaryMatches';

export function DiaryEntryHeading({ entry, isNew, withDay }: { entry: Entry; isNew?: boolean; withDay?: boolean }) {
    const { t } = useTranslation('diary');
    const styles = useStyles();
    const zone = useMe().facility.time_zone;
    const moment = useMoment();

    return (
        <View style={styles.cardHeading}>
            <View style={styles.badges}>
                <DiaryBadges of={entry}>
                    {isNew && (
                        <AppText variant="caption" tone="onAction" bold style={styles.newMarker}>
                            {t('entry.new')}
                        </AppText>
                    )}
                    {entry.withdrawn_text !== null && <Badge label={t('entry.withdrawn')} icon={Ban} tone="alert" />}
                </DiaryBadges>
            </View>
            <AppText variant="caption" tone="soft" bold style={styles.time}>
                {withDay ? moment(entry.occurred_at) : formatClock(entry.occurred_at, zone)}
            </AppText>
        </View>
    );
}

export function DiaryEntryText({ entry, search, selectable }: { entry: Entry; search?: string; selectable?: boolean }) {
    const { t } = useTranslation('diary');
    const styles = useStyles();

    if (entry.text === null) {
        return (
            <AppText tone="soft" style={entry.withdrawn_text === null ? styles.notice : styles.struck}>
                {entry.withdrawn_text ?? t('entry.withdrawnNotice')}
            </AppText>
        );
    }
    return (
        <AppText selectable={selectable}>
            {search
                ? markMatches(entry.text, search).map(({ text, marked }, index) => (
                      <Text key={index} style={marked && styles.match}>
                          {text}
                      </Text>
                  ))
                : entry.text}
        </AppText>
    );
}

export function DiaryThumbnail({ mediaKey }: { mediaKey: string }) {
    const { t } = useTranslation('diary');
    return <MediaPhoto mediaKey={mediaKey} size="thumbnail" label={t('entry.photo')} style={useStyles().photo} />;
}

/** What a reader needs to know to trust the entry's time and text. */
export function DiaryEntryNotes({ entry, editable }: { entry: Entry; editable: boolean }) {
    const { t } = useTranslation('diary');
    const moment = useMoment();
    const notes = [
        entry.photo_pending && t('entry.photoPending'),
        entry.time_uncertain && t('entry.uncertain'),
        arrivedLate(entry) && t('entry.received', { when: moment(entry.created_at) }),
        entry.edited_at && t('entry.edited', { when: moment(entry.edited_at) }),
        editable && t('entry.editableUntil', { when: moment(entry.editable_until) }),
    ].filter(Boolean);

    if (notes.length === 0) return null;
    return (
        <AppText variant="caption" tone="soft">
            {notes.join('\n')}
        </AppText>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    cardHeading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: space.sm },
    badges: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
    time: { paddingVertical: 3 },
    newMarker: {
        backgroundColor: colors.action,
        borderRadius: radius.field,
        paddingHorizontal: 10,
        paddingVertical: 3,
        overflow: 'hidden',
    },
    notice: { fontStyle: 'italic' },
    struck: { textDecorationLine: 'line-through' },
    match: { backgroundColor: colors.actionWash, color: colors.action, fontWeight: '700' },
    photo: { width: '100%', maxWidth: 420, aspectRatio: 4 / 3, borderRadius: radius.field, marginBottom: space.xs },
}));
