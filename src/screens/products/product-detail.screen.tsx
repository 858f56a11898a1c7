import type {RouteProp} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {RootRoutes} from '../../../models/navigation';
import type {Product} from '../../../models/product';
import {isOnSale} from '../../../rules/price-list';
import {EmptyState} from '../../components/EmptyState';
import {FootBar} from '../../components/FootBar';
import {Notice} from '../../components/Notice';
import {Page, Panes} from '../../components/Page';
import {Screen} from '../../components/shell/Screen';
import {selectTable} from '../../features/records/records.selectors';
import {useLayout} from '../../hooks/useLayout';
import {useAppSelector, useRecord} from '../../hooks/useStore';
import {SIZES} from '../../utils/theme';
import {Gallery, slideCountOf} from '../media/components/Gallery';
import {DraftSwitcher} from '../order-editor/components/DraftSwitcher';
import {AddToOrderBar} from './components/AddToOrderBar';
import {ProductFacts} from './components/ProductFacts';

function ProductView({product}: {product: Product}): ReactElement {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const {width, height} = useWindowDimensions();
  const lines = useAppSelector(selectTable.productLines);
  const side = Math.min(width - 2 * SIZES.pagePadding, height * 0.45);
  // Kept here, since the gallery moves when the tablet is turned.
  const [view, onChange] = useState({slide: 0, isFullScreen: false});
  const gallery = {product, view, onChange};
  const hasGallery = slideCountOf(product) > 0;
  const isInPage = hasGallery && !view.isFullScreen;

  const details = (
    <>
      <Page>
        {isInPage && !isWide && <Gallery {...gallery} heightInScroll={side} />}
        <ProductFacts product={product} />
      </Page>
      {isOnSale(product, lines) ? (
        <AddToOrderBar product={product} />
      ) : (
        <FootBar>
          <Notice accent="warning" title={t('products.noLongerSold')} />
        </FootBar>
      )}
    </>
  );
  const beside = isInPage && isWide && (
    <View className="flex-1 p-4">
      <Gallery {...gallery} />
    </View>
  );
  return (
    <>
      <Panes start={beside} end={details} fixed="end" width={460} />
      {hasGallery && view.isFullScreen && <Gallery {...gallery} />}
    </>
  );
}

export function ProductDetailScreen({
  route,
}: {
  route: RouteProp<RootRoutes, 'Product'>;
}): ReactElement {
  const {t} = useTranslation();
  const product = useRecord('products', route.params.productId);
  return (
    <Screen title={t('products.detailTitle')}>
      {product ? (
        <>
          <DraftSwitcher />
          <ProductView key={product.id} product={product} />
        </>
      ) : (
        <EmptyState
          icon="tag-off-outline"
          title={t('products.goneTitle')}
          message={t('products.goneMessage')}
        />
      )}
    </Screen>
  );
}
