import { entryText, reason } from '@carehome/contract/diary';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import * as z from 'zod';
import { useForm } from '../../../hooks/useForm';
import { useOutbox } from '../../../hooks/useOutbox';
import { noteFormat, type TypedNote } from '../../../services/outbox/DraftFormat';
import { rebased, samePhoto, sameWording } from '../../../services/outbox/DraftRules';
import type { PhotoFile } from '../../../services/outbox/OutboxPorts';
import { inBackground } from '../../../services/runtime/Background';
import { goBack } from '../../../services/runtime/Navigation';
import type { Opening } from './EditorOpening';
import { useEditorStanding } from './useEditorStanding';
import { useEditorTyping } from './useEditorTyping';

const noteSchema = noteFormat.extend({ text: entryText, reason: z.string().transform(() => null) });
const noteWithReason = noteSchema.extend({ reason });

const valuesOf = (note: TypedNote) => ({ ...note, reason: note.reason ?? '' });

const isUntouched = (note: TypedNote, original: TypedNote) =>
    sameWording(note, original) && samePhoto(note, original) && note.happenedAt === original.happenedAt;

export function useEditor({ slot, basis, original, restored }: Opening) {
    const { outbox } = useOutbox();
    const standing = useEditorStanding(basis);
    const [file, setFile] = useState<PhotoFile | null>(null);
    const [saved, setSaved] = useState(false);
    const [start] = useState(() => valuesOf(restored ?? original));

    const form = useForm<typeof start, z.output<typeof noteSchema | typeof noteWithReason>>({
        schema: standing.needsReason ? noteWithReason : noteSchema,
        initialValues: start,
        async onSubmit(note) {
            // Stays paused after success, so a second tap while the screen slides away saves nothing.
            if (typing.paused.current) return;
            typing.paused.current = true;
            try {
                await outbox.save(
                    { slot, basis: standing.saveOnto, note, file },
                    { asNewEntry: standing.closed !== null },
                );
            } catch (error) {
                typing.paused.current = false;
                throw error;
            }
            setSaved(true);
        },
    });

    // What she has not touched follows the others' changes, so that saving cannot undo them.
    const { latest, before } = standing;
    const taken = useRef<TypedNote>(undefined);
    const take = useEffectEvent((theirs: TypedNote) => {
        const from = taken.current ?? before;
        taken.current = theirs;
        if (from) void form.setValues((values) => rebased(values, from, theirs));
    });
    useLayoutEffect(() => {
        if (latest) take(latest);
    }, [latest]);

    const { values } = form;
    const writing = useMemo(() => {
        // Only her own changes are kept with the version that they started from.
        const note = latest && before ? rebased(values, latest, before) : values;
        const blank = note.text.trim() === '' && note.photo.kind !== 'local';
        return blank || isUntouched(note, original) ? null : { slot, basis, note, file };
    }, [slot, basis, original, values, latest, before, file]);
    const typing = useEditorTyping(outbox, slot, writing);

    useEffect(() => {
        inBackground(outbox.readPhoto(start).then((kept) => setFile((picked) => picked ?? kept)));
    }, [outbox, start]);

    // After the render that lifts the question about leaving.
    useEffect(() => {
        if (saved) goBack();
    }, [saved]);

    return {
        form,
        standing,
        file,
        cannotKeepTyping: typing.failed && writing !== null && !saved,
        setPhoto(picked: PhotoFile | null) {
            setFile(picked);
            form.set(
                'photo',
                picked ? { kind: 'local', id: randomUUID(), contentType: picked.contentType } : { kind: 'none' },
            );
        },
        async discardTyped() {
            setFile(await outbox.readPhoto(original));
            form.resetForm({ values: valuesOf(latest && before ? rebased(original, before, latest) : original) });
        },
    };
}

export type Editor = ReturnType<typeof useEditor>;
