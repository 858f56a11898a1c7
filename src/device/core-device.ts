import type {MediaFolder} from './media';

export type Unsubscribe = () => void;

/** The keychain, or the nearest thing that the device has. */
export interface SecureStore {
  get(key: string): Promise<string | undefined>;
  set(key: string, secret: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Each value is written whole or not at all; several values may be written in part. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Network {
  isConnected: boolean;
  /** Not known to be mobile data. */
  isWifi: boolean;
}

export interface Connectivity {
  /** Reports the network now, and whenever it changes. */
  watch(serverUrl: string, listener: (network: Network) => void): Unsubscribe;
}

/** What the store and sync need from a device. None of it draws anything. */
export interface CoreDevice {
  secureStore: SecureStore;
  openStorage(name: string): KeyValueStorage;
  openMediaFolder(account: string): MediaFolder;
  findFreeBytes(): Promise<number>;
  connectivity: Connectivity;
  onForeground(listener: () => void): Unsubscribe;
  fetch: typeof fetch;
  now(): number;
  newId(): string;
  /** A browser knows its server; a native app asks for the address. */
  serverUrl?: string;
}
