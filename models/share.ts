import {z} from 'zod';
import {
  amount,
  emailOrBlank,
  id,
  moment,
  optional,
  quantity,
  syncedRecordSchema,
  text,
} from './fields';
import {LIMITS} from './limits';

/** What is sent, and to whom. */
export const shareContentSchema = z.object({
  customerId: id,
  contactId: id,
  catalogId: optional(id),
  promotionId: optional(id),
  message: text(LIMITS.note).default(''),
});
export type ShareContent = z.infer<typeof shareContentSchema>;

export const shareSchema = syncedRecordSchema.extend({
  ...shareContentSchema.shape,
  /** Naming a recipient asks the server to mail them the link. */
  emailTo: optional(emailOrBlank),
  revokedAt: optional(moment),

  // The server sets the rest, so a share written offline has none of it yet.
  token: optional(text()),
  /** The address at which the sender's app reached the server. */
  origin: optional(text(LIMITS.note)),
  sentById: optional(id),
  sentAt: optional(moment),
  expiresAt: optional(moment),
  mailStatus: optional(z.enum(['queued', 'sent', 'failed'])),
  mailFailure: optional(text(LIMITS.note)),
  /** When the buyer last sent a request through the link. */
  answeredAt: optional(moment),
});
export type Share = z.infer<typeof shareSchema>;

export const newShareSchema = shareContentSchema.extend({id: optional(id)});

export const linkedShareSchema = shareSchema.extend({url: z.string()});
export type LinkedShare = z.infer<typeof linkedShareSchema>;

/** What a buyer sends. It holds no price: the server works those out. */
export const buyerRequestSchema = z.object({
  id,
  lines: z
    .array(z.object({productId: id, qty: quantity}))
    .min(1)
    .max(LIMITS.orderRows),
  notes: optional(text(LIMITS.note)),
});
export type BuyerRequest = z.infer<typeof buyerRequestSchema>;

export const buyerReceiptSchema = z.object({number: z.string(), total: amount});
export type BuyerReceipt = z.infer<typeof buyerReceiptSchema>;

/** A confirmation that the server gave up on. */
export const undeliveredSchema = z.object({
  contactId: id,
  to: text(LIMITS.note),
  reason: text(LIMITS.note),
});
