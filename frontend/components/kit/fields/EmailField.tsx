import { Field, type FieldProps } from './Field';

export function EmailField(props: FieldProps) {
    return <Field inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}
