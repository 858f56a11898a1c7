import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Order} from '../../../../models/order';
import {withUnitsAdded} from '../../../../rules/drafts';
import {
  closingSuggestions,
  type MinimumProgress,
  type Suggestion,
} from '../../../../rules/hints';
import {TouchableCard} from '../../../components/Card';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {editDraft} from '../../../features/orders/orders.thunks';
import {selectPurchases} from '../../../features/orders/reorders';
import {selectPriceList} from '../../../features/products/products.selectors';
import {useAttempt} from '../../../hooks/useAttempt';
import {useCurrentSale} from '../../../hooks/useCurrentOrder';
import {useMoney} from '../../../hooks/useMoney';
import {useAppSelector} from '../../../hooks/useStore';
import {LastPurchase} from '../../products/components/LastPurchase';
import {ProductPicture} from '../../products/components/ProductPicture';
import {wordShortfalls} from '../word-shortfalls';
import {StockWarning} from './StockWarning';

interface SuggestionsSheetProps {
  draft: Order;
  group: MinimumProgress;
  onClose: () => void;
}

export function SuggestionsSheet({
  draft,
  group,
  onClose,
}: SuggestionsSheetProps): ReactElement {
  const {t} = useTranslation();
  const money = useMoney();
  const attempt = useAttempt();
  const prices = useAppSelector(selectPriceList);
  const purchases = useAppSelector(selectPurchases);
  const sale = useCurrentSale();
  // A scan can meet the minimum while this is open.
  const suggestions =
    group.shortfalls.length > 0
      ? closingSuggestions(prices, draft.lines, group, sale, purchases)
      : [];

  function add({product, more}: Suggestion): void {
    onClose();
    attempt(editDraft(draft.id, it => withUnitsAdded(it, product, more)));
  }

  return (
    <Sheet
      title={t('hints.minimumOf', {name: group.line.name})}
      onClose={onClose}>
      <Text tone="muted">
        {t('hints.suggestions', {
          standing: wordShortfalls(group.shortfalls, money),
          count: suggestions.length,
        })}
      </Text>
      <View className="gap-2">
        {suggestions.map(suggestion => {
          const {product, qty, more, cost} = suggestion;
          return (
            <TouchableCard
              key={product.id}
              onPress={() => add(suggestion)}
              className="flex-row items-center gap-3 p-2 pr-4">
              <ProductPicture product={product} side={60} />
              <View className="flex-1">
                <Text variant="row" numberOfLines={2}>
                  {product.name}
                </Text>
                <Text variant="small" tone="muted" numberOfLines={1}>
                  {product.sku}
                </Text>
                <LastPurchase productId={product.id} />
                <StockWarning product={product} qty={qty} />
              </View>
              <View>
                <Text variant="heading" tone="primary" isFigure>
                  {t('hints.add', {count: more})}
                </Text>
                <Text variant="small" tone="muted" isFigure>
                  {money(cost)}
                </Text>
              </View>
            </TouchableCard>
          );
        })}
      </View>
    </Sheet>
  );
}
