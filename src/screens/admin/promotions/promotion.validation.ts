import {promotionTermsSchema} from '../../../../models/promotion';

export const promotionFormSchema = promotionTermsSchema.safeExtend({
  productIds: promotionTermsSchema.shape.productIds.min(1),
});
