import {v4 as uuid} from 'uuid';
import type {Catalog} from '../../models/catalog';
import type {Contact} from '../../models/customer';
import type {Product} from '../../models/product';
import type {LinkedShare, Share} from '../../models/share';
import type {ApiClient} from './api-client';
import {aCatalog, LONG_AGO} from './builders';

/** A catalog of one page, with these products' hotspots side by side. */
export const aCatalogOf = (
  products: readonly Product[],
  imageUrl: string = `/media/${uuid()}`,
): Catalog =>
  aCatalog({
    pages: [
      {
        imageUrl,
        hotspots: products.map(({id: productId}, index) => ({
          x: index / products.length,
          y: 0.1,
          w: 1 / products.length,
          h: 0.4,
          productId,
        })),
      },
    ],
  });

export const aShare = (contact: Contact, fields: Partial<Share>): Share => ({
  id: uuid(),
  updatedAt: LONG_AGO,
  customerId: contact.customerId,
  contactId: contact.id,
  message: '',
  ...fields,
});

export async function addLink(
  sender: ApiClient,
  contact: Contact,
  fields: Partial<Share>,
): Promise<LinkedShare> {
  const share = aShare(contact, fields);
  return (await sender.call<LinkedShare>('POST', '/shares', share)).body;
}
