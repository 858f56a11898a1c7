import {z} from 'zod';
import {text} from './fields';
import {LIMITS} from './limits';

export const addressSchema = z.object({
  line1: text().default(''),
  city: text().default(''),
  region: text().default(''),
  postalCode: text(LIMITS.code).default(''),
  country: text().default(''),
});
export type Address = z.infer<typeof addressSchema>;

export const BLANK_ADDRESS: Address = addressSchema.parse({});
