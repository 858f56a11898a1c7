import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Product} from '../../../../models/product';
import type {Sale} from '../../../../rules/price-list';
import {bestFirst, isOpenTo, isRunning} from '../../../../rules/promotions';
import {RowGroup, Section} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {selectIsBuyerView} from '../../../features/orders/buyer-view';
import {selectPriceList} from '../../../features/products/products.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {formatDay} from '../../../utils/format';
import {PromotionBadge} from './PromotionBadge';

/** Those open to the current order's customer or, with no order open and no buyer looking, all that are running. */
export function ProductPromotions({
  product,
  sale,
}: {
  product: Product;
  sale: Sale;
}): ReactElement | null {
  const {t} = useTranslation();
  const {customerId, day} = sale;
  const showsAll = !useAppSelector(selectIsBuyerView) && !customerId;
  const promotions = (
    useAppSelector(selectPriceList).promotionsByProduct.get(product.id) ?? []
  )
    .filter(it => isRunning(it, day) && (showsAll || isOpenTo(it, customerId)))
    .sort(bestFirst);
  if (promotions.length === 0) {
    return null;
  }
  return (
    <Section title={t('products.promotions')}>
      <RowGroup>
        {promotions.map(promotion => {
          const until = t('products.until', {day: formatDay(promotion.endsAt)});
          return (
            <Row
              key={promotion.id}
              icon="sale-outline"
              title={promotion.name}
              detail={
                isOpenTo(promotion, customerId)
                  ? until
                  : `${until} · ${t('products.someCustomers')}`
              }>
              <PromotionBadge percentOff={promotion.percentOff} />
            </Row>
          );
        })}
      </RowGroup>
    </Section>
  );
}
