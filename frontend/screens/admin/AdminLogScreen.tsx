import { auditEndpoints, type AuditRecord } from '@carehome/contract/audit';
import { day } from '@carehome/contract/fields';
import { role } from '@carehome/contract/roles';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/kit/AppText';
import { Card } from '../../components/kit/Card';
import { PagedList } from '../../components/kit/PagedList';
import { Screen } from '../../components/kit/Screen';
import { EmptyState } from '../../components/kit/ScreenState';
import { useMe } from '../../hooks/useAccount';
import { useList } from '../../hooks/useList';
import { formatDay, formatMoment } from '../../services/text/TimeFormat';
import { space } from '../../styles/scales';

function LogCard({ record }: { record: AuditRecord }) {
    const { t } = useTranslation(['admin', 'common']);
    const moment = formatMoment(record.created_at, useMe().facility.time_zone);
    const { from, to, format, health_notes } = record.details;

    function nameOf(value: unknown): string {
        const asRole = role.safeParse(value).data;
        const asDay = day.safeParse(value).data;
        if (asRole) return t(`common:roles.${asRole}`);
        return asDay ? formatDay(asDay) : String(value);
    }

    const details = [
        from && to && t('log.fromTo', { from: nameOf(from), to: nameOf(to) }),
        format && String(format).toUpperCase(),
        health_notes !== undefined && t(health_notes ? 'log.healthShown' : 'log.healthWithheld'),
    ].filter(Boolean);

    return (
        <Card style={{ gap: space.xs }}>
            <AppText bold>
                {t(`log.actions.${record.action}`, {
                    member: record.member_name ?? t('log.someone'),
                    resident: record.resident_name ?? t('log.someone'),
                })}
            </AppText>
            {details.length > 0 && <AppText>{details.join(' · ')}</AppText>}
            <AppText variant="caption" tone="soft">
                {record.actor_name ? t('log.by', { moment, actor: record.actor_name }) : moment}
            </AppText>
        </Card>
    );
}

export function AdminLogScreen() {
    const { t } = useTranslation('admin');
    const list = useList(auditEndpoints.list, { query: {} }, { persist: true });
    return (
        <Screen title={t('log.title')} scroll={false}>
            <PagedList
                list={list}
                empty={<EmptyState icon={ScrollText} title={t('log.none')} message={t('log.noneMessage')} />}
                renderItem={({ item }) => <LogCard record={item} />}
            />
        </Screen>
    );
}
