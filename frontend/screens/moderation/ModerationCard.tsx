import { reportOutcome, type QueuedReport, type ReportOutcome } from '@carehome/contract/reports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Cluster } from '../../components/kit/Cluster';
import { useMoment } from '../../hooks/useClock';
import { useConnection } from '../../hooks/useConnection';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { ModerationDialog } from './ModerationDialog';
import { ModerationItem } from './ModerationItem';

/** One reported item, with every open report on it. */
export function ModerationCard({ first, reports }: { first: QueuedReport; reports: QueuedReport[] }) {
    const { t } = useTranslation('moderation');
    const styles = useStyles();
    const moment = useMoment();
    const { online } = useConnection();
    const [asking, setAsking] = useState<ReportOutcome | null>(null);
    const { item, target_type: kind } = first;
    const onlyHidden = kind === 'comment' && item?.page_type === 'diary';
    const outcomes = reportOutcome.options.filter(
        (outcome) => outcome === 'dismissed' || (item && (outcome === 'hidden' || !onlyHidden)),
    );

    return (
        <Card testID="report">
            <AppText variant="heading">{t(`kinds.${kind}`)}</AppText>
            {item ? (
                <ModerationItem kind={kind} id={first.target_id} item={item} />
            ) : (
                <AppText tone="soft">{t('queue.gone')}</AppText>
            )}
            {reports.map((report) => (
                <View key={report.id} style={styles.report}>
                    <AppText variant="caption" tone="caution" bold>
                        {t('queue.reportedBy', { name: report.reporter_name, moment: moment(report.created_at) })}
                    </AppText>
                    <AppText selectable>{report.reason ?? t('queue.erased')}</AppText>
                </View>
            ))}
            <Cluster>
                {outcomes.map((outcome) => (
                    <Button
                        key={outcome}
                        compact
                        label={t(`${kind === 'diary' ? 'entryActions' : 'actions'}.${outcome}`)}
                        variant={outcome === 'deleted' ? 'danger' : 'secondary'}
                        disabled={!online}
                        onPress={() => setAsking(outcome)}
                    />
                ))}
            </Cluster>
            {asking && <ModerationDialog report={first} outcome={asking} onClose={() => setAsking(null)} />}
        </Card>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    report: { padding: space.md, borderRadius: radius.field, backgroundColor: colors.cautionWash },
}));
