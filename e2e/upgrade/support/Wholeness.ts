import { createHash } from 'node:crypto';
import { expect } from 'vitest';
import { filesUnder, rowsOf } from '../../../backend/test/support/TestBackups';
import { createClient, send } from '../../../backend/test/support/TestClient';

/** Columns that today's tables lack. Each must have been null in every row. */
const DROPPED = { diary_entries: ['based_on_version', 'change_reason', 'refile_to'] };
/** Columns whose values today's tables keep elsewhere. The answers show that they are whole. */
const MOVED = { resident_links: ['health_notes'] };
/** What differs from one start or one request to the next. */
const PASSING = ['seen_at', 'server_time', 'exported_at', 'expires_at'];

const MEMBERS = ['admin', 'employee', 'relative', 'otherRelative', 'residentLogin'];
const LISTS =
    `/me /me/notifications /me/sessions /me/deletion-requests /residents /members /invites /tablets /calls /posts
    /reports /deletion-requests /handover`.split(/\s+/);

/** A refiled entry's history now begins with its original's versions, before the one that it used to begin with. */
function steady(key, value) {
    if (PASSING.includes(key) || key.endsWith('url')) return undefined;
    return value?.[0]?.change ? value.slice(value.findLastIndex(({ version }) => version === 1)) : value;
}

/** What each member is answered, with the token that they had before the upgrade. A file stands as its hash. */
async function answersOf(server, home) {
    const entries = await server.sql('select id from diary_entries order by id');
    const media = await server.sql('select key from media order by key');
    const paths = [
        ...LISTS,
        `/posts/${home.post.id}/comments`,
        ...[home.resident, home.otherResident].flatMap(({ id }) =>
            ['diary', 'diary?q=YES', 'photos', 'messages', 'calls'].map((list) => `/residents/${id}/${list}`),
        ),
        ...entries.flatMap(({ id }) => [`/diary/${id}`, `/diary/${id}/versions`, `/diary/${id}/comments`]),
        ...media.map(({ key }) => `/media/${key}/links`),
        `/residents/${home.resident.id}/diary/export?from=2000-01-01&to=2100-01-01&format=json`,
    ];
    const answers = {};
    for (const name of MEMBERS) {
        for (const path of paths) {
            const { status, body } = await createClient(server, home[name].tokens).get(path);
            const file =
                body.url &&
                createHash('sha256')
                    .update((await send(server, 'GET', body.url)).body)
                    .digest('hex');
            answers[`${name} ${path}`] = JSON.parse(JSON.stringify({ status, body: body.code ?? body, file }, steady));
        }
    }
    return answers;
}

const parsedRows = async (server) =>
    Object.entries(await rowsOf(server)).map(([table, rows]) => [table, rows.map((row) => JSON.parse(row))]);

/** All that a home holds and shows. Exports are logged, so the rows are read last. */
export const lookAt = async (server, home) => ({
    answers: await answersOf(server, home),
    rows: await parsedRows(server),
    files: filesUnder(server.dataDir),
});

/** Every row and file that `before` saw is there unchanged, and every answer holds what it held. More is allowed. */
export async function expectWhole(server, home, before) {
    const now = Object.fromEntries(await parsedRows(server));
    for (const [table, rows] of before.rows) {
        const dropped = DROPPED[table] ?? [];
        for (const column of dropped) expect(rows.filter((row) => row[column] !== null)).toEqual([]);
        const kept = Object.keys(rows[0] ?? {}).filter(
            (column) => !['seen_at', ...dropped, ...(MOVED[table] ?? [])].includes(column),
        );
        const lines = (of) => of.map((row) => JSON.stringify(kept.map((column) => row[column])));
        const lost = lines(rows).filter((line) => !lines(now[table] ?? []).includes(line));
        expect(lost, `rows lost from ${table}`).toEqual([]);
    }
    expect(filesUnder(server.dataDir)).toEqual(before.files);
    expect(await answersOf(server, home)).toMatchObject(before.answers);
}

/** Everything that defines the database, as lines of text. */
export async function catalogOf(server) {
    const rows = await server.sql(`
        with own as (select oid from pg_namespace where nspname in ('public', 'app', 'internal')),
        relations as (select *, oid::regclass as name from pg_class where relnamespace in (table own))
        select replace(line, current_user, 'owner') as line from (
            select concat_ws(' ', 'schema', nspname, nspacl, obj_description(oid, 'pg_namespace')) from pg_namespace where oid in (table own)
            union all select concat_ws(' ', name, relkind, relpersistence, relrowsecurity, reloptions,
                coalesce(relacl, acldefault('r', relowner)), pg_get_indexdef(oid), pg_get_viewdef(oid)) from relations
            union all select concat_ws(' ', name, attnum, attname, format_type(atttypid, atttypmod), attnotnull, attacl,
                attcollation::regcollation, pg_get_expr(adbin, adrelid))
                from relations r join pg_attribute on attrelid = r.oid and attnum > 0 and not attisdropped
                left join pg_attrdef on adrelid = attrelid and adnum = attnum
            union all select concat_ws(' ', conrelid::regclass, contypid::regtype, conname, pg_get_constraintdef(oid))
                from pg_constraint where connamespace in (table own)
            union all select concat_ws(' ', oid::regtype, typtype) from pg_type where typnamespace in (table own)
            union all select concat_ws(' ', pg_get_functiondef(oid), proacl) from pg_proc where pronamespace in (table own)
            union all select concat_ws(' ', pg_get_triggerdef(oid), tgenabled) from pg_trigger where not tgisinternal
            union all select p::text from pg_policies p
        ) lines (line)`);
    return rows.map(({ line }) => line).sort();
}
