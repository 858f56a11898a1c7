export const customers = {
  title: 'Customers',
  detailTitle: 'Customer',
  search: 'Search name, account or town',
  find: 'Find the customer',
  emptyTitle: 'No customers yet',
  emptyMessage:
    'Add one here, with or without a connection, or ask a manager to assign you some.',
  emptyForManager: 'Add one here, or import your list in the admin console.',
  chooseTitle: 'Choose a customer',
  chooseMessage: 'Their addresses, contacts and orders appear here.',
  goneTitle: 'This customer is not here',
  goneMessage: 'They may have been assigned to someone else.',
  add: 'New customer',
  edit: 'Edit customer',
  name: 'Name',
  accountNo: 'Account number',
  accountNoHint: 'Leave it empty to be given one.',
  awaitingAccountNo: 'New account',
  terms: 'Payment terms',
  isActive: 'Active',
  isActiveHint:
    'An inactive customer keeps its history and takes no new orders.',
  billAddress: 'Billing address',
  shipAddress: 'Ship-to {{number}}',
  addShipAddress: 'Add a ship-to address',
  noAddress: 'No address yet',
  lookalikeTitle: 'This may be a customer you already have',
  tabs: {details: 'Details', order: 'Order history', quote: 'Quotes'},
  noHistory: {order: 'No orders yet', quote: 'No quotes yet'},
  noHistoryMessage: 'What you write for this customer is listed here.',
};

export const contacts = {
  title: 'Contacts',
  add: 'Add contact',
  edit: 'Edit contact',
  none: 'No contacts yet.',
  name: 'Name',
  role: 'Role',
  email: 'Email',
  phone: 'Phone',
  deleteTitle: 'Delete {{name}}?',
  deleteMessage: 'They will be removed from this customer on every device.',
};

export const address = {
  line1: 'Street',
  city: 'Town or city',
  region: 'State or region',
  postalCode: 'Postal code',
  country: 'Country',
};
