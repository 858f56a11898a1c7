import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import {type ReactElement, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Customer} from '../../../../models/customer';
import {Badge} from '../../../components/Badge';
import {
  searchCustomers,
  selectCustomersByName,
} from '../../../features/customers/customers.selectors';
import {useSelection} from '../../../hooks/useSelection';
import {useAppSelector} from '../../../hooks/useStore';
import {CustomerSheet} from '../../customers/components/CustomerSheet';
import {describeCustomer} from '../../customers/describe-customer';
import {type RecordColumn} from '../columns';
import {AssignButton} from '../components/AssignButton';
import {AssignSheet} from '../components/AssignSheet';
import type {Grouping} from '../components/FilterChip';
import {nameColumn} from '../components/NameCell';
import {RecordList} from '../components/RecordList';
import {SelectionBar, SelectionBox} from '../components/SelectionControls';
import {useChosen} from '../hooks/useChosen';
import {ACTIVITY_FILTERS} from '../hooks/useFinder';
import {groupNamer, useByRep} from '../hooks/useGroupings';

function columnsOf(
  t: TFunction,
  byRep: Grouping<Customer>,
): RecordColumn<Customer>[] {
  const repNameOf = groupNamer(byRep);
  return [
    nameColumn('customers', t('admin.prices.customer'), describeCustomer),
    {
      title: byRep.label,
      cell: customer =>
        customer.assignedRepId ? (
          repNameOf(customer)
        ) : (
          <Badge label={repNameOf(customer)} accent="warning" />
        ),
      sortKey: repNameOf,
      flex: 1.6,
    },
  ];
}

export function CustomersSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const chosen = useChosen('customers');
  const byRep = useByRep();
  const selection = useSelection();
  const [added, setAdded] = useState<Customer>();
  const open = useCallback(
    ({id}: Customer) => navigation.navigate('Customer', {customerId: id}),
    [navigation],
  );

  const renderControl = (
    customer: Customer | undefined,
    found: readonly Customer[],
  ): ReactElement => (
    <SelectionBox
      selection={selection}
      items={customer ? [customer] : found}
      name={customer?.name}
    />
  );
  return (
    <>
      <RecordList
        entity="customers"
        items={useAppSelector(selectCustomersByName)}
        search={searchCustomers}
        searchLabel={t('customers.search')}
        filters={ACTIVITY_FILTERS}
        grouping={byRep}
        columns={useMemo(() => columnsOf(t, byRep), [t, byRep])}
        renderControl={renderControl}
        onPressRow={open}
        add={{label: t('customers.add'), onPress: chosen.add}}
        sheetKind="customers"
        foot={
          selection.ids.size > 0 && (
            <SelectionBar selection={selection}>
              <AssignButton
                what={t('admin.counts.customers', {count: selection.ids.size})}
                customerIds={[...selection.ids]}
                onAssigned={selection.clear}
              />
            </SelectionBar>
          )
        }
        empty={{
          icon: 'storefront-outline',
          title: t('customers.emptyTitle'),
          message: t('admin.customers.emptyMessage'),
        }}
      />
      {chosen.isOpen && (
        <CustomerSheet
          customer={chosen.record}
          onSaved={setAdded}
          onClose={chosen.close}
        />
      )}
      {added && (
        <AssignSheet
          what={added.name}
          customerIds={[added.id]}
          onClose={() => setAdded(undefined)}
        />
      )}
    </>
  );
}
