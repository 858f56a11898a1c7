import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {type Period, PERIODS} from '../../../../models/dashboard';
import {IconButton} from '../../../components/Button';
import {Segments} from '../../../components/Segments';
import {Text} from '../../../components/Text';
import {useLayout} from '../../../hooks/useLayout';
import {periodName} from '../period-names';

interface PeriodBarProps {
  period: Period;
  firstMonth: string;
  stepsBack: number;
  onPeriod: (period: Period) => void;
  onStepsBack: (stepsBack: number) => void;
  /** Stands at the bar's end. */
  children: ReactNode;
}

export function PeriodBar(props: PeriodBarProps): ReactElement {
  const {period, firstMonth, stepsBack, onPeriod, onStepsBack} = props;
  const {t} = useTranslation();
  const {isCompact} = useLayout();
  return (
    <View style={[styles.bar, !isCompact && styles.across]}>
      <Segments
        label={t('home.period')}
        choices={PERIODS.map(value => ({
          value,
          label: t(`home.periods.${value}`),
        }))}
        value={period}
        onChange={onPeriod}
      />
      <View className="flex-row items-center">
        <IconButton
          label={t('home.earlier')}
          icon="chevron-left"
          onPress={() => onStepsBack(stepsBack + 1)}
        />
        <Text variant="heading" aria-live="polite" style={styles.name}>
          {periodName(period, firstMonth)}
        </Text>
        <IconButton
          label={t('home.later')}
          icon="chevron-right"
          disabled={stepsBack === 0}
          onPress={() => onStepsBack(stepsBack - 1)}
        />
      </View>
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {columnGap: 12, rowGap: 4},
  across: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  name: {flexGrow: 1, minWidth: 150, textAlign: 'center'},
});
