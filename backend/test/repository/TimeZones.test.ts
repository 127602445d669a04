import { timeZone } from '@carehome/contract/fields';
import { intlZoneName } from '@carehome/contract/timeZones';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createFacility } from '../support/TestHome';
import { carehome, startServer } from '../support/TestServer';
import { addVideo } from '../support/TestUploads';

let server;
beforeAll(async () => {
    server = await startServer();
});
afterAll(() => server.stop());

const INTL_ZONES = Intl.supportedValuesOf('timeZone');

test.each([
    [' asia/kolkata ', 'Asia/Kolkata'],
    ['Asia/Calcutta', 'Asia/Kolkata'],
    ['Europe/Kyiv', 'Europe/Kyiv'],
    ['Europe/Uzhgorod', 'Europe/Kyiv'],
    ['Asia/Saigon', 'Asia/Ho_Chi_Minh'],
    ['US/East-Indiana', 'America/Indiana/Indianapolis'],
    ['US/Eastern', 'America/New_York'],
    ['Europe/Oslo', 'Europe/Oslo'],
    ['SystemV/EST5EDT', undefined],
])('%s is stored as %s', (typed, stored) => {
    expect(timeZone.safeParse(typed).data).toBe(stored);
});

test('add-facility stores the name that the tz database uses', async () => {
    const options = ['--name', 'Lotus House', '--time-zone', 'Asia/Kolkata', '--admin-email', 'a@example.org'];
    expect(await carehome(['add-facility', ...options], server.env)).toMatchObject({ status: 0 });
    expect(await server.sql(`select time_zone from facilities`)).toEqual([{ time_zone: 'Asia/Kolkata' }]);
});

test('an upgrade gives every home the name that a new one would get, and lists the stored videos', async () => {
    const { admin } = await createFacility(server);
    const video = await addVideo(admin, await admin.must.post('/residents', { name: 'Edith Example' }));
    await server.transaction([
        [`insert into facilities (name, time_zone) select zone, zone from unnest($1::text[]) zone`, [INTL_ZONES]],
        [`update job_runs set due_at = now() + interval '1 hour'`],
        ['drop table tagged_videos'],
        ['drop index media_by_uploader'],
        [`delete from migrations where name = '019_videos_and_zones.sql'`],
    ]);
    await server.restart();

    const homes = await server.sql(`select name, time_zone from facilities where name = any ($1)`, [INTL_ZONES]);
    expect(homes).toHaveLength(INTL_ZONES.length);
    for (const { name, time_zone } of homes) {
        expect(time_zone).toBe(timeZone.parse(name));
        expect(timeZone.parse(intlZoneName(time_zone))).toBe(time_zone);
    }
    expect(await server.sql('select key from tagged_videos')).toEqual([{ key: video.media_key }]);
});
