import type { Resident } from '@carehome/contract/residents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/kit/AppText';
import { Banner } from '../../../components/kit/Banner';
import { Card } from '../../../components/kit/Card';
import { wordingOf, type TypedNote } from '../../../services/outbox/DraftFormat';
import { residentWithRoom } from '../../../services/text/ResidentText';
import { space } from '../../../styles/scales';
import { DiaryBadges } from '../DiaryBadges';
import { DiscardDialog } from '../unsent/DiscardDialog';
import type { Editor } from './useEditor';

function EditorVersion({ title, note }: { title: string; note: TypedNote }) {
    return (
        <View role="group" aria-label={title} style={styles.version}>
            <Card style={styles.card}>
                <AppText variant="label">{title}</AppText>
                <DiaryBadges of={wordingOf(note)} />
                <AppText selectable>{note.text}</AppText>
            </Card>
        </View>
    );
}

interface Props {
    editor: Editor;
    restored: boolean;
    resident?: Resident;
    /** Who will read the note as it stands in the editor. */
    readers: string;
}

export function EditorNotices({ editor, restored, resident, readers }: Props) {
    const { t } = useTranslation('editor');
    const [offered, setOffered] = useState(restored);
    const [discarding, setDiscarding] = useState(false);
    const { closed, moved, theirs } = editor.standing;

    async function discard() {
        await editor.discardTyped();
        setOffered(false);
    }

    return (
        <>
            {editor.cannotKeepTyping && <Banner tone="caution" message={t('failure.typed')} />}
            {offered && (
                <Banner
                    message={t('restored.message')}
                    action={{ label: t('restored.discard'), onPress: () => setDiscarding(true) }}
                />
            )}
            {discarding && <DiscardDialog what="typed" onConfirm={discard} onClose={() => setDiscarding(false)} />}
            {moved && resident && (
                <Banner tone="caution" message={t('moved', { name: residentWithRoom(resident), readers })} />
            )}
            {closed && <Banner tone="caution" message={t(`closed.${closed}`)} />}
            {theirs && (
                <>
                    <Banner tone="caution" title={t('conflict.title')} message={t('conflict.message', { readers })} />
                    <View style={styles.versions}>
                        <EditorVersion title={t('conflict.theirs')} note={theirs} />
                        <EditorVersion title={t('conflict.mine')} note={editor.form.values} />
                    </View>
                </>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    versions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    version: { flexGrow: 1, flexBasis: 150 },
    card: { flexGrow: 1, gap: space.xs },
});
