import { diaryExportEndpoints, exportQuery } from '@carehome/contract/diaryExport';
import type { Resident } from '@carehome/contract/residents';
import { isStaff } from '@carehome/contract/roles';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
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
import { useDownload } from '../../hooks/useDownload';
import { useForm } from '../../hooks/useForm';
import { useCurrentResident } from '../../hooks/useResidents';
import { addDays, dayKey } from '../../services/text/TimeFormat';

const PERIOD_DAYS = [7, 30, 365];
const FORMATS = ['pdf', 'json'] as const;

export function DiaryExportScreen() {
    const { t } = useTranslation('diary');
    const { resident } = useCurrentResident();

    return (
        <Screen title={t('export.title')} subtitle={resident?.name}>
            <WithResident>{(chosen) => <ExportForm key={chosen.id} resident={chosen} />}</WithResident>
        </Screen>
    );
}

function ExportForm({ resident }: { resident: Resident }) {
    const { t } = useTranslation('diary');
    const account = useAccount();
    const me = useMe();
    const { online } = useConnection();
    const { download, savedName } = useDownload(diaryExportEndpoints.download);
    const today = dayKey(account.serverNow(), me.facility.time_zone);
    const lastDays = (days: number) => ({ from: addDays(today, 1 - days), to: today });

    const form = useForm({
        schema: exportQuery,
        initialValues: {
            ...lastDays(30),
            format: 'pdf' as (typeof FORMATS)[number],
            as_member: undefined as string | undefined,
        },
        async onSubmit(query) {
            await download({ params: { id: resident.id }, query });
        },
    });
    const { from, to, format, as_member } = form.values;
    const reader = resident.readers.find(({ id }) => id === as_member);
    const copies = [
        { value: undefined, label: t('export.forStaff') },
        ...resident.readers.map(({ id, display_name }) => ({ value: id, label: display_name })),
    ];

    return (
        <>
            <ChoiceChips
                label={t('export.period')}
                options={PERIOD_DAYS.map((value) => ({ value, label: t('export.days', { count: value }) }))}
                value={PERIOD_DAYS.find((days) => to === today && from === lastDays(days).from)}
                onChange={(days) => form.setValues({ ...form.values, ...lastDays(days) })}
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
            {me.role === 'admin' && (resident.readers.length > 0 || as_member) && (
                <ChoiceChips
                    label={t('export.for')}
                    options={copies}
                    value={as_member}
                    onChange={(id) => form.set('as_member', id)}
                    error={form.errorOf('as_member')}
                />
            )}
            {isStaff(me.role) && !as_member ? (
                <Banner tone="caution" icon={EyeOff} message={t('export.staff')} />
            ) : (
                <AppText tone="soft">
                    {reader ? t('export.asMember', { name: reader.display_name }) : t('export.family')}
                </AppText>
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
