import type { Resident } from '@carehome/contract/residents';
import { i18n } from '../../locales/i18n';
import { searchPeople } from './PeopleSearch';

/** "4" and "B12" are numbers of rooms; "Room 4" and "Garden wing 12" already say what they are. */
export const roomName = (room: string): string => (/^\p{L}{3}/u.test(room) ? room : i18n.t('room', { room }));

/** What tells two residents of one name apart: "Room 4 · Archived". */
export const residentDetail = ({ room, archived }: Resident): string =>
    [room && roomName(room), archived && i18n.t('residents:archived')].filter(Boolean).join(' · ');

/** "Edith Example (Room 4)" */
export const residentWithRoom = ({ name, room }: Pick<Resident, 'name' | 'room'>): string =>
    room ? i18n.t('residents:withRoom', { name, room: roomName(room) }) : name;

/** Matches name and room, and puts archived residents last. */
export const searchResidents = (residents: readonly Resident[], search: string): Resident[] =>
    searchPeople(residents, search, (resident) => `${resident.name} ${residentDetail(resident)}`).sort(
        (one, other) => Number(one.archived) - Number(other.archived),
    );

export const residentNames = (residents: readonly Resident[], ids: string[]): string =>
    residents
        .filter(({ id }) => ids.includes(id))
        .map(({ name }) => name)
        .join(', ');
