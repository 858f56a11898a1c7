import type {KeyValueStorage} from '../../device/core-device';

const PREFIX = 'parts/';

// Android writes a value of any size, but cannot read back one over about 2 MB. A letter takes up to three bytes.
const MOST_LETTERS = 500_000;

function cut(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = start + MOST_LETTERS;
    // Half of a surrogate pair would not survive being stored.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) {
      end++;
    }
    parts.push(text.slice(start, end));
  }
  return parts;
}

const ownerOf = (partKey: string): string =>
  partKey.slice(PREFIX.length, partKey.lastIndexOf('/'));

/**
 * Stores a long value as parts under new keys, and only then their list under
 * its own key. So it too is written whole or not at all.
 */
export function withLongValues(
  storage: KeyValueStorage,
  newId: () => string,
): KeyValueStorage {
  const knownParts = new Set<string>();

  const partsOf = (keys: readonly string[]): string[] =>
    [...knownParts].filter(part => keys.includes(ownerOf(part)));

  // The write itself has succeeded, so parts that cannot be removed wait for the next one.
  const discard = async (parts: string[]): Promise<void> => {
    if (parts.length > 0) {
      await storage.removeMany(parts).then(
        () => parts.forEach(part => knownParts.delete(part)),
        () => {},
      );
    }
  };

  async function writeParts(key: string, value: string): Promise<string> {
    const parts = Object.fromEntries(
      cut(value).map(text => [`${PREFIX}${key}/${newId()}`, text]),
    );
    Object.keys(parts).forEach(part => knownParts.add(part));
    await storage.setMany(parts);
    return Object.keys(parts).join('\n');
  }

  return {
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      keys
        .filter(key => key.startsWith(PREFIX))
        .forEach(part => knownParts.add(part));
      return keys.filter(key => !key.startsWith(PREFIX));
    },

    async getMany(keys) {
      const values = await storage.getMany(keys);
      for (const [key, value] of Object.entries(values)) {
        // Every other value is JSON, and cannot start so.
        if (value?.startsWith(PREFIX)) {
          const parts = value.split('\n');
          const texts = await storage.getMany(parts);
          values[key] = parts.map(part => texts[part]).join('');
        }
      }
      return values;
    },

    async setMany(entries) {
      const outdated = partsOf(Object.keys(entries));
      const short = {...entries};
      for (const [key, value] of Object.entries(entries)) {
        if (value.length > MOST_LETTERS) {
          short[key] = await writeParts(key, value);
        }
      }
      await storage.setMany(short);
      await discard(outdated);
    },

    async removeMany(keys) {
      await storage.removeMany(keys);
      await discard(partsOf(keys));
    },
  };
}
