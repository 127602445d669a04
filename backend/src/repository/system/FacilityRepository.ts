import type { NewFacility } from '@carehome/contract/auth';
import type { Invite } from '@carehome/contract/invites';
import sql from 'sql-template-tag';
import type { Queryable } from '../../config/database/Database';
import { inviteColumns } from '../InviteRepository';
import { readOne } from '../Queries';

export interface Facility {
    id: string;
    name: string;
}

export const listFacilities = (system: Queryable) =>
    system.query<Facility>(sql`select id, name from facilities order by name`);

/** Makes a second set-up wait until this transaction ends. */
export async function lockFacilities(transaction: Queryable): Promise<void> {
    await transaction.query(sql`lock table facilities in share row exclusive mode`);
}

// Reading the time in the zone refuses a name that this database does not know.
export const createFacility = (system: Queryable, { name, time_zone }: NewFacility) =>
    readOne<Facility>(
        system,
        sql`insert into facilities (name, time_zone) values (${name}, ${time_zone}) returning id, name, now() at time zone time_zone`,
    );

export const saveAdminInvite = (
    system: Queryable,
    facilityId: string,
    email: string,
    codeHash: string,
    name?: string,
) =>
    readOne<Invite>(
        system,
        sql`
            insert into invites (facility_id, email, role, display_name, same_person, code_hash)
            values (${facilityId}, ${email}, 'admin', ${name ?? null}, false, ${codeHash})
            on conflict (email, facility_id) where used_at is null
                do update set role = 'admin', resident_ids = '{}', access_ends_at = null, code_hash = excluded.code_hash, expires_at = default
            returning ${inviteColumns}`,
    );
