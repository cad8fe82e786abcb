import { z } from 'zod';

const LONE_SURROGATE = /\p{Surrogate}/gu;
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/gu;

/** Drops NUL and lone surrogates, which PostgreSQL rejects in text and JSON values. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTER, '');
}

/** Cuts `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(LONE_SURROGATE, '');
}

export const textSchema = z.string().overwrite(removeUnstorableCharacters);
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** Limited to the years that both PostgreSQL and the four-digit ISO 8601 form can hold. */
export const timestampSchema = z.iso.datetime({ offset: true }).refine(
  (timestamp) => {
    const year = new Date(timestamp).getUTCFullYear();
    return year >= 1 && year <= 9999;
  },
  { error: 'Out of range: expected a year from 1 to 9999' },
);

export const emailAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: z.regexes.html5Email }));

/** Query strings carry text, while the app's client passes typed values. */
export const queryBooleanSchema = z.union([z.boolean(), z.stringbool()]);
export const queryIntegerSchema = z.coerce.number<number>().int();
