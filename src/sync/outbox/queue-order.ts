import {recordKey} from '../../../models/entities';
import {referencesOf} from '../../../models/references';
import type {Tables} from '../book/stored-book';
import {entryKey, type OutboxEntry} from './entry';

export interface Queue {
  /** In the order of their first edit, each after any that it refers to. */
  ready: OutboxEntry[];
  /** Waiting with a refused record that the server has never had. */
  held: OutboxEntry[];
}

export function arrangeQueue(
  entries: readonly OutboxEntry[],
  book: Tables,
): Queue {
  const byKey = new Map(entries.map(entry => [entryKey(entry), entry]));
  const blocks = new Map<OutboxEntry, boolean>();
  const queue: Queue = {ready: [], held: []};

  /** Places an entry, and says whether those that refer to it have to wait. */
  function place(entry: OutboxEntry): boolean {
    const known = blocks.get(entry);
    if (known !== undefined) {
      return known;
    }
    blocks.set(entry, false);
    let isStuck = entry.state === 'refused';
    if (entry.state === 'queued') {
      const targets =
        entry.op === 'put' ? referencesOf(entry.entity, entry.record) : [];
      isStuck = targets
        .flatMap(target => byKey.get(recordKey(target)) ?? [])
        .filter(target => target.op === 'put')
        .map(place)
        .includes(true);
      queue[isStuck ? 'held' : 'ready'].push(entry);
    }
    const isBlocking = isStuck && !book[entry.entity].has(entry.record.id);
    blocks.set(entry, isBlocking);
    return isBlocking;
  }

  [...entries].sort((a, b) => a.place - b.place).forEach(place);
  return queue;
}
