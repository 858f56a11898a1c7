import {settings, signIn} from './account';
import {admin} from './admin';
import {catalogEditor, catalogs} from './catalogs';
import {common, shell} from './common';
import {address, contacts, customers} from './customers';
import {documents} from './documents';
import {home} from './home';
import {map, trip} from './map';
import {media} from './media';
import {editor, orders, problems} from './orders';
import {products, quantity} from './products';
import {scanner} from './scanner';
import {buyerView, hints, paste, reorder, signature} from './selling';
import {repPromotions, sharing} from './sharing';
import {sheets} from './spreadsheets';
import {entities, sync} from './sync';
import {validation} from './validation';

export const en = {
  address,
  admin,
  catalogEditor,
  catalogs,
  buyerView,
  common,
  contacts,
  customers,
  documents,
  editor,
  entities,
  home,
  hints,
  map,
  media,
  orders,
  paste,
  problems,
  products,
  quantity,
  reorder,
  repPromotions,
  scanner,
  settings,
  sharing,
  sheets,
  shell,
  signature,
  signIn,
  sync,
  trip,
  validation,
};
