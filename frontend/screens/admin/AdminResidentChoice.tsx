import type { Resident } from '@carehome/contract/residents';
import { isStaff, type Role } from '@carehome/contract/roles';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { ErrorBanner } from '../../components/kit/Banner';
import { Chip } from '../../components/kit/Chip';
import { Cluster } from '../../components/kit/Cluster';
import { FieldError } from '../../components/kit/Field';
import { LoadingState } from '../../components/kit/ScreenState';
import { SearchPill } from '../../components/kit/SearchPill';
import { useResidents } from '../../hooks/useResidents';
import { residentDetail, searchResidents } from '../../services/text/ResidentText';
import { space } from '../../styles/scales';

const OFFERED = 8;

interface Props {
    role: Role;
    value: string[];
    onChange: (residentIds: string[]) => void;
    error?: string;
}

/** Staff need no links, a resident has exactly one and a relative any number. */
export function AdminResidentChoice({ role, value, onChange, error }: Props) {
    const { t } = useTranslation(['admin', 'residents']);
    const { residents, isPending, error: loadError, refetch } = useResidents();
    const [search, setSearch] = useState('');
    if (isStaff(role)) return null;
    if (isPending) return <LoadingState />;

    const single = role === 'resident';
    const label = t(single ? 'access.own' : 'access.linked');
    const matches = searchResidents(residents, search);
    const offered = new Set(matches.slice(0, OFFERED));
    // Whoever is chosen stays in view, whatever the search.
    const shown = searchResidents(residents, '').filter(
        (resident) => offered.has(resident) || value.includes(resident.id),
    );
    const hidden = matches.filter((resident) => !shown.includes(resident)).length;

    function chipFor(resident: Resident) {
        const { id, name } = resident;
        const detail = residentDetail(resident);
        const selected = value.includes(id);
        const toggled = selected ? value.filter((other) => other !== id) : [...value, id];
        return (
            <Chip
                key={id}
                role={single ? 'radio' : 'checkbox'}
                label={detail ? t('access.nameAndDetail', { name, detail }) : name}
                icon={selected ? Check : undefined}
                selected={selected}
                onPress={() => onChange(single ? [id] : toggled)}
            />
        );
    }

    const notes = [
        residents.length === 0 && !loadError && t('access.noResidents'),
        residents.length > 0 && matches.length === 0 && t('residents:noMatch.title'),
        hidden > 0 && t('access.more', { count: hidden }),
        !single && value.length === 0 && t('access.unlinked'),
    ].filter(Boolean);

    return (
        <View style={{ gap: space.sm }}>
            <AppText variant="label">{label}</AppText>
            {residents.length > OFFERED && (
                <SearchPill label={t('residents:search')} value={search} onChangeText={setSearch} />
            )}
            <Cluster role={single ? 'radiogroup' : 'group'} aria-label={label}>
                {shown.map(chipFor)}
            </Cluster>
            {notes.length > 0 && (
                <AppText variant="caption" tone="soft">
                    {notes.join('\n')}
                </AppText>
            )}
            <ErrorBanner error={loadError} onRetry={refetch} />
            {error && <FieldError message={error} />}
        </View>
    );
}
