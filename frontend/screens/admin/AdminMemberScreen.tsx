import { memberEndpoints } from '@carehome/contract/members';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/kit/Screen';
import { ErrorState, LoadingState } from '../../components/kit/ScreenState';
import { MemberCard } from '../../components/people/MemberCard';
import { useItem } from '../../hooks/useItem';
import { AdminMemberAccess } from './AdminMemberAccess';
import { AdminMemberAccount } from './AdminMemberAccount';
import { AdminMemberDevices } from './AdminMemberDevices';
import { memberStanding } from './AdminMemberText';

export function AdminMemberScreen({ id }: { id: string }) {
    const { t } = useTranslation('admin');
    const {
        item: member,
        loading,
        error,
        refresh,
    } = useItem(memberEndpoints.read, { params: { id } }, { fresh: true });
    if (!member) {
        return (
            <Screen title={t('members.one')}>
                {loading ? <LoadingState /> : <ErrorState error={error} onRetry={refresh} />}
            </Screen>
        );
    }
    // The form starts again from any change that another admin makes.
    const access = JSON.stringify([member.role, member.links, member.health_notes_withheld, member.access_ends_at]);
    return (
        <Screen title={t('members.one')}>
            <MemberCard member={member} detail={memberStanding(member)} />
            {member.status !== 'removed' && <AdminMemberAccess key={access} member={member} />}
            {!member.erased_at && <AdminMemberAccount member={member} />}
            {member.status !== 'removed' && <AdminMemberDevices memberId={member.id} />}
        </Screen>
    );
}
