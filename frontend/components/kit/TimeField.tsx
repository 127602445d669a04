import { useTranslation } from 'react-i18next';
import { parseClock } from '../../services/text/TimeFormat';
import { Field, type FieldProps } from './Field';

/** Takes free typing, and tidies it on leaving so that the writer sees how it was read. */
export function TimeField(props: FieldProps) {
    const { t } = useTranslation();
    function tidy() {
        const clock = parseClock(props.value);
        if (clock && clock !== props.value) props.onChangeText?.(clock);
    }
    return (
        <Field
            hint={t('timeHint')}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            selectTextOnFocus
            onBlur={tidy}
            {...props}
        />
    );
}
