import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {Screen} from '../../components/shell/Screen';
import {CurrentOrderPill} from '../order-editor/components/CurrentOrderPill';
import {DraftSwitcher} from '../order-editor/components/DraftSwitcher';
import {HandheldScans} from '../scanner/components/HandheldScans';
import {useToastedScan} from '../scanner/useToastedScan';
import {ProductBrowser} from './components/ProductBrowser';

export function ProductListScreen(): ReactElement {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const scan = useToastedScan();
  return (
    <Screen title={t('products.title')} isTop>
      <HandheldScans onCode={scan}>
        <DraftSwitcher />
        <ProductBrowser width={width} />
        <CurrentOrderPill />
      </HandheldScans>
    </Screen>
  );
}
