import {records} from './001-records';

/** A released migration never changes: add another. */
export const MIGRATIONS: Record<string, string> = {
  '001-records': records,
};
