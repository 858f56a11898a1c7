import {productLineSchema} from '../../../../models/product';

export const lineFormSchema = productLineSchema.omit({
  id: true,
  updatedAt: true,
});
