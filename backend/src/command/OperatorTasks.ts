import { newFacility } from '@carehome/contract/auth';
import { email } from '@carehome/contract/fields';
import type { SentInvite } from '@carehome/contract/invites';
import { foldForSearch } from '@carehome/contract/text';
import * as z from 'zod';
import { StartError } from '../config/StartError';
import { listFacilities } from '../repository/system/FacilityRepository';
import { addFacility, inviteAdmin } from '../service/accounts/FacilityService';
import type { AddPart } from '../service/backup/BackupArchive';
import { takeSnapshot, type SnapshotOrder } from '../service/backup/BackupSnapshot';
import type { Core } from '../service/Core';
import { examineDatabase } from '../service/health/DatabaseCheck';

const describeInvite = ({ settings }: Core, invite: SentInvite) =>
    `Sign in at ${settings.publicUrl} as ${invite.email} within 14 days, with this invite code:\n${invite.code}`;

async function chooseFacility(core: Core, nameOrId: string | undefined) {
    const facilities = await listFacilities(core.database.system);
    const wanted = nameOrId && foldForSearch(nameOrId);
    const [chosen, another] = facilities.filter(
        ({ id, name }) => !wanted || id === wanted || foldForSearch(name) === wanted,
    );
    if (chosen && !another) return chosen;
    const choices = facilities.map(({ id, name }) => `${name} (${id})`).join(', ');
    throw new StartError(`Pass --facility with the name or id of one of: ${choices || 'none yet'}`);
}

/** What an operator can do whether or not the server is running. Each answers with text for its command. */
export const operatorTasks = {
    async addFacility(core: Core, input: unknown) {
        return describeInvite(core, await addFacility(core, newFacility.parse(input)));
    },
    async inviteAdmin(core: Core, input: unknown) {
        const options = z.object({ email, facility: z.string().optional() }).parse(input);
        return describeInvite(
            core,
            await inviteAdmin(core, await chooseFacility(core, options.facility), options.email),
        );
    },
};
export type OperatorTask = keyof typeof operatorTasks;

type Reader = Pick<Core, 'database' | 'settings'>;

/** These only read, so they need no migration: a backup taken for an upgrade must still suit the release before. */
export const readingTasks = {
    readOut: ({ database, settings }: Reader, order: unknown, add: AddPart) =>
        takeSnapshot(database.system, settings, order as SnapshotOrder, add),
    examine: ({ database, settings }: Reader) => examineDatabase(database.system, settings),
};
export type ReadingTask = keyof typeof readingTasks;
