import {PDFDocument, type PDFImage, type PDFPage} from '@cantoo/pdf-lib';
import {plainImage} from './media';

const PDF_PAGE = {width: 600, height: 800};

/** A PDF with a page for each of these drawings. Each is handed a photo to place. */
export async function makePdf(
  ...pages: ((page: PDFPage, photo: PDFImage) => unknown)[]
): Promise<PDFDocument> {
  const pdf = await PDFDocument.create();
  const photo = await pdf.embedPng(
    new Uint8Array(await plainImage('tomato', 40, 40).png().toBuffer()),
  );
  for (const draw of pages) {
    const page = pdf.addPage([PDF_PAGE.width, PDF_PAGE.height]);
    page.setFontSize(11);
    page.setLineHeight(14);
    await draw(page, photo);
  }
  return pdf;
}

/** The middle of each photo of a `productGrid`, as shares of the page. */
export const photoInGrid = (place: number): {x: number; y: number} => ({
  x: (165 + (place % 2) * 270) / PDF_PAGE.width,
  y: (140 + Math.floor(place / 2) * 240) / PDF_PAGE.height,
});

/** Up to six photos, each over a caption whose SKU is nearer to the next row's photo than to its own. */
export const productGrid =
  (...skus: string[]) =>
  (page: PDFPage, photo: PDFImage): void =>
    skus.forEach((sku, place) => {
      const middle = photoInGrid(place);
      const x = middle.x * PDF_PAGE.width - 115;
      const y = (1 - middle.y) * PDF_PAGE.height - 90;
      page.drawImage(photo, {x, y, width: 230, height: 180});
      page.drawText(`A fine thing\n$12.00 each\n${sku}`, {x, y: y - 16});
    });
