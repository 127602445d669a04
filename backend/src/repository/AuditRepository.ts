import type { AuditQuery, AuditRecord } from '@carehome/contract/audit';
import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '../config/database/Database';
import { readPage } from './Queries';

/** The log holds the number of a change of name, so that an erasure takes both names out of it. */
const namesChanged = sql`coalesce((
    select jsonb_build_object('from', former_names[number], 'to', coalesce(former_names[number + 1], display_name))
    from members, cast(details ->> 'number' as integer) number where id = member_id and erased_at is null
), '{}')`;

const residentNames = sql`jsonb_build_object(
    'resident_names', array(select name from residents where details -> 'resident_ids' ? id::text))`;

export const listAuditLog = (db: Queryable, { member_id: member, resident_id: resident, ...page }: AuditQuery) =>
    readPage<AuditRecord>(db, page, {
        select: sql`
            select id, action, created_at,
                case
                    when action = 'name_changed' then ${namesChanged}
                    when details ? 'resident_ids' then details || ${residentNames}
                    else details
                end as details,
                actor_id, (select app.name_at(m, created_at) from members m where id = actor_id) as actor_name,
                member_id, (select app.name_at(m, created_at) from members m where id = member_id) as member_name,
                resident_id, (select name from residents where id = audit_log.resident_id) as resident_name
            from audit_log where true
            ${member ? sql`and ${member}::uuid in (actor_id, member_id)` : empty}
            ${resident ? sql`and (resident_id = ${resident} or details -> 'resident_ids' ? ${resident})` : empty}`,
        order: ['created_at', 'id'],
        direction: 'desc',
    });
