import {
  ENTITIES,
  type Entity,
  type RecordOf,
  type RecordRef,
} from '../models/entities';
import {type Reference, REFERENCES} from '../models/references';

export interface Use {
  entity: Entity;
  count: number;
}

type RecordsOf = <E extends Entity>(entity: E) => readonly RecordOf<E>[];

function countReferrers<E extends Entity>(
  entity: E,
  used: RecordRef,
  recordsOf: RecordsOf,
): number {
  const references = Object.values<Reference<E>>(REFERENCES[entity]).filter(
    ({target}) => target === used.entity,
  );
  return references.length === 0
    ? 0
    : recordsOf(entity).filter(record =>
        references.some(({ids}) => ids(record).includes(used.id)),
      ).length;
}

/** What refers to a record, and so keeps it from being deleted. */
export const usesOf = (used: RecordRef, recordsOf: RecordsOf): Use[] =>
  ENTITIES.map(entity => ({
    entity,
    count: countReferrers(entity, used, recordsOf),
  })).filter(({count}) => count > 0);
