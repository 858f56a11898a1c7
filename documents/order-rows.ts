import type {OrderLine} from '../models/order';
import {isPositive} from '../rules/money';
import type {RowGroup} from './order-parts';
import {labelOf, type OrderSheet} from './order-sheet';
import {type Column, column, heightOf, type Passage, type Span} from './pages';
import {INKS} from './styles';
import {plainText} from './typeface';

const FIGURES = ['qty', 'unitPrice', 'discount', 'amount'] as const;
const INSET = 6;
const GUTTER = 14;
const PADDING = 4;
const WIDEST_SKU = 110;

type Heading = 'sku' | 'product' | (typeof FIGURES)[number];
type Cells = Record<Heading, Passage[]>;
type Table = (readonly [Heading, Span])[];

function cellsOf({styles, say, formats}: OrderSheet, row: OrderLine): Cells {
  const discount =
    row.percentOff && isPositive(row.percentOff)
      ? say('percent', {percent: formats.number(row.percentOff)})
      : undefined;
  return {
    sku: [[styles.body, row.sku]],
    product: [
      [styles.body, row.name],
      [styles.small, row.note],
    ],
    qty: [[styles.figure, formats.number(row.qty)]],
    unitPrice: [[styles.figure, formats.money(row.unitPrice)]],
    discount: discount ? [[styles.figure, discount]] : [],
    amount: [[styles.figure, formats.money(row.lineTotal)]],
  };
}

const widestOf = (passages: Passage[]): number =>
  passages.reduce(
    (widest, [{face, size}, text = '']) =>
      Math.max(widest, face.widthOf(plainText(text), size) + 1),
    0,
  );

/** A figure's column is as wide as its widest, so that none breaks. The product takes what is left. */
function measureTable(sheet: OrderSheet, rows: Cells[]): Table {
  const widthUnder = (heading: Heading): number =>
    widestOf([labelOf(sheet, heading), ...rows.flatMap(row => row[heading])]);
  const hasDiscounts = rows.some(row => row.discount.length > 0);
  const figures: Table = [];
  let end = sheet.pages.width - INSET;
  for (const heading of [...FIGURES].reverse()) {
    if (heading !== 'discount' || hasDiscounts) {
      const width = widthUnder(heading);
      figures.unshift([heading, {x: end - width, width, isRightAligned: true}]);
      end -= width + GUTTER;
    }
  }
  const sku = {
    x: INSET,
    width: Math.min(widthUnder('sku'), WIDEST_SKU, end / 3),
  };
  const x = sku.x + sku.width + GUTTER;
  return [['sku', sku], ['product', {x, width: end - x}], ...figures];
}

function bandOf(sheet: OrderSheet, title: string, total?: string): Column[] {
  const {pages, styles} = sheet;
  const x = pages.width * 0.7;
  return [
    column({x: INSET, width: x - GUTTER}, [styles.strong, title]),
    column({x, width: pages.width - x - INSET, isRightAligned: true}, [
      styles.strong,
      total,
    ]),
  ];
}

function drawBand({pages}: OrderSheet, band: Column[]): void {
  pages.paint(heightOf(band) + 2 * PADDING, INKS.band);
  pages.write(band, PADDING);
}

function drawHeadings(sheet: OrderSheet, table: Table): void {
  sheet.pages.write(
    table.map(([heading, span]) => column(span, labelOf(sheet, heading))),
    PADDING,
  );
}

function drawGroup(
  sheet: OrderSheet,
  table: Table,
  group: RowGroup & {cells: Cells[]},
): void {
  const {pages, part, say, formats} = sheet;
  const rows = group.cells.map(cells =>
    table.map(([heading, span]) => column(span, ...cells[heading])),
  );
  const total = part.groups.length > 1 ? formats.money(group.total) : undefined;
  const band = bandOf(sheet, group.name, total);

  // A product line's name never stands alone at the foot of a page.
  pages.onNewPage = () => drawHeadings(sheet, table);
  pages.makeRoom(heightOf(band) + heightOf(rows[0] ?? band) + 4 * PADDING);
  drawBand(sheet, band);

  pages.onNewPage = () => {
    drawHeadings(sheet, table);
    drawBand(sheet, bandOf(sheet, say('continued', {name: group.name})));
  };
  for (const row of rows) {
    pages.write(row, PADDING);
    pages.rule();
  }
  pages.onNewPage = undefined;
}

/** The rows under their product lines, with the headings again on every page. */
export function drawRows(sheet: OrderSheet): void {
  const groups = sheet.part.groups.map(group => ({
    ...group,
    cells: group.rows.map(row => cellsOf(sheet, row)),
  }));
  const table = measureTable(
    sheet,
    groups.flatMap(group => group.cells),
  );
  drawHeadings(sheet, table);
  groups.forEach(group => drawGroup(sheet, table, group));
}
