import type {SyncedRecord} from '../../../models/fields';
import {packBuckets, unpackBucket} from '../../../models/packed';

/**
 * One entity's records, in the groups that they are stored in. A record stays
 * where it arrived. A crash can leave it in two groups; its next change mends that.
 */
export class Buckets<Item extends SyncedRecord> {
  /** By index, with its text if that is already known. */
  private readonly unsaved = new Map<number, string | undefined>();
  private byId?: ReadonlyMap<string, Item>;

  constructor(
    private readonly capacity: number,
    private readonly groups: Item[][] = [],
  ) {}

  /** The same map until something changes. */
  table(): ReadonlyMap<string, Item> {
    if (!this.byId) {
      const table = new Map<string, Item>();
      this.groups.forEach(group =>
        group.forEach(item => table.set(item.id, item)),
      );
      this.byId = table;
    }
    return this.byId;
  }

  count(): number {
    return this.groups.reduce((sum, group) => sum + group.length, 0);
  }

  /** Takes a bucket as the server packed it, so that storing it costs no packing. */
  addPacked(text: string): void {
    this.set(this.groups.length, unpackBucket(text), text);
  }

  apply(changed: readonly Item[], removedIds: readonly string[]): void {
    if (changed.length === 0 && removedIds.length === 0) {
      return;
    }
    const unplaced = new Map(changed.map(item => [item.id, item]));
    const touched = new Set([...unplaced.keys(), ...removedIds]);
    const replace = (item: Item): Item | [] => {
      const next = touched.has(item.id) ? unplaced.get(item.id) : item;
      unplaced.delete(item.id);
      return next ?? [];
    };
    this.groups.forEach((group, index) => {
      if (group.some(item => touched.has(item.id))) {
        this.set(index, group.flatMap(replace));
      }
    });
    unplaced.forEach(item => this.append(item));
  }

  /** Writes what has changed, one bucket at a time, so that taps get through in between. */
  async save(
    write: (index: number, text: string) => Promise<void>,
  ): Promise<void> {
    const store = async (index: number, text: string): Promise<void> => {
      await write(index, text);
      this.unsaved.delete(index);
    };
    for (const [index, text] of [...this.unsaved]) {
      const items = this.groups[index] ?? [];
      const [first, ...overflow] =
        text === undefined ? packBuckets(items) : ([{items, text}] as const);
      // Records leave a bucket that has grown too large only once they are stored in another.
      for (const part of overflow) {
        this.set(this.groups.length, part.items, part.text);
        await store(this.groups.length - 1, part.text);
      }
      this.groups[index] = first.items;
      await store(index, first.text);
    }
  }

  private append(item: Item): void {
    const lastIndex = this.groups.length - 1;
    const last = this.groups[lastIndex];
    if (last && last.length < this.capacity) {
      last.push(item);
      this.set(lastIndex, last);
    } else {
      this.set(lastIndex + 1, [item]);
    }
  }

  private set(index: number, group: Item[], text?: string): void {
    this.groups[index] = group;
    this.unsaved.set(index, text);
    this.byId = undefined;
  }
}
