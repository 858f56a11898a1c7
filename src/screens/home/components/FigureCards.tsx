import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Dashboard, Period} from '../../../../models/dashboard';
import {isPositive} from '../../../../rules/money';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {useLayout} from '../../../hooks/useLayout';
import {periodName} from '../period-names';
import {CardRow} from './CardRow';
import {RankingCard} from './RankingCard';
import {StatCards} from './StatCards';
import {TrendChart} from './TrendChart';

interface FigureCardsProps {
  figures: Dashboard;
  period: Period;
  isPast: boolean;
  onChooseRep: (repId: string) => void;
}

function NoSales({figures, period, isPast}: FigureCardsProps): ReactElement {
  const {t} = useTranslation();
  const name = periodName(period, figures.firstMonth);
  return (
    <Card isLarge className="grow">
      <EmptyState
        icon="chart-line"
        title={
          isPast
            ? t('home.nothingBefore', {period: name})
            : t('home.emptyTitle')
        }
        message={t(isPast ? 'home.emptyPastMessage' : 'home.emptyMessage')}
      />
    </Card>
  );
}

function Cards(props: FigureCardsProps): ReactElement {
  const {figures, period, isPast, onChooseRep} = props;
  const {trend, byCustomer, byRep} = figures;
  const {t} = useTranslation();
  const {isWide, isCompact} = useLayout();
  const navigation = useNavigation();
  const hasSales = figures.orderCount > 0;
  const earlier = [figures.previousTotal, ...trend.map(it => it.amount)];
  if (!hasSales && !earlier.some(isPositive)) {
    return <NoSales {...props} />;
  }
  return (
    <View className="gap-3">
      <StatCards figures={figures} period={period} isPast={isPast} />
      <CardRow shares={isWide && [3, 2]}>
        <TrendChart key={trend[0]?.month} trend={trend} />
        {hasSales ? (
          <RankingCard
            title={t('home.topLines')}
            entity="productLines"
            rows={figures.topLines}
          />
        ) : (
          <NoSales {...props} />
        )}
      </CardRow>
      {hasSales && (
        <CardRow shares={!isCompact && [1, 1]}>
          <RankingCard
            title={t('home.byCustomer')}
            entity="customers"
            rows={byCustomer}
            isCut={figures.customerCount > byCustomer.length}
            onOpen={customerId => navigation.navigate('Customer', {customerId})}
          />
          <RankingCard
            title={t('home.topItems')}
            entity="products"
            rows={figures.topItems}
            onOpen={productId => navigation.navigate('Product', {productId})}
          />
        </CardRow>
      )}
      {hasSales && byRep && (
        <RankingCard
          title={t('home.byRep')}
          entity="users"
          rows={byRep}
          onOpen={onChooseRep}
        />
      )}
    </View>
  );
}

/** A sync that changes only the timestamp redraws none of it. */
export const FigureCards = memo(Cards);
