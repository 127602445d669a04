import type {
    DiaryQuery,
    Entry,
    EntryChange,
    EntryVersion,
    HandoverQuery,
    HandoverRow,
    NewEntry,
} from '@carehome/contract/diary';
import { timesOfEntry } from '@carehome/contract/diaryRules';
import { CONTENT_FIELDS, contentOf } from '@carehome/contract/entryContent';
import type { EntryReaders } from '@carehome/contract/entryReaders';
import { instant, type PageQuery } from '@carehome/contract/fields';
import { foldForSearch } from '@carehome/contract/text';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../config/database/Database';
import { Refusal } from '../security/Refusal';
import { authorNames } from './MemberRepository';
import { createOnce, isVisible, readOne, readPage } from './Queries';

const firstReceipt = sql`coalesce(first_received_at, created_at)`;

/** Of `diary_entries`, or of `DIARY`. */
export const entryColumns = sql`
    id, case when author_id = (select app.member_id()) then client_id end as client_id, resident_id, author_id,
    ${authorNames(firstReceipt)}, ${raw(CONTENT_FIELDS.join())},
    case when withdrawn_at is not null then (
        select text from diary_versions where entry_id = diary_entries.id and version = diary_entries.version - 1
    ) end as withdrawn_text,
    photo_due_from is not null as photo_pending, occurred_at, created_at, time_uncertain, edited_at,
    app.editable_until(created_at, first_received_at) as editable_until, withdrawn_at,
    case when (select app.is_staff()) then refiled_from end as refiled_from,
    case when withdrawn_at is not null and (select app.is_staff()) then (
        select copy.id from diary_entries copy where copy.refiled_from = diary_entries.id
    ) end as refiled_to,
    version, (select count(*) from comments where target_id = diary_entries.id) as comment_count`;

/** The table shows family no withdrawn entry. This shows them that there was one. */
export const DIARY = sql`app.diary diary_entries`;

/** The instant at which a day ends in the home's time zone. */
export const endOfDay = (day: string): Sql =>
    sql`(select (${day}::text::date + 1)::timestamp at time zone time_zone from facilities)`;

const holdsEveryWord = (search: string) => sql`
    0 < all (select strpos(search_text, word) from unnest(${foldForSearch(search).split(' ')}::text[]) word)`;

export const listEntries = (db: Queryable, residentId: string, { q, category, until, ...page }: DiaryQuery) =>
    readPage<Entry>(db, page, {
        select: sql`
            select ${entryColumns} from ${category || q ? sql`diary_entries` : DIARY} where resident_id = ${residentId}
            ${category ? sql`and category = ${category}` : empty}
            ${until ? sql`and occurred_at < ${endOfDay(until)}` : empty}
            ${q ? sql`and ${holdsEveryWord(q)}` : empty}`,
        order: ['occurred_at', 'id'],
        direction: 'desc',
        parent: isVisible('residents', residentId),
    });

export const readEntry = (db: Queryable, id: string) =>
    readOne<Entry>(db, sql`select ${entryColumns} from ${DIARY} where id = ${id}`);

const isInstant = (time: string) => instant.safeParse(time).success;

/** A time without an offset is on the home's clock. `Date.parse` would guess at it, and at any form but ISO 8601. */
async function withOffset(db: Queryable, time: string | null | undefined): Promise<string | undefined> {
    if (!time || isInstant(time)) return time || undefined;
    // PostgreSQL has no year 0.
    if (!isInstant(`${time}Z`) || time.startsWith('0000')) return 'unreadable';
    const select = sql`select ${time}::text::timestamp at time zone time_zone as moment from facilities`;
    return (await readOne<{ moment: string }>(db, select)).moment;
}

export async function createEntry(db: Queryable, residentId: string, entry: NewEntry) {
    const times = {
        occurred_at: await withOffset(db, entry.occurred_at),
        saved_at: await withOffset(db, entry.saved_at),
        device_time: await withOffset(db, entry.device_time),
    };
    const { occurredAt, savedAt, uncertain } = timesOfEntry(times, Date.now());
    const orReceipt = (time: string | null) => sql`coalesce(${time}::timestamptz, now())`;
    return createOnce<Entry>(db, {
        table: 'diary_entries',
        owner: 'author_id',
        clientId: entry.client_id,
        place: { resident_id: residentId },
        values: {
            ...contentOf(entry),
            search_text: foldForSearch(entry.text),
            photo_due_from: sql`case when ${entry.photo_pending && !entry.photo_key}::boolean then app.member_id() end`,
            occurred_at: orReceipt(occurredAt),
            saved_at: orReceipt(savedAt),
            time_uncertain: uncertain,
        },
        returning: entryColumns,
    });
}

/** The entry that one of the changes in rules/diary.sql answers with. */
const entryFrom = (db: Queryable, change: Sql) =>
    readOne<Entry>(db, sql`select ${entryColumns} from ${change} diary_entries`);

export async function changeEntry(db: Queryable, id: string, change: EntryChange) {
    const corrected = (await withOffset(db, change.occurred_at)) ?? null;
    if (corrected && !isInstant(corrected))
        throw Refusal.ofFields({ occurred_at: 'Give a date and time such as 2027-01-06T09:30.' });
    const pending = change.photo_key ? false : (change.photo_pending ?? null);
    // A declared photo takes the place of the one before it.
    const changes = JSON.stringify(contentOf(pending ? { ...change, photo_key: null } : change));
    const search = change.text ? foldForSearch(change.text) : null;
    return entryFrom(
        db,
        sql`app.edit_entry(${id}, ${change.version}, ${changes}::text::jsonb, ${change.reason ?? null}, ${search}, ${pending}, ${corrected})`,
    );
}

export async function withdrawEntry(db: Queryable, id: string, reason: string): Promise<Entry> {
    await db.query(sql`select app.withdraw_entry(${id}, ${reason})`);
    // That statement cannot see the version that it wrote.
    return readEntry(db, id);
}

export const refileEntry = (db: Queryable, id: string, residentId: string, reason: string) =>
    entryFrom(db, sql`app.refile_entry(${id}, ${residentId}, ${reason})`);

export const attachPhoto = (db: Queryable, id: string, photoKey: string | null) =>
    entryFrom(db, sql`app.deliver_photo(${id}, ${photoKey})`);

export async function listVersions(db: Queryable, id: string, page: PageQuery) {
    const asker = sql`select app.is_staff() as staff from app.diary where id = ${id}`;
    if (!(await readOne<{ staff: boolean }>(db, asker)).staff) throw new Refusal('not_allowed');
    const select = sql`select * from app.diary_history where entry_id = ${id}`;
    return readPage<EntryVersion>(db, page, { select, order: ['step'], direction: 'asc' });
}

export const listReaders = async (db: Queryable, id: string) =>
    (await readOne<{ readers: EntryReaders }>(db, sql`select app.readers_of(${id}) as readers`)).readers;

export async function markRead(db: Queryable, residentId: string, readUntil: string): Promise<void> {
    await readOne(
        db,
        sql`
            insert into diary_reads (resident_id, read_until)
            select id, least(${readUntil}::timestamptz, now()) from residents where id = ${residentId}
            on conflict (member_id, resident_id) do update set read_until = greatest(
                case when not app.is_ahead(diary_reads.read_until) then diary_reads.read_until end, excluded.read_until)
            returning resident_id`,
    );
}

/** Goes by time of receipt, which is never before the time it happened, so that a late note is not missed. */
export const listHandover = (db: Queryable, { hours, ...page }: HandoverQuery) =>
    readPage<HandoverRow>(db, page, {
        select: sql`
            select id, name, room, (
                select coalesce(json_agg(recent order by occurred_at desc, id desc), '[]')
                from (
                    select ${entryColumns} from diary_entries
                    where resident_id = residents.id and created_at > (select now() - make_interval(hours => ${hours}))
                    -- Keeps the planner from walking the whole diary in order, to spare a sort of these few.
                    offset 0
                ) recent
            ) as entries
            from residents where archived_at is null`,
        order: ['name', 'id'],
        direction: 'asc',
    });
