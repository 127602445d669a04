import type { Invite } from '@carehome/contract/invites';
import { memberEndpoints, type Member } from '@carehome/contract/members';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Dialog } from '../../components/kit/Dialog';
import { ConfirmDialog } from '../../components/kit/Question';
import { useAccount } from '../../hooks/useAccount';
import { useResidents } from '../../hooks/useResidents';
import { residentWithRoom } from '../../services/text/ResidentText';
import { AdminInviteSummary, useInviteTerms, type InviteTerms } from './AdminInviteSummary';
import { linkOf, linksToSave, notYetLinked } from './AdminLinkChanges';
import { useAdminMemberWrite } from './useAdminMemberWrite';

/** Both invites' residents, on the narrower of their terms. */
const joinedTerms = (open: InviteTerms, wanted: InviteTerms): InviteTerms => ({
    role: wanted.role,
    resident_ids: [...new Set([...open.resident_ids, ...wanted.resident_ids])],
    health_notes: open.health_notes && wanted.health_notes,
    access_ends_at:
        [open, wanted]
            .flatMap(({ access_ends_at }) => access_ends_at ?? [])
            .sort((a, b) => Date.parse(a) - Date.parse(b))[0] ?? null,
});

interface OpenInviteProps {
    open: Invite;
    wanted: InviteTerms;
    onChoose(terms: InviteTerms & Partial<Pick<Invite, 'display_name'>>): void;
    onClose(): void;
}

export function OpenInviteQuestion({ open, wanted, onChoose, onClose }: OpenInviteProps) {
    const { t } = useTranslation(['admin', 'common']);
    const describe = useInviteTerms();
    const both = open.role === 'relative' && wanted.role === 'relative' && joinedTerms(open, wanted);
    return (
        <Dialog title={t('invite.open.title')} onClose={onClose}>
            <Card>
                <AdminInviteSummary invite={open} />
            </Card>
            {both && (
                <>
                    <AppText tone="soft">{t('invite.open.added', { terms: describe(both) })}</AppText>
                    <Button
                        label={t('invite.open.add')}
                        onPress={() => onChoose({ ...both, display_name: open.display_name })}
                    />
                </>
            )}
            <AppText tone="soft">{t('invite.open.replaced', { terms: describe(wanted) })}</AppText>
            <Button label={t('invite.open.replace')} variant="secondary" onPress={() => onChoose(wanted)} />
            <Button label={t('common:cancel')} variant="quiet" onPress={onClose} />
        </Dialog>
    );
}

interface LinkProps {
    member: Member;
    wanted: InviteTerms;
    onLinked(): void;
    onClose(): void;
}

export function LinkMemberQuestion({ member, wanted, onLinked, onClose }: LinkProps) {
    const { t } = useTranslation('admin');
    const account = useAccount();
    const { residents } = useResidents();
    const change = useAdminMemberWrite(memberEndpoints.change);
    const added = notYetLinked(member, wanted.resident_ids).map((id) => ({
        resident_id: id,
        health_notes: wanted.health_notes && linkOf(member, id).health_notes,
    }));
    const diaries = added.flatMap(({ resident_id, health_notes }) => {
        const resident = residents.find(({ id }) => id === resident_id);
        return resident
            ? t(health_notes ? 'invite.link.with' : 'invite.link.without', { resident: residentWithRoom(resident) })
            : [];
    });

    async function link() {
        const links = await linksToSave(account.api, member, [...member.links, ...added]);
        await change.send({ params: { id: member.id }, body: { links } });
        onLinked();
    }

    return (
        <ConfirmDialog
            title={t('invite.link.title', { name: member.display_name })}
            message={[t('invite.link.message'), ...diaries].join('\n')}
            confirmLabel={t('invite.link.confirm')}
            onConfirm={link}
            onClose={onClose}
        />
    );
}

export function SamePersonQuestion({
    email,
    onReply,
    onClose,
}: {
    email: string;
    onReply(same: boolean): void;
    onClose(): void;
}) {
    const { t } = useTranslation(['admin', 'common']);
    return (
        <Dialog title={t('invite.sameTitle')} onClose={onClose}>
            <AppText tone="soft">{t('invite.sameMessage', { email })}</AppText>
            <Button label={t('invite.different')} variant="secondary" onPress={() => onReply(false)} />
            <Button label={t('invite.same')} variant="secondary" onPress={() => onReply(true)} />
            <Button label={t('common:cancel')} variant="quiet" onPress={onClose} />
        </Dialog>
    );
}
