import {Mutex} from 'async-mutex';
import type {KeyValueStorage} from '../../device/core-device';
import {readUnder} from '../storage/guarded-storage';
import {entryKey, type OutboxEntry} from './entry';

const PREFIX = 'outbox/';

/** An entry as screens should now see it. With no `entry`, `was` has left the outbox. */
export type EntryUpdate = {entry: OutboxEntry} | {was: OutboxEntry};

/**
 * This user's unconfirmed work, one storage key for each entry. An edit is
 * shown at once, but only counts as saved, and is only pushed, once it is stored.
 */
export class Outbox {
  onUpdate: (updates: EntryUpdate[]) => void = () => {};
  private readonly turn = new Mutex();
  private readonly beingWritten = new Map<string, OutboxEntry>();
  private lastPlace: number;

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly stored: Map<string, OutboxEntry>,
  ) {
    this.lastPlace = this.entries().reduce(
      (last, it) => Math.max(last, it.place),
      0,
    );
  }

  static async open(storage: KeyValueStorage): Promise<Outbox> {
    const texts = await readUnder(storage, PREFIX);
    return new Outbox(
      storage,
      new Map([...texts].map(([key, text]) => [key, JSON.parse(text)])),
    );
  }

  entries(): OutboxEntry[] {
    return [...this.stored.values()];
  }

  nextPlace(): number {
    return ++this.lastPlace;
  }

  /** Resolves once every write begun so far has ended. */
  whenWritten(): Promise<void> {
    return this.turn.runExclusive(() => {});
  }

  /** Replaces each record's entry. If the write fails, the edits are taken back and this rejects. */
  async save(entries: OutboxEntry[]): Promise<void> {
    entries.forEach(entry => this.beingWritten.set(entryKey(entry), entry));
    this.announce(entries);
    const release = (): void =>
      entries
        .filter(entry => this.beingWritten.get(entryKey(entry)) === entry)
        .forEach(entry => this.beingWritten.delete(entryKey(entry)));
    await this.turn.runExclusive(async () => {
      try {
        await this.write(entries);
        release();
      } catch (error) {
        release();
        this.announce(entries);
        throw error;
      }
    });
  }

  /**
   * Turns entries into something else, or with nothing removes them. One that
   * has been edited since is left alone, so an edit made during a push stays queued.
   */
  replace(
    entries: readonly OutboxEntry[],
    change: (entry: OutboxEntry) => OutboxEntry | undefined,
  ): Promise<OutboxEntry[]> {
    return this.turn.runExclusive(async () => {
      const unedited = entries.filter(
        entry => this.stored.get(entryKey(entry))?.changeId === entry.changeId,
      );
      const successors = unedited.flatMap(entry => change(entry) ?? []);
      const keptKeys = new Set(successors.map(entryKey));
      const leftKeys = unedited.map(entryKey).filter(key => !keptKeys.has(key));
      try {
        await this.write(successors);
        await this.storage.removeMany(leftKeys.map(key => PREFIX + key));
        leftKeys.forEach(key => this.stored.delete(key));
      } finally {
        this.announce([...unedited, ...successors]);
      }
      return successors;
    });
  }

  async remove(entries: readonly OutboxEntry[]): Promise<void> {
    await this.replace(entries, () => undefined);
  }

  private async write(entries: readonly OutboxEntry[]): Promise<void> {
    await this.storage.setMany(
      Object.fromEntries(
        entries.map(it => [PREFIX + entryKey(it), JSON.stringify(it)]),
      ),
    );
    entries.forEach(entry => this.stored.set(entryKey(entry), entry));
  }

  private announce(touched: readonly OutboxEntry[]): void {
    if (touched.length > 0) {
      this.onUpdate(
        touched.map(was => {
          const key = entryKey(was);
          const entry = this.beingWritten.get(key) ?? this.stored.get(key);
          return entry ? {entry} : {was};
        }),
      );
    }
  }
}
