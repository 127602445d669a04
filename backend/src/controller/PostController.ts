import { postCommentEndpoints, postEndpoints } from '@carehome/contract/posts';
import { changePost, createPost, deletePost, listPosts, readPost } from '../repository/PostRepository';
import { wireComments } from './CommentController';
import { done, type Wiring } from './Route';

export function wirePosts({ route }: Wiring): void {
    route(postEndpoints.list, ({ db, query }) => listPosts(db, query));
    route(postEndpoints.create, ({ db, body }) => createPost(db, body));
    route(postEndpoints.read, ({ db, params }) => readPost(db, params.id));
    route(postEndpoints.change, ({ db, params, body }) => changePost(db, params.id, body));
    route(postEndpoints.remove, ({ db, params }) => deletePost(db, params.id).then(done));
    wireComments(route, postCommentEndpoints, 'post');
}
