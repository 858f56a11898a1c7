import type {KeyValueStorage} from '../../device/core-device';

const KEY = 'format';

/** A release that stores anything differently raises this, and converts older storage here. */
const FORMAT = 1;

/** What is stored was written by a later release, which this one could only damage. */
export class NewerFormatError extends Error {
  override name = 'NewerFormatError';
}

/** Resolves to the step that stamps new storage, to be run once every read has succeeded. */
export async function checkFormat(
  storage: KeyValueStorage,
): Promise<() => Promise<void>> {
  const {[KEY]: stored} = await storage.getMany([KEY]);
  if (Number(stored) > FORMAT) {
    throw new NewerFormatError(`The stored data has format ${stored}`);
  }
  return () => storage.setMany(stored ? {} : {[KEY]: String(FORMAT)});
}
