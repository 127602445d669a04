import { memberEndpoints, type Link, type LinkChange, type Member } from '@carehome/contract/members';
import type { Api } from '../../services/api/ApiClient';

/** A link as it stands, or as it would be made: withheld health notes outlive an unlink. */
export const linkOf = ({ links, health_notes_withheld }: Member, residentId: string): Link =>
    links.find(({ resident_id }) => resident_id === residentId) ?? {
        resident_id: residentId,
        health_notes: !health_notes_withheld.includes(residentId),
    };

const idsOf = (links: Link[]) => links.map(({ resident_id }) => resident_id);

export const notYetLinked = (member: Member, residentIds: string[]) =>
    residentIds.filter((id) => !idsOf(member.links).includes(id));

/** The API takes all of a member's links at once. These differ from today's only by what the admin changed of `shown`. */
export async function linksToSave(api: Api, shown: Member, wanted: Link[]): Promise<LinkChange[]> {
    const now = await api.call(memberEndpoints.read, { params: { id: shown.id } });
    const removed = idsOf(shown.links).filter((id) => !idsOf(wanted).includes(id));
    const ids = new Set([
        ...idsOf(now.links).filter((id) => !removed.includes(id)),
        ...notYetLinked(shown, idsOf(wanted)),
    ]);
    return [...ids].map((resident_id) => {
        const before = linkOf(shown, resident_id);
        const { relation, health_notes } = wanted.find((link) => link.resident_id === resident_id) ?? before;
        return {
            resident_id,
            ...(relation !== before.relation && { relation }),
            ...(health_notes !== before.health_notes && { health_notes }),
        };
    });
}
