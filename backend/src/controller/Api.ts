import { wireAuth } from './AuthController';
import { wireCalls } from './CallController';
import { wireDeletion } from './DeletionController';
import { wireDiary } from './DiaryController';
import { wireDiaryExport } from './DiaryExportController';
import { wireGallery } from './GalleryController';
import { wireInvites } from './InviteController';
import { wireMedia } from './MediaController';
import { wireMembers } from './MemberController';
import { wireNotifications } from './NotificationController';
import { wirePosts } from './PostController';
import { wireProfile } from './ProfileController';
import { wireReports } from './ReportController';
import { wireResidents } from './ResidentController';
import { wireRestore } from './RestoreController';
import type { Wiring } from './Route';
import { wireSocket } from './SocketController';
import { wireStatus } from './StatusController';
import { wireTablets } from './TabletController';

const areas: ((wiring: Wiring) => void | Promise<void>)[] = [
    wireSocket,
    wireStatus,
    wireAuth,
    wireRestore,
    wireMembers,
    wireInvites,
    wireResidents,
    wireDiary,
    wireDiaryExport,
    wireMedia,
    wireGallery,
    wireCalls,
    wirePosts,
    wireReports,
    wireTablets,
    wireProfile,
    wireDeletion,
    wireNotifications,
];

export async function wireApi(wiring: Wiring): Promise<void> {
    for (const wire of areas) await wire(wiring);
}
