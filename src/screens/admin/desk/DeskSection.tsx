import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Order} from '../../../../models/order';
import {Divider} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Panes} from '../../../components/Page';
import {
  isUndecided,
  selectDeskOrders,
} from '../../../features/admin/desk.selectors';
import {searchOrders} from '../../../features/orders/orders.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {useAdminNavigation} from '../../../navigations/admin.routes';
import {RefusedChanges} from '../components/RefusedChanges';
import {useChosen} from '../hooks/useChosen';
import {type Filter, KEEP_ALL, useFinder} from '../hooks/useFinder';
import {useByRep} from '../hooks/useGroupings';
import {useSectionWidth} from '../hooks/useSectionWidth';
import {DeskList} from './DeskList';
import {DeskOrder} from './DeskOrder';

const LIST_WIDTH = 400;
const TWO_PANES = 780;

const TRAYS: readonly Filter<Order>[] = [
  {label: 'admin.desk.undecided', keeps: isUndecided},
  {
    label: 'orders.stages.accepted',
    keeps: order => order.status === 'accepted',
  },
  {
    label: 'orders.stages.rejected',
    keeps: order => order.status === 'rejected',
  },
  {label: 'orders.quotesOnly', keeps: order => order.type === 'quote'},
  KEEP_ALL,
];
const RECOVERED: Filter<Order> = {
  label: 'admin.desk.recovered',
  keeps: order => order.recovered === true,
};

export function DeskSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAdminNavigation();
  const hasTwoPanes = useSectionWidth() >= TWO_PANES;
  const orders = useAppSelector(selectDeskOrders);
  const {record, open} = useChosen('orders');
  const finder = useFinder({
    items: orders,
    search: searchOrders,
    searchLabel: t('orders.search'),
    filters: orders.some(RECOVERED.keeps) ? [...TRAYS, RECOVERED] : TRAYS,
    grouping: useByRep(),
  });
  const openOver = useCallback(
    ({id}: Order) =>
      navigation.push('Console', {section: 'desk', chosenId: id}),
    [navigation],
  );

  const chosen = record && orders.find(({id}) => id === record.id);
  const next = finder.found.find(isUndecided);
  const detail = chosen && (
    <DeskOrder
      key={chosen.id}
      order={chosen}
      onNext={next && (() => open(next))}
    />
  );
  const showsList = hasTwoPanes || !detail;
  const prompt = (
    <EmptyState
      icon="clipboard-text-outline"
      accent="neutral"
      title={t('orders.chooseTitle')}
      message={t('admin.desk.chooseMessage')}
    />
  );
  return (
    <>
      {showsList && (
        <>
          <RefusedChanges entity="orders" />
          <View className="pb-2">{finder.controls}</View>
          <Divider />
        </>
      )}
      <Panes
        fixed="start"
        width={LIST_WIDTH}
        start={
          showsList && (
            <DeskList
              finder={finder}
              chosenId={chosen?.id}
              onOpen={hasTwoPanes ? open : openOver}
            />
          )
        }
        end={detail ?? (hasTwoPanes && finder.found.length > 0 && prompt)}
      />
    </>
  );
}
