import type {Contact, Customer} from '../../../models/customer';
import {groupBy} from '../../../rules/collections';
import {createSearch, sortByText} from '../../../rules/search';
import type {RootState} from '../../../store';
import {createBookSelector, selectAll} from '../records/records.selectors';

export const selectCustomersByName = createBookSelector(
  [selectAll.customers],
  customers => sortByText(customers, customer => customer.name),
);

export const selectActiveCustomers = createBookSelector(
  [selectCustomersByName],
  customers => customers.filter(customer => customer.active),
);

export const searchCustomers = createSearch<Customer>(
  ({name, accountNo, billAddress}) => [
    name,
    accountNo,
    billAddress.city,
    billAddress.region,
    billAddress.postalCode,
  ],
);

const selectContactsByCustomer = createBookSelector(
  [selectAll.contacts],
  contacts =>
    groupBy(
      sortByText(
        contacts.filter(contact => contact.active),
        contact => contact.name,
      ),
      contact => contact.customerId,
    ),
);

const NO_CONTACTS: readonly Contact[] = [];

export const selectContactsOf = (
  state: RootState,
  customerId: string,
): readonly Contact[] =>
  selectContactsByCustomer(state).get(customerId) ?? NO_CONTACTS;

export const selectTermsByDays = createBookSelector(
  [selectAll.paymentTerms],
  terms =>
    sortByText(terms, term => term.label).sort((a, b) => a.netDays - b.netDays),
);
