import { diaryEndpoints, type EntryVersion } from '@carehome/contract/diary';
import { CONTENT_FIELDS, type ContentField } from '@carehome/contract/entryContent';
import { limits } from '@carehome/contract/limits';
import { diffArrays } from 'diff';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { PagedList } from '../../components/kit/PagedList';
import { Screen } from '../../components/kit/Screen';
import { EmptyState } from '../../components/kit/ScreenState';
import { useMoment } from '../../hooks/useClock';
import { useList } from '../../hooks/useList';
import { bothNames } from '../../services/text/ReaderText';
import { residentWithRoom } from '../../services/text/ResidentText';
import { space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { DiaryBadges } from './DiaryBadges';
import { DiaryThumbnail } from './DiaryEntryParts';

export function DiaryVersionsScreen({ id }: { id: string }) {
    const { t } = useTranslation('diary');
    const list = useList(diaryEndpoints.listVersions, { params: { id }, query: { limit: limits.maxPageSize } });

    return (
        <Screen title={t('versions.title')} scroll={false}>
            <PagedList
                list={list}
                keyExtractor={({ step }) => String(step)}
                renderItem={({ item, index }) => <VersionCard version={item} earlier={list.items[index - 1]} />}
                empty={<EmptyState icon={History} title={t('versions.empty')} />}
            />
        </Screen>
    );
}

function VersionCard({ version, earlier }: { version: EntryVersion; earlier?: EntryVersion }) {
    const { t } = useTranslation('diary');
    const styles = useStyles();
    const moment = useMoment();
    const changes = earlier && version.change === 'edited' ? describeChanges(earlier, version, t, moment) : [];
    const { moved } = version;
    const name = bothNames(version.changed_by_name, version.changed_by_name_now);
    const resident = moved && residentWithRoom({ name: moved.resident_name, room: moved.room });

    return (
        <Card>
            <View>
                <AppText bold tone={version.change === 'withdrawn' ? 'alert' : 'text'}>
                    {moved && resident
                        ? t(`versions.moved.${moved.direction}`, { name, resident })
                        : t(`versions.${version.change}`, { name })}
                </AppText>
                <AppText variant="caption" tone="soft">
                    {t('versions.number', { version: version.step })} · {moment(version.changed_at)}
                </AppText>
            </View>
            {version.reason && (
                <AppText style={styles.quote}>{t('versions.reason', { reason: version.reason })}</AppText>
            )}
            <DiaryBadges of={version} />
            {earlier && earlier.text !== version.text ? (
                <TextChange before={earlier.text} after={version.text} />
            ) : (
                <AppText selectable style={version.change === 'withdrawn' && styles.struck}>
                    {version.text}
                </AppText>
            )}
            {changes.map((change) => (
                <AppText key={change} variant="caption" tone="soft">
                    {change}
                </AppText>
            ))}
            {version.photo_key && version.photo_key !== earlier?.photo_key && (
                <DiaryThumbnail mediaKey={version.photo_key} />
            )}
            {moved && (
                <Button
                    label={t(`versions.open.${moved.direction}`)}
                    variant="secondary"
                    compact
                    onPress={() => router.push(`/entry/${moved.entry_id}`)}
                />
            )}
        </Card>
    );
}

function describeChanges(
    before: EntryVersion,
    after: EntryVersion,
    t: TFunction<'diary'>,
    moment: (instant: string) => string,
): string[] {
    const newPhoto = before.photo_key ? 'versions.photoReplaced' : 'versions.photoAdded';
    const changes: Record<ContentField, string | []> = {
        category: t('versions.category', {
            from: t(`categories.${before.category}`),
            to: t(`categories.${after.category}`),
        }),
        staff_only: t(after.staff_only ? 'versions.madeStaffOnly' : 'versions.shared'),
        photo_key: t(after.photo_key ? newPhoto : 'versions.photoRemoved'),
        // Both texts are shown in full.
        text: [],
    };
    const described = CONTENT_FIELDS.filter((field) => before[field] !== after[field]).flatMap(
        (field) => changes[field],
    );
    if (before.occurred_at === after.occurred_at) return described;
    return [...described, t('versions.time', { from: moment(before.occurred_at), to: moment(after.occurred_at) })];
}

const words = (text: string) => text.match(/\s+|[.,;:!?]|[^\s.,;:!?]+/g) ?? [];

/** Both texts in full, so that a screen reader, which skips strike-through, never reads a blend of the two. */
function TextChange({ before, after }: { before: string; after: string }) {
    const { t } = useTranslation('diary');
    const styles = useStyles();
    const pieces = diffArrays(words(before), words(after));
    const sides = [
        { label: t('versions.before'), shown: pieces.filter(({ added }) => !added) },
        { label: t('versions.after'), shown: pieces.filter(({ removed }) => !removed) },
    ];

    return sides.map(({ label, shown }) => (
        <View key={label}>
            <AppText variant="caption" tone="soft" bold>
                {label}
            </AppText>
            <AppText selectable>
                {shown.map(({ value, added, removed }, index) => (
                    <Text key={index} style={[added && styles.added, removed && styles.removed]}>
                        {value.join('')}
                    </Text>
                ))}
            </AppText>
        </View>
    ));
}

const useStyles = themedStyles(({ colors }) => ({
    quote: { borderLeftWidth: 3, borderLeftColor: colors.outline, paddingLeft: space.md },
    struck: { textDecorationLine: 'line-through' },
    added: { backgroundColor: colors.goodWash, color: colors.good, textDecorationLine: 'underline' },
    removed: { backgroundColor: colors.alertWash, color: colors.alert, textDecorationLine: 'line-through' },
}));
