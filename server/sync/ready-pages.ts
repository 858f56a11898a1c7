import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import {Mutex} from 'async-mutex';
import {LRUCache} from 'lru-cache';
import {ENTITIES, type Entity, type RecordOf} from '../../models/entities';
import {bucketCapacity, packBuckets} from '../../models/packed';
import {type Delta, LARGEST_PAGE} from '../../models/sync';
import type {User} from '../../models/user';
import {chunk} from '../../rules/collections';
import type {LogQuery, Snapshot} from '../records/record-store';
import {type LogPage, readDelta, readLogPage} from './log-pages';

const CACHE_BYTES = 128 * 1024 * 1024;

export interface ReadyPage extends Omit<LogPage, 'entries'> {
  entryCount: number;
  /** A line for each bucket: its entity, a space, and its text. */
  gzipped: Buffer;
}

const linesOf = (changes: Delta['changes']): string[] =>
  ENTITIES.flatMap(entity =>
    chunk<RecordOf<Entity>>(changes[entity], bucketCapacity(entity))
      .flatMap(packBuckets)
      .map(({text}) => `${entity} ${text}`),
  );

/**
 * Pages of the log, packed and compressed once for all who may read them. Any
 * change moves a record's entry to the log's end, so a page is exactly right
 * for as long as its stretch of the log has lost no entry.
 */
export class ReadyPages {
  private readonly cache = new LRUCache<string, ReadyPage>({
    maxSize: CACHE_BYTES,
    sizeCalculation: page => page.gzipped.length,
  });

  /** Whoever asks for a page that is being made waits for it, and does not make it too. */
  private readonly turns = new LRUCache<string, Mutex>({
    max: 1000,
    memoMethod: () => new Mutex(),
  });

  get(
    snapshot: Snapshot,
    user: User,
    epoch: string,
    query: LogQuery,
  ): Promise<ReadyPage> {
    const key = [epoch, query.after, query.audiences, query.except].join(' ');
    return this.turns
      .memo(key)
      .runExclusive(() => this.findOrBuild(snapshot, user, key, query));
  }

  private async findOrBuild(
    snapshot: Snapshot,
    user: User,
    key: string,
    query: LogQuery,
  ): Promise<ReadyPage> {
    const known = this.cache.get(key);
    if (known) {
      const counts = await snapshot.countLog({...query, upTo: known.last});
      const left = Object.values(counts).reduce((sum, count) => sum + count, 0);
      const isLast = async (): Promise<boolean> =>
        (await snapshot.readLog({...query, after: known.last}, 1)).length === 0;
      if (left === known.entryCount && (known.hasMore || (await isLast()))) {
        return known;
      }
      // Keeping its end keeps the pages after it.
      if (known.hasMore && left > known.entryCount / 2) {
        const entries = await snapshot.readLog(query, left);
        return this.build(snapshot, user, key, {...known, entries});
      }
    }
    return this.build(
      snapshot,
      user,
      key,
      await readLogPage(snapshot, query, LARGEST_PAGE),
    );
  }

  private async build(
    snapshot: Snapshot,
    user: User,
    key: string,
    {entries, last, hasMore}: LogPage,
  ): Promise<ReadyPage> {
    const {changes} = await readDelta(snapshot, user, entries);
    const gzipped = await promisify(gzip)(linesOf(changes).join('\n'), {
      level: 3,
    });
    const page = {last, hasMore, entryCount: entries.length, gzipped};
    this.cache.set(key, page);
    return page;
  }
}
