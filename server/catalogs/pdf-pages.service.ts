import type {CatalogPage} from '../../models/catalog';
import {LIMITS} from '../../models/limits';
import type {PdfPagesReply, PdfPagesRequest} from '../../models/pdf-pages';
import {codeKey} from '../../rules/codes';
import {findMediaFile, removeMedia, storeImage} from '../media/media.service';
import {notFound, Refusal} from '../refusal';
import type {Services} from '../services';
import type {DrawnPage} from './pdf/page-content';
import {type PdfReader, withPdf} from './pdf/pdf-reader';
import {phrasesOf} from './phrases';
import {placeHotspots} from './place-hotspots';
import {findMarks} from './printed-codes';

// A reply comes often enough to show progress, and long before a proxy gives up on it.
const PAGES_PER_REPLY = 10;
const MS_PER_REPLY = 15_000;

async function productIdsBySku(
  {records}: Services,
  keys: string[],
): Promise<Map<string, string>> {
  const products = await records.read(snapshot =>
    snapshot.find('products', 'skuKey', keys),
  );
  return new Map(products.map(({sku, id}) => [codeKey(sku), id]));
}

async function toCatalogPage(
  services: Services,
  page: DrawnPage,
): Promise<CatalogPage> {
  const phrases = phrasesOf(page.letters);
  const marks = await findMarks(phrases, keys =>
    productIdsBySku(services, keys),
  );
  const {url, width, height} = await storeImage(services, page.jpeg);
  return {
    imageUrl: url,
    width,
    height,
    hotspots: placeHotspots(page, phrases, marks),
  };
}

async function readSomePages(
  services: Services,
  {pageCount, drawPage}: PdfReader,
  from: number,
): Promise<PdfPagesReply> {
  if (pageCount > LIMITS.catalogPages) {
    throw new Refusal(
      422,
      'tooManyPages',
      `This PDF has ${pageCount} pages, and a catalog holds ${LIMITS.catalogPages}. Split it into two catalogs.`,
    );
  }
  const end = Math.min(from + PAGES_PER_REPLY, pageCount);
  const deadline = performance.now() + MS_PER_REPLY;
  const pages: CatalogPage[] = [];
  let drawn = from < end ? await drawPage(from) : undefined;
  while (drawn) {
    // The next page is drawn while this one is stored. If it fails, the next request says so.
    const next = from + pages.length + 1;
    const [page, following] = await Promise.all([
      toCatalogPage(services, drawn),
      next < end && performance.now() < deadline
        ? drawPage(next).catch(() => undefined)
        : undefined,
    ]);
    pages.push(page);
    drawn = following;
  }
  return {pageCount, pages};
}

/** The caller keeps count, so any server can answer its next request. The PDF is deleted once it is of no more use. */
export async function readPdfPages(
  services: Services,
  {mediaId, from}: PdfPagesRequest,
): Promise<PdfPagesReply> {
  const file = await findMediaFile(services, mediaId);
  if (file?.kind !== 'pdf') {
    throw notFound('The server does not have this PDF. Add it again.');
  }
  let isSpent = false;
  try {
    const reply = await withPdf(file.path, reader =>
      readSomePages(services, reader, from),
    );
    isSpent = from + reply.pages.length === reply.pageCount;
    return reply;
  } catch (error) {
    isSpent = error instanceof Refusal;
    throw error;
  } finally {
    if (isSpent) {
      await removeMedia(services, mediaId);
    }
  }
}
