import type {PDFEmbeddedPage} from '@cantoo/pdf-lib';
import type {Order} from '../models/order';
import type {OrderPart} from './order-parts';
import type {Pages, Passage} from './pages';
import type {Stationery} from './stationery';
import type {Styles} from './styles';
import type {DocumentWord} from './words';

/** One part of an order while it is being drawn. */
export interface OrderSheet extends Omit<Stationery, 'fonts' | 'logo'> {
  order: Order;
  part: OrderPart;
  pages: Pages;
  styles: Styles;
  logo?: PDFEmbeddedPage;
}

export const labelOf = (
  {styles, say}: OrderSheet,
  word: DocumentWord,
): Passage => [styles.label, say(word).toUpperCase()];
