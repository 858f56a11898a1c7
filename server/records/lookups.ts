import type {Entity, RecordOf} from '../../models/entities';
import {REFERENCES} from '../../models/references';
import {uniqueKeysOf} from '../../rules/uniqueness';

export type Lookup<E extends Entity> = (
  record: RecordOf<E>,
) => (string | undefined)[];

/** Reads a record's values under a key: a reference, a unique key, or else a plain field. */
export function lookupOf<E extends Entity>(entity: E, key: string): Lookup<E> {
  const reference = REFERENCES[entity][key];
  if (reference) {
    return reference.ids;
  }
  const unique = uniqueKeysOf(entity).find(([name]) => name === key)?.[1];
  return unique
    ? record => [unique(record)]
    : record => [String(record[key as keyof RecordOf<E>])];
}
