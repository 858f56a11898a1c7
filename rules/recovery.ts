import type {RecordOf} from '../models/entities';
import type {Holding, RecoveredEntity} from '../models/recovery';
import {isServerOwned} from './order-status';

export const holdingOf = (record: RecordOf<RecoveredEntity>): Holding => ({
  id: record.id,
  updatedAt: record.updatedAt,
  isSubmitted: 'status' in record && isServerOwned(record.status),
});

/** Whether a device's copy of a record is further along than a restored server's. */
export const isAheadOf = (
  held: Holding,
  stored: Omit<Holding, 'id'>,
): boolean =>
  !stored.isSubmitted &&
  (held.isSubmitted || held.updatedAt > stored.updatedAt);
