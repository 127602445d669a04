import type { Me } from '@carehome/contract/me';
import type { VideoMessage } from '@carehome/contract/messages';
import { i18n } from '../../locales/i18n';
import { formatMoment } from '../../services/text/TimeFormat';

/** "2:05" */
export const formatLength = (seconds: number): string =>
    `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export const isNewTo = (me: Me, message: VideoMessage): boolean =>
    message.sender_id !== me.id && !message.seen_by.includes(me.id);

export const originOf = (me: Me, message: VideoMessage) => ({
    name: message.sender_name ?? i18n.t('gallery:formerMember'),
    moment: formatMoment(message.created_at, me.facility.time_zone),
});
