import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../components/kit/Row';
import { useEntry } from '../../hooks/useDiary';
import { useResident } from '../../hooks/useResidents';
import { residentWithRoom } from '../../services/text/ResidentText';

/** Leads from a refiled entry to its copy, or back. */
export function DiaryMoveLink({ direction, id }: { direction: 'from' | 'to'; id: string }) {
    const { t } = useTranslation('diary');
    const resident = useResident(useEntry(id).entry?.resident_id);
    const label = t(`refile.${direction}`, { resident: resident ? residentWithRoom(resident) : t('refile.another') });
    return (
        <RowGroup>
            <Row icon={ArrowRightLeft} label={label} onPress={() => router.push(`/entry/${id}`)} />
        </RowGroup>
    );
}
