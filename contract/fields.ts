import * as z from 'zod';
import { limits } from './limits';
import { countCharacters } from './text';
import { currentZoneName } from './timeZones';

export const id = z.guid('This is not a valid id.').toLowerCase();
export const byId = z.object({ id });
/** An endpoint about one item. Any member may ask, so that what is hidden answers 404 and what is forbidden 403. */
export const aboutOne = { access: 'member', params: byId } as const;
export const nothing = z.object({});

export const instant = z.iso.datetime({ offset: true, error: 'Give a date and time such as 2027-01-06T09:30:00Z.' });

/** Brings the usual spellings of ISO 8601 to one: with a T, seconds, capitals and a colon in the offset. */
export const tidyTime = (typed: string): string =>
    typed
        .trim()
        .toUpperCase()
        .replace(
            /^([\d-]{10})[T ](\d\d:\d\d)(:[\d.]+)?/,
            (_, date, time, seconds = ':00') => `${date}T${time}${seconds}`,
        )
        .replace(/(T[\d:.]+[+-]\d\d):?(\d\d)?$/, (_, start, minutes = '00') => `${start}:${minutes}`);

export const typedInstant = z.preprocess(
    (typed: string) => (typeof typed === 'string' ? tidyTime(typed) : typed),
    instant,
);

/** One of a few words, in any letter case and with stray spaces. */
export const typedChoice = <Choice extends z.ZodEnum>(choice: Choice) =>
    z.preprocess((typed: z.input<Choice>) => (typeof typed === 'string' ? typed.trim().toLowerCase() : typed), choice);

/** In an answer, a word from a list that a newer server may have added to. */
export const growingChoice = <Word extends string>(known: readonly Word[]) =>
    z.literal<readonly (Word | 'unknown')[]>([...known, 'unknown']).catch('unknown');

/** In an answer, a field that may be null, and that what an earlier release left on a device lacks. */
export const newer = <Field extends z.ZodType>(field: Field) => field.nullable().default(null);

export const day = z.iso.date('Give a date such as 2027-01-06.');

// PostgreSQL cannot store NUL, and half a surrogate pair has no UTF-8 form.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

const trimmedText = (max: number) =>
    z
        .string('Fill this in.')
        .trim()
        .refine((value) => countCharacters(value) <= max, `Use at most ${max} characters.`)
        .refine((value) => !UNSTORABLE.test(value), 'This holds a broken character. Delete it and type it again.');

export const text = (max: number) => trimmedText(max).min(1, 'Fill this in.');

/** Blank text becomes null; a missing field stays missing. */
export const optionalText = (max: number) =>
    trimmedText(max)
        .transform((value) => value || null)
        .nullish();

/** Chosen by the sender, once per item, so that a retry cannot double it. */
export const clientId = text(100).nullish();

export const email = z
    .string('Enter an e-mail address.')
    .trim()
    .normalize('NFKC')
    .toLowerCase()
    .max(254, 'This address is too long.')
    .regex(
        /^[^\s\p{C}@<>()[\],;:"\\]+@[\p{L}\p{M}\d-]+(\.[\p{L}\p{M}\d-]+)+$/u,
        'Enter an address such as name@example.org.',
    );

/** A code as people copy it: in any letter case, with spaces or dashes anywhere. */
export const typedCode = z
    .string('Enter the code.')
    .max(200, 'This code is too long.')
    .overwrite((value) =>
        value
            .normalize('NFKC')
            .replace(/[\s\p{C}\p{Pd}]/gu, '')
            .toUpperCase(),
    );

export const timeZone = z
    .string('Enter a time zone.')
    .trim()
    .transform((zone, context) => {
        try {
            const known = new Intl.DateTimeFormat('en', { timeZone: zone }).resolvedOptions().timeZone;
            // PostgreSQL reads a bare offset with the opposite sign, and has no SystemV zones.
            if (/^(?!SystemV)[a-z]/i.test(known)) return currentZoneName(known);
        } catch (error) {
            if (!(error instanceof RangeError)) throw error;
        }
        context.addIssue('Enter a time zone such as Europe/London.');
        return z.NEVER;
    });

export const pageQuery = z.object({
    cursor: z.string().max(1000).optional(),
    limit: z.coerce.number<number>().int().min(1).max(limits.maxPageSize).default(limits.pageSize),
});
export type PageQuery = z.output<typeof pageQuery>;

export const listOf = <Item extends z.ZodType>(item: Item) =>
    z.object({ items: z.array(item), next_cursor: z.string().nullable() });

export interface List<Item> {
    items: Item[];
    next_cursor: string | null;
}
