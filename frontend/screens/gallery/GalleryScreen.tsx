import type { Resident } from '@carehome/contract/residents';
import { mayContribute } from '@carehome/contract/roles';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingAction } from '../../components/kit/Button';
import { TabScreen } from '../../components/shell/TabScreen';
import { WithResident } from '../../components/shell/WithResident';
import { useMe } from '../../hooks/useAccount';
import { useConnection } from '../../hooks/useConnection';
import { useCurrentResident } from '../../hooks/useResidents';
import { GalleryAddDialog } from './GalleryAddDialog';
import { GalleryGrid } from './GalleryGrid';

export function GalleryScreen() {
    const { t } = useTranslation('gallery');
    const { role } = useMe();
    const { online } = useConnection();
    const { resident } = useCurrentResident();
    const [addingFor, setAddingFor] = useState<Resident | null>(null);
    const mayAdd = mayContribute(role) && resident?.archived === false;
    const add = mayAdd && (
        <FloatingAction
            label={t('add.action')}
            icon={ImagePlus}
            disabled={!online}
            onPress={() => setAddingFor(resident)}
        />
    );
    return (
        <TabScreen title={t('title')} resident scroll={false} floating={add}>
            <WithResident>{(current) => <GalleryGrid resident={current} mayAdd={mayAdd} />}</WithResident>
            {addingFor && <GalleryAddDialog resident={addingFor} onClose={() => setAddingFor(null)} />}
        </TabScreen>
    );
}
