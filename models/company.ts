import {z} from 'zod';
import {addressSchema, BLANK_ADDRESS} from './address';
import {mediaUrl, optional, requiredText, syncedRecordSchema} from './fields';

/** A server holds one company, so every device can name it without asking. */
export const COMPANY_ID = '00000000-0000-4000-8000-000000000001';

export const QUOTE_PREFIX = 'Q-';

const FORMER_ZONE_NAMES = new Map([
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['America/Nuuk', 'America/Godthab'],
]);

/** Some tablets know a renamed zone only by its former name, which every engine takes. */
export const portableZone = (name: string): string =>
  FORMER_ZONE_NAMES.get(name) ?? name;

function isTimeZone(name: string): boolean {
  try {
    return Boolean(
      new Intl.DateTimeFormat('en', {timeZone: portableZone(name)}),
    );
  } catch {
    return false;
  }
}

const isOrderPrefix = (prefix: string): boolean =>
  /^([A-Za-z0-9][\w./-]{0,11})?$/.test(prefix) &&
  !prefix.toUpperCase().startsWith(QUOTE_PREFIX);

export const companySchema = syncedRecordSchema.extend({
  name: requiredText(),
  address: addressSchema.default(BLANK_ADDRESS),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .check(z.stringFormat('currency', /^[A-Z]{3}$/))
    .default('USD'),
  timeZone: z.stringFormat('timeZone', isTimeZone).default('UTC'),
  orderPrefix: z
    .string()
    .trim()
    .check(z.stringFormat('orderPrefix', isOrderPrefix))
    .default('SO-'),
  logoUrl: optional(mediaUrl),
});
export type Company = z.infer<typeof companySchema>;

/** What applies until a manager has saved the company's details. */
export const UNNAMED_COMPANY: Company = {
  ...companySchema
    .omit({name: true})
    .parse({id: COMPANY_ID, updatedAt: new Date(0).toISOString()}),
  name: '',
};
