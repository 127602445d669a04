import type { Entry } from '@carehome/contract/diary';
import { arrivedLate } from '@carehome/contract/diaryRules';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Cluster } from '../../components/Cluster';
import { CATEGORY_LOOK } from '../../constants/categories';
import { useMe } from '../../hooks/useAccount';
import { useMoment } from '../../hooks/useMoment';
import { formatClock } from '../../services/TimeFormat';
import { useDiaryStyles } from '../../styles/diaryStyles';
import { markMatches } from './DiaryMatches';

export function DiaryEntryHeading({ entry, isNew, withDay }: { entry: Entry; isNew?: boolean; withDay?: boolean }) {
    const { t } = useTranslation('diary');
    const styles = useDiaryStyles();
    const zone = useMe().facility.time_zone;
    const moment = useMoment();

    return (
        <View style={styles.cardHeading}>
            <View style={styles.badges}>
                <Cluster>
                    {entry.category && (
                        <Badge label={t(`categories.${entry.category}`)} {...CATEGORY_LOOK[entry.category]} />
                    )}
                    {isNew && (
                        <AppText variant="caption" tone="onAction" bold style={styles.newMarker}>
                            {t('entry.new')}
                        </AppText>
                    )}
                    {entry.staff_only && <Badge label={t('entry.staffOnly')} icon={EyeOff} />}
                    {entry.withdrawn_text !== null && <Badge label={t('entry.withdrawn')} icon={Ban} tone="alert" />}
                </Cluster>
            </View>
            <AppText variant="caption" tone="soft" bold style={styles.time}>
                {withDay ? moment(entry.occurred_at) : formatClock(entry.occurred_at, zone)}
            </AppText>
        </View>
    );
}

export function DiaryEntryText({ entry, search, selectable }: { entry: Entry; search?: string; selectable?: boolean }) {
    const { t } = useTranslation('diary');
    const styles = useDiaryStyles();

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
