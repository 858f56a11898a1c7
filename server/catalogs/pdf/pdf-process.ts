// The entry of the process that `withPdf` starts. It says whether its file
// opened, and then answers each page index that it is sent with that page.
import sharp from 'sharp';
import {PDF_LIMITS} from '../../../models/pdf-pages';
import {runCommand} from '../../startup';
import type {DrawnPage, Opening} from './page-content';
import {openDocument, type Pdfium, startPdfium} from './pdfium';
import {readContent} from './read-content';

const PASSWORD_ERROR = 4;
const SECURITY_ERROR = 5;
const WHITE = 0xffffffff;
const WITH_ANNOTATIONS_AS_RGB = 0x11;

const answer = (message: Opening | DrawnPage): unknown =>
  process.send?.(message);

async function drawPage(pdf: Pdfium, page: number): Promise<DrawnPage> {
  const paper = [pdf.FPDF_GetPageWidthF(page), pdf.FPDF_GetPageHeightF(page)];
  const [width = 1, height = 1] = paper.map(side =>
    Math.ceil((side / Math.max(...paper)) * PDF_LIMITS.pagePixels),
  );
  const bitmap = pdf.FPDFBitmap_Create(width, height, 0);
  pdf.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  pdf.FPDF_RenderPageBitmap(
    bitmap,
    page,
    0,
    0,
    width,
    height,
    0,
    WITH_ANNOTATIONS_AS_RGB,
  );
  const pixels = pdf.bytesAt(
    pdf.FPDFBitmap_GetBuffer(bitmap),
    width * height * 4,
  );
  const jpeg = await sharp(pixels, {raw: {width, height, channels: 4}})
    .removeAlpha()
    // Full colour resolution keeps small coloured print sharp.
    .jpeg({quality: 90, chromaSubsampling: '4:4:4'})
    .toBuffer();
  pdf.FPDFBitmap_Destroy(bitmap);
  return {...readContent(pdf, page, width, height), jpeg};
}

runCommand(async () => {
  const pdf = await startPdfium();
  const document = openDocument(pdf, process.argv[2] ?? '');
  process.on('message', (index: number) =>
    runCommand(async () => {
      const page = pdf.FPDF_LoadPage(document, index);
      if (!page) {
        process.exit(1);
      }
      answer(await drawPage(pdf, page));
      pdf.FPDF_ClosePage(page);
    }),
  );
  const isLocked = [PASSWORD_ERROR, SECURITY_ERROR].includes(
    pdf.FPDF_GetLastError(),
  );
  const pageCount = pdf.FPDF_GetPageCount(document);
  answer(
    pageCount > 0 ? {pageCount} : {problem: isLocked ? 'encrypted' : 'broken'},
  );
});
