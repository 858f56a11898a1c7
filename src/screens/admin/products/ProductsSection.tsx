import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Product} from '../../../../models/product';
import {toUnits} from '../../../../rules/money';
import {Picture} from '../../../components/media/Picture';
import {
  searchProducts,
  selectProductsByName,
} from '../../../features/products/products.selectors';
import {useMoney} from '../../../hooks/useMoney';
import {useAppSelector} from '../../../hooks/useStore';
import {useAdminNavigation} from '../../../navigations/admin.routes';
import {formatNumber} from '../../../utils/format';
import {RADII} from '../../../utils/theme';
import {type RecordColumn} from '../columns';
import {RecordList} from '../components/RecordList';
import {useChosen} from '../hooks/useChosen';
import {ACTIVITY_FILTERS} from '../hooks/useFinder';
import {useByLine} from '../hooks/useGroupings';
import {productColumns} from './product-columns';
import {ProductSheet} from './ProductSheet';

const PICTURE_COLUMN: RecordColumn<Product> = {
  title: '',
  cell: ({imageUrls}) => (
    <Picture url={imageUrls[0]} size="thumb" style={styles.picture} />
  ),
  width: 52,
};

export function ProductsSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAdminNavigation();
  const money = useMoney();
  const chosen = useChosen('products');
  const byLine = useByLine();
  const [lastSaved, setLastSaved] = useState<Product>();
  const onlyLine = byLine.groups.length === 1 ? byLine.groups[0] : undefined;
  const columns = useMemo(
    (): RecordColumn<Product>[] => [
      PICTURE_COLUMN,
      ...productColumns(t, byLine),
      {
        title: t('admin.products.stock'),
        cell: product => formatNumber(product.stockQty),
        sortKey: product => product.stockQty,
        isFigure: true,
        isExtra: true,
      },
      {
        title: t('admin.products.price'),
        cell: product => money(product.basePrice),
        sortKey: product => toUnits(product.basePrice),
        width: 112,
        isFigure: true,
      },
    ],
    [t, money, byLine],
  );
  return (
    <>
      <RecordList
        entity="products"
        items={useAppSelector(selectProductsByName)}
        search={searchProducts}
        searchLabel={t('products.search')}
        filters={ACTIVITY_FILTERS}
        grouping={byLine}
        columns={columns}
        onPressRow={chosen.open}
        add={{label: t('admin.products.add'), onPress: chosen.add}}
        sheetKind="products"
        extraAction={{
          label: t('admin.products.addPhotos'),
          icon: 'image-multiple-outline',
          onPress: () => navigation.navigate('Photos'),
        }}
        empty={{
          icon: 'tag-multiple-outline',
          title: t('products.emptyTitle'),
          message: t('admin.products.emptyMessage'),
        }}
      />
      {chosen.isOpen && (
        <ProductSheet
          record={chosen.record}
          suggestedLineId={lastSaved?.lineId ?? onlyLine?.id}
          onSaved={setLastSaved}
          onClose={chosen.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: {width: 40, height: 40, borderRadius: RADII.badge},
});
