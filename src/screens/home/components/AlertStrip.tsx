import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {Order} from '../../../../models/order';
import {stageOf} from '../../../../rules/order-status';
import {Section} from '../../../components/Card';
import {selectUndecidedCount} from '../../../features/admin/desk.selectors';
import {
  selectCustomerNameOf,
  selectOpenDrafts,
} from '../../../features/orders/orders.selectors';
import {selectIsManager} from '../../../features/session/session.selectors';
import {
  type FailedMail,
  selectFailedMail,
  selectNewBuyerQuotes,
} from '../../../features/sharing/sharing.selectors';
import {useMoney} from '../../../hooks/useMoney';
import {useAppSelector, useRecord} from '../../../hooks/useStore';
import {SIZES} from '../../../utils/theme';
import {AlertCard, type AlertKind} from './AlertCard';

const MOST_OF_A_KIND = 4;

function OrderAlert({
  kind,
  order,
}: {
  kind: AlertKind;
  order: Order;
}): ReactElement {
  const {t} = useTranslation();
  const money = useMoney();
  const navigation = useNavigation();
  const name = useAppSelector(state => selectCustomerNameOf(state, order));
  return (
    <AlertCard
      kind={kind}
      title={name}
      detail={`${money(order.total)} · ${t('orders.rows', {count: order.lines.length})}`}
      onPress={() => navigation.navigate('Order', {orderId: order.id})}
    />
  );
}

function MailAlert({customerId, orderId, to}: FailedMail): ReactElement {
  const navigation = useNavigation();
  const customer = useRecord('customers', customerId);
  return (
    <AlertCard
      kind="failedMail"
      title={customer?.name ?? to}
      detail={customer && to}
      onPress={() =>
        orderId
          ? navigation.navigate('Order', {orderId})
          : navigation.navigate('Customer', {customerId})
      }
    />
  );
}

function DeskAlert({count}: {count: number}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <AlertCard
      kind="desk"
      title={t('home.undecided', {count})}
      onPress={() =>
        navigation.navigate('Admin', {
          screen: 'Console',
          params: {section: 'desk'},
        })
      }
    />
  );
}

interface OrderAlertsProps {
  kind: AlertKind;
  orders: readonly Order[];
  /** The filter under which Orders lists the rest. */
  only: string;
}

function OrderAlerts({kind, orders, only}: OrderAlertsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = orders.length - MOST_OF_A_KIND;
  return (
    <>
      {orders.slice(0, MOST_OF_A_KIND).map(order => (
        <OrderAlert key={order.id} kind={kind} order={order} />
      ))}
      {count > 0 && (
        <AlertCard
          kind={kind}
          title={t('home.moreAlerts', {count})}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'OrdersTab',
              params: {screen: 'OrderList', params: {only}},
            })
          }
        />
      )}
    </>
  );
}

/** What is waiting for this user, the most pressing first. */
export function AlertStrip(): ReactElement | null {
  const {t} = useTranslation();
  const open = [...useAppSelector(selectOpenDrafts, shallowEqual)].reverse();
  const quotes = useAppSelector(selectNewBuyerQuotes);
  const failedMail = useAppSelector(selectFailedMail);
  const undecided = useAppSelector(state =>
    selectIsManager(state) ? selectUndecidedCount(state) : 0,
  );
  if (open.length + quotes.length + failedMail.length + undecided === 0) {
    return null;
  }
  const returned = open.filter(order => stageOf(order) === 'needsChanges');
  const drafts = open.filter(order => stageOf(order) === 'draft');
  return (
    <Section title={t('home.attention')}>
      <ScrollView
        horizontal
        style={styles.strip}
        contentContainerStyle={styles.alerts}>
        <OrderAlerts kind="returned" orders={returned} only="needsChanges" />
        {undecided > 0 && <DeskAlert count={undecided} />}
        <OrderAlerts kind="buyerQuote" orders={quotes} only="quote" />
        {failedMail.slice(0, MOST_OF_A_KIND).map(mail => (
          <MailAlert key={mail.id} {...mail} />
        ))}
        <OrderAlerts kind="draft" orders={drafts} only="draft" />
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: {marginHorizontal: -SIZES.pagePadding},
  alerts: {gap: 8, paddingHorizontal: SIZES.pagePadding},
});
