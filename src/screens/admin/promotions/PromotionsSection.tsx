import type {TFunction} from 'i18next';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Promotion} from '../../../../models/promotion';
import {toUnits} from '../../../../rules/money';
import {isRunning} from '../../../../rules/promotions';
import {createSearch, sortByText} from '../../../../rules/search';
import {Badge} from '../../../components/Badge';
import {
  createBookSelector,
  selectAll,
} from '../../../features/records/records.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {useToday} from '../../../hooks/useToday';
import {formatDay, formatNumber} from '../../../utils/format';
import {type RecordColumn} from '../columns';
import {nameColumn} from '../components/NameCell';
import {RecordList} from '../components/RecordList';
import {useChosen} from '../hooks/useChosen';
import {PromotionSheet} from './PromotionSheet';

const selectLastEndingFirst = createBookSelector(
  [selectAll.promotions],
  promotions => sortByText(promotions, promotion => promotion.endsAt).reverse(),
);

const searchPromotions = createSearch<Promotion>(({name}) => [name]);

function PhaseBadge({promotion}: {promotion: Promotion}): ReactElement | null {
  const {t} = useTranslation();
  const today = useToday();
  if (isRunning(promotion, today)) {
    return <Badge label={t('admin.promotions.running')} accent="success" />;
  }
  if (promotion.endsAt < today) {
    return <Badge label={t('admin.promotions.ended')} />;
  }
  return promotion.active ? (
    <Badge label={t('admin.promotions.upcoming')} accent="warning" />
  ) : null;
}

const reachOf = (t: TFunction, {productIds, customerIds}: Promotion): string =>
  [
    t('admin.counts.products', {count: productIds.length}),
    customerIds.length > 0
      ? t('admin.counts.customers', {count: customerIds.length})
      : t('admin.promotions.everyCustomer'),
  ].join(' · ');

const columnsOf = (t: TFunction): RecordColumn<Promotion>[] => [
  nameColumn('promotions', t('admin.name'), promotion => ({
    title: promotion.name,
    detail: reachOf(t, promotion),
  })),
  {
    title: t('admin.promotions.days'),
    cell: ({startsAt, endsAt}) =>
      t('admin.promotions.dayRange', {
        first: formatDay(startsAt),
        last: formatDay(endsAt),
      }),
    sortKey: promotion => promotion.startsAt,
    flex: 2,
    isExtra: true,
  },
  {
    title: t('admin.status'),
    cell: promotion => <PhaseBadge promotion={promotion} />,
    width: 98,
  },
  {
    title: t('admin.promotions.percentOffShort'),
    cell: ({percentOff}) =>
      t('admin.percent', {percent: formatNumber(percentOff)}),
    sortKey: promotion => toUnits(promotion.percentOff),
    width: 64,
    isFigure: true,
  },
];

export function PromotionsSection(): ReactElement {
  const {t} = useTranslation();
  const chosen = useChosen('promotions');
  return (
    <>
      <RecordList
        entity="promotions"
        items={useAppSelector(selectLastEndingFirst)}
        search={searchPromotions}
        searchLabel={t('admin.promotions.search')}
        columns={useMemo(() => columnsOf(t), [t])}
        onPressRow={chosen.open}
        add={{label: t('admin.promotions.add'), onPress: chosen.add}}
        empty={{
          icon: 'sale-outline',
          title: t('admin.promotions.emptyTitle'),
          message: t('admin.promotions.emptyMessage'),
        }}
      />
      {chosen.isOpen && (
        <PromotionSheet record={chosen.record} onClose={chosen.close} />
      )}
    </>
  );
}
