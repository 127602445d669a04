import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { growingChoice, instant } from './fields';

const serverWarning = growingChoice([
    'disk_full',
    'database_damaged',
    'disk_filling',
    'backup_overdue',
    'certificate_expiring',
    'mail_not_sent',
    'mail_failing',
    'no_relay',
]);
export type ServerWarning = z.infer<typeof serverWarning>;

export const serverStatus = z.object({
    warnings: z.array(serverWarning),
    certificate_expires_at: instant,
    last_backup_at: instant.nullish(),
});

export const statusEndpoints = {
    health: {
        method: 'GET',
        path: '/health',
        summary: 'Answers 200 when the server is ready and has room for notes',
        access: 'public',
        response: z.object({ status: z.literal('ok') }),
    },
    read: {
        method: 'GET',
        path: '/status',
        summary: 'What the server’s operator should attend to',
        access: 'admin',
        response: serverStatus,
    },
} as const satisfies Endpoints;
