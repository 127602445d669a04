import type { AuditRecord } from '@carehome/contract/audit';
import { day } from '@carehome/contract/fields';
import { role } from '@carehome/contract/roles';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Cluster } from '../../components/kit/Cluster';
import { useMoment } from '../../hooks/useClock';
import { formatDay } from '../../services/text/TimeFormat';
import { space } from '../../styles/scales';

export function AdminLogCard({ record }: { record: AuditRecord }) {
    const { t } = useTranslation(['admin', 'common']);
    const moment = useMoment();
    const { action, member_name, details } = record;
    const { from, to, format, health_notes, access_ends_at, device_name, email, entry_id, resident_names } = details;
    const others = Array.isArray(resident_names) ? resident_names.join(', ') : '';

    function nameOf(value: unknown): string {
        const asRole = role.safeParse(value).data;
        const asDay = day.safeParse(value).data;
        if (asRole && action !== 'name_changed') return t(`common:roles.${asRole}`);
        return asDay && action === 'diary_exported' ? formatDay(asDay) : String(value);
    }

    const facts = [
        from && to && t('log.fromTo', { from: nameOf(from), to: nameOf(to) }),
        format && String(format).toUpperCase(),
        action === 'diary_exported' && member_name && t('log.exportedFor', { name: member_name }),
        health_notes !== undefined && t(health_notes ? 'log.healthShown' : 'log.healthWithheld'),
        access_ends_at !== undefined && (access_ends_at ? moment(String(access_ends_at)) : t('end.never')),
        details.role && nameOf(details.role),
        action === 'invite_sent' && others,
        device_name,
    ].filter(Boolean);
    const when = moment(record.created_at);

    return (
        <Card testID="log-record" style={{ gap: space.xs }}>
            <AppText bold>
                {t(`log.actions.${action}`, {
                    member: member_name ?? String(email ?? t('log.someone')),
                    resident: record.resident_name ?? t('log.someone'),
                    others,
                })}
            </AppText>
            {facts.length > 0 && <AppText>{facts.join(' · ')}</AppText>}
            <AppText variant="caption" tone="soft">
                {record.actor_name ? t('log.by', { moment: when, actor: record.actor_name }) : when}
            </AppText>
            {typeof entry_id === 'string' && (
                <Cluster>
                    <Button
                        label={t('log.openEntry')}
                        variant="secondary"
                        compact
                        onPress={() => router.push(`/entry/${entry_id}`)}
                    />
                </Cluster>
            )}
        </Card>
    );
}
