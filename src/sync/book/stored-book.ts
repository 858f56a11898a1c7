import {
  byEntity,
  ENTITIES,
  type Entity,
  type RecordOf,
  weightOf,
} from '../../../models/entities';
import type {SyncedRecord} from '../../../models/fields';
import type {Delta} from '../../../models/sync';
import type {Role} from '../../../models/user';
import type {KeyValueStorage} from '../../device/core-device';
import {keysUnder, readUnder} from '../storage/guarded-storage';
import {Buckets} from './buckets';

const MARK_KEY = 'bookmark';
const PREFIX = 'book/';
const BUCKET_WEIGHT = 1500;

export type Tables = {[E in Entity]: ReadonlyMap<string, RecordOf<E>>};

/** How far the stored book has been downloaded. */
export interface Bookmark {
  cursor: string;
  epoch: string;
  role: Role;
  /** A first download has run to its end. */
  isComplete: boolean;
}

type Groups = Partial<Record<string, SyncedRecord[][]>>;

/**
 * The server's data on this device. Each download from scratch is a new
 * edition under keys of its own, so the old one stays whole until it is replaced.
 */
export class StoredBook {
  private readonly buckets: Record<Entity, Buckets<SyncedRecord>>;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly edition: string,
    public mark?: Bookmark,
    groups: Groups = {},
  ) {
    this.buckets = byEntity(
      entity =>
        new Buckets(
          Math.ceil(BUCKET_WEIGHT / weightOf(entity)),
          groups[entity],
        ),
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
        (groups[entity] ??= [])[Number(index)] = JSON.parse(text);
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
    return new StoredBook(this.storage, edition);
  }

  tables(): Tables {
    return byEntity(entity => this.buckets[entity].table()) as Tables;
  }

  async add({changes, removed}: Delta): Promise<void> {
    const added: Record<string, string> = {};
    const rewritten: Record<string, string> = {};
    for (const entity of ENTITIES) {
      this.buckets[entity].apply(changes[entity], removed[entity]);
      for (const {index, text, isNew} of this.buckets[entity].serialize()) {
        (isNew ? added : rewritten)[
          `${PREFIX}${this.edition}/${entity}/${index}`
        ] = text;
      }
    }
    await this.storage.setMany(added);
    await this.storage.setMany(rewritten);
    ENTITIES.forEach(entity => this.buckets[entity].markSaved());
  }

  /** Written after the records, so that a crash repeats a page and never skips one. */
  async setMark(mark: Bookmark): Promise<void> {
    if (JSON.stringify(mark) !== JSON.stringify(this.mark)) {
      const {edition} = this;
      await this.storage.setMany({
        [MARK_KEY]: JSON.stringify({edition, ...mark}),
      });
      this.mark = mark;
    }
  }

  async removeOtherEditions(): Promise<void> {
    const keys = await keysUnder(this.storage, PREFIX);
    await this.storage.removeMany(
      keys.filter(key => !key.startsWith(`${PREFIX}${this.edition}/`)),
    );
  }
}
