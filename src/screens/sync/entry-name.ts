import type {Entity, RecordOf} from '../../../models/entities';
import {orderLabel} from '../../../rules/order-numbers';
import type {RootState} from '../../../store';
import {selectCustomerNameOf} from '../../features/orders/orders.selectors';
import {selectRecord} from '../../features/records/records.selectors';
import type {OutboxEntry} from '../../sync/outbox/entry';

function nameOf(
  state: RootState,
  record: RecordOf<Entity>,
): string | undefined {
  if ('lines' in record) {
    return `${orderLabel(record)} · ${selectCustomerNameOf(state, record)}`;
  }
  if ('name' in record) {
    return record.name;
  }
  if ('label' in record) {
    return record.label;
  }
  if ('title' in record) {
    return record.title;
  }
  return 'productId' in record
    ? selectRecord(state, 'products', record.productId)?.name
    : selectRecord(state, 'customers', record.customerId)?.name;
}

/** What a person would call the record that an entry is about. */
export function selectEntryName(
  state: RootState,
  entry: OutboxEntry,
): string | undefined {
  const record =
    entry.op === 'put'
      ? entry.record
      : state.book.tables[entry.entity].get(entry.record.id);
  return record && nameOf(state, record);
}
