import type {Product} from '../../../models/product';
import {quantityInCases, withQuantity} from '../../../rules/drafts';
import {isOnSale} from '../../../rules/price-list';
import {roundUpToCase} from '../../../rules/quantities';
import {indexCodes} from '../../../rules/scanning';
import type {AppThunk} from '../../../store';
import {createBookSelector, selectTable} from '../records/records.selectors';
import {selectCurrentDraft} from './orders.selectors';
import {editDraft} from './orders.thunks';

export interface AddedScan {
  outcome: 'added';
  product: Product;
  orderId: string;
  qtyBefore: number;
  qty: number;
}

export type Scan =
  | AddedScan
  | {outcome: 'unknown'; code: string}
  | {outcome: 'inactive' | 'noOrder'; product: Product};

export const selectFindProduct = createBookSelector(
  [selectTable.products],
  products => indexCodes(products.values()),
);

/** Adds 1 unit to the current order, rounded up to a whole case. */
export const scanCode =
  (code: string): AppThunk<Promise<Scan>> =>
  async (dispatch, getState) => {
    const state = getState();
    const product = selectFindProduct(state)(code);
    const current = selectCurrentDraft(state);
    if (!product) {
      return {outcome: 'unknown', code};
    }
    if (!isOnSale(product, selectTable.productLines(state))) {
      return {outcome: 'inactive', product};
    }
    if (!current) {
      return {outcome: 'noOrder', product};
    }
    const {id: orderId} = current;
    const qtyBefore = quantityInCases(current, product);
    const qty = roundUpToCase(qtyBefore + 1, product.casePack);
    await dispatch(
      editDraft(orderId, draft => withQuantity(draft, product, qty)),
    );
    return {outcome: 'added', product, orderId, qtyBefore, qty};
  };

export const undoScan = ({
  orderId,
  product,
  qtyBefore,
}: AddedScan): AppThunk<Promise<void>> =>
  editDraft(orderId, draft => withQuantity(draft, product, qtyBefore));
