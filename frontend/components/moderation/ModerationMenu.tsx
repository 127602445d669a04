import type { ReportTarget } from '@carehome/contract/reports';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useAccount';
import { useConnection } from '../../hooks/useConnection';
import { IconButton } from '../kit/Button';
import { ActionMenu, type MenuAction } from '../kit/Dialog';
import { ConfirmDialog } from '../kit/Question';
import { ReportButton } from './ReportButton';
import { ReportDialog } from './ReportDialog';

/** Something that an admin does after answering a question. */
export interface AdminAction extends Omit<MenuAction, 'onPress'> {
    title: string;
    message: string;
    run: () => Promise<unknown>;
}

interface Props {
    label: string;
    targetType: ReportTarget;
    item: { id: string; author_id: string; hidden: boolean };
    setHidden: (hidden: boolean) => Promise<unknown>;
    /** Left out for what may only be hidden. */
    remove?: () => Promise<unknown>;
    firstAction?: AdminAction;
}

/** Lets a member report another's item, and an admin also hide it, show it again or delete it. */
export function ModerationMenu({ label, targetType, item, setHidden, remove, firstAction }: Props) {
    const { t } = useTranslation('moderation');
    const me = useMe();
    const { online } = useConnection();
    const [open, setOpen] = useState<'menu' | 'report' | AdminAction | null>(null);
    const close = () => setOpen(null);
    const target = { targetType, targetId: item.id };
    const own = item.author_id === me.id;
    if (me.role !== 'admin') return own ? null : <ReportButton {...target} />;

    const texts = (name: 'shown' | 'hidden' | 'deleted') => ({
        label: t(`actions.${name}`),
        title: t(`questions.${name}.title`),
        message: t(`questions.${name}.message`),
    });
    const actions: AdminAction[] = [
        ...(firstAction ? [firstAction] : []),
        item.hidden
            ? { ...texts('shown'), icon: Eye, run: () => setHidden(false) }
            : { ...texts('hidden'), icon: EyeOff, run: () => setHidden(true) },
        ...(remove ? [{ ...texts('deleted'), icon: Trash, danger: true, run: remove }] : []),
    ];
    const rows: MenuAction[] = actions.map((action) => ({ ...action, onPress: () => setOpen(action) }));
    if (!own) rows.push({ label: t('report.action'), icon: Flag, onPress: () => setOpen('report') });

    return (
        <>
            <IconButton label={label} icon={Ellipsis} disabled={!online} onPress={() => setOpen('menu')} />
            {open === 'menu' && <ActionMenu title={t(`kinds.${targetType}`)} actions={rows} onClose={close} />}
            {open === 'report' && <ReportDialog {...target} onClose={close} />}
            {open && typeof open === 'object' && (
                <ConfirmDialog
                    title={open.title}
                    message={open.message}
                    confirmLabel={open.label}
                    danger={open.danger}
                    onConfirm={open.run}
                    onClose={close}
                />
            )}
        </>
    );
}
