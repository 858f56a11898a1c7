import {records} from './001-records';
import {exportBatches} from './002-export-batches';
import {media} from './003-media';
import {salesFacts} from './005-sales-facts';
import {sharing} from './006-sharing';
import {attempts} from './009-attempts';

/** A released migration never changes: add another. */
export const MIGRATIONS: Record<string, string> = {
  '001-records': records,
  '002-export-batches': exportBatches,
  '003-media': media,
  '005-sales-facts': salesFacts,
  '006-sharing': sharing,
  '009-attempts': attempts,
};
