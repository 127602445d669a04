import type { Entry } from '@carehome/contract/diary';
import { mayContribute } from '@carehome/contract/roles';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { Card } from '../../components/kit/Card';
import { Icon } from '../../components/kit/Icon';
import { Touchable } from '../../components/kit/Touchable';
import { useMe } from '../../hooks/useAccount';
import { bothNames } from '../../services/text/ReaderText';
import { space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { DiaryEntryHeading, DiaryEntryNotes, DiaryEntryText, DiaryThumbnail } from './DiaryEntryParts';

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
    const styles = useStyles();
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
                {entry.photo_key && <DiaryThumbnail mediaKey={entry.photo_key} />}
                <DiaryEntryNotes entry={entry} editable={editable} />
                <View style={styles.cardFoot}>
                    <AppText variant="caption" tone="soft" style={styles.fill}>
                        {entry.author_name && bothNames(entry.author_name, entry.author_name_now)}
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

const useStyles = themedStyles(({ colors, target }) => ({
    card: { gap: space.sm, paddingBottom: space.xs },
    newCard: { borderColor: colors.action },
    pressed: { opacity: 0.7 },
    cardFoot: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginTop: -space.sm },
    fill: { flex: 1 },
    commentButton: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: target },
}));
