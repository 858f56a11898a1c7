import {productSchema} from '../../../../models/product';

export const productFormSchema = productSchema.omit({
  id: true,
  updatedAt: true,
});
