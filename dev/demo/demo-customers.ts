import type {Contact, Customer} from '../../models/customer';
import type {PaymentTerm} from '../../models/payment-term';
import {fold} from '../../rules/search';
import type {Random} from '../random';
import {DEMO_SHOPS} from './shops';

const TERMS = [
  {label: 'Net 30', netDays: 30, depositPercent: '0'},
  {label: 'Net 60', netDays: 60, depositPercent: '0'},
  {label: 'Due on receipt', netDays: 0, depositPercent: '0'},
  {label: '50% deposit, Net 30', netDays: 30, depositPercent: '50'},
];

const BOOKKEEPERS = [
  'Chris Alder',
  'Robin Pace',
  'Lee Sandoval',
  'Jamie Frost',
];

export function demoCustomers(
  random: Random,
  updatedAt: string,
  repIds: Record<keyof typeof DEMO_SHOPS, string>,
): {paymentTerms: PaymentTerm[]; customers: Customer[]; contacts: Contact[]} {
  const synced = (): {id: string; updatedAt: string; active: true} => ({
    id: random.id(),
    updatedAt,
    active: true,
  });
  const paymentTerms = TERMS.map(terms => ({...synced(), ...terms}));
  const customers: Customer[] = [];
  const contacts: Contact[] = [];

  const addContact = (customerId: string, name: string, role: string): number =>
    contacts.push({
      ...synced(),
      customerId,
      name,
      role,
      email: `${fold(name).replace(' ', '.')}@example.com`,
      phone: `555-01${String(contacts.length).padStart(2, '0')}`,
    });

  for (const territory of ['east', 'west'] as const) {
    for (const [name, line1, city, region, postalCode, buyer] of DEMO_SHOPS[
      territory
    ]) {
      const billAddress = {line1, city, region, postalCode, country: 'USA'};
      const stockroom = {
        ...billAddress,
        line1: `${random.between(2, 90)} Depot Road`,
      };
      const customer = {
        ...synced(),
        name,
        accountNo: `A-${1001 + customers.length}`,
        billAddress,
        shipAddresses: random.chance(0.3)
          ? [billAddress, stockroom]
          : [billAddress],
        paymentTermId: (random.chance(0.5)
          ? paymentTerms[0]
          : random.pick(paymentTerms)
        )?.id,
        assignedRepId: repIds[territory],
      };
      customers.push(customer);
      addContact(customer.id, buyer, random.pick(['Owner', 'Buyer']));
      if (random.chance(0.35)) {
        addContact(customer.id, random.pick(BOOKKEEPERS), 'Accounts payable');
      }
    }
  }
  return {paymentTerms, customers, contacts};
}
