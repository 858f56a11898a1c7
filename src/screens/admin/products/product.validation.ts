import type {z} from 'zod';
import {productSchema} from '../../../../models/product';

export const productFormSchema = productSchema.omit({
  id: true,
  updatedAt: true,
});
export type ProductValues = z.infer<typeof productFormSchema>;
