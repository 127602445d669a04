import * as z from 'zod';

export const role = z.enum(['resident', 'relative', 'employee', 'admin'], 'Choose a role.');
export type Role = z.infer<typeof role>;

export const isStaff = (memberRole: Role): boolean => memberRole === 'employee' || memberRole === 'admin';

/** Comments, photos, video messages and calls come from everyone but residents. */
export const mayContribute = (memberRole: Role): boolean => memberRole !== 'resident';
