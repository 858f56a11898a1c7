import type {Column} from '../../components/Table';

export interface RecordColumn<Item> extends Column<Item> {
  /** Left out on a phone. */
  isExtra?: boolean;
}

/** Stands in a cell that has no value. */
export const NO_VALUE = '—';
