import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {NEW_RECORD} from '../../../../models/admin-navigation';
import type {Product} from '../../../../models/product';
import {stockLevel} from '../../../../rules/stock';
import {
  searchProducts,
  selectProductsByName,
} from '../../../features/products/products.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {useAdminNavigation} from '../../../navigations/admin.routes';
import {byNumber, type RecordColumn} from '../columns';
import {RecordList} from '../components/RecordList';
import {type Filter, KEEP_ALL} from '../hooks/useFinder';
import {useByLine} from '../hooks/useGroupings';
import {productColumns} from '../products/product-columns';
import {StockCell} from './StockCell';

const FILTERS: readonly Filter<Product>[] = [
  KEEP_ALL,
  {
    label: 'admin.inventory.low',
    keeps: product => stockLevel(product) === 'low',
  },
  {
    label: 'admin.inventory.out',
    keeps: product => stockLevel(product) === 'out',
  },
];

const stockColumn = (
  title: string,
  inputs: Map<string, TextInput | null>,
): RecordColumn<Product> => ({
  title,
  cell: (product, below) => (
    <StockCell product={product} belowId={below?.id} inputs={inputs} />
  ),
  compare: byNumber(product => product.stockQty),
  width: 132,
  isFigure: true,
});

export function InventorySection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAdminNavigation();
  const byLine = useByLine();
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  // While the cursor is in the table its rows stay put, however it is sorted or filtered.
  const products = useAppSelector(
    selectProductsByName,
    (shown, latest) =>
      shown === latest ||
      [...inputs.values()].some(input => input?.isFocused()),
  );
  const columns = useMemo(
    () => [
      ...productColumns(t, byLine),
      stockColumn(t('admin.products.stock'), inputs),
    ],
    [t, byLine, inputs],
  );
  return (
    <RecordList
      entity="products"
      items={products}
      search={searchProducts}
      searchLabel={t('products.search')}
      filters={FILTERS}
      grouping={byLine}
      columns={columns}
      add={{
        label: t('admin.products.add'),
        onPress: () =>
          navigation.setParams({section: 'products', chosenId: NEW_RECORD}),
      }}
      sheetKind={products.length > 0 ? 'stock' : 'products'}
      empty={{
        icon: 'warehouse',
        title: t('products.emptyTitle'),
        message: t('admin.inventory.emptyMessage'),
      }}
    />
  );
}
