import { countCharacters } from '@carehome/contract/text';
import { useEffect, useId, useImperativeHandle, useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { noteActivity } from '../../services/runtime/Activity';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { AppText } from './AppText';

export interface FieldProps extends TextInputProps {
    label: string;
    value: string;
    error?: string;
    hint?: string;
    /** Shows a counter. Text past the limit is kept, and refused on save. */
    limit?: number;
    ref?: Ref<TextInput>;
    /** The form's own hold on the input, which leaves `ref` free for the screen. */
    formRef?: Ref<TextInput>;
}

export function Field({ label, error, hint, limit, style, ref, formRef, ...input }: FieldProps) {
    const { t } = useTranslation();
    const { colors, scheme } = useTheme();
    const styles = useFieldStyles();
    const inputRef = useRef<TextInput>(null);
    useImperativeHandle(ref, () => inputRef.current as TextInput, []);
    useImperativeHandle(formRef, () => inputRef.current as TextInput, []);
    const noteId = useId();
    const note = error ?? hint;
    const count = countCharacters(input.value);
    return (
        <View style={styles.field}>
            <AppText variant="label">{label}</AppText>
            <TextInput
                ref={inputRef}
                aria-label={label}
                aria-invalid={Boolean(error)}
                aria-describedby={note ? noteId : undefined}
                accessibilityHint={note}
                placeholderTextColor={colors.soft}
                keyboardAppearance={scheme}
                // A phone's keyboard makes no touches, and the idle lock must not fall mid-sentence.
                onChange={noteActivity}
                {...input}
                style={[
                    styles.box,
                    styles.input,
                    input.multiline && styles.multiline,
                    Boolean(error) && styles.refused,
                    style,
                ]}
            />
            {(Boolean(note) || limit !== undefined) && (
                <View style={styles.notes}>
                    {error ? (
                        <FieldError id={noteId} message={error} />
                    ) : (
                        <AppText id={noteId} variant="caption" tone="soft">
                            {hint}
                        </AppText>
                    )}
                    {limit !== undefined && (
                        <AppText variant="caption" tone={count > limit ? 'alert' : 'soft'} style={styles.counter}>
                            {t('counter', { count, limit })}
                        </AppText>
                    )}
                </View>
            )}
        </View>
    );
}

export const useFieldStyles = themedStyles(({ colors, type, target }) => ({
    field: { gap: 6 },
    box: {
        minHeight: target + space.xs,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: radius.field,
        backgroundColor: colors.card,
    },
    input: { color: colors.text, fontSize: type.body.fontSize },
    picker: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
    multiline: { minHeight: type.body.lineHeight * 4, lineHeight: type.body.lineHeight, textAlignVertical: 'top' },
    refused: { borderColor: colors.alert, borderWidth: 2, paddingHorizontal: space.lg - 1 },
    notes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
    counter: { marginLeft: 'auto' },
}));

export function EmailField(props: FieldProps) {
    return <Field inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

/** For a code of letters and digits that is copied from elsewhere. */
export function CodeField(props: FieldProps) {
    return <Field autoCapitalize="characters" autoComplete="off" autoCorrect={false} enterKeyHint="go" {...props} />;
}

export function FieldError({ id, message }: { id?: string; message: string }) {
    useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
    return (
        <AppText id={id} role="alert" variant="label" tone="alert">
            {message}
        </AppText>
    );
}
