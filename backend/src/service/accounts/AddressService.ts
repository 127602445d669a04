import type { Member } from '@carehome/contract/members';
import type { Db } from '../../config/database/Database';
import { readMember, replaceAddress } from '../../repository/MemberRepository';
import type { Core } from '../Core';

const NOTICE_KEPT_MS = 24 * 60 * 60 * 1000;

export async function changeAddress({ mail }: Core, db: Db, memberId: string, email: string): Promise<Member> {
    const before = await replaceAddress(db, memberId, email);
    if (before.email && before.email !== email) {
        await mail.forget(before.email);
        await mail.send({
            to: before.email,
            subject: 'Your Care Home address was changed',
            text: 'An admin changed the e-mail address of your Care Home account.\nThis address no longer signs in.\n\nIf you did not expect this, contact the home.\n',
            expiresAt: new Date(Date.now() + NOTICE_KEPT_MS),
        });
    }
    return readMember(db, memberId);
}
