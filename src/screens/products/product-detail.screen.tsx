import type {RouteProp} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RootRoutes} from '../../../models/navigation';
import {isOnSale} from '../../../rules/price-list';
import {EmptyState} from '../../components/EmptyState';
import {FootBar} from '../../components/FootBar';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {Screen} from '../../components/shell/Screen';
import {selectTable} from '../../features/records/records.selectors';
import {useAppSelector, useRecord} from '../../hooks/useStore';
import {DraftSwitcher} from '../order-editor/components/DraftSwitcher';
import {AddToOrderBar} from './components/AddToOrderBar';
import {ProductFacts} from './components/ProductFacts';

export function ProductDetailScreen({
  route,
}: {
  route: RouteProp<RootRoutes, 'Product'>;
}): ReactElement {
  const {t} = useTranslation();
  const product = useRecord('products', route.params.productId);
  const lines = useAppSelector(selectTable.productLines);
  return (
    <Screen title={t('products.detailTitle')}>
      {product ? (
        <>
          <DraftSwitcher />
          <Page>
            <ProductFacts product={product} />
          </Page>
          {isOnSale(product, lines) ? (
            <AddToOrderBar key={product.id} product={product} />
          ) : (
            <FootBar>
              <Notice accent="warning" title={t('products.noLongerSold')} />
            </FootBar>
          )}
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
