import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { MEMBERS } from '../access/callers';
import { createClient } from '../support/TestClient';
import { addMember, createFacility, createHome } from '../support/TestHome';
import { actingAs, startServer } from '../support/TestServer';

const areas = Object.values(import.meta.glob('../access/*Access.ts', { eager: true }));
const routes = Object.assign({}, ...areas.map((area) => area.routes));
const tables = Object.assign({}, ...areas.map((area) => area.tables));
const functions = Object.assign({}, ...areas.map((area) => area.functions));
const withRules = (list) => Object.entries(list).filter(([, rule]) => typeof rule === 'object');

const endpoints = Object.values(import.meta.glob('../../../contract/*.ts', { eager: true }))
    .flatMap((module) => Object.entries(module).filter(([name]) => name.endsWith('Endpoints')))
    .flatMap(([, area]) => Object.values(area));

let server, home;
beforeAll(async () => {
    server = await startServer();
    const own = await createHome(server);
    const removed = await addMember(server, own.admin, 'admin');
    await own.admin.must.delete(`/members/${removed.id}`);
    home = {
        ...own,
        server,
        foreignAdmin: (await createFacility(server)).admin,
        unconsented: await addMember(server, own.admin, 'admin', { consent: false }),
        // Without its address, so that no entry tries to sign it in again.
        removed: Object.assign(createClient(server, removed.tokens), { id: removed.id }),
        anonymous: createClient(server),
    };
});
afterAll(() => server.stop());

describe('routes', () => {
    test('each has an entry in the access list', async () => {
        const { paths } = await home.anonymous.must.get('/openapi.json');
        const served = Object.entries(paths).flatMap(([path, methods]) =>
            Object.keys(methods).map(
                (method) => `${method.toUpperCase()} ${path.replace('/api', '').replace(/\{(\w+)\}/g, ':$1')}`,
            ),
        );
        expect(served.toSorted()).toEqual(Object.keys(routes).sort());
    });

    async function attempt(route, caller, sample) {
        const [method, pattern] = route.split(' ');
        const { body, query, client, ...params } = sample ?? {};
        const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
        const answer = await (client ?? home[caller])[method.toLowerCase()](
            `${path}?${new URLSearchParams(query)}`,
            body,
        );
        if (answer.status >= 300) return answer.status;
        const schema = endpoints.find((endpoint) => `${endpoint.method} ${endpoint.path}` === route)?.response;
        // Some schemas replace a word that they do not know, which today's server must never need.
        if (schema) expect(answer.body).toMatchObject(schema.parse(answer.body));
        return 'allowed';
    }

    test.each(withRules(routes))('%s', async (route, rule) => {
        const expected = { anonymous: 401, removed: 401 };
        if (typeof rule.beforeConsent !== 'string') expected.unconsented = rule.beforeConsent ? 'allowed' : 403;
        for (const caller of MEMBERS) {
            expected[caller] = rule.allowed.includes(caller) ? 'allowed' : rule.forbidden?.includes(caller) ? 403 : 404;
        }

        const actual = {};
        // A refusal uses nothing up, so those who expect one share a sample, unless it depends on the caller.
        const shared = rule.request?.length < 2 && (await rule.request(home));
        for (const [caller, outcome] of Object.entries(expected)) {
            const sample = (outcome !== 'allowed' && shared) || (await rule.request?.(home, home[caller]));
            actual[caller] = await attempt(route, caller, sample);
        }
        expect(actual).toEqual(expected);
    });
});

describe('in plain SQL', () => {
    const CALLERS = [...MEMBERS, 'unconsented', 'removed'];
    const REFUSED = ['42501', 'CH001', '23503'];

    test('each table has row-level security and an entry in the access list', async () => {
        const relations = await server.sql(`
            select oid::regclass::text as name, relrowsecurity or 'security_invoker=true' = any (reloptions) as guarded,
                has_any_column_privilege('carehome_member', oid, 'select, insert, update')
                    or has_table_privilege('carehome_member', oid, 'delete') as granted,
                has_table_privilege('carehome_member', oid, 'truncate') as truncatable
            from pg_class where relkind in ('r', 'p', 'v', 'm')
                and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema')`);
        expect(relations.map(({ name }) => name).sort()).toEqual(Object.keys(tables).sort());
        // That view applies the diary's rule itself, so that it can blank a withdrawn entry's columns.
        expect(relations.filter(({ guarded, truncatable }) => !guarded || truncatable)).toMatchObject([
            { name: 'app.diary', truncatable: false },
        ]);
        expect(relations.filter(({ name, granted }) => granted && tables[name] === 'owner only')).toEqual([]);
    });

    /** The callers for whom a statement touches a row. It ends in an error of its own, so that nothing is kept. */
    async function whoCan(statement) {
        const probe = `do $$ declare touched integer; begin
            with result as (${statement}) select count(*) into touched from result;
            raise exception using errcode = 'PROBE', message = touched; end $$`;
        const able = [];
        for (const caller of CALLERS) {
            const { code, message } = await server
                .transaction([actingAs(home[caller]), [probe]])
                .catch((error) => error);
            if (code !== 'PROBE') expect(REFUSED, message).toContain(code);
            else if (Number(message) > 0) able.push(caller);
        }
        return able.sort();
    }

    test.each(withRules(tables))('%s', async (table, { readers, row, changes = {}, inserts }) => {
        const sample = Object.entries(await row(home))
            .map(([column, value]) => `${column} = '${value}'`)
            .join(' and ');
        expect(await whoCan(`select 1 from ${table} where ${sample}`), 'select').toEqual(readers.toSorted());
        for (const [change, by] of Object.entries(changes)) {
            expect(await whoCan(`${change} where ${sample} returning 1`), change).toEqual(by.toSorted());
        }
        if (inserts) {
            const { values, by } = await inserts(home);
            const literals = Object.values(values).map((value) => `'${value}'`);
            expect(
                await whoCan(`insert into ${table} (${Object.keys(values)}) values (${literals}) returning 1`),
                'insert',
            ).toEqual(by.toSorted());
        }
    });

    test('each function that lends members the owner’s rights has an entry in the access list', async () => {
        const lending = await server.sql(`
            select proname as name, has_schema_privilege('carehome_member', pronamespace, 'usage') as callable, proconfig
            from pg_proc where prosecdef`);
        const callable = lending.filter(({ callable }) => callable).map(({ name }) => name);
        expect(callable.sort()).toEqual(Object.keys(functions).sort());
        expect(lending.filter(({ proconfig }) => String(proconfig) !== 'search_path=public, pg_temp')).toEqual([]);
    });

    test.each(withRules(functions))('app.%s', async (name, { by, args }) => {
        const literals = (await args(home)).map((value) => (value === null ? 'null' : `'${value}'`));
        expect(await whoCan(`select 1 from app.${name}(${literals})`)).toEqual(by.toSorted());
    });

    test('nobody can write to the log, raise an event or call become', async () => {
        for (const call of [
            `audit(null, 'forged', null, null)`,
            `emit('forged', 'members', null, null)`,
            'become(null)',
        ])
            expect(await whoCan(`select internal.${call}`), call).toEqual([]);
    });

    test.each(['diary_entries', 'app.diary'])(
        'the rule of %s is inlined, and reads no setting for each row',
        async (relation) => {
            const plan = await server.sqlAs(home.relative, `explain select from ${relation}`);
            const lines = plan.map((row) => row['QUERY PLAN']).join('\n');
            expect(lines).toContain('staff_only');
            expect(lines).not.toMatch(/sees_|current_setting/);
        },
    );

    // The policies stop a query that forgets a filter. They do not stop injected SQL, which could set app.role itself.
    test('the restricted role sees nothing until a member is set', async () => {
        for (const [table] of withRules(tables))
            expect(
                await server.transaction([['set local role carehome_member'], [`select 1 from ${table}`]]),
                table,
            ).toEqual([]);
    });
});
