import {randomUUID} from 'node:crypto';
import type {Entity} from '../../../models/entities';
import type {ImportBatch} from './importer';

/** Ids for a batch's new records, looked up together so that storing each makes no query. */
export async function freshIds(
  {workspace, rows}: ImportBatch,
  entity: Entity,
): Promise<() => string> {
  const ids = rows.map(() => randomUUID());
  await workspace.getMany(entity, ids);
  return () => ids.pop() ?? randomUUID();
}
