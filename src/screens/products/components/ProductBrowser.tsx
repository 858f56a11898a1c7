import {useNavigation} from '@react-navigation/native';
import {
  memo,
  type ReactElement,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Product} from '../../../../models/product';
import {IconButton} from '../../../components/Button';
import {Chip, Chips} from '../../../components/Chips';
import {NoMatches} from '../../../components/EmptyState';
import {List} from '../../../components/List';
import {SearchField} from '../../../components/SearchField';
import {pictureGridSwitched} from '../../../features/orders/current-order.slice';
import {selectPurchases} from '../../../features/orders/reorders';
import {
  searchProducts,
  selectLinesByName,
  selectProductsOnSale,
} from '../../../features/products/products.selectors';
import {
  useCurrentDraftId,
  useCurrentSale,
} from '../../../hooks/useCurrentOrder';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {SIZES} from '../../../utils/theme';
import {arrangeProducts} from '../arrange-products';
import {NoProducts} from './NoProducts';
import {ProductRow} from './ProductRow';

const FIRST_DRAWN = 7;

interface ProductBrowserProps {
  /** Of the space that it fills. */
  width: number;
  /** Further buttons beside the search field. */
  children?: ReactNode;
}

/** Search, the filters, and the products as rows or as a grid of pictures. */
export const ProductBrowser = memo(function Browser({
  width,
  children,
}: ProductBrowserProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const products = useAppSelector(selectProductsOnSale);
  const lines = useAppSelector(selectLinesByName).filter(line => line.active);
  const purchases = useAppSelector(selectPurchases);
  const isGrid = useAppSelector(state => state.currentOrder.showsPictureGrid);
  const orderId = useCurrentDraftId();
  const sale = useCurrentSale();
  const [lineId, setLineId] = useState<string>();
  const [wantsBought, setWantsBought] = useState(false);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const bought = wantsBought && purchases.size > 0 ? purchases : undefined;

  const filtered = useMemo(
    () =>
      lineId || bought
        ? products.filter(
            it =>
              (!lineId || it.lineId === lineId) &&
              (!bought || bought.has(it.id)),
          )
        : products,
    [products, lineId, bought],
  );
  const found = useMemo(
    () => searchProducts(filtered, query),
    [filtered, query],
  );
  const {shape, ...grid} = arrangeProducts(
    width,
    isGrid,
    orderId !== undefined,
  );
  const renderRow = useCallback(
    (product: Product) => (
      <ProductRow
        product={product}
        sale={sale}
        orderId={orderId}
        shape={shape}
      />
    ),
    [sale, orderId, shape],
  );

  if (products.length === 0) {
    return <NoProducts />;
  }
  return (
    <View className="flex-1">
      <View className="px-4 pb-1 pt-3">
        <SearchField
          label={t(width < SIZES.compact ? 'common.search' : 'products.search')}
          value={typed}
          onChange={setTyped}>
          <IconButton
            label={t(isGrid ? 'products.showList' : 'products.showGrid')}
            icon={isGrid ? 'view-agenda-outline' : 'view-grid-outline'}
            kind="tinted"
            onPress={() => dispatch(pictureGridSwitched(!isGrid))}
          />
          {children}
          <IconButton
            label={t('scanner.open')}
            icon="barcode-scan"
            kind="filled"
            onPress={() => navigation.navigate('Scanner')}
          />
        </SearchField>
      </View>
      <Chips
        label={t('products.lineFilter')}
        choices={[
          {value: undefined, label: t('products.allLines')},
          ...lines.map(line => ({value: line.id, label: line.name})),
        ]}
        value={lineId}
        onChange={setLineId}>
        {purchases.size > 0 && (
          <Chip
            role="checkbox"
            label={t('reorder.boughtBefore')}
            icon="history"
            isChosen={wantsBought}
            onPress={() => setWantsBought(!wantsBought)}
          />
        )}
      </Chips>
      <List
        // A new list starts at its top, and draws its first products before the rest.
        key={[shape, lineId, wantsBought, query].join()}
        items={found}
        {...grid}
        initialNumToRender={Math.ceil(FIRST_DRAWN / grid.columns)}
        maxToRenderPerBatch={2}
        // Every mounted row is drawn again for another buyer.
        windowSize={2}
        renderRow={renderRow}
        empty={<NoMatches />}
      />
    </View>
  );
});
