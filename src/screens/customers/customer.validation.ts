import type {z} from 'zod';
import {customerSchema} from '../../../models/customer';

export const customerFormSchema = customerSchema.pick({
  name: true,
  accountNo: true,
  paymentTermId: true,
  billAddress: true,
  shipAddresses: true,
  active: true,
});
export type CustomerValues = z.infer<typeof customerFormSchema>;
