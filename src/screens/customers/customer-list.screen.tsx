import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {type ReactElement, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Customer} from '../../../models/customer';
import type {CustomerRoutes} from '../../../models/navigation';
import {ActionButton} from '../../components/ActionButton';
import {NoMatches} from '../../components/EmptyState';
import {List} from '../../components/List';
import {ListAndDetail} from '../../components/ListAndDetail';
import {SearchField} from '../../components/SearchField';
import {Segments} from '../../components/Segments';
import {Screen} from '../../components/shell/Screen';
import {
  searchCustomers,
  selectCustomersByName,
} from '../../features/customers/customers.selectors';
import {selectVisits} from '../../features/trip/trip.selectors';
import {useLayout} from '../../hooks/useLayout';
import {useAppSelector, useRecord} from '../../hooks/useStore';
import {TripPlanner} from '../map/components/TripPlanner';
import {useTiles} from '../map/useTiles';
import {CUSTOMER_CARD_HEIGHT, CustomerCard} from './components/CustomerCard';
import {CustomerPane} from './components/CustomerPane';
import {CustomerSheet} from './components/CustomerSheet';
import {NoCustomers} from './components/NoCustomers';

export function CustomerListScreen({
  route,
  navigation,
}: NativeStackScreenProps<CustomerRoutes, 'CustomerList'>): ReactElement {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const customers = useAppSelector(selectCustomersByName);
  const chosen = useRecord('customers', route.params?.chosenId);
  const stopCount = useAppSelector(state => selectVisits(state).length);
  const view = route.params?.view;
  const tiles = useTiles(view !== undefined);
  const [query, setQuery] = useState('');
  const [isAdding, setAdding] = useState(false);
  const search = useMemo(
    () => ({query, found: searchCustomers(customers, query)}),
    [customers, query],
  );
  const open = useCallback(
    ({id}: Customer) =>
      isWide
        ? navigation.setParams({chosenId: id})
        : navigation.navigate('Customer', {customerId: id}),
    [isWide, navigation],
  );

  function changeView(next: typeof view): void {
    navigation.setParams({view: next});
    // The search that found the last stop would hide all the others.
    if (next === 'trip') {
      setQuery('');
    }
  }

  const head = (
    <View className="gap-2 px-4 pb-1 pt-3">
      <SearchField
        label={t('customers.search')}
        value={query}
        onChange={setQuery}
      />
      <Segments<typeof view>
        label={t('map.viewsLabel')}
        choices={[
          {
            value: undefined,
            label: t('map.views.list'),
            icon: 'format-list-bulleted',
          },
          {value: 'map', label: t('map.views.map'), icon: 'map-outline'},
          {
            value: 'trip',
            label: t('map.views.trip', {count: stopCount}),
            icon: 'map-marker-path',
          },
        ]}
        value={view}
        onChange={changeView}
      />
    </View>
  );
  const add = {label: t('customers.add'), onPress: () => setAdding(true)};
  const empty =
    customers.length > 0 ? <NoMatches /> : <NoCustomers action={view && add} />;

  return (
    <Screen
      title={t('customers.title')}
      isTop
      onBack={
        chosen && !view && !isWide
          ? () => navigation.setParams({chosenId: undefined})
          : undefined
      }>
      {view ? (
        <TripPlanner
          tiles={tiles}
          search={search}
          showsTrip={view === 'trip'}
          head={head}
          empty={empty}
        />
      ) : (
        <ListAndDetail
          detail={chosen && <CustomerPane key={chosen.id} customer={chosen} />}
          prompt={
            customers.length > 0 && {
              icon: 'storefront-outline',
              title: t('customers.chooseTitle'),
              message: t('customers.chooseMessage'),
            }
          }>
          {head}
          <List
            items={search.found}
            rowHeight={CUSTOMER_CARD_HEIGHT}
            renderRow={customer => (
              <CustomerCard
                customer={customer}
                isChosen={customer === chosen}
                onPress={open}
              />
            )}
            empty={empty}
          />
          <ActionButton actions={[add]} />
        </ListAndDetail>
      )}
      {isAdding && (
        <CustomerSheet onSaved={open} onClose={() => setAdding(false)} />
      )}
    </Screen>
  );
}
