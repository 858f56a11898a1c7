import {z} from 'zod';
import {
  active,
  day,
  id,
  percent,
  requiredText,
  syncedRecordSchema,
} from './fields';
import {LIMITS} from './limits';

const targets = z.array(id).max(LIMITS.promotionTargets);

export const promotionTermsSchema = z
  .object({
    name: requiredText(),
    productIds: targets,
    percentOff: percent,
    startsAt: day,
    endsAt: day,
    /** Empty means every customer. */
    customerIds: targets.default([]),
    active,
  })
  .refine(promotion => promotion.startsAt <= promotion.endsAt, {
    path: ['endsAt'],
    error: 'The last day is before the first',
    params: {rule: 'endsBeforeStart'},
  });

export const promotionSchema = promotionTermsSchema.safeExtend(
  syncedRecordSchema.shape,
);
export type Promotion = z.infer<typeof promotionSchema>;
