import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Dashboard, Period} from '../../../../models/dashboard';
import {percentChange, periodsBefore} from '../../../../rules/periods';
import {Card} from '../../../components/Card';
import {type IconName, IconTile} from '../../../components/Icon';
import {Text, type TextVariant, type Tone} from '../../../components/Text';
import {useLayout} from '../../../hooks/useLayout';
import {useMoney} from '../../../hooks/useMoney';
import {i18n} from '../../../locales';
import {formatNumber} from '../../../utils/format';
import {type Accent, RADII} from '../../../utils/theme';
import {periodName} from '../period-names';
import {CardRow} from './CardRow';

const LONG_VALUE = 11;

interface Remark {
  remark: string;
  tone?: Tone;
}

interface StatProps extends Remark {
  label: string;
  icon: IconName;
  accent: Accent;
  value: string;
  variant: TextVariant;
}

function Stat(props: StatProps): ReactElement {
  const {label, icon, accent, value, variant, remark, tone = 'muted'} = props;
  return (
    <Card
      role="group"
      aria-label={label}
      className="grow gap-1 p-4"
      style={{borderRadius: RADII.chip}}>
      <View className="flex-row items-center gap-2 pb-1">
        <IconTile name={icon} accent={accent} size={32} />
        <Text variant="label" tone="muted" className="shrink">
          {label}
        </Text>
      </View>
      <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant={tone === 'muted' ? 'small' : 'smallBold'} tone={tone}>
        {remark}
      </Text>
    </Card>
  );
}

function describeChange(
  figures: Dashboard,
  period: string,
  isPast: boolean,
): Remark {
  const change = percentChange(figures.previousTotal, figures.total);
  if (change === undefined) {
    return {remark: i18n.t('home.nothingBefore', {period})};
  }
  if (change === 0) {
    return {remark: i18n.t('home.level', {period})};
  }
  // A period that is still running has not fallen short yet.
  if (change < 0 && !isPast) {
    return {remark: i18n.t('home.soFar', {percent: 100 + change, period})};
  }
  const percent = Math.abs(change);
  return change > 0
    ? {remark: i18n.t('home.up', {percent, period}), tone: 'success'}
    : {remark: i18n.t('home.down', {percent, period}), tone: 'danger'};
}

export function StatCards({
  figures,
  period,
  isPast,
}: {
  figures: Dashboard;
  period: Period;
  isPast: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const {isWide, isCompact} = useLayout();
  const money = useMoney();
  const before = periodName(
    period,
    periodsBefore(period, figures.firstMonth, 1),
  );
  const total = money(figures.total);
  const previous = money(figures.previousTotal);
  const variant =
    Math.max(total.length, previous.length) > LONG_VALUE ? 'title' : 'total';
  return (
    <CardRow shares={isWide && [3, 2]}>
      <CardRow shares={!isCompact && [1, 1]}>
        <Stat
          variant={variant}
          label={t('home.sales')}
          icon="chart-line"
          accent="primary"
          value={total}
          {...describeChange(figures, before, isPast)}
        />
        <Stat
          variant={variant}
          label={t(`home.previous.${period}`)}
          icon="history"
          accent="neutral"
          value={previous}
          remark={before}
        />
      </CardRow>
      <CardRow shares={[1, 1]}>
        <Stat
          variant={variant}
          label={t('home.orders')}
          icon="clipboard-check-outline"
          accent="success"
          value={formatNumber(figures.orderCount)}
          remark={t('home.placed')}
        />
        <Stat
          variant={variant}
          label={t('home.customers')}
          icon="storefront-outline"
          accent="warning"
          value={formatNumber(figures.customerCount)}
          remark={t('home.whoOrdered')}
        />
      </CardRow>
    </CardRow>
  );
}
