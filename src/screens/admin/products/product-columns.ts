import type {TFunction} from 'i18next';
import type {Product} from '../../../../models/product';
import {formatNumber} from '../../../utils/format';
import {type RecordColumn} from '../columns';
import type {Grouping} from '../components/FilterChip';
import {nameColumn} from '../components/NameCell';
import {groupNamer} from '../hooks/useGroupings';
import {describeProduct} from './describe-product';

/** What the product table and the inventory table both begin with. */
export function productColumns(
  t: TFunction,
  byLine: Grouping<Product>,
): RecordColumn<Product>[] {
  const lineNameOf = groupNamer(byLine);
  return [
    nameColumn('products', t('admin.products.product'), describeProduct),
    {
      title: byLine.label,
      cell: lineNameOf,
      sortKey: lineNameOf,
      flex: 1.5,
      isExtra: true,
    },
    {
      title: t('admin.products.casePackShort'),
      cell: product => formatNumber(product.casePack),
      sortKey: product => product.casePack,
      width: 72,
      isFigure: true,
      isExtra: true,
    },
  ];
}
