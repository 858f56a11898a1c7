import type {Entity, RecordOf} from '../../../models/entities';
import {canMove, isServerOwned} from '../../../rules/order-status';
import type {AppThunk} from '../../../store';
import {selectRecord} from '../records/records.selectors';
import {saveRecords} from '../records/records.thunks';
import type {Holdings} from './people.selectors';

/** Sets fields on the latest version of each record that they still apply to. */
const setFields =
  <E extends Entity>(
    entity: E,
    ids: readonly string[],
    fields: Partial<RecordOf<E>>,
    appliesTo: (record: RecordOf<E>) => boolean,
  ): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(
      saveRecords(
        entity,
        ids.flatMap(id => {
          const record = selectRecord(getState(), entity, id);
          return record && appliesTo(record) ? [{...record, ...fields}] : [];
        }),
        {assigns: 'assignedRepId' in fields},
      ),
    );

export const acceptOrders = (
  orderIds: readonly string[],
): AppThunk<Promise<void>> =>
  setFields('orders', orderIds, {status: 'accepted'}, ({status}) =>
    canMove(status, 'accepted', 'manager'),
  );

export const rejectOrder = (
  orderId: string,
  rejectReason: string,
): AppThunk<Promise<void>> =>
  setFields(
    'orders',
    [orderId],
    {status: 'rejected', rejectReason},
    ({status}) => canMove(status, 'rejected', 'manager'),
  );

/** The server moves each customer's history along with it. A draft moves only that way. */
export const assignTo =
  (
    assignedRepId: string,
    {customerIds = [], orderIds = []}: Partial<Holdings>,
  ): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(
      setFields(
        'customers',
        customerIds,
        {assignedRepId},
        it => it.assignedRepId !== assignedRepId,
      ),
    );
    await dispatch(
      setFields('orders', orderIds, {assignedRepId}, it =>
        isServerOwned(it.status),
      ),
    );
  };

export const setStock = (
  productId: string,
  stockQty: number,
): AppThunk<Promise<void>> =>
  setFields(
    'products',
    [productId],
    {stockQty},
    it => it.stockQty !== stockQty,
  );

export const setUserActive = (
  userId: string,
  active: boolean,
): AppThunk<Promise<void>> =>
  setFields('users', [userId], {active}, it => it.active !== active);
