import {z} from 'zod';
import {catalogPageSchema} from './catalog';
import {id, wholeNumber} from './fields';
import {LIMITS} from './limits';

export const PDF_LIMITS = {
  /** The longer side of a page's image, whatever the size of the paper. */
  pagePixels: 2400,
  secondsPerPage: 60,
} as const;

export const pdfPagesRequestSchema = z.object({
  /** The id that `POST /media` gave the PDF. */
  mediaId: id,
  /** How many of its pages the caller already has. */
  from: wholeNumber(0, LIMITS.catalogPages).default(0),
});
export type PdfPagesRequest = z.infer<typeof pdfPagesRequestSchema>;

export const pdfPagesReplySchema = z.object({
  pageCount: z.number(),
  pages: z.array(catalogPageSchema),
});
export type PdfPagesReply = z.infer<typeof pdfPagesReplySchema>;
