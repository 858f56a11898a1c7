import {LineCapStyle, LineJoinStyle, setLineJoin} from '@cantoo/pdf-lib';
import {type Signature, SIGNATURE_BOX} from '../models/order';
import {dayIn} from '../rules/calendar';
import {isPositive, subtractAmounts} from '../rules/money';
import {orderLabel} from '../rules/order-numbers';
import {labelOf, type OrderSheet} from './order-sheet';
import {type Column, column, heightOf, MARGIN} from './pages';
import {INKS, type TextStyle} from './styles';

const TOTALS_WIDTH = 250;
const PADDING = 2.5;
const SECTION_GAP = 16;
const SIGNATURE_SCALE = 0.36;

function drawTotals(sheet: OrderSheet): void {
  const {order, part, pages, styles, say, formats} = sheet;
  const span = {x: pages.width - TOTALS_WIDTH, width: TOTALS_WIDTH - 6};
  const figures = {...span, isRightAligned: true};
  const line = (label: string, amount: string, style?: TextStyle): Column[] => [
    column(span, [style ?? styles.body, label]),
    column(figures, [style ?? styles.figure, formats.money(amount)]),
  ];
  const above = [line(say('subtotal'), part.subtotal)];
  if (isPositive(part.discountTotal)) {
    above.push(
      line(say('discounts'), subtractAmounts(part.total, part.subtotal)),
    );
  }
  const below = [line(say('total'), part.total, styles.heading)];
  if (part.deposit && order.terms) {
    const percent = formats.number(order.terms.depositPercent);
    below.push(line(say('deposit', {percent}), part.deposit));
  }
  below.push([column(figures, [styles.small, say('noTaxOrFreight')])]);

  pages.skip(8);
  pages.makeRoom(
    [...above, ...below].reduce(
      (height, columns) => height + heightOf(columns) + 2 * PADDING,
      2 * PADDING,
    ),
  );
  above.forEach(columns => pages.write(columns, PADDING));
  pages.skip(PADDING);
  pages.rule(INKS.text, span);
  pages.skip(PADDING);
  below.forEach(columns => pages.write(columns, PADDING));
}

/** Line by line, since notes can be longer than a page. */
function drawNotes(sheet: OrderSheet): void {
  const {order, pages, styles} = sheet;
  const {face, size} = styles.body;
  const span = {x: 0, width: pages.width};
  pages.skip(SECTION_GAP);
  pages.makeRoom(2 * SECTION_GAP);
  pages.write([column(span, labelOf(sheet, 'notes'))]);
  for (const paragraph of order.notes.split(/\n\s*\n/)) {
    paragraph
      .split(/[\r\n]+/)
      .flatMap(typed => face.wrap(typed, size, span.width))
      .forEach(line => pages.write([column(span, [styles.body, line])]));
    pages.skip(size / 2);
  }
}

function drawSignature(sheet: OrderSheet, signature: Signature): void {
  const {company, pages, styles, say, formats} = sheet;
  const span = {x: 0, width: SIGNATURE_BOX.width * SIGNATURE_SCALE};
  const height = SIGNATURE_BOX.height * SIGNATURE_SCALE;
  const day = dayIn(company.timeZone, new Date(signature.signedAt));
  const label = column(span, labelOf(sheet, 'signature'));
  const caption = column(
    span,
    [styles.body, signature.name],
    [styles.small, say('signedOn', {day: formats.day(day)})],
  );
  pages.skip(SECTION_GAP);
  pages.makeRoom(label.height + height + caption.height + 2 * PADDING);
  pages.write([label]);
  pages.page.pushOperators(setLineJoin(LineJoinStyle.Round));
  pages.page.drawSvgPath(signature.path, {
    x: MARGIN,
    y: pages.y,
    scale: SIGNATURE_SCALE,
    borderColor: INKS.text,
    borderWidth: 3,
    borderLineCap: LineCapStyle.Round,
  });
  pages.skip(height);
  pages.rule(INKS.muted, span);
  pages.write([caption], PADDING);
}

function drawFooters(sheet: OrderSheet): void {
  const {order, part, pages, styles, say, formats} = sheet;
  const x = pages.width - 100;
  const title = [orderLabel(order), part.share?.name, order.customerName]
    .filter(Boolean)
    .join(' · ');
  const [firstLine] = styles.small.face.wrap(title, styles.small.size, x);
  pages.writeFooters((page, count) => [
    column({x: 0, width: x}, [styles.small, firstLine]),
    column({x, width: pages.width - x, isRightAligned: true}, [
      styles.small,
      say('page', {page: formats.number(page), pages: formats.number(count)}),
    ]),
  ]);
}

/** Everything that follows the rows, and each page's number. */
export function drawFoot(sheet: OrderSheet): void {
  const {notes, signature} = sheet.order;
  drawTotals(sheet);
  if (notes) {
    drawNotes(sheet);
  }
  if (signature) {
    drawSignature(sheet, signature);
  }
  drawFooters(sheet);
}
