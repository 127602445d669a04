import { useEffect, useEffectEvent } from 'react';
import type * as z from 'zod';
import { socket } from '../services/api/SocketService';

/** Calls `listener` with each socket message that fits `schema`. */
export function useSocketEvent<Schema extends z.ZodType>(
    schema: Schema,
    listener: (event: z.output<Schema>) => unknown,
) {
    const receive = useEffectEvent((message: unknown) => {
        const event = schema.safeParse(message);
        return event.success && listener(event.data);
    });
    useEffect(() => socket.subscribe((message) => receive(message)), []);
}
