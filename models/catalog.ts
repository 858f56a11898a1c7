import {z} from 'zod';
import {active, id, mediaUrl, requiredText, syncedRecordSchema} from './fields';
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
  hotspots: z.array(hotspotSchema).max(LIMITS.hotspotsPerPage).default([]),
});
export type CatalogPage = z.infer<typeof catalogPageSchema>;

export const catalogSchema = syncedRecordSchema.extend({
  title: requiredText(),
  pages: z.array(catalogPageSchema).max(LIMITS.catalogPages).default([]),
  active,
});
export type Catalog = z.infer<typeof catalogSchema>;
