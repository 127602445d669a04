import { entryReaderEndpoints, lengthOf, type EntryReader, type Span } from '@carehome/contract/entryReaders';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/kit/AppText';
import { Banner, ErrorBanner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Screen } from '../../components/kit/Screen';
import { ErrorState, LoadingState } from '../../components/kit/ScreenState';
import { useAttempt } from '../../hooks/useAttempt';
import { useMoment } from '../../hooks/useClock';
import { useConnection } from '../../hooks/useConnection';
import { useEntry } from '../../hooks/useDiary';
import { useDownload } from '../../hooks/useDownload';
import { useItem } from '../../hooks/useItem';
import { useResident } from '../../hooks/useResidents';
import { bothNames } from '../../services/text/ReaderText';
import { residentWithRoom } from '../../services/text/ResidentText';
import { space } from '../../styles/scales';

function During({ span: { from, until } }: { span: Span }) {
    const { t } = useTranslation('diary');
    const moment = useMoment();
    if (!until) return <AppText>{t('had.still', { from: moment(from) })}</AppText>;
    const length = lengthOf(from, until).map(({ unit, count }) => t(`had.${unit}`, { count }));
    return <AppText>{t('had.during', { from: moment(from), until: moment(until), length: length.join(' ') })}</AppText>;
}

function ReaderCard({ reader }: { reader: EntryReader }) {
    const { t } = useTranslation(['diary', 'common']);
    const moment = useMoment();
    const signs = [
        reader.opened_diary && t('had.opened'),
        reader.commented && t('had.commented'),
        ...reader.exported_at.map((time) => t('had.exported', { when: moment(time) })),
    ].filter(Boolean);
    return (
        <Card testID="reader" style={{ gap: space.xs }}>
            <AppText bold>
                {bothNames(reader.name, reader.name_now)} · {t(`common:roles.${reader.role}`)}
            </AppText>
            <During span={reader} />
            {signs.length > 0 && (
                <AppText variant="caption" tone="caution" bold>
                    {signs.join('\n')}
                </AppText>
            )}
        </Card>
    );
}

export function DiaryReadersScreen({ id }: { id: string }) {
    const { t } = useTranslation('diary');
    const { online } = useConnection();
    const resident = useResident(useEntry(id).entry?.resident_id);
    const { item, error, refresh } = useItem(entryReaderEndpoints.list, { params: { id } }, { fresh: true });
    const { download, savedName } = useDownload(entryReaderEndpoints.print);
    const print = useAttempt(() => download({ params: { id } }));
    const heading = { title: t('had.title'), subtitle: resident && residentWithRoom(resident) };
    if (!item)
        return (
            <Screen {...heading}>{error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />}</Screen>
        );

    const footer = (
        <>
            <ErrorBanner error={print.error} onRetry={print.run} />
            <Button label={t('had.print')} icon={Printer} busy={print.busy} disabled={!online} onPress={print.run} />
            {savedName && <Banner tone="good" message={t('export.done', { name: savedName })} />}
        </>
    );
    return (
        <Screen {...heading} footer={footer}>
            <AppText variant="heading">{t('had.shared')}</AppText>
            {item.shared.length === 0 && <AppText>{t('had.never')}</AppText>}
            {item.shared.map((span) => (
                <During key={span.from} span={span} />
            ))}
            <AppText variant="heading">{t('had.who')}</AppText>
            {item.items.length === 0 && <AppText>{t('had.nobody')}</AppText>}
            {item.items.map((reader) => (
                <ReaderCard key={reader.member_id} reader={reader} />
            ))}
            <AppText variant="caption" tone="soft">
                {t('had.caveat')}
            </AppText>
        </Screen>
    );
}
