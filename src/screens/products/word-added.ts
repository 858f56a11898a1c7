import type {Product} from '../../../models/product';
import {shorten} from '../../../rules/shorten';
import {i18n} from '../../locales';

/** A longer name would make the toast cover the search field. */
const LONGEST_NAME = 32;

export const wordAdded = ({name}: Product, count: number): string =>
  i18n.t('products.added', {name: shorten(name, LONGEST_NAME), count});
