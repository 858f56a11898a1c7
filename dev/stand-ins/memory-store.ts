import {randomUUID} from 'node:crypto';
import {Mutex} from 'async-mutex';
import {
  byEntity,
  ENTITIES,
  type Entity,
  type RecordOf,
} from '../../models/entities';
import type {Result} from '../../models/sync';
import {codeKey} from '../../rules/codes';
import {groupBy} from '../../rules/collections';
import {lookupOf} from '../../server/records/lookups';
import type {
  AccountStore,
  Announcement,
  Batch,
  Counters,
  Handover,
  LogEntry,
  LogQuery,
  RecordStore,
  Snapshot,
  Tombstone,
  Transaction,
} from '../../server/records/record-store';

/** The record store in memory, for the app's tests and the simulation. */
export class MemoryStore implements RecordStore, Snapshot, Transaction {
  private readonly turn = new Mutex();
  private readonly currentEpoch = randomUUID();
  private readonly tables = byEntity(() => new Map()) as {
    [E in Entity]: Map<string, RecordOf<E>>;
  };
  /** A map keeps its order, so the entries are always sorted by stamp. */
  private readonly log = new Map<string, Announcement & LogEntry>();
  private readonly deletions = new Map<string, Tombstone>();
  private readonly answers = new Map<string, Result>();
  private readonly handovers: (Handover & {movedAt: Date})[] = [];
  private readonly passwords = new Map<string, string>();
  private readonly sessions = new Map<
    string,
    {userId: string; lastUsedAt: Date}
  >();
  private serials: Counters = {order: 0, quote: 0, account: 0};
  private stamp = 0n;

  readonly accounts: AccountStore = {
    loginOf: async email => {
      const [user] = await this.find('users', 'emailKey', [codeKey(email)]);
      const passwordHash = user && this.passwords.get(user.id);
      return user && passwordHash ? {user, passwordHash} : undefined;
    },
    sessionOf: async tokenHash => {
      const session = this.sessions.get(tokenHash);
      const user = session && this.tables.users.get(session.userId);
      return user && {user, lastUsedAt: session.lastUsedAt};
    },
    addSession: async (tokenHash, userId, lastUsedAt) => {
      this.sessions.set(tokenHash, {userId, lastUsedAt});
    },
    noteSessionUse: async (tokenHash, at) => {
      const session = this.sessions.get(tokenHash);
      if (session) {
        session.lastUsedAt = at;
      }
    },
    endSession: async tokenHash => {
      this.sessions.delete(tokenHash);
    },
  };

  read: RecordStore['read'] = work => this.turn.runExclusive(() => work(this));

  write: RecordStore['write'] = work =>
    this.turn.runExclusive(() => work(this));

  get: Snapshot['get'] = async (entity, ids) =>
    ids.flatMap(id => this.tables[entity].get(id) ?? []);

  find: Snapshot['find'] = async (entity, key, values) => {
    const wanted = new Set<string | undefined>(values);
    const read = lookupOf(entity, key);
    return [...this.tables[entity].values()].filter(record =>
      read(record).some(value => wanted.has(value)),
    );
  };

  findIds: Transaction['findIds'] = async (entity, key, value) =>
    (await this.find(entity, key, [value])).map(record => record.id);

  epoch: Snapshot['epoch'] = async () => this.currentEpoch;

  lastStamp: Snapshot['lastStamp'] = async () => this.stamp;

  readLog: Snapshot['readLog'] = async (query, limit) =>
    this.logAfter(query).slice(0, limit);

  countLog: Snapshot['countLog'] = async query => {
    const groups = groupBy(this.logAfter(query), entry => entry.entity);
    return Object.fromEntries(
      [...groups].map(([entity, entries]) => [entity, entries.length]),
    );
  };

  tombstones: Transaction['tombstones'] = async ids =>
    [...this.deletions.values()].filter(({id}) => ids.includes(id));

  results: Transaction['results'] = async of =>
    of.flatMap(({userId, changeId}) => {
      const result = this.answers.get(`${userId}/${changeId}`);
      return result ? [{userId, result}] : [];
    });

  handedOver: Transaction['handedOver'] = async (repId, since) =>
    this.handovers
      .filter(it => it.repId === repId && it.movedAt >= since)
      .map(it => it.recordId);

  counters: Transaction['counters'] = async () => ({...this.serials});

  commit: Transaction['commit'] = async batch => {
    ENTITIES.forEach(entity => this.revise(entity, batch));
    batch.announcements.forEach(it => this.announce(it, batch.at));
    for (const tombstone of batch.tombstones) {
      this.deletions.set(`${tombstone.entity}/${tombstone.id}`, tombstone);
    }
    for (const handover of batch.handovers) {
      this.handovers.push({...handover, movedAt: batch.at});
    }
    for (const {userId, result} of batch.results) {
      this.answers.set(`${userId}/${result.id}`, result);
    }
    for (const {userId, passwordHash} of batch.passwords) {
      this.passwords.set(userId, passwordHash);
    }
    for (const [tokenHash, {userId}] of this.sessions) {
      if (batch.endSessionsOf.includes(userId)) {
        this.sessions.delete(tokenHash);
      }
    }
    this.serials = batch.counters ?? this.serials;
  };

  private revise<E extends Entity>(entity: E, batch: Batch): void {
    for (const {id, after} of batch.revisions[entity]) {
      if (after) {
        this.tables[entity].set(id, after);
      } else {
        this.tables[entity].delete(id);
      }
    }
  }

  private announce(announcement: Announcement, at: Date): void {
    const {entity, id, audience} = announcement;
    const key = `${entity}/${id}/${audience}`;
    const clockStamp = BigInt(at.getTime()) * 1000n;
    this.stamp = clockStamp > this.stamp ? clockStamp : this.stamp + 1n;
    this.log.delete(key);
    this.log.set(key, {...announcement, stamp: this.stamp});
  }

  private logAfter({
    after,
    upTo = this.stamp,
    audiences,
    except,
  }: LogQuery): LogEntry[] {
    return [...this.log.values()]
      .filter(({stamp}) => stamp > after && stamp <= upTo)
      .filter(
        ({audience}) => audiences?.includes(audience) ?? audience !== except,
      );
  }
}
