import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {FullReport} from '../../../../models/spreadsheets';
import {TouchableCard} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {formatNumber} from '../../../utils/format';
import type {Accent} from '../../../utils/theme';

const ACCENTS = {
  created: 'success',
  updated: 'primary',
  removed: 'danger',
  unchanged: 'neutral',
  skipped: 'warning',
} satisfies Record<string, Accent>;

export type Outcome = keyof typeof ACCENTS;

export const countOf = (report: FullReport, outcome: Outcome): number =>
  outcome === 'skipped' ? report.problems.length : report[outcome];

interface OutcomeTilesProps {
  report: FullReport;
  isDone: boolean;
  value: Outcome;
  onChange: (outcome: Outcome) => void;
}

/** The counts of an import, which are also the tabs of the list below them. */
export function OutcomeTiles({
  report,
  isDone,
  value,
  onChange,
}: OutcomeTilesProps): ReactElement {
  const {t} = useTranslation();
  const outcomes = (Object.keys(ACCENTS) as Outcome[]).filter(
    outcome => outcome !== 'removed' || report.removed > 0,
  );
  return (
    <View
      role="tablist"
      aria-label={t('sheets.import.outcomes')}
      className="flex-row flex-wrap gap-2">
      {outcomes.map(outcome => {
        const count = countOf(report, outcome);
        const name = t(
          `sheets.import.${isDone ? 'made' : 'planned'}.${outcome}`,
        );
        return (
          <TouchableCard
            key={outcome}
            role="tab"
            aria-label={t('sheets.import.outcome', {name, count})}
            aria-selected={outcome === value}
            isChosen={outcome === value}
            onPress={() => onChange(outcome)}
            style={styles.tile}>
            <Text variant="label" tone="muted">
              {name}
            </Text>
            <Text variant="title" tone={count > 0 ? ACCENTS[outcome] : 'muted'}>
              {formatNumber(count)}
            </Text>
          </TouchableCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 120,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
});
