import { newComment } from '@carehome/contract/comments';
import { limits } from '@carehome/contract/limits';
import { countCharacters } from '@carehome/contract/text';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useAddComment } from '../../hooks/useComments';
import { useConnection } from '../../hooks/useConnection';
import { useForm } from '../../hooks/useForm';
import type { Narrowing } from '../../services/text/ReaderText';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { AppText } from '../kit/AppText';
import { ErrorBanner } from '../kit/Banner';
import { IconButton } from '../kit/Button';
import { FieldError } from '../kit/Field';
import { LeaveGuard } from '../kit/Question';
import type { CommentsProps } from './CommentThread';

const COUNT_FROM = limits.commentText - 100;

interface Props extends CommentsProps {
    /** Of the entry, as it is now. */
    narrowing?: Narrowing;
    describeReaders(narrowing: Narrowing): string;
    onSent?(): void;
}

const OPEN: Narrowing = { staff_only: false, health_note: false };

/** Words that were begun for a few stay with those few, even if the entry is shared before they are sent. */
function useNarrowest(now: Narrowing, typing: boolean): Narrowing {
    const [held, setHeld] = useState(now);
    const kept = typing ? held : OPEN;
    const narrowest = {
        staff_only: now.staff_only || kept.staff_only,
        health_note: now.health_note || kept.health_note,
    };
    if (narrowest.staff_only !== held.staff_only || narrowest.health_note !== held.health_note) setHeld(narrowest);
    return narrowest;
}

/** The text stays in the field until the server has it. */
export function CommentComposer({ endpoints, targetId, narrowing = OPEN, describeReaders, onSent }: Props) {
    const { t } = useTranslation(['diary', 'common']);
    const { colors, scheme } = useTheme();
    const styles = useStyles();
    const { online } = useConnection();
    const addComment = useAddComment(endpoints, targetId);
    const form = useForm({
        schema: newComment,
        initialValues: { text: '' },
        async onSubmit({ text }) {
            await addComment({ text, ...told });
            form.resetForm();
            onSent?.();
        },
    });
    const { error, ...input } = form.field('text');
    const count = countCharacters(input.value);
    const told: Narrowing = useNarrowest(narrowing, count > 0);

    return (
        <>
            <LeaveGuard when={count > 0} />
            {online && <ErrorBanner error={form.failure} onRetry={form.submit} />}
            <AppText variant="caption" tone="soft">
                {online ? describeReaders(told) : t('comments.offline')}
            </AppText>
            <View style={styles.line}>
                <TextInput
                    {...input}
                    aria-label={t('comments.write')}
                    aria-invalid={Boolean(error)}
                    placeholder={t('comments.write')}
                    placeholderTextColor={colors.soft}
                    keyboardAppearance={scheme}
                    multiline
                    readOnly={form.isSubmitting}
                    style={styles.input}
                />
                <IconButton
                    label={t('comments.send')}
                    icon={SendHorizontal}
                    filled
                    disabled={!online || count === 0 || form.isSubmitting}
                    onPress={form.submit}
                />
            </View>
            {error && <FieldError message={error} />}
            {count >= COUNT_FROM && (
                <AppText variant="caption" tone={count > limits.commentText ? 'alert' : 'soft'}>
                    {t('common:counter', { count, limit: limits.commentText })}
                </AppText>
            )}
        </>
    );
}

const useStyles = themedStyles(({ colors, type, target }) => ({
    line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
    input: {
        flex: 1,
        minHeight: target,
        maxHeight: target * 3,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: radius.dialog,
        backgroundColor: colors.card,
        color: colors.text,
        fontSize: type.body.fontSize,
        // A phone's field grows with its text by itself.
        ...Platform.select({ web: { fieldSizing: 'content' } as object }),
    },
}));
