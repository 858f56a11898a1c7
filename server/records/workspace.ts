import {type Company, COMPANY_ID, UNNAMED_COMPANY} from '../../models/company';
import {
  byEntity,
  type Entity,
  type RecordOf,
  recordKey,
  type RecordRef,
} from '../../models/entities';
import type {Result} from '../../models/sync';
import {dayIn} from '../../rules/calendar';
import {distinct} from '../../rules/collections';
import type {CoreServices} from '../services';
import {findAnnouncements, findHandovers} from './announcements';
import {RecordCache, type RecordCaches} from './record-cache';
import type {
  Batch,
  Counter,
  Counters,
  Tombstone,
  Transaction,
} from './record-store';

type Ids = Iterable<string | undefined>;

/**
 * The records of one writing transaction. Reads are cached and see earlier
 * writes; writes are stored together at the end. Load what a loop will need
 * with one `getMany` or `find` before it, and the loop makes no queries.
 */
export class Workspace {
  /** The transaction's time, as an `updatedAt`. */
  readonly now: string;
  private readonly caches: RecordCaches;
  private readonly tombstones = new Map<string, Tombstone>();
  private readonly deletions = new Map<string, string>();
  private readonly results: Batch['results'] = [];
  private readonly passwords: Batch['passwords'] = [];
  private readonly signedOut = new Set<string>();
  private counters?: Counters;

  constructor(
    readonly transaction: Transaction,
    readonly at: Date,
    readonly geocode?: CoreServices['geocode'],
  ) {
    this.now = at.toISOString();
    this.caches = byEntity(
      entity => new RecordCache(transaction, entity),
    ) as RecordCaches;
  }

  async get<E extends Entity>(
    entity: E,
    id: string | undefined,
  ): Promise<RecordOf<E> | undefined> {
    return id === undefined
      ? undefined
      : (this.caches[entity].present(id) ??
          (await this.getMany(entity, [id]))[0]);
  }

  getMany<E extends Entity>(entity: E, ids: Ids): Promise<RecordOf<E>[]> {
    return this.caches[entity].getMany(distinct(ids));
  }

  find<E extends Entity>(
    entity: E,
    key: string,
    values: Ids,
  ): Promise<RecordOf<E>[]> {
    return this.caches[entity].find(key, distinct(values));
  }

  count(entity: Entity, key: string, value: string): Promise<number> {
    return this.caches[entity].count(key, value);
  }

  async company(): Promise<Company> {
    return (await this.get('company', COMPANY_ID)) ?? UNNAMED_COMPANY;
  }

  /** In the company's time zone. */
  async today(): Promise<string> {
    return dayIn((await this.company()).timeZone, this.at);
  }

  put<E extends Entity>(entity: E, record: RecordOf<E>): Promise<void> {
    return this.caches[entity].revise(record.id, record);
  }

  async loadTombstones(ids: readonly string[]): Promise<void> {
    for (const tombstone of await this.transaction.tombstones(ids)) {
      this.deletions.set(recordKey(tombstone), tombstone.deletedAt);
    }
  }

  /** Of a record whose tombstone was loaded, or that was removed here. */
  deletedAt(record: RecordRef): string | undefined {
    return this.deletions.get(recordKey(record));
  }

  remove(tombstone: Tombstone): Promise<void> {
    if (tombstone.deletedAt > (this.deletedAt(tombstone) ?? '')) {
      this.deletions.set(recordKey(tombstone), tombstone.deletedAt);
      this.tombstones.set(recordKey(tombstone), tombstone);
    }
    return this.caches[tombstone.entity].revise(tombstone.id, undefined);
  }

  /** The next serial of a series. Only a commit uses it up, so there are no gaps. */
  async nextSerial(counter: Counter): Promise<number> {
    this.counters ??= await this.transaction.counters();
    return ++this.counters[counter];
  }

  keepResult(userId: string, result: Result): void {
    this.results.push({userId, result});
  }

  setPassword(userId: string, passwordHash: string): void {
    this.passwords.push({userId, passwordHash});
    this.endSessionsOf(userId);
  }

  endSessionsOf(userId: string): void {
    this.signedOut.add(userId);
  }

  async toBatch(): Promise<Batch> {
    return {
      at: this.at,
      revisions: byEntity(entity =>
        this.caches[entity].changed(),
      ) as Batch['revisions'],
      announcements: await findAnnouncements(this.caches),
      handovers: findHandovers(this.caches),
      tombstones: [...this.tombstones.values()],
      results: this.results,
      counters: this.counters,
      passwords: this.passwords,
      endSessionsOf: [...this.signedOut],
    };
  }
}

/** The one way to change synced records. If `work` throws, nothing is stored. */
export function writeRecords<Value>(
  {
    records,
    clock,
    geocode,
  }: Pick<CoreServices, 'records' | 'clock' | 'geocode'>,
  work: (workspace: Workspace) => Promise<Value>,
): Promise<Value> {
  return records.write(async transaction => {
    const workspace = new Workspace(transaction, clock(), geocode);
    const value = await work(workspace);
    await transaction.commit(await workspace.toBatch());
    return value;
  });
}
