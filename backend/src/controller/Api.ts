import { wireAuth } from './AuthController';
import { wireDiary } from './DiaryController';
import { wireInvites } from './InviteController';
import { wireMembers } from './MemberController';
import { wireResidents } from './ResidentController';
import type { Wiring } from './Route';
import { wireSocket } from './SocketController';
import { wireStatus } from './StatusController';

const areas: ((wiring: Wiring) => void | Promise<void>)[] = [
    wireSocket,
    wireStatus,
    wireAuth,
    wireMembers,
    wireInvites,
    wireResidents,
    wireDiary,
];

export async function wireApi(wiring: Wiring): Promise<void> {
    for (const wire of areas) await wire(wiring);
}
