import { callEndpoints, callLimits, newCall, type CallInvitee } from '@carehome/contract/calls';
import type { Resident } from '@carehome/contract/residents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { AppText } from '../../components/kit/AppText';
import { ErrorBanner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { ChoiceChips } from '../../components/kit/Chip';
import { DayField } from '../../components/kit/DayField';
import { LeaveGuard } from '../../components/kit/Question';
import { Screen } from '../../components/kit/Screen';
import { TimeField } from '../../components/kit/TimeField';
import { useAccount, useMe } from '../../hooks/useAccount';
import { useConnection } from '../../hooks/useConnection';
import { useForm } from '../../hooks/useForm';
import { useWrite } from '../../hooks/useWrite';
import { i18n } from '../../locales/i18n';
import { goBack } from '../../services/runtime/Navigation';
import { dayKey, deviceZone, parseClock, wallClock, wallTimeToInstant } from '../../services/text/TimeFormat';
import { CallInviteeChoice } from './CallInviteeChoice';
import { openCall } from './CallNavigation';
import { atHome } from './CallTime';

const HOUR_MS = 3_600_000;
const LENGTHS = [callLimits.shortestMinutes, 30, 45, callLimits.longestMinutes];

function startOf({ day, time }: { day: string; time: string }): string | undefined {
    const clock = parseClock(time);
    return clock ? wallTimeToInstant(day, clock, deviceZone()).toISOString() : undefined;
}

const atOnceForm = z.object({ invitee_ids: newCall.shape.invitee_ids.min(1, i18n.t('calls:form.nobody')) });

const laterForm = newCall
    .extend({ day: z.string(), time: z.string().refine(parseClock, i18n.t('calls:form.badTime')) })
    .transform(({ day, time, ...call }) => ({ ...call, starts_at: startOf({ day, time }) }));

interface Props {
    title: string;
    resident: Resident;
    people: CallInvitee[];
    atOnce: boolean;
}

export function CallForm({ title, resident, people, atOnce }: Props) {
    const { t } = useTranslation('calls');
    const { online } = useConnection();
    const homeZone = useMe().facility.time_zone;
    const account = useAccount();
    const [now] = useState(() => account.serverNow());
    const suggested = Math.ceil(now / HOUR_MS + 0.25) * HOUR_MS;
    const create = useWrite(callEndpoints.create, { invalidates: [callEndpoints.list, callEndpoints.mine] });
    const form = useForm({
        schema: atOnce ? atOnceForm : laterForm,
        initialValues: {
            day: dayKey(suggested, deviceZone()),
            time: wallClock(suggested, deviceZone()),
            duration_min: 30,
            invitee_ids: people.filter(({ role }) => role === 'resident').map(({ id }) => id),
        },
        refusalFields: { call_in_past: 'time', call_too_far_ahead: 'day' },
        async onSubmit(body) {
            const call = await create.send({ params: { id: resident.id }, body });
            if (atOnce) openCall(call.id, 'replace');
            else goBack();
        },
    });
    const start = startOf(form.values);
    const homeTime = start && atHome(start, homeZone);

    return (
        <Screen
            title={title}
            subtitle={resident.name}
            footer={
                <>
                    <ErrorBanner error={form.failure} onRetry={form.submit} />
                    <Button
                        label={t(atOnce ? 'form.start' : 'form.schedule')}
                        busy={form.isSubmitting}
                        disabled={!online}
                        onPress={form.submit}
                    />
                </>
            }
        >
            {!atOnce && (
                <>
                    <DayField
                        label={t('form.day')}
                        value={form.values.day}
                        min={dayKey(now, deviceZone())}
                        onChange={(day) => form.set('day', day)}
                        error={form.errorOf('day')}
                    />
                    <TimeField
                        label={t(atHome(start ?? now, homeZone) ? 'form.ownTime' : 'form.time')}
                        {...form.field('time')}
                        {...(homeTime && { hint: homeTime })}
                    />
                    <ChoiceChips
                        label={t('form.length')}
                        options={LENGTHS.map((value) => ({ value, label: t('minutes', { count: value }) }))}
                        value={form.values.duration_min}
                        onChange={(minutes) => form.set('duration_min', minutes)}
                    />
                </>
            )}
            <CallInviteeChoice
                resident={resident}
                people={people}
                value={form.values.invitee_ids}
                onChange={(ids) => form.set('invitee_ids', ids)}
                error={form.errorOf('invitee_ids')}
            />
            <AppText variant="caption" tone="soft">
                {t('form.privacy')}
            </AppText>
            <LeaveGuard when={form.unsaved && !atOnce} />
        </Screen>
    );
}
