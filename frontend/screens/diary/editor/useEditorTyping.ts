import { useEffect, useRef, useState } from 'react';
import type { TypedNote } from '../../../services/outbox/DraftFormat';
import type { Outbox, Writing } from '../../../services/outbox/Outbox';

/**
 * Keeps each keystroke on the device, or forgets the text when `writing` is null. Keystrokes that come during a write
 * share the next one. Nothing is written while `paused`, which Save sets so that no write follows it.
 */
export function useEditorTyping(outbox: Outbox, slot: string, writing: Writing<TypedNote> | null) {
    const [failed, setFailed] = useState(false);
    const paused = useRef(false);
    const latest = useRef(writing);
    const busy = useRef(false);
    const touched = useRef(false);

    useEffect(() => {
        latest.current = writing;
        touched.current ||= writing !== null;
        if (touched.current && !busy.current) void keep();

        async function keep() {
            busy.current = true;
            let written: typeof writing | undefined;
            while (written !== latest.current && !paused.current) {
                written = latest.current;
                await (written ? outbox.keepTyped(written) : outbox.forgetTyped(slot)).then(
                    () => setFailed(false),
                    () => setFailed(true),
                );
            }
            busy.current = false;
        }
    }, [outbox, slot, writing]);

    return { failed, paused };
}
