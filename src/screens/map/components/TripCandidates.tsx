import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Customer} from '../../../../models/customer';
import {List, type ListProps} from '../../../components/List';
import {
  CUSTOMER_CARD_HEIGHT,
  CustomerCard,
} from '../../customers/components/CustomerCard';
import {TripButton} from './TripButton';

interface TripCandidatesProps extends Omit<ListProps<Customer>, 'renderRow'> {
  chosenId?: string;
  onPress: (customer: Customer) => void;
}

/** Customers, each with a button that puts it on the trip. */
export function TripCandidates({
  chosenId,
  onPress,
  ...list
}: TripCandidatesProps): ReactElement {
  return (
    <List
      {...list}
      rowHeight={CUSTOMER_CARD_HEIGHT}
      renderRow={customer => (
        <View className="flex-1 flex-row gap-2">
          <CustomerCard
            customer={customer}
            isChosen={customer.id === chosenId}
            onPress={onPress}
          />
          <View className="justify-center">
            <TripButton customer={customer} />
          </View>
        </View>
      )}
    />
  );
}
