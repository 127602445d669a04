/** The diary's rules, written as plainly as possible. Each action answers 'ok' or the code of its refusal. */
export class DiaryModel {
    members = new Map();
    facilityOf = new Map();
    entries = [];

    addMember(id, facility, role) {
        this.members.set(id, {
            facility,
            role,
            staff: role === 'admin' || role === 'employee',
            links: [],
            withheld: new Set(),
        });
    }

    addResident(id, facility) {
        this.facilityOf.set(id, facility);
    }

    setLinks(memberId, links) {
        const member = this.members.get(memberId);
        member.links = links.map((link) => link.resident_id);
        for (const { resident_id, health_notes } of links) {
            if (health_notes !== undefined) member.withheld[health_notes ? 'delete' : 'add'](resident_id);
        }
    }

    setAccessEnded(memberId, ended) {
        this.members.get(memberId).ended = ended;
    }

    /** What any request of this member comes to. */
    as(memberId, action) {
        return this.members.get(memberId).ended ? 'signed_out' : action();
    }

    entriesIn(facility) {
        return this.entries.filter((entry) => this.facilityOf.get(entry.residentId) === facility);
    }

    seesResident(memberId, residentId) {
        const { facility, staff, links } = this.members.get(memberId);
        return facility === this.facilityOf.get(residentId) && (staff || links.includes(residentId));
    }

    seesEntry(memberId, entry) {
        if (!this.seesResident(memberId, entry.residentId)) return false;
        const { staff, withheld } = this.members.get(memberId);
        return staff || (!entry.staff_only && (entry.category !== 'health_note' || !withheld.has(entry.residentId)));
    }

    list(memberId, residentId) {
        if (!this.seesResident(memberId, residentId)) return 'not_found';
        const { staff } = this.members.get(memberId);
        return this.entries
            .filter((entry) => entry.residentId === residentId && this.seesEntry(memberId, entry))
            .map(({ id, text, withdrawnBy, version, comments }) => ({
                id,
                version,
                text: withdrawnBy ? null : text,
                withdrawn_text: withdrawnBy && staff ? text : null,
                comment_count:
                    withdrawnBy && !staff
                        ? 0
                        : comments.filter((comment) => this.seesEntry(memberId, { residentId, ...comment })).length,
            }))
            .sort((a, b) => a.id.localeCompare(b.id));
    }

    write(memberId, residentId, id, content) {
        if (!this.seesResident(memberId, residentId)) return 'not_found';
        if (!this.members.get(memberId).staff) return 'not_allowed';
        this.entries.push({ ...content, id, residentId, authorId: memberId, version: 1, comments: [] });
        return 'ok';
    }

    refusalToChange(memberId, entry) {
        const admin = this.members.get(memberId).role === 'admin';
        if (!this.seesEntry(memberId, entry)) return 'not_found';
        if (!admin && entry.authorId !== memberId) return 'not_allowed';
        if (entry.withdrawnBy) return 'entry_withdrawn';
        return !admin && entry.windowClosed ? 'edit_window_closed' : undefined;
    }

    edit(memberId, entry, { version, reason, ...content }) {
        const refusal = this.refusalToChange(memberId, entry);
        if (refusal) return refusal;
        if (version !== entry.version) return 'version_conflict';
        if (!reason && (entry.authorId !== memberId || entry.windowClosed)) return 'reason_required';
        Object.assign(entry, content, { version: version + 1 });
        return 'ok';
    }

    withdraw(memberId, entry) {
        if (entry.withdrawnBy === memberId) return 'ok';
        const refusal = this.refusalToChange(memberId, entry);
        if (refusal) return refusal;
        Object.assign(entry, { withdrawnBy: memberId, version: entry.version + 1 });
        return 'ok';
    }

    refile(memberId, entry, residentId, id) {
        if (entry.withdrawnBy === memberId && entry.refiledTo === residentId) return 'ok';
        const refusal = this.refusalToChange(memberId, entry);
        if (refusal) return refusal;
        if (residentId === entry.residentId) return 'same_resident';
        this.entries.push({ ...entry, id, residentId, version: 1, comments: [] });
        Object.assign(entry, { withdrawnBy: memberId, refiledTo: residentId, version: entry.version + 1 });
        return 'ok';
    }

    comment(memberId, entry) {
        if (!this.seesEntry(memberId, entry)) return 'not_found';
        if (this.members.get(memberId).role === 'resident') return 'not_allowed';
        if (entry.withdrawnBy) return 'entry_withdrawn';
        entry.comments.push({ staff_only: entry.staff_only, category: entry.category });
        return 'ok';
    }
}
