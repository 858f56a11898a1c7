import type {KeyValueStorage} from '../../device/core-device';

/** The device could not read or write, most often because it is full. */
export class StorageError extends Error {
  override name = 'StorageError';
}

export const asStorageError = (cause: unknown): never => {
  throw new StorageError('The device’s storage failed', {cause});
};

/**
 * Whatever a device throws, the app sees one kind of error. A sync that
 * outlives its store is stopped here, before it can overwrite the next store's work.
 */
export function guardStorage(
  storage: KeyValueStorage,
  isClosed: () => boolean,
): KeyValueStorage {
  const guard = async <Value>(work: () => Promise<Value>): Promise<Value> =>
    isClosed()
      ? asStorageError('The store is closed')
      : work().catch(asStorageError);
  return {
    getAllKeys: () => guard(() => storage.getAllKeys()),
    getMany: async keys =>
      keys.length > 0 ? guard(() => storage.getMany(keys)) : {},
    async setMany(entries) {
      if (Object.keys(entries).length > 0) {
        await guard(() => storage.setMany(entries));
      }
    },
    async removeMany(keys) {
      if (keys.length > 0) {
        await guard(() => storage.removeMany(keys));
      }
    },
  };
}

export const keysUnder = async (
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

/** Every value whose key has this prefix, by the rest of its key. */
export async function readUnder(
  storage: KeyValueStorage,
  prefix: string,
): Promise<Map<string, string>> {
  const values = await storage.getMany(await keysUnder(storage, prefix));
  return new Map(
    Object.entries(values).flatMap(([key, value]) =>
      value === null ? [] : [[key.slice(prefix.length), value] as const],
    ),
  );
}
