import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { searchPeople } from '../../services/text/PeopleSearch';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { SearchPill } from '../kit/SearchPill';
import { PersonRow } from './PersonRow';

export interface PersonChoice {
    id: string;
    name: string;
    detail: string;
}

interface Props {
    title: string;
    searchLabel: string;
    people: PersonChoice[];
    onChoose(id: string): void;
    onClose(): void;
}

/** Asks for one of many residents or members. */
export function PersonDialog({ title, searchLabel, people, onChoose, onClose }: Props) {
    const { t } = useTranslation(['residents', 'common']);
    const [search, setSearch] = useState('');
    const matches = searchPeople(people, search, ({ name, detail }) => `${name} ${detail}`);
    return (
        <Dialog title={title} onClose={onClose}>
            <SearchPill label={searchLabel} value={search} onChangeText={setSearch} />
            {matches.map(({ id, name, detail }) => (
                <PersonRow key={id} name={name} detail={detail || undefined} onPress={() => onChoose(id)} />
            ))}
            {matches.length === 0 && <AppText tone="soft">{t('noMatch.title')}</AppText>}
            <Button label={t('common:cancel')} variant="quiet" onPress={onClose} />
        </Dialog>
    );
}
