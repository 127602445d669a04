import { afterAll, beforeAll, expect, test } from 'vitest';
import { nextRelease } from '../support/NextRelease';
import { ageEntry, createHome, writeEntry } from '../support/TestHome';
import { COMMAND, startServer } from '../support/TestServer';

let server, home;
beforeAll(async () => {
    server = await startServer();
    home = await createHome(server);
});
afterAll(() => server.stop());

const rulesInForce = () => server.sql(`select 'app.edit_entry'::regproc::oid::text`);

test('no choice is an enum, whose new values one transaction could not use', async () => {
    expect(await server.sql(`select typname from pg_type where typtype = 'e'`)).toEqual([]);
});

test('an edited migration and a failing upgrade stop the start, and a plain restart leaves the rules be', async () => {
    const before = await rulesInForce();
    const edited = nextRelease({ 'migrations/003_diary.sql': ['between 1 and 2000', 'between 1 and 3000'] });
    await expect(server.restart(edited)).rejects.toThrow('003_diary.sql has changed');
    const failing = nextRelease({ 'migrations/999_next.sql': 'delete from sessions', 'rules/zz.sql': 'select 1 / 0' });
    await expect(server.restart(failing)).rejects.toThrow(/database…\n.*is unchanged: division by zero.*\n$/);

    await server.restart(COMMAND);
    expect(await rulesInForce()).toEqual(before);
    expect(await writeEntry(home.employee, home.resident)).toMatchObject({ version: 1 });
});

test('a rule that is edited or deleted in place reaches an existing home', async () => {
    const entry = await writeEntry(home.employee, home.resident);
    await ageEntry(server, entry, '2 hours');
    await server.restart(
        nextRelease({
            'rules/diary.sql': [`+ interval '24 hours'`, `+ interval '1 hour'`],
            'rules/intranet.sql': [/^(create policy on_post|grant select, delete[^;]+posts).*;$/gm, ''],
        }),
    );

    const edit = await home.employee.patch(`/diary/${entry.id}`, { version: 1, text: 'Changed' });
    expect(edit.body.code).toBe('edit_window_closed');
    expect(await server.sql(`select from pg_policies where policyname = 'on_post'`)).toEqual([]);
    await expect(server.sqlAs(home.admin, 'select title from posts')).rejects.toMatchObject({ code: '42501' });
});

test('one upgrade can add a value to a choice, and use it in rows and in rules', async () => {
    const { id } = await writeEntry(home.employee, home.resident);
    await server.restart(
        nextRelease({
            'migrations/999_next.sql': `
                alter domain diary_category drop constraint known;
                alter domain diary_category add constraint known check (value in ('meal', 'medicine'));
                update diary_entries set category = 'medicine' where id = '${id}'`,
            'rules/diary.sql': [`entry.category = 'health_note'`, `entry.category = 'medicine'::diary_category`],
        }),
    );
    expect(await home.admin.must.get(`/diary/${id}`)).toMatchObject({ category: 'medicine', version: 1 });
});
