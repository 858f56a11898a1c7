import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Product} from '../../../../models/product';
import {EmptyState} from '../../../components/EmptyState';
import {PickerSheet} from '../../../components/PickerSheet';
import {useProductSource} from '../../admin/hooks/usePickerSources';

export function HotspotProductPicker(props: {
  onPick: (product: Product) => void;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const products = useProductSource();
  return (
    <PickerSheet
      {...props}
      title={t('catalogEditor.chooseProduct')}
      {...products}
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
