import {z} from 'zod';
import {
  active,
  percent,
  requiredText,
  syncedRecordSchema,
  wholeNumber,
} from './fields';

export const termsSchema = z.object({
  label: requiredText(),
  netDays: wholeNumber(0, 3650).default(0),
  depositPercent: percent.default('0'),
});
export type Terms = z.infer<typeof termsSchema>;

export const paymentTermSchema = syncedRecordSchema.extend({
  ...termsSchema.shape,
  active,
});
export type PaymentTerm = z.infer<typeof paymentTermSchema>;
