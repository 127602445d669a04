// The vocabulary of the access list. `employee` writes the samples, which belong to the resident whom `relative` and
// `residentLogin` are linked to. `foreignAdmin` runs another facility.
export const ADMIN = ['admin'];
export const STAFF = [...ADMIN, 'employee', 'colleague'];
export const FAMILY = ['relative', 'residentLogin'];
export const READERS = [...STAFF, ...FAMILY];
export const CONTRIBUTORS = [...STAFF, 'relative'];
export const HOME = [...READERS, 'otherRelative'];
export const MEMBERS = [...HOME, 'foreignAdmin'];

/** For a call by role on an item of the home: other roles get a 403, and the other facility's admin a 404. */
export const onlyInHome = (allowed) => ({ allowed, forbidden: HOME });

/** For a call that names no item, and so is about the caller's own facility. */
export const byRole = (allowed) => ({ allowed: [...allowed, 'foreignAdmin'], forbidden: HOME });
