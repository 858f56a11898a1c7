import {z} from 'zod';
import {hotspotSchema} from './catalog';
import {amount, day, id, percent, unitPrice} from './fields';

const offerProductSchema = z.object({
  id,
  lineId: id,
  sku: z.string(),
  name: z.string(),
  description: z.string(),
  imageIds: z.array(id),
  videoId: id.optional(),
  casePack: z.int(),
  /** This customer's unit prices, from one case up. */
  breaks: z.array(z.object({fromQty: z.int(), unitPrice})),
  /** Of their best promotion today. */
  percentOff: percent.optional(),
  /** Whether it is part of the promotion that was sent. */
  isPromoted: z.literal(true).optional(),
});
export type OfferProduct = z.infer<typeof offerProductSchema>;

const offerPageSchema = z.object({
  imageId: id.optional(),
  width: z.int().optional(),
  height: z.int().optional(),
  hotspots: z.array(hotspotSchema),
});
export type OfferPage = z.infer<typeof offerPageSchema>;

/** All that a link tells its buyer. Media ids are served under `/b/:token/media/`. */
export const offerSchema = z.object({
  shareId: id,
  title: z.string(),
  message: z.string(),
  /** The day of its prices. */
  day,
  expiresOn: day,
  customerName: z.string(),
  company: z.object({
    name: z.string(),
    currency: z.string(),
    logoId: id.optional(),
  }),
  senderName: z.string(),
  rep: z.object({name: z.string(), email: z.string()}),
  pages: z.array(offerPageSchema),
  promotion: z
    .object({
      name: z.string(),
      percentOff: percent,
      startsAt: day,
      endsAt: day,
    })
    .optional(),
  hasPromotionEnded: z.boolean(),
  lines: z.array(
    z.object({
      id,
      name: z.string(),
      minOrderAmount: amount.optional(),
      minOrderQty: z.int().optional(),
    }),
  ),
  products: z.array(offerProductSchema),
});
export type Offer = z.infer<typeof offerSchema>;
