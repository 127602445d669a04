/**
 * `Intl` still calls these zones by names that the tz database has given up, and that Debian 13 and Ubuntu 24.04 leave
 * out of what PostgreSQL knows.
 */
const CURRENT_NAMES = new Map([
    ['Africa/Asmera', 'Africa/Asmara'],
    ['America/Buenos_Aires', 'America/Argentina/Buenos_Aires'],
    ['America/Catamarca', 'America/Argentina/Catamarca'],
    ['America/Coral_Harbour', 'America/Atikokan'],
    ['America/Cordoba', 'America/Argentina/Cordoba'],
    ['America/Godthab', 'America/Nuuk'],
    ['America/Indianapolis', 'America/Indiana/Indianapolis'],
    ['America/Jujuy', 'America/Argentina/Jujuy'],
    ['America/Louisville', 'America/Kentucky/Louisville'],
    ['America/Mendoza', 'America/Argentina/Mendoza'],
    ['Asia/Calcutta', 'Asia/Kolkata'],
    ['Asia/Katmandu', 'Asia/Kathmandu'],
    ['Asia/Rangoon', 'Asia/Yangon'],
    ['Asia/Saigon', 'Asia/Ho_Chi_Minh'],
    ['Atlantic/Faeroe', 'Atlantic/Faroe'],
    ['Europe/Kiev', 'Europe/Kyiv'],
    ['Pacific/Enderbury', 'Pacific/Kanton'],
    ['Pacific/Ponape', 'Pacific/Pohnpei'],
    ['Pacific/Truk', 'Pacific/Chuuk'],
]);

/** The name under which a zone is stored. */
export const currentZoneName = (zone: string): string => CURRENT_NAMES.get(zone) ?? zone;

/** The name for `Intl`, since a phone from before 2022 does not know Europe/Kyiv. */
export const intlZoneName = (zone: string): string =>
    [...CURRENT_NAMES].find(([, current]) => current === zone)?.[0] ?? zone;
