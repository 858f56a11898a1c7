import {readFile} from 'node:fs/promises';
import type {PdfFile} from '../../documents/order-pdf';
import {
  localFormats,
  readDocumentFonts,
  type Stationery,
} from '../../documents/stationery';
import {DOCUMENT_WORDS} from '../../documents/words';
import type {Company} from '../../models/company';
import type {Order} from '../../models/order';
import {readLogo} from '../media/media.service';
import {readCompany} from '../records/read-one';
import type {Services} from '../services';

// This file and the built dist/server/main.mjs are both two folders below the project's root.
const FONT_FOLDER = new URL('../../src/assets/fonts/', import.meta.url);

export async function stationeryOf(
  company: Company,
  logo?: Uint8Array,
): Promise<Stationery> {
  return {
    company,
    logo,
    fonts: await readDocumentFonts(file =>
      readFile(new URL(file, FONT_FOLDER)),
    ),
    say: (word, values = {}) =>
      DOCUMENT_WORDS[word].replace(/{{(\w+)}}/g, (_, key) => values[key] ?? ''),
    formats: localFormats(company.currency),
  };
}

/** The files that confirm a submitted order, laid out as its rep chose. */
export async function orderPdfs(
  services: Services,
  order: Order,
): Promise<PdfFile[]> {
  const {makeOrderPdfs} = await import('../../documents/order-pdf');
  const company = await services.records.read(readCompany);
  return makeOrderPdfs(
    order,
    await stationeryOf(company, await readLogo(services, company.logoUrl)),
    order.confirmation?.perLine ? 'filePerLine' : 'whole',
  );
}
