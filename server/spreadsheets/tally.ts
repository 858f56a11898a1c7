import type {
  Difference,
  FullReport,
  ImportExample,
} from '../../models/spreadsheets';
import {shortened} from './reading/fields';
import type {Row} from './reading/read-rows';

const EXAMPLES_PER_OUTCOME = 200;

/** What an import has done so far. */
export class Tally {
  readonly added = new Set<string>();
  private readonly counts = {created: 0, updated: 0, unchanged: 0, removed: 0};
  private readonly examples: ImportExample[] = [];

  count(
    outcome: ImportExample['outcome'],
    {row}: Row,
    title: readonly (string | undefined)[],
    differences: Difference[],
  ): void {
    if (++this.counts[outcome] <= EXAMPLES_PER_OUTCOME) {
      this.examples.push({
        row,
        outcome,
        title: title.filter(Boolean).join(' · '),
        differences: differences.map(({column, from, to}) => ({
          column,
          from: from && shortened(from),
          to: shortened(to),
        })),
      });
    }
  }

  countUnchanged(): void {
    this.counts.unchanged++;
  }

  report(rows: readonly Row[], passedOver: number[]): FullReport {
    return {
      ...this.counts,
      problems: rows.flatMap(({row, problem}) =>
        problem ? [{row, message: problem}] : [],
      ),
      examples: this.examples,
      added: [...this.added],
      passedOver,
    };
  }
}
