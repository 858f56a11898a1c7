import type {Entity, RecordOf, RecordRef} from '../../models/entities';
import type {EntityCounts, Result} from '../../models/sync';
import type {User} from '../../models/user';
import type {Audience} from '../../rules/access';

/** The narrow way in which sign-in, push and pull reach storage. It holds no rule. */
export interface RecordStore {
  /** Everything that `work` reads is of one moment. */
  read<Value>(work: (snapshot: Snapshot) => Promise<Value>): Promise<Value>;
  /** Writers take turns, so a check still holds at commit, and stamps follow commit order. */
  write<Value>(
    work: (transaction: Transaction) => Promise<Value>,
  ): Promise<Value>;
  accounts: AccountStore;
}

export interface RecordReader {
  epoch(): Promise<string>;
  get<E extends Entity>(
    entity: E,
    ids: readonly string[],
  ): Promise<RecordOf<E>[]>;
  /** Records that have one of these values under a key from `lookups.ts`. */
  find<E extends Entity>(
    entity: E,
    key: string,
    values: readonly string[],
  ): Promise<RecordOf<E>[]>;
}

export interface LogQuery {
  after: bigint;
  upTo?: bigint;
  /** Left out for a manager, who reads it all. */
  audiences?: readonly Audience[];
  except?: Audience;
}

export interface LogEntry extends RecordRef {
  stamp: bigint;
}

export interface Snapshot extends RecordReader {
  lastStamp(): Promise<bigint>;
  /** Oldest first. */
  readLog(query: LogQuery, limit: number): Promise<LogEntry[]>;
  countLog(query: LogQuery): Promise<EntityCounts>;
}

export type Counter = 'order' | 'quote' | 'account';
export type Counters = Record<Counter, number>;

export interface Tombstone extends RecordRef {
  deletedAt: string;
}

/** A customer or an order that left a rep. */
export interface Handover {
  recordId: string;
  repId: string;
}

export interface Transaction extends RecordReader {
  findIds(entity: Entity, key: string, value: string): Promise<string[]>;
  tombstones(ids: readonly string[]): Promise<Tombstone[]>;
  results(
    of: readonly {userId: string; changeId: string}[],
  ): Promise<Batch['results']>;
  /** Ids of the records that left this rep since then. */
  handedOver(repId: string, since: Date): Promise<string[]>;
  counters(): Promise<Counters>;
  /** The only way to write, so that no record is stored without its log entries. */
  commit(batch: Batch): Promise<void>;
}

/** With no `after` the record is deleted; with no `before` it is new. */
export interface Revision<E extends Entity> {
  id: string;
  before?: RecordOf<E>;
  after?: RecordOf<E>;
}

export interface Announcement extends RecordRef {
  audience: Audience;
}

export interface Batch {
  at: Date;
  revisions: {[E in Entity]: Revision<E>[]};
  announcements: Announcement[];
  tombstones: Tombstone[];
  handovers: Handover[];
  results: {userId: string; result: Result}[];
  counters?: Counters;
  passwords: {userId: string; passwordHash: string}[];
  endSessionsOf: string[];
}

export interface AccountStore {
  loginOf(
    email: string,
  ): Promise<{user: User; passwordHash: string} | undefined>;
  sessionOf(
    tokenHash: string,
  ): Promise<{user: User; lastUsedAt: Date} | undefined>;
  addSession(tokenHash: string, userId: string, at: Date): Promise<void>;
  noteSessionUse(tokenHash: string, at: Date): Promise<void>;
  endSession(tokenHash: string): Promise<void>;
}
