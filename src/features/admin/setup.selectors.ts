import type {Entity} from '../../../models/entities';
import type {RootState} from '../../../store';
import {selectAll, selectTable} from '../records/records.selectors';
import {selectIsManager} from '../session/session.selectors';

const hasAny =
  (entity: Entity) =>
  (state: RootState): boolean =>
    state.book.tables[entity].size > 0 || selectTable[entity](state).size > 0;

const IS_DONE = {
  lines: hasAny('productLines'),
  products: hasAny('products'),
  terms: hasAny('paymentTerms'),
  people: (state: RootState) =>
    selectAll.users(state).some(user => user.role === 'rep'),
  customers: hasAny('customers'),
  company: hasAny('company'),
};

export type SetupStep = keyof typeof IS_DONE;
export const SETUP_STEPS = Object.keys(IS_DONE) as SetupStep[];

export const selectStepsToDo = (state: RootState): SetupStep[] =>
  selectIsManager(state)
    ? SETUP_STEPS.filter(step => !IS_DONE[step](state))
    : [];

export const selectIsSetUp = (state: RootState): boolean =>
  selectStepsToDo(state).length === 0;
