import {type ReactElement, type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {FullReport, SheetKind} from '../../../../models/spreadsheets';
import {List} from '../../../components/List';
import {Text} from '../../../components/Text';
import {countOf, type Outcome, OutcomeTiles} from './OutcomeTiles';
import {type ReportEntry, ReportRow} from './ReportRow';

interface ReportProps {
  kind: SheetKind;
  report: FullReport;
  isDone: boolean;
  /** Stands above the counts. */
  children: ReactNode;
}

const BY_URGENCY: Outcome[] = ['skipped', 'removed', 'updated', 'created'];
const MOST_NAMED = 8;

/** What an import will do or has done, record by record. */
export function Report({
  kind,
  report,
  isDone,
  children,
}: ReportProps): ReactElement {
  const {t} = useTranslation();
  const [outcome, setOutcome] = useState(
    BY_URGENCY.find(it => countOf(report, it) > 0) ?? 'unchanged',
  );
  const entries = useMemo(
    () =>
      (outcome === 'skipped'
        ? report.problems
        : report.examples.filter(it => it.outcome === outcome)
      ).map((entry, at): ReportEntry => ({...entry, id: `${outcome}${at}`})),
    [report, outcome],
  );
  const count = countOf(report, outcome);

  function note(
    key: 'addedLines' | 'addedTerms' | 'passedOver',
    items: readonly (string | number)[],
  ): ReactNode {
    const first = items.slice(0, MOST_NAMED).join(', ');
    const rest = items.length - MOST_NAMED;
    const names =
      rest > 0
        ? t('sheets.import.andMore', {names: first, count: rest})
        : first;
    return (
      items.length > 0 && (
        <Text variant="small" tone="muted" className="px-1">
          {t(`sheets.import.${key}`, {names})}
        </Text>
      )
    );
  }

  function lastWord(): string {
    if (outcome === 'unchanged') {
      return t('sheets.import.unchanged', {count});
    }
    if (count === 0) {
      return t(`sheets.import.none.${outcome}`);
    }
    return count > entries.length
      ? t('sheets.import.more', {count: count - entries.length})
      : '';
  }

  return (
    <List
      items={entries}
      renderRow={entry => <ReportRow entry={entry} />}
      isReadable
      ListHeaderComponent={
        <View className="gap-3 py-2">
          {children}
          <OutcomeTiles
            report={report}
            isDone={isDone}
            value={outcome}
            onChange={setOutcome}
          />
          {note(
            kind === 'products' ? 'addedLines' : 'addedTerms',
            report.added,
          )}
          {note('passedOver', report.passedOver)}
        </View>
      }
      ListFooterComponent={
        <Text tone="muted" className="p-4 text-center">
          {lastWord()}
        </Text>
      }
    />
  );
}
