import { category, type Category } from '@carehome/contract/entryContent';
import { limits } from '@carehome/contract/limits';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { AppText } from '../../../components/kit/AppText';
import { Banner } from '../../../components/kit/Banner';
import { Button } from '../../../components/kit/Button';
import { ChoiceChips } from '../../../components/kit/Chip';
import { Field, FieldError } from '../../../components/kit/Field';
import { LeaveGuard } from '../../../components/kit/Question';
import { RowGroup, ToggleRow } from '../../../components/kit/Row';
import { Screen } from '../../../components/kit/Screen';
import { Avatar } from '../../../components/people/Avatar';
import { LockButton } from '../../../components/shell/LockButton';
import { CATEGORY_LOOK } from '../../../constants/categories';
import { useTheme } from '../../../contexts/ThemeContext';
import { useMe } from '../../../hooks/useAccount';
import { useMoment } from '../../../hooks/useClock';
import { useResident } from '../../../hooks/useResidents';
import { StorageFullError } from '../../../services/storage/SealedStorage';
import { narrowingOf, whoReads } from '../../../services/text/ReaderText';
import { roomName } from '../../../services/text/ResidentText';
import { space } from '../../../styles/scales';
import { EditorNotices } from './EditorNotices';
import type { Opening } from './EditorOpening';
import { EditorPhoto } from './EditorPhoto';
import { EditorTime } from './EditorTime';
import { useEditor, type Editor } from './useEditor';

const TEXT_HEIGHT = 150;
const BORDERS = 2;

function EditorFooter({ editor: { form, standing } }: { editor: Editor }) {
    const { t } = useTranslation(['editor', 'common']);
    const name = useMe().display_name;
    const { crowded } = useTheme();
    const label = standing.closed ? t('saveAsNew') : standing.theirs ? t('saveMine') : t('common:save');
    return (
        <>
            {Boolean(form.failure) && (
                <Banner
                    tone="alert"
                    message={t(form.failure instanceof StorageFullError ? 'failure.full' : 'failure.other')}
                />
            )}
            {form.submitCount > 0 && !form.isValid && <FieldError message={t('failure.incomplete')} />}
            <View style={styles.footer}>
                <View style={styles.author}>
                    {!crowded && <Avatar name={name} size={36} />}
                    <AppText variant="caption" bold style={styles.name}>
                        {t('writingAs', { name })}
                    </AppText>
                </View>
                <View style={styles.save}>
                    <Button label={label} icon={Check} onPress={form.submit} />
                </View>
            </View>
        </>
    );
}

export function EditorForm({ opening }: { opening: Opening }) {
    const { t } = useTranslation(['editor', 'diary', 'common']);
    const moment = useMoment();
    const editor = useEditor(opening);
    const { form, standing } = editor;
    const { values } = form;
    const resident = useResident(standing.residentId);
    const textField = useRef<TextInput>(null);
    // A phone's field grows with its text by itself; a browser's does not.
    const [textHeight, setTextHeight] = useState(0);

    const { draft, target } = opening.basis;
    const task = t(target || draft?.target ? 'edit' : draft ? 'change' : 'new');
    const readers = whoReads(resident, narrowingOf({ staff_only: values.staffOnly, category: values.category }));
    const categories = category.options.map((value) => ({
        value,
        label: t(`diary:categories.${value}`),
        icon: CATEGORY_LOOK[value].icon,
    }));

    function chooseCategory(value: Category) {
        form.set('category', value);
        if (!values.text) textField.current?.focus();
    }

    return (
        <Screen
            title={resident?.name ?? t('unknownResident')}
            subtitle={resident?.room ? `${roomName(resident.room)} · ${task}` : task}
            actions={<LockButton />}
            footer={<EditorFooter editor={editor} />}
        >
            <EditorNotices editor={editor} restored={opening.restored !== null} resident={resident} readers={readers} />
            <ChoiceChips
                label={t('category')}
                options={categories}
                value={values.category}
                onChange={chooseCategory}
                error={form.errorOf('category')}
            />
            <Field
                ref={textField}
                label={t('text')}
                placeholder={t('placeholder')}
                hint={standing.editableUntil && t('editableUntil', { when: moment(standing.editableUntil) })}
                limit={limits.entryText}
                multiline
                style={{ minHeight: Math.max(TEXT_HEIGHT, textHeight + BORDERS) }}
                onContentSizeChange={({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height)}
                {...form.field('text')}
            />
            {standing.needsReason && <Field label={t('reason')} hint={t('reasonHint')} {...form.field('reason')} />}
            <EditorPhoto editor={editor} />
            <RowGroup>
                <ToggleRow
                    label={t('staffOnly')}
                    icon={Lock}
                    detail={values.staffOnly ? readers : t('off', { readers })}
                    value={values.staffOnly}
                    onChange={(value) => form.set('staffOnly', value)}
                />
                {!standing.timeInDoubt && (
                    <EditorTime editor={editor} savedAt={standing.closed ? undefined : draft?.saved.believed} />
                )}
            </RowGroup>
            <LeaveGuard when={editor.cannotKeepTyping} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
    author: { flexGrow: 8, flexBasis: 130, flexDirection: 'row', alignItems: 'center', gap: space.sm },
    name: { flex: 1 },
    save: { flexGrow: 1, minWidth: 120, maxWidth: '100%' },
});
