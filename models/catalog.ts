import {z} from 'zod';
import {
  active,
  id,
  mediaUrl,
  optional,
  requiredText,
  syncedRecordSchema,
  wholeNumber,
} from './fields';
import {LIMITS} from './limits';

const shareOfPage = z.number().min(0).max(1);

export const hotspotSchema = z.object({
  x: shareOfPage,
  y: shareOfPage,
  w: shareOfPage,
  h: shareOfPage,
  productId: id,
});
export type Hotspot = z.infer<typeof hotspotSchema>;

export const catalogPageSchema = z.object({
  imageUrl: mediaUrl,
  /** The image's size in pixels, so that a page has its shape before it loads. */
  width: optional(wholeNumber(1, 100_000)),
  height: optional(wholeNumber(1, 100_000)),
  hotspots: z.array(hotspotSchema).max(LIMITS.hotspotsPerPage).default([]),
});
export type CatalogPage = z.infer<typeof catalogPageSchema>;

export const countHotspots = (pages: readonly CatalogPage[]): number =>
  pages.reduce((count, page) => count + page.hotspots.length, 0);

export const catalogSchema = syncedRecordSchema.extend({
  title: requiredText(),
  pages: z
    .array(catalogPageSchema)
    .max(LIMITS.catalogPages)
    .refine(pages => countHotspots(pages) <= LIMITS.hotspotsPerCatalog, {
      error: `Expected at most ${LIMITS.hotspotsPerCatalog} hotspots in all`,
    })
    .default([]),
  active,
});
export type Catalog = z.infer<typeof catalogSchema>;
