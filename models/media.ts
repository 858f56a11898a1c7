import {z} from 'zod';
import {id} from './fields';

export const mediaKindSchema = z.enum(['image', 'video', 'pdf']);
export type MediaKind = z.infer<typeof mediaKindSchema>;

const pictureSizeSchema = z.enum(['thumb', 'display']);
export type PictureSize = z.infer<typeof pictureSizeSchema>;

/** The longest side of each size, in pixels. */
export const PICTURE_SIDES: Record<PictureSize, number> = {
  thumb: 512,
  display: 2560,
};

/** Without a size, an image comes at its full one. */
export const mediaQuerySchema = z.object({size: pictureSizeSchema.optional()});

export const mediaSchema = z.object({
  id,
  /** What a record holds to refer to the file. */
  url: z.string(),
  kind: mediaKindSchema,
  width: z.int().optional(),
  height: z.int().optional(),
});
export type Media = z.infer<typeof mediaSchema>;

export interface Dimensions {
  width: number;
  height: number;
}
