import {paymentTermSchema} from '../../../../models/payment-term';

export const termsFormSchema = paymentTermSchema.omit({
  id: true,
  updatedAt: true,
});
