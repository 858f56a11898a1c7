import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Customer} from '../../../../models/customer';
import type {OrderType} from '../../../../models/order';
import {Avatar} from '../../../components/Avatar';
import {Button, IconButton} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {Segments} from '../../../components/Segments';
import {Text} from '../../../components/Text';
import {startDraft} from '../../../features/orders/orders.thunks';
import {selectFailedMail} from '../../../features/sharing/sharing.selectors';
import {useAttempt} from '../../../hooks/useAttempt';
import {useLayout} from '../../../hooks/useLayout';
import {useAppSelector} from '../../../hooks/useStore';
import {SIZES} from '../../../utils/theme';
import {SendSheet} from '../../sharing/components/SendSheet';
import {SentLinks} from '../../sharing/components/SentLinks';
import {describeCustomer} from '../describe-customer';
import {CustomerDetails} from './CustomerDetails';
import {CustomerHistory} from './CustomerHistory';
import {CustomerSheet} from './CustomerSheet';

const TABS = ['details', 'order', 'quote', 'sent'] as const;

export function CustomerPane({customer}: {customer: Customer}): ReactElement {
  const {t} = useTranslation();
  const {isCompact} = useLayout();
  const attempt = useAttempt();
  const navigation = useNavigation();
  const hasFailedLink = useAppSelector(state =>
    selectFailedMail(state).some(
      mail => mail.customerId === customer.id && !mail.orderId,
    ),
  );
  const [tab, setTab] = useState<(typeof TABS)[number]>(
    hasFailedLink ? 'sent' : 'details',
  );
  const [isEditing, setEditing] = useState(false);
  const [isSending, setSending] = useState(false);
  const sendAction = customer.active
    ? {label: t('sharing.title'), onPress: () => setSending(true)}
    : undefined;
  const start = (type: OrderType): Promise<void> =>
    attempt(startDraft(type, customer), orderId =>
      navigation.navigate('Order', {orderId}),
    );

  return (
    <View style={styles.pane}>
      <View className="gap-3 px-4 pb-2 pt-4">
        <View className="flex-row items-center gap-3">
          {!isCompact && <Avatar name={customer.name} size={56} />}
          <View className="flex-1">
            <Text
              variant="title"
              role="heading"
              aria-level={2}
              numberOfLines={3}>
              {customer.name}
            </Text>
            <Text variant="small" tone="muted" numberOfLines={2}>
              {describeCustomer(customer).detail}
            </Text>
          </View>
          {sendAction && (
            <IconButton {...sendAction} icon="send-outline" kind="tinted" />
          )}
          <IconButton
            label={t('customers.edit')}
            icon="pencil-outline"
            kind="tinted"
            onPress={() => setEditing(true)}
          />
        </View>
        {customer.active ? (
          <View className="flex-row gap-3">
            <Button
              label={t('orders.new.order')}
              icon="cart-outline"
              grow
              onPress={() => start('order')}
            />
            <Button
              label={t('orders.new.quote')}
              icon="file-document-outline"
              kind="tinted"
              grow
              onPress={() => start('quote')}
            />
          </View>
        ) : (
          <Notice
            accent="neutral"
            title={t('common.inactive')}
            details={[t('customers.isActiveHint')]}
          />
        )}
        <Segments
          label={customer.name}
          choices={TABS.map(value => ({
            value,
            label: t(
              value === 'sent' ? 'sharing.tab' : `customers.tabs.${value}`,
            ),
          }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'details' && <CustomerDetails customer={customer} />}
      {(tab === 'order' || tab === 'quote') && (
        <CustomerHistory customerId={customer.id} type={tab} />
      )}
      {tab === 'sent' && (
        <SentLinks customerId={customer.id} sendAction={sendAction} />
      )}
      {isSending && (
        <SendSheet customerId={customer.id} onClose={() => setSending(false)} />
      )}
      {isEditing && (
        <CustomerSheet customer={customer} onClose={() => setEditing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1, alignSelf: 'center', width: '100%', maxWidth: SIZES.readable},
});
