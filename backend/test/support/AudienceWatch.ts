import { expect } from 'vitest';
import { actingAs } from './TestServer';

/**
 * Holds one property against the database itself, with no help from the model: the readers of a text grow only through a
 * step that named them. Every text is unique, so it stands for itself wherever it is copied.
 */
export class AudienceWatch {
    /** For each text, the diary and the narrowing that its writer, or whoever last edited or moved it, was shown. */
    told = new Map();
    /** "member resident", for each time that an admin's last word was to withhold health notes. */
    withheld = new Set();
    /** "member entry", for each entry whose text a member could ever read. */
    everRead = new Set();
    readable = new Set();

    constructor(server, family) {
        Object.assign(this, { server, family });
    }

    /** A step that shows its maker who will read a text. Sharing an entry also brings back what was written under it for all. */
    tell(text, { id, residentId, staff_only, category }) {
        this.told.set(text, { entryId: id, residentId, staff_only, category });
        return (_member, grown) => grown === text || this.told.get(grown).entryId === id;
    }

    /** A step in which an admin gives one member access. */
    admit({ id }, links = []) {
        for (const { resident_id, health_notes } of links) {
            if (health_notes !== undefined) this.withheld[health_notes ? 'delete' : 'add'](`${id} ${resident_id}`);
        }
        return (member) => member.id === id;
    }

    /** What each member reads in plain SQL. It is one transaction, whose settings carry the rows to its last statement. */
    async read() {
        const keep = `select set_config($1, coalesce(json_agg(readable), '[]')::text, true) from (
            select text, resident_id, id from app.diary where text is not null
            union all select c.text, resident_id, null from comments c join app.diary e on e.id = target_id) readable`;
        const names = this.family.map((_, index) => `watch.member${index}`);
        const kept = await this.server.transaction([
            ...this.family.flatMap((member, index) => [actingAs(member), [keep, [names[index]]], ['reset role']]),
            ['select current_setting(name)::json as rows from unnest($1::text[]) name', [names]],
        ]);
        return this.family.map((member, index) => [member, kept[index].rows]);
    }

    async check(step, names = () => false) {
        const before = this.readable;
        this.readable = new Set();
        for (const [member, rows] of await this.read()) {
            for (const { text, resident_id, id } of rows.filter((row) => this.told.has(row.text))) {
                const key = `${member.id} ${resident_id} ${text}`;
                this.readable.add(key);
                if (id) this.everRead.add(`${member.id} ${id}`);
                if (before.has(key)) continue;

                const { residentId, staff_only, category } = this.told.get(text);
                const heldBack =
                    staff_only || (category === 'health_note' && this.withheld.has(`${member.id} ${resident_id}`));
                expect(
                    names(member, text) && residentId === resident_id && !heldBack,
                    `${step} showed "${text}" to ${member.name}`,
                ).toBe(true);
            }
        }
    }
}
