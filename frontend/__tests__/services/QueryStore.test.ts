import { diaryCommentEndpoints } from '@carehome/contract/comments';
import { diaryEndpoints } from '@carehome/contract/diary';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as z from 'zod';
import { useItem } from '../../hooks/useItem';
import { useList } from '../../hooks/useList';
import { useWrite } from '../../hooks/useWrite';
import { Account } from '../../services/account/Account';
import { accounts } from '../../services/account/AccountService';
import { useSession } from '../../store/sessionStore';
import { createHome } from '../support/server';
import { cutWire, eventually, restoreWire } from '../support/wire';

const TEXTS = ['fifth', 'fourth', 'third', 'second', 'first'];

let home, account, entries;

const stored = async () => JSON.stringify(await account.cache.read('queries', z.unknown()));
const texts = (hook) => hook.result.current.items.map(({ text }) => text);
const withdraw = (text) => home.employee.post(`/diary/${entries[text].id}/withdraw`, { reason: 'Mistake' });
const unlink = () => home.admin.patch(`/members/${home.relative.id}`, { links: [] });

const showDiary = (persist = true) =>
    renderHook(() =>
        useList(diaryEndpoints.list, { params: { id: home.resident.id }, query: { limit: 2 } }, { persist }),
    );

async function readAllPages(persist = true) {
    const diary = showDiary(persist);
    for (const count of [2, 4]) {
        await waitFor(() => expect(texts(diary)).toHaveLength(count));
        await act(() => diary.result.current.loadMore());
    }
    await waitFor(() => expect(texts(diary)).toEqual(TEXTS));
    if (persist) await eventually(async () => expect(await stored()).toContain('"first"'));
    return diary;
}

async function restart() {
    account?.data.clear();
    account = new Account(home.relative.id, async () => undefined);
    account.cache.accepting = true;
    await account.data.restore();
    useSession.setState({ account });
}

beforeAll(async () => {
    home = await createHome();
});

beforeEach(async () => {
    home.resident = await home.admin.must.post('/residents', { name: 'Vera Visitor' });
    await home.admin.must.patch(`/members/${home.relative.id}`, { links: [{ resident_id: home.resident.id }] });
    entries = {};
    for (const text of [...TEXTS].reverse()) {
        const written = await home.employee.post(`/residents/${home.resident.id}/diary`, { category: 'meal', text });
        entries[text] = written.body;
    }
    account?.data.clear();
    await AsyncStorage.clear();
    await accounts.signIn(home.relative.tokens);
    await restart();
});

afterEach(restoreWire);

// React Query tells its observers from a timer, which no test can wrap.
notifyManager.setNotifyFunction((notify) => act(notify));

test('a list that asked to persist is readable offline after a restart, and any other is not stored', async () => {
    const entry = renderHook(() => useItem(diaryEndpoints.read, { params: { id: entries.first.id } }));
    await waitFor(() => expect(entry.result.current.item).toBeDefined());
    (await readAllPages()).unmount();
    entry.unmount();
    expect(await stored()).not.toContain(diaryEndpoints.read.path);

    await cutWire();
    await restart();
    const diary = showDiary();
    expect(texts(diary)).toEqual(TEXTS);
    await act(() => account.data.recheck());
    expect([texts(diary), diary.result.current.error]).toEqual([TEXTS, null]);
});

test('stored data of a shape that this release does not know is not shown', async () => {
    (await readAllPages()).unmount();
    await account.cache.write('queries', JSON.parse((await stored()).replaceAll('"category"', '"kind"')));
    await cutWire();
    await restart();

    const diary = showDiary();
    expect(texts(diary)).toEqual([]);
    await waitFor(() => expect(diary.result.current.error).toMatchObject({ kind: 'unreachable' }));
});

test('a withdrawn entry on the last page leaves the screen and the stored cache', async () => {
    const diary = await readAllPages();
    await withdraw('first');
    await act(() => account.data.recheck());

    await waitFor(() => expect(texts(diary)).toEqual([...TEXTS.slice(0, 4), null]));
    await eventually(async () => expect(await stored()).not.toContain('"first"'));
});

test('a stored list that no screen has opened since the restart is checked too, and stays readable', async () => {
    (await readAllPages()).unmount();
    await Promise.all([withdraw('first'), withdraw('fifth')]);
    await restart();
    await account.data.recheck();

    await eventually(async () => expect(await stored()).not.toMatch(/"first"|"fifth"/));
    await cutWire();
    expect(texts(showDiary())).toEqual([null, 'fourth']);
});

test('a list held in memory alone does not come back with withdrawn text', async () => {
    (await readAllPages(false)).unmount();
    await withdraw('fifth');
    await account.data.recheck();
    expect(texts(showDiary(false))).toEqual([]);
});

test('a 404 on one refetch takes everything else that is now hidden with it', async () => {
    (await readAllPages()).unmount();
    const entry = renderHook(() =>
        useItem(diaryEndpoints.read, { params: { id: entries.first.id } }, { persist: true }),
    );
    await waitFor(() => expect(entry.result.current.item).toBeDefined());
    await unlink();
    await act(() => entry.result.current.refresh());

    await waitFor(() => expect(entry.result.current).toMatchObject({ item: undefined, error: { status: 404 } }));
    await eventually(async () => expect(JSON.parse(await stored()).queries).toEqual([]));
});

test('asking for the next page during a refetch loses neither', async () => {
    const diary = showDiary();
    await waitFor(() => expect(texts(diary)).toHaveLength(2));
    await withdraw('fifth');
    await act(() => Promise.all([account.invalidate(diaryEndpoints.list), diary.result.current.loadMore()]));
    await waitFor(() => expect(texts(diary)).toEqual([null, 'fourth', 'third', 'second']));
});

test('a write whose answer was lost is not doubled by a retry, and the same words can be sent again later', async () => {
    const sent = { params: { id: entries.first.id }, body: { text: 'Thank you' } };
    const comments = renderHook(() => useList(diaryCommentEndpoints.list, { params: sent.params }));
    const write = renderHook(() =>
        useWrite(diaryCommentEndpoints.create, { invalidates: [diaryCommentEndpoints.list] }),
    );
    await waitFor(() => expect(comments.result.current.loading).toBe(false));

    const { call } = account.api;
    jest.spyOn(account.api, 'call').mockImplementationOnce(async (...request) => {
        await call(...request);
        throw new Error('The answer was lost.');
    });
    await act(() => expect(write.result.current.send(sent)).rejects.toThrow('lost'));
    await waitFor(() => expect(write.result.current.error).not.toBeNull());
    act(() => write.result.current.retry());
    await waitFor(() => expect(texts(comments)).toEqual(['Thank you']));

    await act(() => write.result.current.send(sent));
    await waitFor(() => expect(texts(comments)).toEqual(['Thank you', 'Thank you']));
});
