import type {RouteProp} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {RootRoutes} from '../../../models/navigation';
import type {Product} from '../../../models/product';
import {isOnSale} from '../../../rules/price-list';
import {EmptyState} from '../../components/EmptyState';
import {FootBar} from '../../components/FootBar';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {Screen} from '../../components/shell/Screen';
import {selectTable} from '../../features/records/records.selectors';
import {useLayout} from '../../hooks/useLayout';
import {useAppSelector, useRecord} from '../../hooks/useStore';
import {Gallery, slideCountOf} from '../media/components/Gallery';
import {DraftSwitcher} from '../order-editor/components/DraftSwitcher';
import {AddToOrderBar} from './components/AddToOrderBar';
import {ProductFacts} from './components/ProductFacts';

function ProductView({product}: {product: Product}): ReactElement {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const {height} = useWindowDimensions();
  const lines = useAppSelector(selectTable.productLines);
  const hasGallery = slideCountOf(product) > 0;

  return (
    <View className="flex-1 flex-row">
      {hasGallery && isWide && (
        <View className="flex-1 py-4 pl-4">
          <Gallery product={product} />
        </View>
      )}
      <View style={hasGallery && isWide ? styles.pane : styles.whole}>
        <Page>
          {hasGallery && !isWide && (
            <Gallery product={product} heightInScroll={height * 0.4} />
          )}
          <ProductFacts product={product} />
        </Page>
        {isOnSale(product, lines) ? (
          <AddToOrderBar product={product} />
        ) : (
          <FootBar>
            <Notice accent="warning" title={t('products.noLongerSold')} />
          </FootBar>
        )}
      </View>
    </View>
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

const styles = StyleSheet.create({
  pane: {width: 460, marginLeft: 8},
  whole: {flex: 1},
});
