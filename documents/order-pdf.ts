import {
  PageSizes,
  PDFDocument,
  type PDFPage,
  waitForTick,
} from '@cantoo/pdf-lib';
import type {Order} from '../models/order';
import {orderLabel} from '../rules/order-numbers';
import {logoAsPage} from './logo';
import {drawFoot} from './order-foot';
import {drawHead} from './order-head';
import {
  type OrderPart,
  rowGroupsOf,
  splitByLine,
  wholeOrder,
} from './order-parts';
import {drawRows} from './order-rows';
import {Pages} from './pages';
import type {Formats, Stationery} from './stationery';
import {embedStyles} from './styles';
import {plainText, type Typeface} from './typeface';

const LETTER_PAPER_CURRENCIES = ['USD', 'CAD', 'MXN'];
const LONGEST_FILE_NAME = 60;

export interface PdfFile {
  name: string;
  type: 'application/pdf';
  bytes: Uint8Array;
}

/** `pagesPerLine` is for a printer: the files of `filePerLine`, joined in one. */
export type PdfLayout = 'whole' | 'filePerLine' | 'pagesPerLine';

/** Where a locale writes figures or dates in a script that the font lacks, they are written plainly. */
function legibleFormats(
  {formats, company}: Stationery,
  face: Typeface,
): Formats {
  const canWrite = (sample: string): boolean => face.has(plainText(sample));
  return {
    money: canWrite(formats.money('-1234.50'))
      ? formats.money
      : decimal => `${company.currency} ${decimal}`,
    number: canWrite(formats.number(1234.5)) ? formats.number : String,
    day: canWrite(formats.day('2000-12-31')) ? formats.day : String,
  };
}

/** What all of an order's files share. */
interface Job {
  order: Order;
  stationery: Stationery;
  logoPage?: PDFPage;
}

async function drawFile(
  {order, stationery, logoPage}: Job,
  parts: OrderPart[],
  title: string,
): Promise<PdfFile> {
  const {company, say} = stationery;
  const pdf = await PDFDocument.create({updateMetadata: false});
  pdf.setTitle(title);
  pdf.setAuthor(company.name);
  pdf.setCreator('Linefolio');
  const styles = await embedStyles(pdf, stationery.fonts);
  const logo = logoPage && (await pdf.embedPage(logoPage));
  const formats = legibleFormats(stationery, styles.body.face);
  const paper = LETTER_PAPER_CURRENCIES.includes(company.currency)
    ? PageSizes.Letter
    : PageSizes.A4;
  for (const part of parts) {
    const pages = new Pages(pdf, paper);
    const sheet = {order, part, pages, company, logo, styles, say, formats};
    drawHead(sheet);
    drawRows(sheet);
    drawFoot(sheet);
  }
  const name = [...plainText(title.replace(/[\\/:*?"<>|#%]/g, ' '))]
    .slice(0, LONGEST_FILE_NAME)
    .join('');
  const bytes = await pdf.save({objectsPerTick: Infinity});
  return {name: `${name}.pdf`, type: 'application/pdf', bytes};
}

/** An order or a quote as PDFs, from its own copies of names and addresses. */
export async function makeOrderPdfs(
  order: Order,
  stationery: Stationery,
  layout: PdfLayout = 'whole',
): Promise<PdfFile[]> {
  const logoPage = stationery.logo && (await logoAsPage(stationery.logo));
  const job = {order, stationery, logoPage};
  const title = `${stationery.say(order.type)} ${orderLabel(order)}`;
  const groups = rowGroupsOf(order, stationery.say('noLine'));
  if (layout === 'whole' || groups.length < 2) {
    const whole = wholeOrder(order, groups);
    return [await drawFile(job, [whole], title)];
  }
  const parts = splitByLine(order, groups);
  if (layout === 'pagesPerLine') {
    return [await drawFile(job, parts, title)];
  }
  const files: PdfFile[] = [];
  for (const part of parts) {
    // The number keeps two product lines of one name apart.
    const partTitle = `${title} (${part.share?.place}) ${part.share?.name}`;
    files.push(await drawFile(job, [part], partTitle));
    await waitForTick();
  }
  return files;
}
