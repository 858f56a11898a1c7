import {z} from 'zod';
import {id, moment, optional, syncedRecordSchema, text} from './fields';
import {LIMITS} from './limits';

export const shareSchema = syncedRecordSchema.extend({
  customerId: id,
  contactId: id,
  catalogId: optional(id),
  promotionId: optional(id),
  message: text(LIMITS.note).default(''),
  // The server sets the rest, so a share written offline has none of it yet.
  token: optional(text()),
  sentAt: optional(moment),
  expiresAt: optional(moment),
});
export type Share = z.infer<typeof shareSchema>;
