import type {Entity, RecordOf} from '../../models/entities';
import {distinct} from '../../rules/collections';
import {type Lookup, lookupOf} from './lookups';
import type {Revision, Transaction} from './record-store';

interface Index<E extends Entity> {
  read: Lookup<E>;
  /** Values whose stored records are all in the cache. */
  loaded: Set<string>;
  /** Every id that has had the value; a record may have moved on since. */
  candidates: Map<string, Set<string>>;
}

/** One entity's records as a transaction sees them: what is stored, under its own changes. */
export class RecordCache<E extends Entity> {
  private readonly revisions = new Map<string, Revision<E>>();
  private readonly indexes = new Map<string, Index<E>>();

  constructor(
    private readonly transaction: Transaction,
    private readonly entity: E,
  ) {}

  async getMany(ids: readonly string[]): Promise<RecordOf<E>[]> {
    const unseen = ids.filter(id => !this.revisions.has(id));
    if (unseen.length > 0) {
      this.admit(await this.transaction.get(this.entity, unseen));
      for (const id of unseen.filter(it => !this.revisions.has(it))) {
        this.revisions.set(id, {id});
      }
    }
    return ids.flatMap(id => this.revisions.get(id)?.after ?? []);
  }

  async find(key: string, values: readonly string[]): Promise<RecordOf<E>[]> {
    const index = this.indexOn(key);
    const unseen = values.filter(value => !index.loaded.has(value));
    if (unseen.length > 0) {
      this.admit(await this.transaction.find(this.entity, key, unseen));
      unseen.forEach(value => index.loaded.add(value));
    }
    const wanted = new Set<string | undefined>(values);
    const ids = values.flatMap(value => [
      ...(index.candidates.get(value) ?? []),
    ]);
    const candidates = await this.getMany(distinct(ids));
    return candidates.filter(record =>
      index.read(record).some(value => wanted.has(value)),
    );
  }

  /** Counts without loading, since a product can be on any number of orders. */
  async count(key: string, value: string): Promise<number> {
    const ids = new Set(
      await this.transaction.findIds(this.entity, key, value),
    );
    const read = lookupOf(this.entity, key);
    for (const {id, after} of this.changed()) {
      if (after && read(after).includes(value)) {
        ids.add(id);
      } else {
        ids.delete(id);
      }
    }
    return ids.size;
  }

  async revise(id: string, after: RecordOf<E> | undefined): Promise<void> {
    await this.getMany([id]);
    this.revisions.set(id, {id, before: this.stored(id), after});
    this.indexes.forEach(index => this.enter(index, after));
  }

  /** A loaded record as it was before this transaction. */
  stored(id: string): RecordOf<E> | undefined {
    return this.revisions.get(id)?.before;
  }

  /** A loaded record as it is now. */
  present(id: string): RecordOf<E> | undefined {
    return this.revisions.get(id)?.after;
  }

  changed(): Revision<E>[] {
    return [...this.revisions.values()].filter(
      ({before, after}) => before !== after,
    );
  }

  private admit(records: readonly RecordOf<E>[]): void {
    for (const record of records) {
      const {id} = record;
      if (!this.revisions.has(id)) {
        this.revisions.set(id, {id, before: record, after: record});
        this.indexes.forEach(index => this.enter(index, record));
      }
    }
  }

  private indexOn(key: string): Index<E> {
    const known = this.indexes.get(key);
    if (known) {
      return known;
    }
    const index: Index<E> = {
      read: lookupOf(this.entity, key),
      loaded: new Set(),
      candidates: new Map(),
    };
    this.indexes.set(key, index);
    this.revisions.forEach(({after}) => this.enter(index, after));
    return index;
  }

  private enter(index: Index<E>, record: RecordOf<E> | undefined): void {
    if (record) {
      for (const value of distinct(index.read(record))) {
        const ids = index.candidates.get(value) ?? new Set();
        index.candidates.set(value, ids.add(record.id));
      }
    }
  }
}

export type RecordCaches = {[E in Entity]: RecordCache<E>};
