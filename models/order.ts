import {z} from 'zod';
import {addressSchema} from './address';
import {
  amount,
  day,
  id,
  moment,
  optional,
  percent,
  quantity,
  syncedRecordSchema,
  text,
  unitPrice,
  wholeNumber,
} from './fields';
import {LIMITS} from './limits';
import {termsSchema} from './payment-term';
import {reasonSchema} from './reason';
import {undeliveredSchema} from './share';

export const orderLineSchema = z.object({
  productId: id,
  qty: quantity,
  unitPrice,
  promotionId: optional(id),
  percentOff: optional(percent),
  lineTotal: amount,
  note: optional(text()),
  // The order's own copy of the product, made at Submit.
  sku: optional(text(LIMITS.code)),
  name: optional(text()),
  lineId: optional(id),
  lineName: optional(text()),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderTypeSchema = z.enum(['order', 'quote']);
export type OrderType = z.infer<typeof orderTypeSchema>;

const orderStatusSchema = z.enum([
  'draft',
  'pendingSync',
  'submitted',
  'accepted',
  'rejected',
  'converted',
]);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

/** The box that a signature's path is drawn in. */
export const SIGNATURE_BOX = {width: 600, height: 200} as const;

export const signatureSchema = z.object({
  name: text().default(''),
  /** SVG path data of whole-number moves and lines: `M10 20L11 22`. */
  path: z
    .string()
    .max(40_000)
    .regex(/^M\d{1,3} \d{1,3}([ML]\d{1,3} \d{1,3})*$/),
  signedAt: moment,
});
export type Signature = z.infer<typeof signatureSchema>;

export const orderSchema = syncedRecordSchema.extend({
  type: orderTypeSchema.default('order'),
  status: orderStatusSchema,
  customerId: id,
  repId: id,
  assignedRepId: optional(id),
  /** Into the customer's ship-to addresses; with none, goods go to the billing address. */
  shipToIndex: wholeNumber(0, LIMITS.shipAddresses).default(0),
  shipDate: optional(day),
  cancelDate: optional(day),
  paymentTermId: optional(id),
  poNumber: text(LIMITS.code).default(''),
  notes: text(LIMITS.note).default(''),
  lines: z.array(orderLineSchema).max(LIMITS.orderRows),
  subtotal: amount,
  discountTotal: amount,
  total: amount,
  createdAt: moment,
  orderDate: optional(day),
  sourceQuoteId: optional(id),
  signature: optional(signatureSchema),
  /** Who is mailed the PDF once there is a number. */
  confirmation: optional(
    z.object({
      contactIds: z.array(id).max(LIMITS.confirmationContacts),
      perLine: z.boolean().default(false),
      /** Set by the server. */
      undelivered: optional(z.array(undeliveredSchema).max(20)),
    }),
  ),

  // The order's own copy of what the buyer saw, made at Submit.
  customerName: optional(text()),
  accountNo: optional(text(LIMITS.code)),
  billAddress: optional(addressSchema),
  shipAddress: optional(addressSchema),
  terms: optional(termsSchema),
  repName: optional(text()),

  /** Why the server returned it to draft. */
  returnReason: optional(reasonSchema),
  /** Why the manager rejected it. */
  rejectReason: optional(text(LIMITS.note)),

  // Only the server sets the rest.
  number: optional(text(LIMITS.code)),
  source: z.enum(['rep', 'buyerCatalog']).default('rep'),
  convertedOrderId: optional(id),
  shareId: optional(id),
  imported: optional(z.boolean()),
  recovered: optional(z.boolean()),
});
export type Order = z.infer<typeof orderSchema>;

export type OrderTotals = Pick<Order, 'subtotal' | 'discountTotal' | 'total'>;
