import {z} from 'zod';
import {ENTITIES, type Entity, type RecordOf} from './entities';
import {requiredText, type SyncedRecord} from './fields';
import {LIMITS} from './limits';
import {reasonSchema} from './reason';
import {type Role, roleSchema} from './user';

export const changeIdSchema = requiredText(LIMITS.code);

/** A change, before its record is read by its entity's schema. */
export const changeEnvelopeSchema = z.object({
  id: changeIdSchema,
  entity: z.enum(ENTITIES),
  op: z.enum(['put', 'delete']),
  record: z.unknown(),
  /** For an order: the `returnedAt` that its author knew of, or empty for none. */
  seenReturn: z.string().optional(),
});

export type Edit<E extends Entity = Entity> = {
  [K in E]:
    | {entity: K; op: 'put'; record: RecordOf<K>}
    | {entity: K; op: 'delete'; record: SyncedRecord};
}[E];

/** `id` names the change, not the record. */
export type Change<E extends Entity = Entity> = Edit<E> & {
  id: string;
  seenReturn?: string;
};

/** The epoch that the caller knows. Given one that is past, the server answers 409 `epochChanged`. */
const knownEpoch = z.string().optional();

// Changes are read one by one, so that a malformed one cannot stop the others.
export const pushRequestSchema = z.object({
  changes: z.array(z.unknown()).max(LIMITS.changesPerPush),
  epoch: knownEpoch,
});

const resultSchema = z.discriminatedUnion('status', [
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
  epoch: knownEpoch,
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
  /** Whether the server has a mail server to send through. */
  canEmail: boolean;
}

/** A download from scratch has two parts, so that all users share the larger one's pages. */
export const BOOK_PARTS = ['common', 'own'] as const;
export type BookPart = (typeof BOOK_PARTS)[number];

/** On each page of a part but its last: the `since` of the next. */
export const NEXT_PAGE_HEADER = 'x-linefolio-next';

export const downloadPlanSchema = z.object({
  epoch: z.string(),
  role: roleSchema,
  cursor: z.string(),
  counts: z.partialRecord(z.enum(ENTITIES), z.number()),
});
export type DownloadPlan = z.infer<typeof downloadPlanSchema>;
