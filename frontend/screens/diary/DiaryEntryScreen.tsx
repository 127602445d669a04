import { diaryCommentEndpoints } from '@carehome/contract/comments';
import type { Entry } from '@carehome/contract/diary';
import { editRight } from '@carehome/contract/diaryRules';
import { isStaff, mayContribute } from '@carehome/contract/roles';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CommentComposer } from '../../components/comments/CommentComposer';
import { CommentThread } from '../../components/comments/CommentThread';
import { AppText } from '../../components/kit/AppText';
import { Card } from '../../components/kit/Card';
import { Screen, useScrollContent } from '../../components/kit/Screen';
import { EmptyState, ErrorState, LoadingState } from '../../components/kit/ScreenState';
import { MediaPhoto } from '../../components/media/MediaPhoto';
import { ReportButton } from '../../components/moderation/ReportButton';
import { useMe } from '../../hooks/useAccount';
import { useServerNow } from '../../hooks/useClock';
import { useEntry } from '../../hooks/useDiary';
import { useResident } from '../../hooks/useResidents';
import { bothNames, narrowingOf, whoReads, type Narrowing } from '../../services/text/ReaderText';
import { radius, space } from '../../styles/scales';
import { DiaryAuthorAvatar } from './DiaryAuthorAvatar';
import { DiaryEntryActions } from './DiaryEntryActions';
import { DiaryEntryHeading, DiaryEntryNotes, DiaryEntryText } from './DiaryEntryParts';
import { DiaryMoveLink } from './DiaryMoveLink';

/** Time for a new comment to be drawn before scrolling to it. */
const LAYOUT_MS = 100;
/** The comment box does not scroll, and must leave room for a keyboard. */
const NAMES_IN_FOOTER = 3;

export function DiaryEntryScreen({ id }: { id: string }) {
    const { t } = useTranslation('diary');
    const { entry, gone, error, refresh } = useEntry(id);
    if (entry) return <OpenEntry entry={entry} />;

    const toDiary = { label: t('entry.toDiary'), onPress: () => router.dismissTo('/diary') };
    return (
        <Screen title={t('entry.title')}>
            {gone && (
                <EmptyState icon={EyeOff} title={t('entry.gone')} message={t('entry.goneHint')} action={toDiary} />
            )}
            {!gone && (error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />)}
        </Screen>
    );
}

function OpenEntry({ entry }: { entry: Entry }) {
    const { t } = useTranslation('diary');
    const me = useMe();
    const resident = useResident(entry.resident_id);
    const now = useServerNow();
    const right = resident?.archived ? 'none' : editRight(entry, me, now);
    const mayComment = mayContribute(me.role) && !entry.withdrawn_at && !resident?.archived;
    const comments = { endpoints: diaryCommentEndpoints, targetId: entry.id };
    const describeReaders = (narrowing: Narrowing) =>
        isStaff(me.role) ? whoReads(resident, narrowing, NAMES_IN_FOOTER) : t('readers.forFamily');
    const content = useScrollContent();
    const scroll = useRef<ScrollView>(null);
    const showOwnComment = () => setTimeout(() => scroll.current?.scrollToEnd(), LAYOUT_MS);

    return (
        <Screen
            title={t('entry.title')}
            subtitle={resident?.name}
            actions={
                entry.author_id !== me.id &&
                !entry.withdrawn_at && <ReportButton targetType="diary" targetId={entry.id} />
            }
            scroll={false}
            footer={
                mayComment && (
                    <CommentComposer
                        {...comments}
                        narrowing={narrowingOf(entry)}
                        describeReaders={describeReaders}
                        onSent={showOwnComment}
                    />
                )
            }
        >
            <ScrollView
                ref={scroll}
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[content, styles.page]}
            >
                <Card>
                    <DiaryEntryHeading entry={entry} withDay />
                    <DiaryEntryText entry={entry} selectable />
                    {entry.photo_key && (
                        <MediaPhoto
                            mediaKey={entry.photo_key}
                            size="full"
                            contentFit="contain"
                            label={t('entry.photo')}
                            style={styles.fullPhoto}
                        />
                    )}
                    {entry.author_id && entry.author_name && (
                        <View style={styles.line}>
                            <DiaryAuthorAvatar id={entry.author_id} name={entry.author_name} size={36} />
                            <AppText variant="label" style={styles.fill}>
                                {bothNames(entry.author_name, entry.author_name_now)}
                            </AppText>
                        </View>
                    )}
                    <DiaryEntryNotes entry={entry} editable={right === 'free'} />
                </Card>
                {entry.refiled_from && <DiaryMoveLink direction="from" id={entry.refiled_from} />}
                {entry.refiled_to && <DiaryMoveLink direction="to" id={entry.refiled_to} />}
                {isStaff(me.role) && <DiaryEntryActions entry={entry} right={right} />}
                {(isStaff(me.role) || !entry.withdrawn_at) && <CommentThread {...comments} />}
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    page: { gap: space.gutter },
    fullPhoto: { width: '100%', aspectRatio: 1, borderRadius: radius.field },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    fill: { flex: 1 },
});
