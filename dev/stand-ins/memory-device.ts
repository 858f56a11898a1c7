import {v4 as uuid} from 'uuid';
import type {
  CoreDevice,
  KeyValueStorage,
  Network,
  SecureStore,
} from '../../src/device/core-device';
import {MemoryFolder} from './memory-folder';

export type DiskOperation = 'read' | 'write' | 'remove';

/** A device in memory, whose disk, network and clock a test can make fail. */
export class MemoryDevice implements CoreDevice {
  /** By storage name, then key. */
  readonly disks = new Map<string, Map<string, string>>();
  readonly mediaFolders = new Map<string, MemoryFolder>();
  readonly secrets = new Map<string, string>();
  /** Called before each key is touched. Throw to make the operation fail there. */
  beforeDisk: (operation: DiskOperation, key: string) => void | Promise<void> =
    () => {};
  /** Stands between the app and the server. */
  intercept: (send: () => Promise<Response>, url: string) => Promise<Response> =
    send => send();
  clockErrorMs = 0;

  private network: Network = {isConnected: true, isWifi: true};
  private readonly watchers = new Set<(network: Network) => void>();

  constructor(private readonly send: typeof fetch) {}

  readonly secureStore: SecureStore = {
    get: async key => this.secrets.get(key),
    set: async (key, secret) => {
      this.secrets.set(key, secret);
    },
    remove: async key => {
      this.secrets.delete(key);
    },
  };

  readonly connectivity: CoreDevice['connectivity'] = {
    watch: (_serverUrl, listener) => {
      this.watchers.add(listener);
      listener(this.network);
      return () => this.watchers.delete(listener);
    },
  };

  fetch: typeof fetch = async (address, init) => {
    if (!this.network.isConnected) {
      throw new TypeError('Network request failed');
    }
    return this.intercept(() => this.send(address, init), String(address));
  };

  now = (): number => Date.now() + this.clockErrorMs;

  newId = (): string => uuid();

  onForeground: CoreDevice['onForeground'] = () => () => {};

  openStorage = (name: string): KeyValueStorage => {
    const disk = this.disks.get(name) ?? new Map<string, string>();
    this.disks.set(name, disk);
    const each = async (
      operation: DiskOperation,
      keys: string[],
      act: (key: string) => void,
    ): Promise<void> => {
      for (const key of keys) {
        await this.beforeDisk(operation, key);
        act(key);
      }
    };
    return {
      getAllKeys: async () => [...disk.keys()],
      async getMany(keys) {
        const values: Record<string, string | null> = {};
        await each('read', keys, key => (values[key] = disk.get(key) ?? null));
        return values;
      },
      setMany: entries =>
        each('write', Object.keys(entries), key =>
          disk.set(key, entries[key] ?? ''),
        ),
      removeMany: keys => each('remove', keys, key => disk.delete(key)),
    };
  };

  openMediaFolder = (account: string): MemoryFolder => {
    const folder =
      this.mediaFolders.get(account) ?? new MemoryFolder(this.fetch);
    this.mediaFolders.set(account, folder);
    return folder;
  };

  findFreeBytes = async (): Promise<number> => Infinity;

  setNetwork(change: Partial<Network>): void {
    this.network = {...this.network, ...change};
    this.watchers.forEach(listener => listener(this.network));
  }
}
