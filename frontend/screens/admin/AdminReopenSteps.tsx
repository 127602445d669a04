import type { Entry } from '@carehome/contract/diary';
import type { Link, Member } from '@carehome/contract/members';
import type { Resident } from '@carehome/contract/residents';
import { isStaff } from '@carehome/contract/roles';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Images from 'lucide-react-native/icons/images';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/kit/AppText';
import { Card } from '../../components/kit/Card';
import { Row, RowGroup } from '../../components/kit/Row';
import { useMe } from '../../hooks/useAccount';
import { residentNames } from '../../services/text/ResidentText';
import { dayKey, formatClock, formatDay, formatMoment } from '../../services/text/TimeFormat';

const ROLES = ['admin', 'employee', 'relative', 'resident'] as const;

export function ReviewOfTime({ time }: { time: string | null }) {
    const { t } = useTranslation('admin');
    const zone = useMe().facility.time_zone;
    const undone = (name: 'access' | 'entries' | 'other') => ({
        label: t(`reopen.time.${name}.label`),
        detail: t(`reopen.time.${name}.detail`),
    });
    return (
        <>
            {time && (
                <Card>
                    <AppText tone="soft">{t('reopen.time.title')}</AppText>
                    <AppText variant="heading">
                        {t('reopen.time.moment', {
                            day: formatDay(dayKey(time, zone), 'headingWithYear'),
                            time: formatClock(time, zone),
                        })}
                    </AppText>
                </Card>
            )}
            <AppText>{t('reopen.time.undone')}</AppText>
            <RowGroup>
                <Row icon={UsersRound} {...undone('access')} />
                <Row icon={BookOpen} {...undone('entries')} />
                <Row icon={Images} {...undone('other')} />
            </RowGroup>
        </>
    );
}

export function ReviewOfMembers({ members, residents }: { members: Member[]; residents: Resident[] }) {
    const { t } = useTranslation(['admin', 'common']);

    function nameOf({ resident_id, health_notes }: Link) {
        const name = residentNames(residents, [resident_id]);
        return health_notes ? name : t('reopen.members.withheld', { name });
    }
    const linksOf = ({ role, links }: Member) =>
        !isStaff(role) && (links.map(nameOf).join(', ') || t('reopen.members.unlinked'));

    const groups = ROLES.map((role) => ({
        role,
        people: members.filter((member) => member.role === role && member.status !== 'removed'),
    })).filter(({ people }) => people.length > 0);
    return (
        <>
            <AppText>{t('reopen.members.intro')}</AppText>
            {groups.map(({ role, people }) => (
                <RowGroup key={role} title={t(`reopen.members.roles.${role}`)}>
                    {people.map((member) => (
                        <Row
                            key={member.id}
                            label={member.display_name}
                            detail={[linksOf(member), member.email].filter(Boolean).join('\n')}
                            onPress={() => router.push(`/admin/members/${member.id}`)}
                        />
                    ))}
                </RowGroup>
            ))}
        </>
    );
}

export function ReviewOfEntries({ entries, residents }: { entries: Entry[]; residents: Resident[] }) {
    const { t } = useTranslation('admin');
    const zone = useMe().facility.time_zone;
    if (entries.length === 0) return <AppText>{t('reopen.entries.none')}</AppText>;

    function detailOf({ created_at, author_name, withdrawn_at, staff_only, text }: Entry) {
        const standing = withdrawn_at ? t('reopen.entries.withdrawn') : staff_only && t('reopen.entries.staffOnly');
        const heading = [formatMoment(created_at, zone), author_name, standing].filter(Boolean).join(' · ');
        return [heading, text].filter(Boolean).join('\n');
    }
    return (
        <>
            <AppText>{t('reopen.entries.intro')}</AppText>
            <RowGroup>
                {entries.map((entry) => (
                    <Row
                        key={entry.id}
                        label={residentNames(residents, [entry.resident_id])}
                        detail={detailOf(entry)}
                        onPress={() => router.push(`/entry/${entry.id}`)}
                    />
                ))}
            </RowGroup>
        </>
    );
}
