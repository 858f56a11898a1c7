import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Product} from '../../../../models/product';
import {EmptyState} from '../../../components/EmptyState';
import {PickerSheet} from '../../../components/PickerSheet';
import {
  searchProducts,
  selectProductsByName,
} from '../../../features/products/products.selectors';
import {useAppSelector} from '../../../hooks/useStore';

export function HotspotProductPicker(props: {
  onPick: (product: Product) => void;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const products = useAppSelector(selectProductsByName);
  return (
    <PickerSheet
      {...props}
      title={t('catalogEditor.chooseProduct')}
      items={products}
      search={searchProducts}
      describe={({name, sku}) => ({title: name, detail: sku})}
      empty={
        <EmptyState
          icon="tag-multiple-outline"
          title={t('catalogEditor.noProductsTitle')}
          message={t('catalogEditor.noProductsMessage')}
        />
      }
    />
  );
}
