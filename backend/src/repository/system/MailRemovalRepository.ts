import sql from 'sql-template-tag';
import type { Queryable } from '../../config/database/Database';

interface MailRemoval {
    email: string;
    member_id: string;
    /** The address has since become a member's or been invited, so its mail is wanted. */
    in_use: boolean;
}

export const dueMailRemovals = (system: Queryable) =>
    system.query<MailRemoval>(sql`
        select email, member_id,
            exists (select from member_addresses where email = r.email)
                or exists (select from invites where email = r.email and used_at is null) as in_use
        from mail_removals r where due_at <= now()`);

export async function finishMailRemoval(system: Queryable, { email, member_id }: MailRemoval): Promise<void> {
    await system.query(sql`delete from mail_removals where member_id = ${member_id} and email = ${email}`);
}
