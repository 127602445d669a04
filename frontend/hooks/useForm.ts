import type { ErrorCode } from '@carehome/contract/refusals';
import { useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type * as z from 'zod';
import { isRefusal } from '../services/api/ApiError';

type Name<Values> = keyof Values & string;
type TextName<Values> = { [Key in Name<Values>]: Values[Key] extends string ? Key : never }[Name<Values>];

interface FormOptions<Values, Parsed> {
    schema: z.ZodType<Parsed>;
    initialValues: Values;
    onSubmit: (parsed: Parsed) => unknown;
    /** Refusals that are about one field, and so show beside it. */
    refusalFields?: Partial<Record<ErrorCode, Name<Values>>>;
}

export function useForm<Values extends FormikValues, Parsed>(options: FormOptions<Values, Parsed>) {
    const { schema, initialValues, onSubmit, refusalFields = {} } = options;
    const [failure, setFailure] = useState<unknown>(null);
    const [submitted, setSubmitted] = useState<Values | null>(null);

    function refusedFields(error: unknown): [string, string][] {
        if (!isRefusal(error)) return [];
        const name = refusalFields[error.code as ErrorCode];
        if (name) return [[name, error.message]];
        return Object.entries(error.fields).filter(([field]) => field in initialValues);
    }

    const formik = useFormik<Values>({
        initialValues,
        validateOnBlur: false,
        validate(values) {
            const issues = schema.safeParse(values).error?.issues ?? [];
            // Reversed, so that each field keeps its first issue.
            return Object.fromEntries(issues.map((issue) => [issue.path[0], issue.message]).reverse());
        },
        async onSubmit(values, helpers) {
            setFailure(null);
            setSubmitted(values);
            try {
                await onSubmit(schema.parse(values));
            } catch (error) {
                const fields = refusedFields(error);
                setSubmitted(null);
                if (fields.length === 0) setFailure(error);
                helpers.setErrors(Object.fromEntries(fields) as FormikErrors<Values>);
            }
        },
    });

    // The refused field may be scrolled out of view, so each failed try takes the writer to it.
    const inputs = useRef<Record<string, TextInput | null>>({});
    const focusRefused = useEffectEvent(() => {
        const name = Object.keys(inputs.current).find((field) => formik.errors[field]);
        if (name) inputs.current[name]?.focus();
    });
    useEffect(() => {
        if (formik.submitCount > 0 && !formik.isSubmitting) focusRefused();
    }, [formik.submitCount, formik.isSubmitting]);

    const errorOf = (name: Name<Values>) =>
        formik.submitCount > 0 ? (formik.errors[name] as string | undefined) : undefined;

    const set = <Key extends Name<Values>>(name: Key, value: Values[Key]) => void formik.setFieldValue(name, value);

    return {
        ...formik,
        /** What went wrong with the last try, unless it shows beside a field. */
        failure,
        dismissFailure: () => setFailure(null),
        /** Whether leaving now would lose something typed. */
        unsaved: formik.dirty && formik.values !== submitted,
        errorOf,
        set,
        field: (name: TextName<Values>) => ({
            value: formik.values[name] as string,
            onChangeText: (text: string) => void formik.setFieldValue(name, text),
            error: errorOf(name),
            formRef: (input: TextInput | null) => void (inputs.current[name] = input),
        }),
        submit() {
            if (!formik.isSubmitting) void formik.submitForm();
        },
    };
}
