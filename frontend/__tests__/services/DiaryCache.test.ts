import { diaryEndpoints } from '@carehome/contract/diary';
import { markMatches } from '../../screens/diary/DiaryMatches';
import { Account } from '../../services/account/Account';
import { storeEntry } from '../../services/cache/DiaryCache';

const entryAt = (id, hour, fields = {}) => ({
    id,
    resident_id: 'edith',
    category: 'meal',
    text: 'Ate well.',
    occurred_at: `2027-01-05T${hour}:00:00+00:00`,
    created_at: `2027-01-05T${hour}:00:00+00:00`,
    version: 1,
    comment_count: 0,
    ...fields,
});

function holdDiary(pages, { query = {}, complete = false } = {}) {
    const account = new Account('robin', async () => undefined);
    const key = account.data.keyFor(diaryEndpoints.list, { params: { id: 'edith' }, query }, 'list', false);
    account.queries.setQueryData(key, {
        pages: pages.map((items, index) => ({
            items,
            next_cursor: complete && index === pages.length - 1 ? null : 'more',
        })),
        pageParams: pages.map(() => null),
    });
    const held = () => account.queries.getQueryData(key).pages.flatMap((page) => page.items);
    return {
        store: (entry) => storeEntry(account, entry),
        held,
        ids: () =>
            held()
                .map(({ id }) => id)
                .join(''),
    };
}

test('an entry takes the place the server would give it, once, and waits for its page if that is not loaded', () => {
    const diary = holdDiary([
        [entryAt('h', 18), entryAt('f', 16)],
        [entryAt('d', 16), entryAt('b', 12)],
    ]);
    for (const entry of [entryAt('e', 16), entryAt('i', 19), entryAt('e', 16), entryAt('a', 10)]) diary.store(entry);
    diary.store(entryAt('x', 19, { resident_id: 'samuel' }));
    expect(diary.ids()).toBe('ihfedb');

    const whole = holdDiary([[entryAt('b', 12)]], { complete: true });
    whole.store(entryAt('a', 10));
    expect(whole.ids()).toBe('ba');
});

test('an answer that was overtaken does not bring withdrawn text back', () => {
    const diary = holdDiary([[entryAt('a', 10)]], { complete: true });
    diary.store(entryAt('a', 10, { version: 2, text: null }));
    diary.store(entryAt('a', 10, { comment_count: 1 }));
    expect(diary.held()).toMatchObject([{ version: 2, text: null }]);
});

test('an edit moves an entry into and out of a filtered list', () => {
    const diary = holdDiary([[]], { query: { category: 'meal', q: 'CAFE' }, complete: true });
    diary.store(entryAt('a', 10));
    expect(diary.ids()).toBe('');
    diary.store(entryAt('a', 10, { version: 2, text: 'At the café.' }));
    expect(diary.ids()).toBe('a');
    diary.store(entryAt('a', 10, { version: 3, text: 'At the café.', category: 'activity' }));
    expect(diary.ids()).toBe('');
});

test.each([
    ['Café with Zoë', 'zoe CAFE', '[Café] with [Zoë]'],
    ['Cafe\u0301 noir', 'café', '[Cafe\u0301] noir'],
    ['🙂 Straße, 100%', 'strasse %', '🙂 [Straße], 100[%]'],
    ['Ate well.', '  ', 'Ate well.'],
])('search marks its words in %s', (text, search, expected) => {
    const pieces = markMatches(text, search);
    expect(pieces.map((piece) => (piece.marked ? `[${piece.text}]` : piece.text)).join('')).toBe(expected);
});
