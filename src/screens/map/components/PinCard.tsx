import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Customer} from '../../../../models/customer';
import {Button, IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/theme.context';
import {CustomerSummary} from '../../customers/components/CustomerCard';
import {LastOrder} from './LastOrder';
import {NewOrderButton} from './NewOrderButton';
import {TripButton} from './TripButton';
import {TripCandidates} from './TripCandidates';

function OneCustomer({
  customer,
  onClose,
}: {
  customer: Customer;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View role="group" aria-label={customer.name} className="gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <CustomerSummary customer={customer} />
        <IconButton label={t('common.close')} icon="close" onPress={onClose} />
      </View>
      <LastOrder customerId={customer.id} />
      <View className="flex-row gap-2">
        <TripButton customer={customer} isWorded />
        <Button
          label={t('map.details')}
          kind="tinted"
          isSmall
          onPress={() =>
            navigation.navigate('Customer', {customerId: customer.id})
          }
        />
        <NewOrderButton customer={customer} />
      </View>
    </View>
  );
}

interface PinCardProps {
  customers: readonly Customer[];
  onClose: () => void;
}

/** Who a pin stands for. Customers that share a point are listed, and each opens from the list. */
export function PinCard({customers, onClose}: PinCardProps): ReactElement {
  const {t} = useTranslation();
  const boxShadow = useTheme().colors.shadow;
  const [openedId, setOpenedId] = useState<string>();
  const isShared = customers.length > 1;
  const shown = isShared
    ? customers.find(({id}) => id === openedId)
    : customers[0];
  const title = t('map.sharedPoint', {count: customers.length});
  return (
    <View style={styles.dock}>
      <Card isLarge style={[styles.card, {boxShadow}]}>
        {shown ? (
          <OneCustomer
            customer={shown}
            onClose={isShared ? () => setOpenedId(undefined) : onClose}
          />
        ) : (
          <View role="group" aria-label={title}>
            <View className="flex-row items-center pl-5 pr-3 pt-2">
              <Text variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton
                label={t('common.close')}
                icon="close"
                onPress={onClose}
              />
            </View>
            <TripCandidates
              items={customers}
              onPress={({id}) => setOpenedId(id)}
              style={styles.list}
              contentContainerStyle={styles.rows}
            />
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 12,
    right: 12,
    bottom: 24,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {width: '100%', maxWidth: 460, overflow: 'hidden'},
  list: {maxHeight: 204},
  rows: {paddingBottom: 12},
});
