import {
  memo,
  type ReactElement,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {type FlatList, View} from 'react-native';
import type {Product} from '../../../../models/product';
import {Chips} from '../../../components/Chips';
import {EmptyState, NoMatches} from '../../../components/EmptyState';
import {List} from '../../../components/List';
import {SearchField} from '../../../components/SearchField';
import {
  searchProducts,
  selectLinesByName,
  selectProductsOnSale,
} from '../../../features/products/products.selectors';
import {
  useCurrentDraftId,
  useCurrentSale,
} from '../../../hooks/useCurrentOrder';
import {useAppSelector} from '../../../hooks/useStore';
import {PRODUCT_ROW_HEIGHTS, ProductRow} from './ProductRow';

const WIDTH_WITH_STEPPER = 560;
const WIDTH_WITHOUT = 400;

/** Search, the line filter and the products, for a space that is `width` wide. */
export const ProductBrowser = memo(function Browser({
  width,
}: {
  width: number;
}): ReactElement {
  const {t} = useTranslation();
  const products = useAppSelector(selectProductsOnSale);
  const lines = useAppSelector(selectLinesByName).filter(line => line.active);
  const orderId = useCurrentDraftId();
  const sale = useCurrentSale();
  const [lineId, setLineId] = useState<string>();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const list = useRef<FlatList<Product>>(null);

  const found = useMemo(
    () =>
      searchProducts(
        lineId ? products.filter(it => it.lineId === lineId) : products,
        query,
      ),
    [products, lineId, query],
  );
  useEffect(
    () => list.current?.scrollToOffset({offset: 0, animated: false}),
    [lineId, query],
  );

  if (products.length === 0) {
    return (
      <EmptyState
        icon="tag-multiple-outline"
        title={t('products.emptyTitle')}
        message={t('products.emptyMessage')}
      />
    );
  }
  const isStacked = orderId !== undefined && width < WIDTH_WITH_STEPPER;
  return (
    <View className="flex-1">
      <View className="px-4 pb-1 pt-3">
        <SearchField
          label={t('products.search')}
          value={typed}
          onChange={setTyped}
        />
      </View>
      <Chips
        label={t('products.lineFilter')}
        choices={[
          {value: undefined, label: t('products.allLines')},
          ...lines.map(line => ({value: line.id, label: line.name})),
        ]}
        value={lineId}
        onChange={setLineId}
      />
      <List
        ref={list}
        items={found}
        columns={Math.max(
          1,
          Math.floor(width / (orderId ? WIDTH_WITH_STEPPER : WIDTH_WITHOUT)),
        )}
        rowHeight={PRODUCT_ROW_HEIGHTS[isStacked ? 'stacked' : 'flat']}
        renderRow={product => (
          <ProductRow
            product={product}
            sale={sale}
            orderId={orderId}
            isStacked={isStacked}
          />
        )}
        empty={<NoMatches />}
      />
    </View>
  );
});
