/** The diary's rules, written as plainly as possible. Each action answers 'ok' or the code of its refusal. */
export class DiaryModel {
    members = new Map();
    facilityOf = new Map();
    entries = [];

    addMember(id, facility, role) {
        this.members.set(id, { facility, role, staff: role === 'admin' || role === 'employee', links: [] });
    }

    addResident(id, facility) {
        this.facilityOf.set(id, facility);
    }

    setLinks(memberId, links) {
        this.members.get(memberId).links = links;
    }

    entriesIn(facility) {
        return this.entries.filter((entry) => this.facilityOf.get(entry.residentId) === facility);
    }

    linkOf(memberId, residentId) {
        return this.members.get(memberId).links.find((link) => link.resident_id === residentId);
    }

    seesResident(memberId, residentId) {
        const { facility, staff } = this.members.get(memberId);
        return facility === this.facilityOf.get(residentId) && (staff || Boolean(this.linkOf(memberId, residentId)));
    }

    seesEntry(memberId, entry) {
        if (!this.seesResident(memberId, entry.residentId)) return false;
        if (this.members.get(memberId).staff) return true;
        return (
            !entry.staff_only &&
            (entry.category !== 'health_note' || this.linkOf(memberId, entry.residentId).health_notes)
        );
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
                comment_count: withdrawnBy && !staff ? 0 : comments,
            }))
            .sort((a, b) => a.id.localeCompare(b.id));
    }

    write(memberId, residentId, id, content) {
        if (!this.seesResident(memberId, residentId)) return 'not_found';
        if (!this.members.get(memberId).staff) return 'not_allowed';
        this.entries.push({ ...content, id, residentId, authorId: memberId, version: 1, comments: 0 });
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

    comment(memberId, entry) {
        if (!this.seesEntry(memberId, entry)) return 'not_found';
        if (this.members.get(memberId).role === 'resident') return 'not_allowed';
        if (entry.withdrawnBy) return 'entry_withdrawn';
        entry.comments++;
        return 'ok';
    }
}
