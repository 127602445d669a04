import type { CommentEndpoints, NewComment } from '@carehome/contract/comments';
import { limits } from '@carehome/contract/limits';
import { useAccount } from './useAccount';
import { useList } from './useList';
import { useWrite } from './useWrite';

export const useComments = (endpoints: CommentEndpoints, id: string) =>
    useList(endpoints.list, { params: { id }, query: { limit: limits.maxPageSize } }, { persist: true });

/** Sending the same text again after a failure cannot double it. */
export function useAddComment(endpoints: CommentEndpoints, id: string) {
    const account = useAccount();
    const { send } = useWrite(endpoints.create, { onDone: () => account.invalidate(endpoints.list, { id }) });
    return (body: NewComment) => send({ params: { id }, body });
}
