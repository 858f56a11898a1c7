import {z} from 'zod';
import {id, moment} from './fields';
import {LIMITS} from './limits';

/** What a device sends back after the server was restored from a backup, in this order. */
export const RECOVERED_ENTITIES = ['customers', 'contacts', 'orders'] as const;
export type RecoveredEntity = (typeof RECOVERED_ENTITIES)[number];

const entity = z.enum(RECOVERED_ENTITIES);

const holdingSchema = z.object({
  id,
  updatedAt: moment,
  isSubmitted: z.boolean(),
});
export type Holding = z.infer<typeof holdingSchema>;

export const holdingsSchema = z.object({
  entity,
  held: z.array(holdingSchema).max(LIMITS.changesPerPush),
});

export const wantedReplySchema = z.object({wanted: z.array(id)});
export type WantedReply = z.infer<typeof wantedReplySchema>;

export const recoverySchema = z.object({
  entity,
  records: z.array(z.unknown()).max(LIMITS.changesPerPush),
});
