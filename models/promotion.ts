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

export const promotionSchema = syncedRecordSchema
  .extend({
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
export type Promotion = z.infer<typeof promotionSchema>;
