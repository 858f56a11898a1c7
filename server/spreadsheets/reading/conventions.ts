import type {Conventions, ImportQuestion} from '../../../models/spreadsheets';
import {Refusal} from '../../refusal';
import {type Cell, type GridRow, isFilled} from '../files/grid';
import {forEachInTurns} from '../in-turns';
import {readDate} from './dates';
import {FIELDS, shortened} from './fields';
import type {Heading, Matches} from './match-columns';
import {plainNumber, readNumber} from './numbers';

/** A cell can be read in two ways, and the rest of the file does not say which. */
export class Ambiguity extends Refusal {
  constructor(readonly question: ImportQuestion) {
    const {row, heading, cell, readings, convention} = question;
    const values = readings.map(it => it.value).join(' or ');
    const fields = readings
      .map(it => `${convention}=${it.answer}`)
      .join(' or ');
    super(
      400,
      'ambiguous',
      `Row ${row}: "${cell}" in the column "${heading}" is ambiguous, as it could mean ${values}. Say which with the field ${fields}. Nothing was imported.`,
    );
  }
}

type Answer<Name extends keyof Conventions> = NonNullable<Conventions[Name]>;

interface Doubt<Name extends keyof Conventions> {
  convention: Name;
  answers: readonly [Answer<Name>, Answer<Name>];
  headings: readonly Heading[];
  read: (cell: Cell, answer: Answer<Name>) => string | undefined;
  /** The answer that a cell with two readings has from where it stands, if any. */
  imply?: (cell: Cell, heading: Heading) => Answer<Name> | undefined;
}

const onlyOne = <Value>(values: Set<Value>): Value | undefined =>
  values.size === 1 ? [...values][0] : undefined;

/** The cells that have one reading settle those that have two, if they all agree. */
async function settle<Name extends keyof Conventions>(
  rows: readonly GridRow[],
  {convention, answers, headings, read, imply}: Doubt<Name>,
): Promise<Answer<Name> | undefined> {
  const shown = new Set<Answer<Name>>();
  const implied = new Set<Answer<Name> | undefined>();
  let question: ImportQuestion | undefined;
  for (const heading of headings) {
    const seen = new Set<Cell>();
    await forEachInTurns(rows, ({row, cells}) => {
      const cell = cells[heading.at];
      if (!isFilled(cell) || seen.has(cell)) {
        return;
      }
      seen.add(cell);
      const readings = answers.flatMap(answer => {
        const value = read(cell, answer);
        return value === undefined ? [] : [{answer, value}];
      });
      const [one, other] = readings;
      if (one && !other) {
        shown.add(one.answer);
      } else if (one?.value !== other?.value) {
        implied.add(imply?.(cell, heading));
        question ??= {
          convention,
          row,
          heading: heading.name,
          cell: shortened(cell),
          readings,
        };
      }
    });
  }
  const answer = onlyOne(shown.size > 0 ? shown : implied);
  if (question && !answer) {
    throw new Ambiguity(question);
  }
  return answer;
}

/** 0.15 is 15% to some programs. Anything above 1 shows that the column is in percent. */
function readDiscount(
  cell: Cell,
  scale: Answer<'percentScale'>,
): string | undefined {
  const number = Number(readNumber(cell, 'point') ?? readNumber(cell, 'comma'));
  if (!number || number === 1 || (scale === 'fraction' && number > 1)) {
    return undefined;
  }
  return `${plainNumber(scale === 'fraction' ? number * 100 : number)}%`;
}

/** How this file writes numbers and dates: as the caller says, else as the file shows. */
export async function findConventions(
  rows: readonly GridRow[],
  matches: Matches,
  {delimiter, ...told}: Conventions & {delimiter?: string},
): Promise<Conventions> {
  const headingsOf = (...types: string[]): Heading[] =>
    [...matches]
      .filter(([column]) => types.includes(FIELDS[column].type))
      .map(([, heading]) => heading);
  // Beside a plain 40, a count of 1,200 is not written with three decimals.
  const plainCounts = headingsOf('count').filter(({samples}) =>
    samples.some(cell => /^[1-9]\d{0,2}$/.test(String(cell))),
  );
  return {
    decimalMark:
      told.decimalMark ??
      (await settle(rows, {
        convention: 'decimalMark',
        answers: ['point', 'comma'],
        headings: headingsOf('money', 'count', 'percent'),
        read: readNumber,
        imply(cell, heading) {
          const hasPoint = /\d\.\d/.test(String(cell));
          if (hasPoint && delimiter === ',') {
            // That is our own format.
            return 'point';
          }
          const otherMark = hasPoint ? 'comma' : 'point';
          return plainCounts.includes(heading) ? otherMark : undefined;
        },
      })),
    dateOrder:
      told.dateOrder ??
      (await settle(rows, {
        convention: 'dateOrder',
        answers: ['monthFirst', 'dayFirst'],
        headings: headingsOf('day'),
        read: readDate,
      })),
    percentScale:
      told.percentScale ??
      (await settle(rows, {
        convention: 'percentScale',
        answers: ['fraction', 'percent'],
        headings: headingsOf('percent'),
        read: readDiscount,
        imply: (_cell, {key}) => (key === 'percentoff' ? 'percent' : undefined),
      })),
  };
}
