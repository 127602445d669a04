import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { EnrichedTextInput, type EnrichedTextInputInstance, type OnChangeStateEvent } from 'react-native-enriched-html';
import { AppText } from '../../components/kit/AppText';
import { FieldError, useFieldStyles } from '../../components/kit/Field';
import { useTheme } from '../../contexts/ThemeContext';
import { noteActivity } from '../../services/runtime/Activity';
import { space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { IntranetLinkDialog, type LinkRange } from './IntranetLinkDialog';
import { SYSTEM_FONTS } from './IntranetPage';
import { IntranetToolbar } from './IntranetToolbar';

// The library's own pattern also makes a link of two sentences with no space between them.
const TYPED_LINK = /(https?:\/\/|www\.)\S*[\w/]/i;
const NO_RANGE: LinkRange = { start: 0, end: 0, text: '', url: '' };

const hasWords = (html: string) => /\S/.test(html.replace(/<[^>]*>|&nbsp;/g, ''));

/** Rich text that is edited as it will look. `onChange` gets its HTML, or '' while it holds no words. */
export default function IntranetBodyField({ error, onChange }: { error?: string; onChange: (html: string) => void }) {
    const { t } = useTranslation('intranet');
    const { colors } = useTheme();
    const fieldStyles = useFieldStyles();
    const styles = useStyles();
    const label = t('editor.body');
    const box = useRef<View>(null);
    const editor = useRef<EnrichedTextInputInstance>(null);
    const selection = useRef(NO_RANGE);
    const linkAtCursor = useRef(NO_RANGE);
    const [formats, setFormats] = useState<OnChangeStateEvent>();
    const [linking, setLinking] = useState<LinkRange | null>(null);
    const htmlStyle = useMemo(
        () => ({ a: { color: colors.action }, ul: { bulletColor: colors.text }, ol: { markerColor: colors.text } }),
        [colors],
    );

    // The library's web build passes no label on to its text box.
    useEffect(() => {
        if (Platform.OS !== 'web') return;
        const textBox = (box.current as unknown as HTMLElement).querySelector('[contenteditable]');
        textBox?.setAttribute('aria-label', label);
        textBox?.setAttribute('role', 'textbox');
        textBox?.setAttribute('aria-multiline', 'true');
    });

    function closeLinkDialog() {
        setLinking(null);
        requestAnimationFrame(() => editor.current?.focus());
    }

    return (
        <View style={fieldStyles.field}>
            <AppText variant="label">{label}</AppText>
            <View ref={box} style={[fieldStyles.box, Boolean(error) && fieldStyles.refused, styles.box]}>
                <IntranetToolbar
                    editor={editor}
                    formats={formats}
                    onLink={() => setLinking(formats?.link.isActive ? linkAtCursor.current : selection.current)}
                />
                <EnrichedTextInput
                    ref={editor}
                    aria-label={label}
                    mentionIndicators={[]}
                    linkRegex={TYPED_LINK}
                    cursorColor={colors.action}
                    htmlStyle={htmlStyle}
                    style={styles.input}
                    onChangeHtml={({ nativeEvent: { value } }) => {
                        noteActivity();
                        onChange(hasWords(value) ? value : '');
                    }}
                    onChangeState={({ nativeEvent }) => setFormats(nativeEvent)}
                    onChangeSelection={({ nativeEvent }) => (selection.current = { ...nativeEvent, url: '' })}
                    onLinkDetected={(link) => (linkAtCursor.current = link)}
                />
            </View>
            {error && <FieldError message={error} />}
            {linking && (
                <IntranetLinkDialog
                    range={linking}
                    onSave={(text, url) => editor.current?.setLink(linking.start, linking.end, text, url)}
                    onRemove={() => editor.current?.removeLink(linking.start, linking.end)}
                    onClose={closeLinkDialog}
                />
            )}
        </View>
    );
}

const useStyles = themedStyles(({ colors, type }) => ({
    box: { paddingHorizontal: 0, paddingVertical: 0 },
    input: {
        minHeight: 200,
        // Longer text scrolls inside the box, so that the toolbar stays in reach.
        maxHeight: 320,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        color: colors.text,
        fontSize: type.body.fontSize,
        lineHeight: type.body.lineHeight,
        ...Platform.select({ web: { fontFamily: SYSTEM_FONTS } }),
    },
}));
