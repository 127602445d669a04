import { diaryEndpoints, type EntryVersion } from '@carehome/contract/diary';
import { limits } from '@carehome/contract/limits';
import { diffArrays } from 'diff';
import type { TFunction } from 'i18next';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Cluster } from '../../components/Cluster';
import { EmptyState } from '../../components/EmptyState';
import { MediaPhoto } from '../../components/MediaPhoto';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { CATEGORY_LOOK } from '../../constants/categories';
import { useList } from '../../hooks/useList';
import { useMoment } from '../../hooks/useMoment';
import { useDiaryStyles } from '../../styles/diaryStyles';

export function DiaryVersionsScreen({ id }: { id: string }) {
    const { t } = useTranslation('diary');
    const list = useList(diaryEndpoints.listVersions, { params: { id }, query: { limit: limits.maxPageSize } });

    return (
        <Screen title={t('versions.title')} scroll={false}>
            <PagedList
                list={list}
                keyExtractor={({ version }) => String(version)}
                renderItem={({ item, index }) => <VersionCard version={item} earlier={list.items[index - 1]} />}
                empty={<EmptyState icon={History} title={t('versions.empty')} />}
            />
        </Screen>
    );
}

function VersionCard({ version, earlier }: { version: EntryVersion; earlier?: EntryVersion }) {
    const { t } = useTranslation('diary');
    const styles = useDiaryStyles();
    const moment = useMoment();
    const changes = earlier && version.change === 'edited' ? describeChanges(earlier, version, t) : [];

    return (
        <Card>
            <View>
                <AppText bold tone={version.change === 'withdrawn' ? 'alert' : 'text'}>
                    {t(`versions.${version.change}`, { name: version.changed_by_name })}
                </AppText>
                <AppText variant="caption" tone="soft">
                    {t('versions.number', { version: version.version })} · {moment(version.changed_at)}
                </AppText>
            </View>
            {version.reason && (
                <AppText style={styles.quote}>{t('versions.reason', { reason: version.reason })}</AppText>
            )}
            <Cluster>
                <Badge label={t(`categories.${version.category}`)} {...CATEGORY_LOOK[version.category]} />
                {version.staff_only && <Badge label={t('entry.staffOnly')} />}
            </Cluster>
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
                <MediaPhoto
                    mediaKey={version.photo_key}
                    size="thumbnail"
                    label={t('entry.photo')}
                    style={styles.photo}
                />
            )}
        </Card>
    );
}

function describeChanges(before: EntryVersion, after: EntryVersion, t: TFunction<'diary'>): string[] {
    const changes: string[] = [];
    if (before.category !== after.category) {
        const names = { from: t(`categories.${before.category}`), to: t(`categories.${after.category}`) };
        changes.push(t('versions.category', names));
    }
    if (before.staff_only !== after.staff_only) {
        changes.push(t(after.staff_only ? 'versions.madeStaffOnly' : 'versions.shared'));
    }
    if (before.photo_key !== after.photo_key) {
        if (!after.photo_key) changes.push(t('versions.photoRemoved'));
        else changes.push(t(before.photo_key ? 'versions.photoReplaced' : 'versions.photoAdded'));
    }
    return changes;
}

const words = (text: string) => text.match(/\s+|[.,;:!?]|[^\s.,;:!?]+/g) ?? [];

/** Both texts in full, so that a screen reader, which skips strike-through, never reads a blend of the two. */
function TextChange({ before, after }: { before: string; after: string }) {
    const { t } = useTranslation('diary');
    const styles = useDiaryStyles();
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
