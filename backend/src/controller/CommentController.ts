import type { CommentEndpoints, CommentTarget } from '@carehome/contract/comments';
import { createComment, listComments } from '../repository/CommentRepository';
import type { Route } from './Route';

export function wireComments(route: Route, endpoints: CommentEndpoints, target: CommentTarget): void {
    route(endpoints.list, ({ db, params, query }) => listComments(db, target, params.id, query));
    route(endpoints.create, ({ db, params, body }) => createComment(db, target, params.id, body));
}
