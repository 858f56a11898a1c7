import {z} from 'zod';
import {
  active,
  amount,
  id,
  mediaUrl,
  optional,
  quantity,
  requiredText,
  syncedRecordSchema,
  text,
  unitPrice,
  wholeNumber,
} from './fields';
import {LIMITS} from './limits';

export const productLineSchema = syncedRecordSchema.extend({
  name: requiredText(),
  minOrderAmount: optional(amount),
  minOrderQty: optional(wholeNumber(0, LIMITS.quantity)),
  active,
});
export type ProductLine = z.infer<typeof productLineSchema>;

export const productSchema = syncedRecordSchema.extend({
  lineId: id,
  sku: requiredText(LIMITS.code),
  barcode: optional(text(LIMITS.code).transform(code => code || undefined)),
  name: requiredText(),
  description: text(LIMITS.description).default(''),
  imageUrls: z.array(mediaUrl).max(LIMITS.productImages).default([]),
  videoUrl: optional(mediaUrl),
  basePrice: unitPrice,
  casePack: quantity.default(1),
  /** Below zero when more is promised than is held. */
  stockQty: wholeNumber(-999_999_999, 999_999_999).default(0),
  active,
});
export type Product = z.infer<typeof productSchema>;

export const priceTierSchema = syncedRecordSchema.extend({
  productId: id,
  /** Left out for a tier that is open to everyone. */
  customerId: optional(id),
  minQty: quantity,
  unitPrice,
});
export type PriceTier = z.infer<typeof priceTierSchema>;
