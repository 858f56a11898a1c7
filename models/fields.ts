import {z} from 'zod';
import {LIMITS} from './limits';

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

export const id = z.guid().toLowerCase();

export const text = (max: number = LIMITS.name): z.ZodString =>
  z
    .string()
    .overwrite(value => value.replace(UNSTORABLE, ''))
    .trim()
    .max(max);

export const requiredText = (max: number = LIMITS.name): z.ZodString =>
  text(max).min(1);

export const email = z.string().trim().toLowerCase().max(254).check(z.email());

export const emailOrBlank = z
  .string()
  .trim()
  .max(254)
  .check(
    z.stringFormat(
      'email',
      value => value === '' || z.regexes.unicodeEmail.test(value),
    ),
  );

const STORABLE_YEAR = /^(19|[2-9]\d)\d\d-/;

/** A calendar day, `YYYY-MM-DD`. */
export const day = z.iso
  .date({abort: true})
  .check(z.stringFormat('date', STORABLE_YEAR));

/** A moment, kept in one spelling so that moments compare as text. */
export const moment = z.iso
  .datetime({offset: true})
  .transform(value => new Date(value).toISOString())
  .pipe(z.stringFormat('datetime', STORABLE_YEAR));

export const wholeNumber = (min: number, max: number): z.ZodNumber =>
  z.number().int().min(min).max(max);

export const quantity = wholeNumber(1, LIMITS.quantity);

/** "007.5" becomes "7.50", and "0.1250" becomes "0.125". */
function tidyDecimal(value: string, places: number): string {
  if (places === 2 && /^[1-9]\d*\.\d\d$/.test(value)) {
    return value;
  }
  const [whole = '', fraction = ''] = value.split('.');
  const digits = fraction.replace(/0+$/, '').padEnd(places, '0');
  return whole.replace(/^0+(?=\d)/, '') + (digits && `.${digits}`);
}

const decimal = (
  format: string,
  pattern: RegExp,
  places: number,
  error: string,
): z.ZodString =>
  z
    .string({error})
    .check(z.stringFormat(format, pattern, {error}))
    .overwrite(value => tidyDecimal(value, places));

export const amount = decimal(
  'amount',
  /^\d{1,17}(\.\d{1,2}0{0,4})?$/,
  2,
  'Expected an amount as text with up to 2 decimals, such as "9.50"',
);

export const unitPrice = decimal(
  'unitPrice',
  /^\d{1,9}(\.\d{1,4}0{0,4})?$/,
  2,
  'Expected a price as text with up to 4 decimals, such as "9.50"',
);

export const percent = decimal(
  'percent',
  /^(100(\.0{1,4})?|\d{1,2}(\.\d{1,2}0{0,2})?)$/,
  0,
  'Expected a percentage from 0 to 100 as text, such as "12.5"',
);

/** Other systems often write a missing value as null; we leave it out. */
export const optional = <Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<
  z.ZodType<z.output<Schema> | undefined, z.input<Schema> | null>
> =>
  schema
    .nullable()
    .transform(value => value ?? undefined)
    .optional();

export const mediaUrl = requiredText(500);

export const active = z.boolean().default(true);

export const syncedRecordSchema = z.object({id, updatedAt: moment});
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;
