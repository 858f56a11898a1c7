import type {Address} from '../models/address';
import {addressLines} from '../rules/addresses';
import {dayIn} from '../rules/calendar';
import {orderLabel, shortReference} from '../rules/order-numbers';
import {labelOf, type OrderSheet} from './order-sheet';
import {column, MARGIN, type Passage} from './pages';
import type {DocumentWord} from './words';

const LOGO_BOX = {width: 120, height: 56};
const GUTTER = 14;
const TITLE_WIDTH = 190;
const FACTS_ACROSS = 4;

const onEnvelope = (
  {styles}: OrderSheet,
  address: Address | undefined,
): Passage[] =>
  (address ? addressLines(address) : []).map(line => [styles.body, line]);

function statusOf({order: {status}, styles, say}: OrderSheet): Passage {
  const isWarning = status === 'draft' || status === 'rejected';
  return [
    isWarning ? styles.warning : styles.small,
    status === 'submitted' || status === 'accepted' ? undefined : say(status),
  ];
}

function drawLetterhead(sheet: OrderSheet): void {
  const {order, part, company, logo, pages, styles, say, formats} = sheet;
  const size = logo?.scale(
    Math.min(LOGO_BOX.width / logo.width, LOGO_BOX.height / logo.height),
  );
  const logoFoot = pages.y - (size?.height ?? 0);
  if (logo) {
    pages.page.drawPage(logo, {x: MARGIN, y: logoFoot, ...size});
  }
  const x = size ? size.width + GUTTER : 0;
  const titleX = pages.width - TITLE_WIDTH;
  const share =
    part.share &&
    say('part', {
      name: part.share.name,
      place: formats.number(part.share.place),
      parts: formats.number(part.share.parts),
    });
  pages.write([
    column(
      {x, width: titleX - x - GUTTER},
      [styles.heading, company.name],
      ...onEnvelope(sheet, company.address),
    ),
    column(
      {x: titleX, width: TITLE_WIDTH, isRightAligned: true},
      [styles.title, say(order.type)],
      [styles.heading, orderLabel(order)],
      [styles.strong, share],
      statusOf(sheet),
    ),
  ]);
  pages.skip(Math.max(pages.y - logoFoot, 0) + 14);
}

function drawAddresses(sheet: OrderSheet): void {
  const {order, pages, styles} = sheet;
  const addresses: [DocumentWord, Address | undefined][] = [
    ['billTo', order.billAddress],
    ['shipTo', order.shipAddress],
  ];
  pages.write(
    addresses.map(([word, address], index) =>
      column(
        {x: (index * pages.width) / 2, width: pages.width / 2 - GUTTER},
        labelOf(sheet, word),
        [styles.strong, order.customerName],
        ...onEnvelope(sheet, address),
      ),
    ),
    10,
  );
}

function drawFacts(sheet: OrderSheet): void {
  const {order, company, pages, styles, formats} = sheet;
  const day =
    order.orderDate ?? dayIn(company.timeZone, new Date(order.createdAt));
  const all: [DocumentWord, string | undefined][] = [
    ['date', formats.day(day)],
    ['poNumber', order.poNumber],
    ['shipDate', order.shipDate && formats.day(order.shipDate)],
    ['cancelDate', order.cancelDate && formats.day(order.cancelDate)],
    ['terms', order.terms?.label],
    ['rep', order.repName],
    ['accountNo', order.accountNo],
    ['reference', order.number && shortReference(order.id)],
  ];
  const facts = all.filter(([, value]) => value);
  const step = pages.width / FACTS_ACROSS;
  for (let at = 0; at < facts.length; at += FACTS_ACROSS) {
    pages.write(
      facts
        .slice(at, at + FACTS_ACROSS)
        .map(([word, value], index) =>
          column(
            {x: index * step, width: step - GUTTER},
            labelOf(sheet, word),
            [styles.body, value],
          ),
        ),
      4,
    );
  }
}

/** Everything that stands above the rows. */
export function drawHead(sheet: OrderSheet): void {
  drawLetterhead(sheet);
  sheet.pages.rule();
  drawAddresses(sheet);
  drawFacts(sheet);
  sheet.pages.skip(14);
}
