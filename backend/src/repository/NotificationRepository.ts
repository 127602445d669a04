import { notificationType, type NotificationSettings } from '@carehome/contract/notifications';
import sql from 'sql-template-tag';
import type { Queryable } from '../config/database/Database';
import { readOne } from './Queries';

export async function readNotificationSettings(db: Queryable): Promise<NotificationSettings> {
    const { settings } = await readOne<{ settings: NotificationSettings }>(
        db,
        sql`
            select json_object_agg(type, member_id is null) as settings
            from unnest(${notificationType.options}::text[]) types (type) left join notification_mutes using (type)`,
    );
    return settings;
}

export async function changeNotificationSettings(db: Queryable, change: Partial<NotificationSettings>): Promise<void> {
    const turned = (on: boolean) => Object.entries(change).flatMap(([type, value]) => (value === on ? [type] : []));
    await db.query(sql`
        with unmuted as (delete from notification_mutes where type = any (${turned(true)}::text[]))
        insert into notification_mutes (type) select unnest(${turned(false)}::text[])
        on conflict do nothing`);
}
