import type { Entry } from '@carehome/contract/diary';
import { editRight } from '@carehome/contract/diaryRules';
import { useLocalSearchParams } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/kit/Screen';
import { EmptyState, ErrorState, LoadingState } from '../../../components/kit/ScreenState';
import { useAccount, useMe } from '../../../hooks/useAccount';
import { useEntry } from '../../../hooks/useDiary';
import { useQuiet } from '../../../hooks/useNotifications';
import { useOutbox } from '../../../hooks/useOutbox';
import { useResidents } from '../../../hooks/useResidents';
import { EditorForm } from './EditorForm';
import { openingOf, type EditorAddress } from './EditorOpening';

function EditorPlaceholder({ loading, error, onRetry }: { loading: boolean; error?: unknown; onRetry?: () => void }) {
    const { t } = useTranslation('editor');
    const missing = <EmptyState icon={NotebookPen} title={t('missing.title')} message={t('missing.message')} />;
    const settled = loading ? <LoadingState /> : missing;
    return (
        <Screen title={t('text')}>{error && onRetry ? <ErrorState error={error} onRetry={onRetry} /> : settled}</Screen>
    );
}

/** Decides once what the editor starts from, so that nothing that arrives later replaces typed text. */
function OpenedEditor({ address, entry }: { address: EditorAddress; entry?: Entry }) {
    const { drafts, typed } = useOutbox();
    const { residents, isPending } = useResidents();
    const [opening] = useState(() => openingOf(address, { drafts, typed }, entry));
    const listed = residents.some(({ id }) => id === opening?.basis.residentId);
    const hasNobodyToWriteAbout = !listed && !opening?.basis.draft && !opening?.restored;
    if (!opening || hasNobodyToWriteAbout) return <EditorPlaceholder loading={isPending} />;
    return <EditorForm opening={opening} />;
}

function EntryEditor({ address, id }: { address: EditorAddress; id: string }) {
    const me = useMe();
    const account = useAccount();
    const { entry, gone, error, refresh } = useEntry(id);
    const halfTyped = useOutbox().typed.some(({ slot }) => slot === id);
    const [opened, setOpened] = useState(false);
    if (!opened && (halfTyped || (entry && editRight(entry, me, account.serverNow()) !== 'none'))) setOpened(true);
    if (opened) return <OpenedEditor address={address} entry={entry} />;
    return <EditorPlaceholder loading={!entry && !gone} error={gone ? null : error} onRetry={refresh} />;
}

export function EditorScreen() {
    const address = useLocalSearchParams<EditorAddress>();
    const { loaded } = useOutbox();
    useQuiet();
    if (!loaded) return <EditorPlaceholder loading />;
    const key = JSON.stringify(address);
    if (address.entry) return <EntryEditor key={key} address={address} id={address.entry} />;
    return <OpenedEditor key={key} address={address} />;
}
