import { residentEndpoints, type Resident } from '@carehome/contract/residents';
import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingAction } from '../../components/kit/Button';
import { ActionMenu } from '../../components/kit/Dialog';
import { Icon } from '../../components/kit/Icon';
import { PagedList } from '../../components/kit/PagedList';
import { ConfirmDialog } from '../../components/kit/Question';
import { Screen } from '../../components/kit/Screen';
import { EmptyState, NoMatches } from '../../components/kit/ScreenState';
import { SearchPill } from '../../components/kit/SearchPill';
import { PersonRow } from '../../components/people/PersonRow';
import { useConnection } from '../../hooks/useConnection';
import { useResidentList } from '../../hooks/useResidents';
import { useWrite } from '../../hooks/useWrite';
import { residentDetail, searchResidents } from '../../services/text/ResidentText';
import { AdminResidentDialog } from './AdminResidentDialog';

type Open = { dialog: 'add' } | { dialog: 'menu' | 'edit' | 'archive'; resident: Resident };

function ArchiveDialog({ resident: { id, name, archived }, onClose }: { resident: Resident; onClose: () => void }) {
    const { t } = useTranslation('admin');
    const change = useWrite(residentEndpoints.change, { invalidates: [residentEndpoints.list] });
    const verb = archived ? 'restore' : 'archive';
    return (
        <ConfirmDialog
            title={t(`residents.${verb}Title`, { name })}
            message={t(`residents.${verb}Message`)}
            confirmLabel={t(`residents.${verb}`)}
            onConfirm={() => change.send({ params: { id }, body: { archived: !archived } })}
            onClose={onClose}
        />
    );
}

export function AdminResidentsScreen() {
    const { t } = useTranslation(['admin', 'residents']);
    const { add } = useLocalSearchParams<{ add?: string }>();
    const { online } = useConnection();
    const list = useResidentList();
    const [search, setSearch] = useState('');
    const [open, setOpen] = useState<Open | null>(add ? { dialog: 'add' } : null);
    const close = () => setOpen(null);

    function actionsFor(resident: Resident) {
        const archive = () => setOpen({ dialog: 'archive', resident });
        const invite = () => router.push({ pathname: '/admin/invite', params: { resident: resident.id } });
        if (resident.archived) return [{ label: t('residents.restore'), icon: ArchiveRestore, onPress: archive }];
        return [
            { label: t('residents.edit'), icon: Pencil, onPress: () => setOpen({ dialog: 'edit', resident }) },
            { label: t('residents.invite'), icon: UserRoundPlus, onPress: invite },
            { label: t('residents.archive'), icon: Archive, onPress: archive },
        ];
    }

    const none = <EmptyState icon={BedDouble} title={t('residents:none.title')} message={t('residents:none.admin')} />;
    return (
        <Screen
            title={t('residents.title')}
            scroll={false}
            floating={
                <FloatingAction
                    label={t('residents.add')}
                    icon={Plus}
                    disabled={!online}
                    onPress={() => setOpen({ dialog: 'add' })}
                />
            }
        >
            <PagedList
                list={list}
                items={searchResidents(list.items, search)}
                header={
                    list.items.length > 0 && (
                        <SearchPill label={t('residents:search')} value={search} onChangeText={setSearch} />
                    )
                }
                empty={list.items.length > 0 ? <NoMatches /> : none}
                renderItem={({ item }) => (
                    <PersonRow
                        name={item.name}
                        detail={residentDetail(item)}
                        trailing={online && <Icon icon={Ellipsis} />}
                        onPress={online ? () => setOpen({ dialog: 'menu', resident: item }) : undefined}
                    />
                )}
            />
            {open?.dialog === 'add' && <AdminResidentDialog onClose={close} />}
            {open?.dialog === 'edit' && <AdminResidentDialog resident={open.resident} onClose={close} />}
            {open?.dialog === 'archive' && <ArchiveDialog resident={open.resident} onClose={close} />}
            {open?.dialog === 'menu' && (
                <ActionMenu title={open.resident.name} actions={actionsFor(open.resident)} onClose={close} />
            )}
        </Screen>
    );
}
