import {PDFDocument, type PDFPage} from '@cantoo/pdf-lib';

const JPEG_FIRST_BYTE = 0xff;

/**
 * The logo as a page that each file copies, so that a PNG is decoded only once.
 * One that cannot be read is no reason to hold an order back.
 */
export async function logoAsPage(
  bytes: Uint8Array,
): Promise<PDFPage | undefined> {
  try {
    const pdf = await PDFDocument.create();
    const image = await (bytes[0] === JPEG_FIRST_BYTE
      ? pdf.embedJpg(bytes)
      : pdf.embedPng(bytes));
    const page = pdf.addPage([image.width, image.height]);
    page.drawImage(image);
    await pdf.flush();
    return page;
  } catch {
    return undefined;
  }
}
