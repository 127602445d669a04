import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { aboutOne, clientId, id, instant, listOf, optionalText, pageQuery, text } from './fields';
import { limits } from './limits';
import { role } from './roles';

export const MAX_UNREAD = 100;

export const resident = z.object({
    id,
    facility_id: id,
    member_id: id.nullable(),
    name: z.string(),
    room: z.string().nullable(),
    archived: z.boolean(),
    /** Others' entries received after this are new to the asker. */
    read_until: instant,
    /** Stops counting at `MAX_UNREAD`. */
    unread_count: z.number(),
    /** For staff, the family who read this diary, so that the editor can name them offline too. */
    readers: z.array(z.object({ id, display_name: z.string(), role, health_notes: z.boolean() })),
});
export type Resident = z.infer<typeof resident>;

export const newResident = z.object({ client_id: clientId, name: text(limits.name), room: optionalText(limits.room) });
export type NewResident = z.output<typeof newResident>;

export const residentChange = newResident.omit({ client_id: true }).extend({ archived: z.boolean() }).partial();
export type ResidentChange = z.output<typeof residentChange>;

export const residentEndpoints = {
    list: {
        method: 'GET',
        path: '/residents',
        summary: 'List the residents you may see, by name',
        access: 'member',
        query: pageQuery.extend({ limit: pageQuery.shape.limit.default(limits.maxPageSize) }),
        response: listOf(resident),
    },
    create: {
        method: 'POST',
        path: '/residents',
        summary: 'Add a resident',
        access: 'admin',
        body: newResident,
        response: resident,
        status: 201,
    },
    change: {
        method: 'PATCH',
        path: '/residents/:id',
        summary: 'Edit, archive or restore a resident',
        ...aboutOne,
        body: residentChange,
        response: resident,
    },
} as const satisfies Endpoints;
