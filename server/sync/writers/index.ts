import type {Entity} from '../../../models/entities';
import {companyWriter} from './company';
import {contactWriter} from './contacts';
import {customerWriter} from './customers';
import {type EntityWriter, plainWriter} from './entity-writer';
import {orderWriter} from './orders';
import {shareWriter} from './shares';
import {userWriter} from './users';

export const WRITERS: {[E in Entity]: EntityWriter<E>} = {
  company: companyWriter,
  users: userWriter,
  paymentTerms: plainWriter('paymentTerms'),
  productLines: plainWriter('productLines'),
  products: plainWriter('products'),
  customers: customerWriter,
  contacts: contactWriter,
  priceTiers: plainWriter('priceTiers'),
  promotions: plainWriter('promotions'),
  catalogs: plainWriter('catalogs'),
  orders: orderWriter,
  shares: shareWriter,
};
