import type {SyncedRecord} from '../../../models/fields';
import {packBuckets, unpackBucket} from '../../../models/packed';

export interface BucketText {
  index: number;
  text: string;
  /** Not in storage yet. It is written first, since it may hold records moved from another. */
  isNew: boolean;
}

/**
 * One entity's records, in the groups that they are stored in. A record stays
 * where it arrived. A crash can leave it in two groups; its next change mends that.
 */
export class Buckets<Item extends SyncedRecord> {
  /** By index, with its text if that is already known. */
  private readonly unsaved = new Map<number, string | undefined>();
  private savedCount: number;
  private byId?: ReadonlyMap<string, Item>;

  constructor(
    private readonly capacity: number,
    private readonly groups: Item[][] = [],
  ) {
    this.savedCount = groups.length;
  }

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

  /** What has changed since `markSaved`. A bucket that has grown too large is split. */
  serialize(): BucketText[] {
    const texts: BucketText[] = [];
    // A map also visits what is added to it on the way.
    for (const [index, known] of this.unsaved) {
      if (known === undefined) {
        packBuckets(this.groups[index] ?? []).forEach(({items, text}, part) =>
          this.set(part === 0 ? index : this.groups.length, items, text),
        );
      }
      texts.push({
        index,
        text: this.unsaved.get(index) ?? '',
        isNew: index >= this.savedCount,
      });
    }
    return texts;
  }

  markSaved(): void {
    this.unsaved.clear();
    this.savedCount = this.groups.length;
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
