import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../components/kit/Field';
import { MomentDialog } from '../../components/kit/MomentDialog';
import { Row, RowGroup } from '../../components/kit/Row';
import { useAccount, useMe } from '../../hooks/useAccount';
import { useMoment } from '../../hooks/useClock';

const HOUR = 3_600_000;
const QUICK_HOURS = { shift: 12, day: 24, week: 7 * 24 } as const;
const FURTHEST_AHEAD = 10 * 365 * 24 * HOUR;

interface Props {
    value: string | null;
    onChange(value: string | null): void;
    error?: string;
}

export function AdminAccessEnd({ value, onChange, error }: Props) {
    const { t } = useTranslation('admin');
    const account = useAccount();
    const zone = useMe().facility.time_zone;
    const moment = useMoment();
    const [openedAt, setOpenedAt] = useState<number | null>(null);
    const quick = Object.entries(QUICK_HOURS) as [keyof typeof QUICK_HOURS, number][];
    return (
        <>
            <RowGroup>
                <Row
                    icon={CalendarClock}
                    label={t('end.label')}
                    detail={value ? t('end.at', { when: moment(value) }) : t('end.never')}
                    onPress={() => setOpenedAt(account.serverNow())}
                />
            </RowGroup>
            {error && <FieldError message={error} />}
            {openedAt !== null && (
                <MomentDialog
                    title={t('end.label')}
                    zone={zone}
                    value={value ? Date.parse(value) : openedAt + QUICK_HOURS.shift * HOUR}
                    earliest={openedAt}
                    latest={openedAt + FURTHEST_AHEAD}
                    outOfRange={t('end.past')}
                    shortcuts={[
                        { label: t('end.never'), value: null },
                        ...quick.map(([name, hours]) => ({ label: t(`end.${name}`), value: openedAt + hours * HOUR })),
                    ]}
                    onChoose={(time) => onChange(time === null ? null : new Date(time).toISOString())}
                    onClose={() => setOpenedAt(null)}
                />
            )}
        </>
    );
}
