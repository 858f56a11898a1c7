import {
  byEntity,
  ENTITIES,
  type Entity,
  type RecordOf,
} from '../../../models/entities';
import type {SyncedRecord} from '../../../models/fields';
import {bucketCapacity, unpackBucket} from '../../../models/packed';
import type {BookPart, Delta, EntityCounts} from '../../../models/sync';
import type {Role} from '../../../models/user';
import type {KeyValueStorage} from '../../device/core-device';
import {keysUnder, readUnder} from '../storage/guarded-storage';
import {Buckets} from './buckets';

const MARK_KEY = 'bookmark';
const PREFIX = 'book/';

export type Tables = {[E in Entity]: ReadonlyMap<string, RecordOf<E>>};

/** How far the stored book has been downloaded. */
export interface Bookmark {
  cursor: string;
  epoch: string;
  role: Role;
  /** Until a download from scratch has ended: its size, and where each unfinished part goes on. */
  download?: {counts: EntityCounts; left: Partial<Record<BookPart, string>>};
}

type Groups = Partial<Record<string, SyncedRecord[][]>>;

/**
 * The server's data on this device. Each download from scratch is a new
 * edition under keys of its own, so the old one stays whole until it is replaced.
 */
export class StoredBook {
  private readonly buckets: Record<Entity, Buckets<SyncedRecord>>;
  /** The stored mark is a whole edition's, and stays until this one is whole too. */
  private isUnderstudy = false;
  private isOnlyEdition = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly edition: string,
    public mark?: Bookmark,
    groups: Groups = {},
  ) {
    this.buckets = byEntity(
      entity => new Buckets(bucketCapacity(entity), groups[entity]),
    );
  }

  /** Nothing if there is no book, or a damaged one: it can always be downloaded again. */
  static async open(storage: KeyValueStorage): Promise<StoredBook | undefined> {
    const {[MARK_KEY]: stored} = await storage.getMany([MARK_KEY]);
    if (!stored) {
      return undefined;
    }
    try {
      const {edition, ...mark} = JSON.parse(stored) as Bookmark & {
        edition: string;
      };
      const groups: Groups = {};
      for (const [key, text] of await readUnder(
        storage,
        `${PREFIX}${edition}/`,
      )) {
        const [entity = '', index] = key.split('/');
        (groups[entity] ??= [])[Number(index)] = unpackBucket(text);
      }
      return new StoredBook(storage, edition, mark, groups);
    } catch (error) {
      if (error instanceof SyntaxError) {
        return undefined;
      }
      throw error;
    }
  }

  newEdition(edition: string): StoredBook {
    const next = new StoredBook(this.storage, edition);
    next.isUnderstudy = this.isWhole;
    return next;
  }

  get isWhole(): boolean {
    return this.mark !== undefined && !this.mark.download;
  }

  counts(): Record<Entity, number> {
    return byEntity(entity => this.buckets[entity].count());
  }

  tables(): Tables {
    return byEntity(entity => this.buckets[entity].table()) as Tables;
  }

  add({changes, removed}: Delta): Promise<void> {
    ENTITIES.forEach(entity =>
      this.buckets[entity].apply(changes[entity], removed[entity]),
    );
    return this.save();
  }

  /** Each line of a packed page is an entity, a space, and a bucket. */
  addPacked(page: string): Promise<void> {
    for (const line of page.split('\n').filter(Boolean)) {
      const space = line.indexOf(' ');
      this.buckets[line.slice(0, space) as Entity].addPacked(
        line.slice(space + 1),
      );
    }
    return this.save();
  }

  /** Written after the records, so that a crash repeats a page and never skips one. */
  async setMark(mark: Bookmark): Promise<void> {
    const isSame = JSON.stringify(mark) === JSON.stringify(this.mark);
    if (!isSame && !(this.isUnderstudy && mark.download)) {
      const {edition} = this;
      await this.storage.setMany({
        [MARK_KEY]: JSON.stringify({edition, ...mark}),
      });
    }
    this.mark = mark;
  }

  async removeOtherEditions(): Promise<void> {
    if (!this.isOnlyEdition) {
      const keys = await keysUnder(this.storage, PREFIX);
      await this.storage.removeMany(
        keys.filter(key => !key.startsWith(`${PREFIX}${this.edition}/`)),
      );
      this.isOnlyEdition = true;
    }
  }

  private async save(): Promise<void> {
    for (const entity of ENTITIES) {
      await this.buckets[entity].save((index, text) =>
        this.storage.setMany({
          [`${PREFIX}${this.edition}/${entity}/${index}`]: text,
        }),
      );
    }
  }
}
