import {v4 as uuid} from 'uuid';
import type {Order} from '../../models/order';
import type {ApiClient} from './api-client';
import {
  aCompany,
  aContact,
  aCustomer,
  aLine,
  anOrder,
  aPaymentTerm,
  aProduct,
  aPromotion,
  aTier,
  put,
} from './builders';
import {addPicture} from './media';
import {aCatalogOf, addLink} from './shared-links';

const ONE_WORD = 'Kunstgewerbegroßhandelsgesellschaftsniederlassung';

const long = (start: string): string =>
  `${start} of the Northern Lakes and Mountains, ${ONE_WORD}`;

const ADDRESS = {
  line1: long('12345 Boulevard'),
  city: 'Rancho Santa Margarita',
  region: 'California',
  postalCode: '92688',
  country: 'United States of America',
};

export interface LongCompany {
  rep: ApiClient;
  productId: string;
  customerId: string;
  catalogId: string;
  draftId: string;
  orderId: string;
  buyerUrl: string;
}

/** One of everything, with names too long for a phone and sums in the hundreds of millions. */
export async function addLongCompany(manager: ApiClient): Promise<LongCompany> {
  const rep = await manager.addUser(
    'Maximiliana Featherstonehaugh Wolfeschlegelsteinhausen',
  );
  const picture = await addPicture(manager);
  const terms = aPaymentTerm({label: long('Terms'), depositPercent: '12.5'});
  const line = aLine({
    name: long('Antiques'),
    minOrderAmount: '25000000.00',
    minOrderQty: 1000,
  });
  const product = aProduct(line, {
    name: long('Antique chandelier'),
    sku: 'CHANDELIER-2031-BRASS-XXL-0000123456',
    barcode: '4006381333931',
    description: long('The pride'),
    imageUrls: [picture],
    basePrice: '12345.6789',
    casePack: 144,
    stockQty: 123_456_789,
  });
  const customer = aCustomer({
    name: long('Amalgamated Emporiums'),
    accountNo: 'ACCOUNT-2031-NORTHWEST-0000123456',
    assignedRepId: rep.user.id,
    paymentTermId: terms.id,
    billAddress: ADDRESS,
    shipAddresses: [ADDRESS],
  });
  const contact = aContact(customer, {
    name: long('Alexandrina'),
    role: long('Head buyer'),
    email: 'alexandrina.featherstonehaugh@purchasing.emporiums.example.com',
    phone: '+1 (555) 010-0100 extension 123456',
  });
  const promotion = aPromotion([product], '12.5', {
    name: long('Autumn fair'),
    startsAt: '2999-01-01',
  });
  const catalog = {...aCatalogOf([product], picture), title: long('Almanac')};
  await manager.store([
    put('company', aCompany({name: long('Wholesalers'), address: ADDRESS})),
    put('paymentTerms', terms),
    put('productLines', line),
    put('products', product),
    put('customers', customer),
    put('contacts', contact),
    put('priceTiers', aTier(product, 144_000, '12000.1234', customer)),
    put('promotions', promotion),
    put('catalogs', catalog),
  ]);

  const orderOf = (qty: number, fields?: Partial<Order>): Order =>
    anOrder(customer, [[product, qty]], {
      poNumber: 'PO-2031-NORTHWEST-0000123456',
      notes: long('Deliver to the dock'),
      ...fields,
    });
  const order = orderOf(72_000);
  const draft = orderOf(72_000, {status: 'draft'});
  await rep.store([put('orders', order), put('orders', draft)]);
  const link = await addLink(rep, contact, {
    catalogId: catalog.id,
    message: long('Greetings'),
  });
  await rep.call('POST', `/b/${link.token}/submit`, {
    id: uuid(),
    lines: [{productId: product.id, qty: 14_400}],
  });
  return {
    rep,
    productId: product.id,
    customerId: customer.id,
    catalogId: catalog.id,
    draftId: draft.id,
    orderId: order.id,
    buyerUrl: link.url,
  };
}
