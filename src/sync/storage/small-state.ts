import type {Reducer} from '@reduxjs/toolkit';
import {getStoredState, persistReducer, type Storage} from 'redux-persist';
import type {KeyValueStorage} from '../../device/core-device';
import {readUnder} from './guarded-storage';

const PREFIX = 'state/';

/**
 * Storage for redux-persist, which answers a failed read by overwriting what
 * is stored, and does not report a failed write. So everything is read before
 * it starts, and a value that was not written is kept to be tried again.
 */
export class SmallState implements Storage {
  private readonly unwritten = new Set<string>();
  private writing: Promise<void> = Promise.resolve();

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly values: Map<string, string>,
  ) {}

  static async open(storage: KeyValueStorage): Promise<SmallState> {
    return new SmallState(storage, await readUnder(storage, PREFIX));
  }

  /** Keeps a slice, or only some of its fields. */
  persist<State>(
    key: string,
    reducer: Reducer<State>,
    whitelist?: (keyof State & string)[],
  ): Reducer<State> {
    const config = {key, keyPrefix: '', storage: this, whitelist, timeout: 0};
    return persistReducer(config, reducer) as unknown as Reducer<State>;
  }

  /** A slice's stored state, before there is a store. */
  async peek<State>(key: string): Promise<State | undefined> {
    return (await getStoredState({key, keyPrefix: '', storage: this})) as
      State | undefined;
  }

  /** Rejects unless everything handed over so far is stored. */
  flush(): Promise<void> {
    const write = async (): Promise<void> => {
      for (const key of [...this.unwritten]) {
        const value = this.values.get(key);
        await (value === undefined
          ? this.storage.removeMany([PREFIX + key])
          : this.storage.setMany({[PREFIX + key]: value}));
        if (this.values.get(key) === value) {
          this.unwritten.delete(key);
        }
      }
    };
    this.writing = this.writing.then(write, write);
    return this.writing;
  }

  async getItem(key: string): Promise<string | undefined> {
    return this.values.get(key);
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.values.get(key) !== value) {
      this.values.set(key, value);
      await this.writeSoon(key);
    }
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
    await this.writeSoon(key);
  }

  private async writeSoon(key: string): Promise<void> {
    this.unwritten.add(key);
    await Promise.allSettled([this.flush()]);
  }
}
