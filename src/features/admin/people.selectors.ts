import type {User} from '../../../models/user';
import {isManager} from '../../../rules/access';
import {isServerOwned} from '../../../rules/order-status';
import {createSearch, sortByText} from '../../../rules/search';
import {createBookSelector, selectAll} from '../records/records.selectors';

/** Reps, then managers, then those who are inactive. */
export const selectPeople = createBookSelector([selectAll.users], users => {
  const rankOf = (user: User): number =>
    user.active ? Number(isManager(user)) : 2;
  return sortByText(users, user => user.name).sort(
    (a, b) => rankOf(a) - rankOf(b),
  );
});

export const searchPeople = createSearch<User>(({name, email}) => [
  name,
  email,
]);

/** What can be assigned to a rep. */
export interface Holdings {
  customerIds: readonly string[];
  orderIds: readonly string[];
}

/** A person's customers, and those of their orders that would not follow one of these customers. */
export const selectHoldings = createBookSelector(
  [selectAll.customers, selectAll.orders, (_state, userId: string) => userId],
  (customers, orders, userId): Holdings => {
    const customerIds = new Set(
      customers.filter(it => it.assignedRepId === userId).map(it => it.id),
    );
    const orderIds = orders
      .filter(
        it =>
          it.assignedRepId === userId &&
          isServerOwned(it.status) &&
          !customerIds.has(it.customerId),
      )
      .map(it => it.id);
    return {customerIds: [...customerIds], orderIds};
  },
);
