import {type ReactElement, type ReactNode, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {Order, OrderLine} from '../../../../models/order';
import {withMissingCopies} from '../../../../rules/order-copy';
import {Card} from '../../../components/Card';
import {FootBar} from '../../../components/FootBar';
import {List} from '../../../components/List';
import {Text} from '../../../components/Text';
import {selectCopySources} from '../../../features/orders/orders.selectors';
import {useMarkQuoteSeen} from '../../../hooks/useMarkQuoteSeen';
import {useMoney} from '../../../hooks/useMoney';
import {useAppSelector} from '../../../hooks/useStore';
import {OrderHead} from './OrderHead';
import {RowDiscount} from './RowDiscount';
import {RowHead} from './RowHead';
import {RowNote} from './RowNote';
import {Totals} from './Totals';

function ReadOnlyRow({row}: {row: OrderLine}): ReactElement {
  const {t} = useTranslation();
  const money = useMoney();
  return (
    <Card className="px-4 py-3">
      <RowHead name={row.name} lineTotal={row.lineTotal} />
      <Text variant="small" tone="muted">
        {`${row.sku} · ${t('orders.timesPrice', {qty: row.qty, price: money(row.unitPrice)})}`}
      </Text>
      <RowDiscount row={row} />
      <RowNote row={row} />
    </Card>
  );
}

interface OrderViewProps {
  order: Order;
  /** Actions under the total. */
  children?: ReactNode;
}

/** An order that can no longer be edited, read from its own copies. */
export function OrderView({
  order: stored,
  children,
}: OrderViewProps): ReactElement {
  const {t} = useTranslation();
  useMarkQuoteSeen(stored.id);
  const sources = useAppSelector(
    state => selectCopySources(state, stored),
    shallowEqual,
  );
  // A quote that was converted as a draft never had its copies made.
  const order = useMemo(
    () => withMissingCopies(stored, sources),
    [stored, sources],
  );
  return (
    <View className="flex-1">
      <List
        isReadable
        items={order.lines}
        keyExtractor={(_, index) => String(index)}
        renderRow={row => <ReadOnlyRow row={row} />}
        contentContainerStyle={styles.rows}
        ListHeaderComponent={<OrderHead order={order} />}
        ListFooterComponent={
          <Text variant="small" tone="muted" className="text-center">
            {t('orders.noTaxOrFreight')}
          </Text>
        }
      />
      <FootBar>
        <Totals order={order} />
        {children}
      </FootBar>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {paddingBottom: 12},
});
