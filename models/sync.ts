import {z} from 'zod';
import {ENTITIES, type Entity, type RecordOf} from './entities';
import {requiredText, type SyncedRecord} from './fields';
import {LIMITS} from './limits';
import {reasonSchema} from './reason';
import type {Role} from './user';

export const changeIdSchema = requiredText(LIMITS.code);

/** A change, before its record is read by its entity's schema. */
export const changeEnvelopeSchema = z.object({
  id: changeIdSchema,
  entity: z.enum(ENTITIES),
  op: z.enum(['put', 'delete']),
  record: z.unknown(),
});

export type Edit<E extends Entity = Entity> = {
  [K in E]:
    | {entity: K; op: 'put'; record: RecordOf<K>}
    | {entity: K; op: 'delete'; record: SyncedRecord};
}[E];

/** `id` names the change, not the record. */
export type Change<E extends Entity = Entity> = Edit<E> & {id: string};

// Changes are read one by one, so that a malformed one cannot stop the others.
export const pushRequestSchema = z.object({
  changes: z.array(z.unknown()).max(LIMITS.changesPerPush),
});

export const resultSchema = z.discriminatedUnion('status', [
  z.object({
    id: z.string(),
    status: z.literal('accepted'),
    number: z.string().optional(),
  }),
  z.object({
    id: z.string(),
    status: z.literal('rejected'),
    reason: reasonSchema,
    kept: z.literal(true).optional(),
  }),
]);
export type Result = z.infer<typeof resultSchema>;

export const pushReplySchema = z.object({
  results: z.array(resultSchema),
  serverTime: z.string(),
});
export type PushReply = z.infer<typeof pushReplySchema>;

export const LARGEST_PAGE = 10_000;

export const pullQuerySchema = z.object({
  since: z.union([z.literal(''), z.iso.datetime({offset: true})]).optional(),
  /** In units of the smallest record: an order counts for more than a price tier. */
  pageSize: z.coerce
    .number()
    .int()
    .min(1)
    .max(LARGEST_PAGE)
    .default(LARGEST_PAGE),
  /** Asks for `remaining`. */
  count: z.stringbool().default(false),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export type EntityCounts = Partial<Record<Entity, number>>;

export interface Delta {
  changes: {[E in Entity]: RecordOf<E>[]};
  removed: Record<Entity, string[]>;
}

export interface PullReply extends Delta {
  next: string;
  hasMore: boolean;
  /** A cursor holds only for the database and the role that it was given under. */
  epoch: string;
  role: Role;
  serverTime: string;
  /** About how many records are still to come after this page. */
  remaining?: EntityCounts;
}
