import sql from 'sql-template-tag';
import type { Queryable } from '../../config/database/Database';

/** Uses a code up and logs it. A code counts only while its carer, its resident and their login stand as they did. */
export async function redeemTabletCode(transaction: Queryable, codeHash: string) {
    const [redeemed] = await transaction.query<{ memberId: string; carerId: string }>(sql`
        with used as (delete from tablet_codes where code_hash = ${codeHash} and expires_at > now() returning *)
        insert into audit_log (facility_id, action, actor_id, member_id, resident_id, details)
        select r.facility_id, 'tablet_signed_in', used.created_by, used.member_id, used.resident_id, '{}'
        from used
        join residents r on r.id = used.resident_id and r.archived_at is null
        join members carer on carer.id = used.created_by
        where used.member_id = app.login_of(used.resident_id)
            and carer.status = 'active' and carer.role in ('employee', 'admin')
        returning member_id as "memberId", actor_id as "carerId"`);
    return redeemed;
}
