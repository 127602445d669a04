import type { Answer, Endpoint } from '@carehome/contract/endpoint';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import * as z from 'zod';
import type { Input, RequestParts } from '../services/api/ApiClient';
import { inBackground } from '../services/runtime/Background';
import { useAccount } from './useAccount';

interface WriteOptions<E extends Endpoint> {
    /** Whose lists and items to fetch again after a success. */
    invalidates?: Endpoint[];
    onDone?(answer: Answer<E>, sent: Input<E>): unknown;
}

const takesClientId = ({ body }: Endpoint) => body instanceof z.ZodObject && 'client_id' in body.shape;

/** A write that is safe to repeat: the same input keeps its `client_id` until it has succeeded. */
export function useWrite<E extends Endpoint>(endpoint: E, { invalidates = [], onDone }: WriteOptions<E> = {}) {
    const account = useAccount();
    const unconfirmedIds = useRef(new Map<string, string>());

    async function write(sent: Input<E>): Promise<Answer<E>> {
        const input = JSON.stringify(sent);
        const clientId = unconfirmedIds.current.get(input) ?? randomUUID();
        unconfirmedIds.current.set(input, clientId);

        const parts = { ...sent } as RequestParts;
        if (takesClientId(endpoint)) parts.body = { client_id: clientId, ...(parts.body as object) };
        const answer = await account.api.call(endpoint, parts as Input<E>);

        unconfirmedIds.current.delete(input);
        for (const changed of invalidates) inBackground(account.invalidate(changed));
        await onDone?.(answer, sent);
        return answer;
    }

    const { mutateAsync, mutate, variables, reset, isPending, error } = useMutation(
        { mutationFn: write },
        account.queries,
    );
    return {
        send: mutateAsync as (sent: Input<E>) => Promise<Answer<E>>,
        /** Sends the last input again. A failure shows in `error`. */
        retry: () => {
            if (variables) mutate(variables);
        },
        reset,
        pending: isPending,
        error,
    };
}
