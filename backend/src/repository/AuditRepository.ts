import type { AuditRecord } from '@carehome/contract/audit';
import type { PageQuery } from '@carehome/contract/fields';
import sql from 'sql-template-tag';
import type { Queryable } from '../config/database/Database';
import { readPage } from './Queries';

export const listAuditLog = (db: Queryable, page: PageQuery) =>
    readPage<AuditRecord>(db, page, {
        select: sql`
            select id, action, created_at, details,
                actor_id, (select display_name from members where id = audit_log.actor_id) as actor_name,
                member_id, (select display_name from members where id = audit_log.member_id) as member_name,
                resident_id, (select name from residents where id = audit_log.resident_id) as resident_name
            from audit_log`,
        order: ['created_at', 'id'],
        direction: 'desc',
    });
