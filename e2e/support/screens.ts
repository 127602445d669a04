import { addCall, inMinutes } from '../../backend/test/support/TestCalls';
import { newAddress, writeEntry } from '../../backend/test/support/TestHome';
import { report, writeComment, writePost } from '../../backend/test/support/TestPosts';
import { addPhoto, addVideo } from '../../backend/test/support/TestUploads';

const ADMIN = ['admin'];
const STAFF = [...ADMIN, 'employee'];
const CONTRIBUTORS = [...STAFF, 'relative'];
export const ROLES = [...CONTRIBUTORS, 'resident'];

/** Every route file below frontend/app, without its groups, and who may open it. `item` names what `[id]` stands for. */
export const SCREENS: Record<string, { for: string[]; item?: string; suffix?: string }> = {
    '/sign-in': { for: ['visitor'] },
    '/setup': { for: ['visitor'], suffix: '#token' },
    '/tablet': { for: ['visitor'] },
    '/+not-found': { for: ['visitor'] },
    '/consent': { for: ['newcomer'] },
    '/unlock': { for: ['locked'] },

    '/diary': { for: ROLES },
    '/residents': { for: ROLES },
    '/entry/[id]': { for: ROLES, item: 'entry' },
    '/entry/[id]/versions': { for: STAFF, item: 'entry' },
    '/entry/[id]/readers': { for: ADMIN, item: 'entry' },
    '/write': { for: STAFF, suffix: '?resident=[resident]' },
    '/unsent': { for: ROLES },
    '/handover': { for: STAFF },
    '/export': { for: ROLES },

    '/gallery': { for: ROLES },
    '/photo/[id]': { for: ROLES, item: 'photo', suffix: '?resident=[resident]' },
    '/messages': { for: ROLES },
    '/message/[id]': { for: ROLES, item: 'video' },
    '/message/new': { for: CONTRIBUTORS, suffix: '?resident=[resident]' },
    '/calls': { for: ROLES },
    '/call/[id]': { for: ROLES, item: 'call' },
    '/call/new': { for: CONTRIBUTORS, suffix: '?resident=[resident]&when=later' },

    '/intranet': { for: STAFF },
    '/post/[id]': { for: STAFF, item: 'post' },
    '/post/[id]/comments': { for: STAFF, item: 'post' },
    '/post/new': { for: STAFF },

    '/admin': { for: ADMIN },
    '/admin/residents': { for: ADMIN },
    '/admin/members': { for: ADMIN },
    '/admin/members/[id]': { for: ADMIN, item: 'member' },
    '/admin/invite': { for: ADMIN },
    '/admin/invites': { for: ADMIN },
    '/admin/tablets': { for: ADMIN },
    '/admin/moderation': { for: ADMIN },
    '/admin/deletion': { for: ADMIN },
    '/admin/log': { for: ADMIN },
    '/admin/reopen': { for: ADMIN },

    '/profile': { for: ROLES },
    '/profile/details': { for: ROLES },
    '/profile/notifications': { for: ROLES },
    '/profile/sessions': { for: ROLES },
    '/profile/deletion': { for: ROLES },
    '/profile/device': { for: STAFF },
    '/profile/tablet': { for: STAFF },
};

export function addressOf(route: string, items) {
    const { item, suffix = '' } = SCREENS[route];
    return route.replace('[id]', () => items[item].id) + suffix.replace('[resident]', items.resident.id);
}

/** Gives every screen something to show, long names included. Answers with the items that addresses name. */
export async function furnish({ admin, employee, relative, otherRelative, residentLogin, resident, otherResident }) {
    await admin.must.post('/residents', { name: 'Maximiliana Featherstonehaugh-Cholmondeley', room: 'Garden wing 12' });
    await admin.must.post('/invites', { email: newAddress(), role: 'relative', resident_ids: [resident.id] });
    await otherRelative.must.post('/deletion-requests', {});

    await writeEntry(employee, otherResident);
    await writeEntry(employee, resident, { category: 'health_note', text: 'Knee a little stiff.', staff_only: true });
    const entry = await writeEntry(employee, resident, { category: 'activity', text: 'Sang.' });
    await employee.must.patch(`/diary/${entry.id}`, { version: entry.version, text: 'Sang, and knew every word.' });
    await writeComment(relative, entry, 'How lovely!');
    await report(relative, 'diary', entry);

    const post = await writePost(admin, { pinned: true });
    await writeComment(employee, post, 'I will be there.');
    return {
        resident,
        member: relative,
        entry,
        post,
        photo: await addPhoto(relative, resident, { caption: 'In the garden' }),
        video: await addVideo(relative, resident),
        call: await addCall(employee, resident, [relative, residentLogin], { starts_at: inMinutes(600) }),
    };
}
