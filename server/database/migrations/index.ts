import {records} from './001-records';
import {attempts} from './009-attempts';

/** A released migration never changes: add another. */
export const MIGRATIONS: Record<string, string> = {
  '001-records': records,
  '009-attempts': attempts,
};
