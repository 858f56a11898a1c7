import type {AppThunk, RootState} from '../../../store';
import {buyerViewSwitched, draftChosen} from './current-order.slice';
import {selectCurrentDraft, selectOrder} from './orders.selectors';

/** While it is on, no screen shows sales figures, other customers or exact stock. */
export const selectIsBuyerView = (state: RootState): boolean =>
  state.currentOrder.isBuyerView;

/** The customer who is looking: the current order's, also once it is submitted. */
export const selectWatchingCustomerId = (
  state: RootState,
): string | undefined =>
  selectOrder(state, state.currentOrder.orderId)?.customerId;

export const selectMayShowCustomer = (
  state: RootState,
  customerId: string,
): boolean =>
  !selectIsBuyerView(state) || customerId === selectWatchingCustomerId(state);

export const switchBuyerView =
  (isOn: boolean): AppThunk =>
  (dispatch, getState) => {
    // An order submitted earlier may be the previous buyer's.
    dispatch(draftChosen(selectCurrentDraft(getState())?.id));
    dispatch(buyerViewSwitched(isOn));
  };
