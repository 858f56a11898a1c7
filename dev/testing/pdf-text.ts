import {
  listOf,
  type Pdfium,
  startPdfium,
} from '../../server/catalogs/pdf/pdfium';

let starting: Promise<Pdfium> | undefined;

/** Each page's text as a PDF reader finds it, with single spaces between words. */
export async function textOfPages(bytes: Uint8Array): Promise<string[]> {
  const pdf = await (starting ??= startPdfium());
  const {malloc} = pdf.pdfium.wasmExports;
  const file = malloc(bytes.length);
  pdf.bytesAt(file, bytes.length).set(bytes);
  const opened = pdf.FPDF_LoadMemDocument(file, bytes.length, '');
  return listOf(pdf.FPDF_GetPageCount(opened), index => {
    const page = pdf.FPDFText_LoadPage(pdf.FPDF_LoadPage(opened, index));
    const length = pdf.FPDFText_CountChars(page);
    const text = malloc(2 * (length + 1));
    pdf.FPDFText_GetText(page, 0, length, text);
    return pdf.pdfium.UTF16ToString(text).replace(/\s+/g, ' ');
  });
}
