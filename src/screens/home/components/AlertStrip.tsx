import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {Order} from '../../../../models/order';
import {stageOf} from '../../../../rules/order-status';
import {Section, TouchableCard} from '../../../components/Card';
import {type IconName, IconTile} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {
  selectCustomerNameOf,
  selectOpenDrafts,
} from '../../../features/orders/orders.selectors';
import {
  type FailedMail,
  selectFailedMail,
  selectNewBuyerQuotes,
} from '../../../features/sharing/sharing.selectors';
import {useMoney} from '../../../hooks/useMoney';
import {useAppSelector, useRecord} from '../../../hooks/useStore';
import {type Accent, SIZES} from '../../../utils/theme';

const MOST_OF_A_KIND = 4;

const LOOKS = {
  returned: {icon: 'alert-circle-outline', accent: 'danger'},
  buyerQuote: {icon: 'file-document-outline', accent: 'success'},
  failedMail: {icon: 'email-alert-outline', accent: 'warning'},
  draft: {icon: 'pencil-outline', accent: 'primary'},
} satisfies Record<string, {icon: IconName; accent: Accent}>;

type AlertKind = keyof typeof LOOKS;

interface AlertProps {
  kind: AlertKind;
  title: string;
  detail?: string;
  onPress: () => void;
}

function Alert({kind, title, detail, onPress}: AlertProps): ReactElement {
  const {t} = useTranslation();
  const {icon, accent} = LOOKS[kind];
  return (
    <TouchableCard onPress={onPress} style={styles.alert}>
      <IconTile name={icon} accent={accent} />
      <View className="shrink">
        <Text variant="label" tone={accent} numberOfLines={1}>
          {t(`home.alerts.${kind}`)}
        </Text>
        <Text variant="row" numberOfLines={1}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
    </TouchableCard>
  );
}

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
    <Alert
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
    <Alert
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
        <Alert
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
  if (open.length + quotes.length + failedMail.length === 0) {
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
  alert: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    maxWidth: 290,
    padding: 12,
    paddingRight: 16,
  },
});
