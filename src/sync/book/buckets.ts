import type {SyncedRecord} from '../../../models/fields';

// Android cannot read back a value over about 2 MB. At three bytes a letter, this stays under 1 MB.
const MOST_LETTERS = 330_000;

export interface BucketText {
  index: number;
  text: string;
  /** Not in storage yet. It is written first, since it may hold records moved from another. */
  isNew: boolean;
}

/** One entity's records, in the groups that they are stored in. A record stays where it arrived. */
export class Buckets<Item extends SyncedRecord> {
  private readonly unsaved = new Set<number>();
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

  apply(changed: readonly Item[], removedIds: readonly string[]): void {
    if (changed.length === 0 && removedIds.length === 0) {
      return;
    }
    this.byId = undefined;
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
    // A set also visits what is added to it on the way.
    for (const index of this.unsaved) {
      const group = this.groups[index] ?? [];
      let text = JSON.stringify(group);
      while (text.length > MOST_LETTERS && group.length > 1) {
        this.set(this.groups.length, group.splice(Math.ceil(group.length / 2)));
        text = JSON.stringify(group);
      }
      texts.push({index, text, isNew: index >= this.savedCount});
    }
    return texts;
  }

  markSaved(): void {
    this.unsaved.clear();
    this.savedCount = this.groups.length;
  }

  private append(item: Item): void {
    const last = this.groups[this.groups.length - 1];
    if (last && last.length < this.capacity) {
      last.push(item);
      this.unsaved.add(this.groups.length - 1);
    } else {
      this.set(this.groups.length, [item]);
    }
  }

  private set(index: number, group: Item[]): void {
    this.groups[index] = group;
    this.unsaved.add(index);
  }
}
