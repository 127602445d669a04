import { diaryExportEndpoints, exportQuery } from '@carehome/contract/diaryExport';
import { isStaff } from '@carehome/contract/roles';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/kit/AppText';
import { Banner, ErrorBanner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { ChoiceChips } from '../../components/kit/Chip';
import { DayField } from '../../components/kit/DayField';
import { Screen } from '../../components/kit/Screen';
import { WithResident } from '../../components/shell/WithResident';
import { useAccount, useMe } from '../../hooks/useAccount';
import { useConnection } from '../../hooks/useConnection';
import { useForm } from '../../hooks/useForm';
import { useCurrentResident } from '../../hooks/useResidents';
import { fileSaver } from '../../services/media/FileSaver';
import { addDays, dayKey } from '../../services/text/TimeFormat';

const PERIOD_DAYS = [7, 30, 365];
const FORMATS = ['pdf', 'json'] as const;
const EXPORT_TIMEOUT_MS = 5 * 60_000;

export function DiaryExportScreen() {
    const { t } = useTranslation('diary');
    const { resident } = useCurrentResident();
    useEffect(() => fileSaver.clear, []);

    return (
        <Screen title={t('export.title')} subtitle={resident?.name}>
            <WithResident>{({ id }) => <ExportForm key={id} residentId={id} />}</WithResident>
        </Screen>
    );
}

function ExportForm({ residentId }: { residentId: string }) {
    const { t } = useTranslation('diary');
    const account = useAccount();
    const me = useMe();
    const { online } = useConnection();
    const [savedName, setSavedName] = useState<string | null>(null);
    const today = dayKey(account.serverNow(), me.facility.time_zone);
    const lastDays = (days: number) => ({ from: addDays(today, 1 - days), to: today });

    const form = useForm({
        schema: exportQuery,
        initialValues: { ...lastDays(30), format: 'pdf' as (typeof FORMATS)[number] },
        async onSubmit(query) {
            setSavedName(null);
            const sent = { params: { id: residentId }, query };
            const file = await account.api.download(diaryExportEndpoints.download, sent, {
                timeout: EXPORT_TIMEOUT_MS,
            });
            const name = file.fileName ?? `diary.${query.format}`;
            await fileSaver.save(name, file.bytes, file.contentType);
            setSavedName(name);
        },
    });
    const { from, to, format } = form.values;

    return (
        <>
            <ChoiceChips
                label={t('export.period')}
                options={PERIOD_DAYS.map((value) => ({ value, label: t('export.days', { count: value }) }))}
                value={PERIOD_DAYS.find((days) => to === today && from === lastDays(days).from)}
                onChange={(days) => form.setValues({ ...lastDays(days), format })}
            />
            {(['from', 'to'] as const).map((name) => (
                <DayField
                    key={name}
                    label={t(`export.${name}`)}
                    value={form.values[name]}
                    max={today}
                    error={form.errorOf(name)}
                    onChange={(day) => form.set(name, day)}
                />
            ))}
            <ChoiceChips
                label={t('export.format')}
                options={FORMATS.map((value) => ({ value, label: t(`export.${value}`) }))}
                value={format}
                onChange={(value) => form.set('format', value)}
            />
            {isStaff(me.role) ? (
                <Banner tone="caution" icon={EyeOff} message={t('export.staff')} />
            ) : (
                <AppText tone="soft">{t('export.family')}</AppText>
            )}
            <ErrorBanner error={form.failure} onRetry={form.submit} />
            <Button
                label={t('export.action')}
                icon={Download}
                busy={form.isSubmitting}
                disabled={!online}
                onPress={form.submit}
            />
            {savedName && <Banner tone="good" icon={CircleCheck} message={t('export.done', { name: savedName })} />}
            <AppText variant="caption" tone="soft" center>
                {t(online ? 'export.logged' : 'export.offline')}
            </AppText>
        </>
    );
}
