import {z} from 'zod';
import {addressSchema, BLANK_ADDRESS} from './address';
import {
  active,
  emailOrBlank,
  id,
  optional,
  requiredText,
  syncedRecordSchema,
  text,
} from './fields';
import {LIMITS} from './limits';

export const customerSchema = syncedRecordSchema.extend({
  name: requiredText(),
  /** Blank until the server gives one. */
  accountNo: text(LIMITS.code).default(''),
  billAddress: addressSchema.default(BLANK_ADDRESS),
  shipAddresses: z.array(addressSchema).max(LIMITS.shipAddresses).default([]),
  lat: optional(z.number().min(-90).max(90)),
  lng: optional(z.number().min(-180).max(180)),
  paymentTermId: optional(id),
  assignedRepId: optional(id),
  active,
});
export type Customer = z.infer<typeof customerSchema>;

export const contactSchema = syncedRecordSchema.extend({
  customerId: id,
  name: requiredText(),
  role: text().default(''),
  email: emailOrBlank.default(''),
  phone: text(LIMITS.code).default(''),
  active,
});
export type Contact = z.infer<typeof contactSchema>;
