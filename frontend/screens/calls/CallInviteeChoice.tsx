import type { CallInvitee } from '@carehome/contract/calls';
import type { Resident } from '@carehome/contract/residents';
import { isStaff } from '@carehome/contract/roles';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { Chip } from '../../components/kit/Chip';
import { Cluster } from '../../components/kit/Cluster';
import { FieldError } from '../../components/kit/Field';
import { SearchPill } from '../../components/kit/SearchPill';
import { searchPeople } from '../../services/text/PeopleSearch';
import { space } from '../../styles/scales';

const STAFF_OFFERED = 6;

interface Props {
    resident: Resident;
    people: CallInvitee[];
    value: string[];
    onChange: (memberIds: string[]) => void;
    error?: string;
}

export function CallInviteeChoice({ resident, people, value, onChange, error }: Props) {
    const { t } = useTranslation('calls');
    const [search, setSearch] = useState('');
    const family = ['resident', 'relative'].flatMap((role) => people.filter((person) => person.role === role));
    const staff = people.filter(({ role }) => isStaff(role));
    const matches = searchPeople(staff, search, (person) => person.display_name);
    const shownStaff = staff.filter(
        (person) => value.includes(person.id) || matches.slice(0, STAFF_OFFERED).includes(person),
    );
    const hidden = matches.filter((person) => !shownStaff.includes(person)).length;

    function chipFor({ id, display_name }: CallInvitee) {
        const selected = value.includes(id);
        return (
            <Chip
                key={id}
                role="checkbox"
                label={display_name}
                icon={selected ? Check : undefined}
                selected={selected}
                onPress={() => onChange(selected ? value.filter((other) => other !== id) : [...value, id])}
            />
        );
    }

    return (
        <View style={{ gap: space.sm }}>
            <AppText variant="label">{t('form.family')}</AppText>
            {error && <FieldError message={error} />}
            <Cluster role="group" aria-label={t('form.family')}>
                {family.map(chipFor)}
            </Cluster>
            {!family.some(({ role }) => role === 'resident') && (
                <AppText variant="caption" tone="soft">
                    {t('form.noLogin', { name: resident.name })}
                </AppText>
            )}
            {staff.length > 0 && (
                <AppText variant="label" tone="soft" style={{ marginTop: space.sm }}>
                    {t('form.staff')}
                </AppText>
            )}
            {staff.length > STAFF_OFFERED && (
                <SearchPill label={t('form.searchStaff')} value={search} onChangeText={setSearch} />
            )}
            <Cluster role="group" aria-label={t('form.staff')}>
                {shownStaff.map(chipFor)}
            </Cluster>
            {hidden > 0 && (
                <AppText variant="caption" tone="soft">
                    {t('form.moreStaff', { count: hidden })}
                </AppText>
            )}
        </View>
    );
}
