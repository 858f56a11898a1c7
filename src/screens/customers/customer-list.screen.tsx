import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {type ReactElement, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Customer} from '../../../models/customer';
import type {CustomerRoutes} from '../../../models/navigation';
import {ActionButton} from '../../components/ActionButton';
import {EmptyState, NoMatches} from '../../components/EmptyState';
import {List} from '../../components/List';
import {ListAndDetail} from '../../components/ListAndDetail';
import {SearchField} from '../../components/SearchField';
import {Screen} from '../../components/shell/Screen';
import {
  searchCustomers,
  selectCustomersByName,
} from '../../features/customers/customers.selectors';
import {useLayout} from '../../hooks/useLayout';
import {useAppSelector, useRecord} from '../../hooks/useStore';
import {CUSTOMER_CARD_HEIGHT, CustomerCard} from './components/CustomerCard';
import {CustomerPane} from './components/CustomerPane';
import {CustomerSheet} from './components/CustomerSheet';

export function CustomerListScreen({
  route,
  navigation,
}: NativeStackScreenProps<CustomerRoutes, 'CustomerList'>): ReactElement {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const customers = useAppSelector(selectCustomersByName);
  const chosen = useRecord('customers', route.params?.chosenId);
  const [query, setQuery] = useState('');
  const [isAdding, setAdding] = useState(false);
  const found = useMemo(
    () => searchCustomers(customers, query),
    [customers, query],
  );
  const open = useCallback(
    ({id}: Customer) =>
      isWide
        ? navigation.setParams({chosenId: id})
        : navigation.navigate('Customer', {customerId: id}),
    [isWide, navigation],
  );

  return (
    <Screen title={t('customers.title')} isTop>
      <ListAndDetail
        detail={chosen && <CustomerPane key={chosen.id} customer={chosen} />}
        prompt={
          customers.length > 0 && {
            icon: 'storefront-outline',
            title: t('customers.chooseTitle'),
            message: t('customers.chooseMessage'),
          }
        }>
        <View className="px-4 pb-1 pt-3">
          <SearchField
            label={t('customers.search')}
            value={query}
            onChange={setQuery}
          />
        </View>
        <List
          items={found}
          rowHeight={CUSTOMER_CARD_HEIGHT}
          renderRow={customer => (
            <CustomerCard
              customer={customer}
              isChosen={isWide && customer === chosen}
              onPress={open}
            />
          )}
          empty={
            customers.length > 0 ? (
              <NoMatches />
            ) : (
              <EmptyState
                icon="storefront-outline"
                title={t('customers.emptyTitle')}
                message={t('customers.emptyMessage')}
              />
            )
          }
        />
        <ActionButton
          actions={[
            {label: t('customers.add'), onPress: () => setAdding(true)},
          ]}
        />
      </ListAndDetail>
      {isAdding && (
        <CustomerSheet onSaved={open} onClose={() => setAdding(false)} />
      )}
    </Screen>
  );
}
