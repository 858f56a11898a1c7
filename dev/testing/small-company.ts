import type {Contact, Customer} from '../../models/customer';
import type {PaymentTerm} from '../../models/payment-term';
import type {Product, ProductLine} from '../../models/product';
import type {ApiClient} from './api-client';
import {
  aContact,
  aCustomer,
  aLine,
  aPaymentTerm,
  aProduct,
  put,
} from './builders';

export interface SmallCompany {
  rep: ApiClient;
  otherRep: ApiClient;
  terms: PaymentTerm;
  line: ProductLine;
  /** 10.00 each. */
  teapot: Product;
  /** 4.00 each, in cases of 6. */
  mug: Product;
  /** Assigned to `rep`. */
  customer: Customer;
  contact: Contact;
}

/** Two reps, two products and a customer: enough to write an order. */
export async function addSmallCompany(
  manager: ApiClient,
): Promise<SmallCompany> {
  const rep = await manager.addUser('Riley Rep');
  const otherRep = await manager.addUser('Blake Other');
  const terms = aPaymentTerm();
  const line = aLine();
  const teapot = aProduct(line, {sku: 'TEA-1', barcode: '012345678905'});
  const mug = aProduct(line, {
    sku: 'MUG-6',
    name: 'Mug',
    basePrice: '4.00',
    casePack: 6,
  });
  const address = {
    line1: '12 Elm Street',
    city: 'Austin',
    region: 'TX',
    postalCode: '78701',
    country: 'USA',
  };
  const customer = aCustomer({
    accountNo: 'CG-1',
    assignedRepId: rep.user.id,
    paymentTermId: terms.id,
    billAddress: address,
    shipAddresses: [{...address, line1: '3 Dock Road'}],
  });
  const contact = aContact(customer, {
    email: 'pat@example.com',
    phone: '555-0100',
  });
  await manager.store([
    put('paymentTerms', terms),
    put('productLines', line),
    put('products', teapot),
    put('products', mug),
    put('customers', customer),
    put('contacts', contact),
  ]);
  return {rep, otherRep, terms, line, teapot, mug, customer, contact};
}
