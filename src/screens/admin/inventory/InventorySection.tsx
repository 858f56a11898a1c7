import isEqual from 'fast-deep-equal';
import {type ReactElement, useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {NEW_RECORD} from '../../../../models/admin-navigation';
import type {Product} from '../../../../models/product';
import {stockLevel} from '../../../../rules/stock';
import {
  searchProducts,
  selectProductsByName,
} from '../../../features/products/products.selectors';
import {selectRecord} from '../../../features/records/records.selectors';
import {useAppSelector, useAppStore} from '../../../hooks/useStore';
import {useAdminNavigation} from '../../../navigations/admin.routes';
import {type RecordColumn} from '../columns';
import {RecordList} from '../components/RecordList';
import {type Filter, KEEP_ALL} from '../hooks/useFinder';
import {useByLine} from '../hooks/useGroupings';
import {productColumns} from '../products/product-columns';
import {StockCell} from './StockCell';

type Latest = (product: Product) => Product;

/**
 * A new count does not make a new list, so no row moves from under the cursor.
 * Sorting and filtering look the latest counts up when they are asked for.
 */
const haveSameRows = (
  shown: readonly Product[],
  latest: readonly Product[],
): boolean =>
  shown.length === latest.length &&
  shown.every(
    (product, index) =>
      product === latest[index] ||
      isEqual(product, {
        ...latest[index],
        stockQty: product.stockQty,
        updatedAt: product.updatedAt,
      }),
  );

const filtersOf = (latest: Latest): Filter<Product>[] => [
  KEEP_ALL,
  {label: 'admin.inventory.low', keeps: it => stockLevel(latest(it)) === 'low'},
  {label: 'admin.inventory.out', keeps: it => stockLevel(latest(it)) === 'out'},
];

function stockColumn(title: string, latest: Latest): RecordColumn<Product> {
  const inputs = new Map<string, TextInput | null>();
  return {
    title,
    cell: (product, below) => (
      <StockCell product={product} belowId={below?.id} inputs={inputs} />
    ),
    sortKey: product => latest(product).stockQty,
    width: 132,
    isFigure: true,
  };
}

export function InventorySection(): ReactElement {
  const {t} = useTranslation();
  const store = useAppStore();
  const navigation = useAdminNavigation();
  const byLine = useByLine();
  const products = useAppSelector(selectProductsByName, haveSameRows);
  const latest = useCallback<Latest>(
    product =>
      selectRecord(store.getState(), 'products', product.id) ?? product,
    [store],
  );
  const filters = useMemo(() => filtersOf(latest), [latest]);
  const columns = useMemo(
    () => [
      ...productColumns(t, byLine),
      stockColumn(t('admin.products.stock'), latest),
    ],
    [t, byLine, latest],
  );
  return (
    <RecordList
      entity="products"
      items={products}
      search={searchProducts}
      searchLabel={t('products.search')}
      filters={filters}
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
