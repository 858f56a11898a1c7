import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {Screen} from '../../components/shell/Screen';
import {CurrentOrderPill} from '../order-editor/components/CurrentOrderPill';
import {DraftSwitcher} from '../order-editor/components/DraftSwitcher';
import {ProductBrowser} from './components/ProductBrowser';

export function ProductListScreen(): ReactElement {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  return (
    <Screen title={t('products.title')} isTop>
      <DraftSwitcher />
      <ProductBrowser width={width} />
      <CurrentOrderPill />
    </Screen>
  );
}
