import { itemEvent } from '@carehome/contract/events';
import { postCommentEndpoints, postEndpoints } from '@carehome/contract/posts';
import { isDenied, isRefusal } from '../services/api/ApiError';
import { inBackground } from '../services/runtime/Background';
import { useAccount } from './useAccount';
import { useItem } from './useItem';
import { useList } from './useList';
import { useSocketEvent } from './useSocketEvent';

export const usePosts = () => useList(postEndpoints.list, undefined, { persist: true });

/** The feed's copy stands in until the server answers, so that a post opens at once and offline. */
export function usePost(id: string) {
    const listed = usePosts().items.find((post) => post.id === id);
    const { item, error, refresh } = useItem(postEndpoints.read, { params: { id } });
    const gone = isDenied(error) || isRefusal(error, 'bad_input');
    return { post: gone ? undefined : (item ?? listed), gone, error, refresh };
}

/** Mounted once while a member is signed in. */
export function usePostsLive(): void {
    const account = useAccount();

    function reload(id: string) {
        inBackground(account.invalidate(postEndpoints.list));
        inBackground(account.invalidate(postEndpoints.read, { id }));
    }

    useSocketEvent(itemEvent, ({ type, id, resident_id: residentId, target_id: postId }) => {
        if (type === 'post.created' || type === 'post.pinned') reload(id);
        if (type === 'comment.created' && postId && !residentId) {
            reload(postId);
            inBackground(account.invalidate(postCommentEndpoints.list, { id: postId }));
        }
    });
}
