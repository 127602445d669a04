import { diaryCommentEndpoints } from '@carehome/contract/comments';
import { diaryEndpoints } from '@carehome/contract/diary';
import {
    attachPhoto,
    changeEntry,
    createEntry,
    listEntries,
    listHandover,
    listVersions,
    markRead,
    readEntry,
    refileEntry,
    withdrawEntry,
} from '../repository/DiaryRepository';
import { wireComments } from './CommentController';
import { done, type Wiring } from './Route';

export function wireDiary({ route }: Wiring): void {
    route(diaryEndpoints.list, ({ db, params, query }) => listEntries(db, params.id, query));
    route(diaryEndpoints.create, ({ db, params, body }) => createEntry(db, params.id, body), { statementsOnly: true });
    route(diaryEndpoints.markRead, ({ db, params, body }) => markRead(db, params.id, body.read_until).then(done));
    route(diaryEndpoints.read, ({ db, params }) => readEntry(db, params.id));
    route(diaryEndpoints.change, ({ db, params, body }) => changeEntry(db, params.id, body));
    route(diaryEndpoints.attachPhoto, ({ db, params, body }) => attachPhoto(db, params.id, body.photo_key));
    route(diaryEndpoints.withdraw, ({ db, params, body }) => withdrawEntry(db, params.id, body.reason));
    route(diaryEndpoints.refile, ({ db, params, body }) => refileEntry(db, params.id, body.resident_id, body.reason));
    route(diaryEndpoints.listVersions, ({ db, params, query }) => listVersions(db, params.id, query));
    route(diaryEndpoints.handover, ({ db, query }) => listHandover(db, query));
    wireComments(route, diaryCommentEndpoints, 'diary');
}
