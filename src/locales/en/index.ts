import {settings, signIn} from './account';
import {admin} from './admin';
import {catalogEditor, catalogs} from './catalogs';
import {common, shell} from './common';
import {address, contacts, customers} from './customers';
import {documents} from './documents';
import {home} from './home';
import {media} from './media';
import {editor, orders, problems} from './orders';
import {products, quantity} from './products';
import {repPromotions, sharing} from './sharing';
import {sheets} from './spreadsheets';
import {entities, sync} from './sync';
import {validation} from './validation';

export const en = {
  address,
  admin,
  catalogEditor,
  catalogs,
  common,
  contacts,
  customers,
  documents,
  editor,
  entities,
  home,
  media,
  orders,
  problems,
  products,
  quantity,
  repPromotions,
  settings,
  sharing,
  sheets,
  shell,
  signIn,
  sync,
  validation,
};
