import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RowGroup, Section} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {selectCurrentDraft} from '../../../features/orders/orders.selectors';
import {selectTable} from '../../../features/records/records.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {formatNumber} from '../../../utils/format';

const MOST_SHOWN = 5;

/** The end of the current order, where there is room beside the camera. */
export function LatestRows(): ReactElement | null {
  const {t} = useTranslation();
  const rows = useAppSelector(selectCurrentDraft)?.lines ?? [];
  const products = useAppSelector(selectTable.products);
  return rows.length > 0 ? (
    <Section title={t('scanner.latestRows')}>
      <RowGroup>
        {rows
          .slice(-MOST_SHOWN)
          .reverse()
          .map(({productId, name, qty}) => (
            <View key={productId} className="flex-row gap-3 px-4 py-2.5">
              <Text numberOfLines={1} className="flex-1">
                {products.get(productId)?.name ?? name}
              </Text>
              <Text variant="row" isFigure>
                {formatNumber(qty)}
              </Text>
            </View>
          ))}
      </RowGroup>
    </Section>
  ) : null;
}
