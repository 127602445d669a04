import type { Entry } from '@carehome/contract/diary';
import { mayContribute } from '@carehome/contract/roles';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { MediaPhoto } from '../../components/MediaPhoto';
import { Touchable } from '../../components/Touchable';
import { useMe } from '../../hooks/useAccount';
import { useDiaryStyles } from '../../styles/diaryStyles';
import { DiaryEntryHeading, DiaryEntryNotes, DiaryEntryText } from './DiaryEntryParts';

interface Props {
    entry: Entry;
    /** Only there to redraw the card at midnight. */
    today: string;
    editable: boolean;
    isNew?: boolean;
    /** Where no day heading stands above the card. */
    withDay?: boolean;
    search?: string;
}

export const DiaryEntryCard = memo(function DiaryEntryCard({ entry, editable, isNew, withDay, search }: Props) {
    const { t } = useTranslation('diary');
    const styles = useDiaryStyles();
    const me = useMe();
    const open = () => router.push(`/entry/${entry.id}`);
    const invitation = mayContribute(me.role) && !entry.withdrawn_at ? t('entry.comment') : t('entry.open');

    // The whole card takes a tap. Screen readers and keyboards read it part by part and use the button at its foot.
    return (
        <Pressable
            testID="diary-entry"
            accessible={false}
            tabIndex={-1}
            onPress={open}
            style={({ pressed }) => pressed && styles.pressed}
        >
            <Card style={[styles.card, isNew && styles.newCard]}>
                <DiaryEntryHeading entry={entry} isNew={isNew} withDay={withDay} />
                <DiaryEntryText entry={entry} search={search} />
                {entry.photo_key && (
                    <MediaPhoto
                        mediaKey={entry.photo_key}
                        size="thumbnail"
                        label={t('entry.photo')}
                        style={styles.photo}
                    />
                )}
                <DiaryEntryNotes entry={entry} editable={editable} />
                <View style={styles.cardFoot}>
                    <AppText variant="caption" tone="soft" style={styles.fill}>
                        {entry.author_name}
                    </AppText>
                    <Touchable onPress={open} style={styles.commentButton}>
                        <Icon icon={MessageCircle} tone="action" size={20} />
                        <AppText variant="caption" tone="action" bold>
                            {entry.comment_count > 0 ? t('entry.comments', { count: entry.comment_count }) : invitation}
                        </AppText>
                    </Touchable>
                </View>
            </Card>
        </Pressable>
    );
});
