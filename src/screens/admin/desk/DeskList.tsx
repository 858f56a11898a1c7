import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Order} from '../../../../models/order';
import {orderLabel} from '../../../../rules/order-numbers';
import {Button} from '../../../components/Button';
import {EmptyState, NoMatches} from '../../../components/EmptyState';
import {FootBar} from '../../../components/FootBar';
import {List} from '../../../components/List';
import {Text} from '../../../components/Text';
import {useSelection} from '../../../hooks/useSelection';
import {useAdminNavigation} from '../../../navigations/admin.routes';
import {ORDER_CARD_HEIGHT, OrderCard} from '../../orders/components/OrderCard';
import {HandOverCard} from '../../spreadsheets/components/HandOverCard';
import {SelectionBox} from '../components/SelectionControls';
import type {Finder} from '../hooks/useFinder';
import {groupNamer, useByRep} from '../hooks/useGroupings';
import {BulkDecisions} from './BulkDecisions';

interface DeskListProps {
  finder: Finder<Order>;
  chosenId: string | undefined;
  onOpen: (order: Order) => void;
}

export function DeskList({
  finder,
  chosenId,
  onOpen,
}: DeskListProps): ReactElement {
  const {found, isNarrowed, listRef} = finder;
  const {t} = useTranslation();
  const navigation = useAdminNavigation();
  const selection = useSelection();
  const byRep = useByRep();
  const repNameOf = useMemo(() => groupNamer(byRep), [byRep]);

  const renderRow = (order: Order): ReactElement => (
    <View className="flex-1 flex-row">
      <View className="justify-center">
        <SelectionBox
          selection={selection}
          items={[order]}
          name={orderLabel(order)}
        />
      </View>
      <OrderCard
        order={order}
        aside={repNameOf(order)}
        isChosen={order.id === chosenId}
        onPress={onOpen}
      />
    </View>
  );
  return (
    <View className="flex-1">
      <View className="flex-row items-center px-1">
        {found.length > 0 && (
          <SelectionBox selection={selection} items={found} />
        )}
        <Text variant="smallBold" tone="muted" className="flex-1">
          {found.length > 0 && t('admin.counts.orders', {count: found.length})}
        </Text>
        <Button
          label={t('admin.import.orders')}
          kind="plain"
          isSmall
          onPress={() => navigation.navigate('Import', {kind: 'orders'})}
        />
        <Button
          label={t('admin.export')}
          kind="plain"
          isSmall
          onPress={() => navigation.navigate('Export', {kind: 'orders'})}
        />
      </View>
      <List
        ref={listRef}
        items={found}
        rowHeight={ORDER_CARD_HEIGHT}
        renderRow={renderRow}
        contentContainerStyle={styles.rows}
        empty={
          isNarrowed ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon="check-all"
              accent="success"
              title={t('admin.desk.clearTitle')}
              message={t('admin.desk.clearMessage')}
            />
          )
        }
      />
      {selection.ids.size > 0 ? (
        <FootBar>
          <BulkDecisions selection={selection} />
        </FootBar>
      ) : (
        <View className="px-4 pb-3 pt-2">
          <HandOverCard />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {paddingLeft: 0, paddingBottom: 12},
});
