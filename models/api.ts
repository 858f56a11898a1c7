import {z} from 'zod';

/** On every reply of ours, which tells it from a hotel's sign-in page. */
export const API_VERSION_HEADER = 'x-linefolio-api';
export const API_VERSION = 1;

export const errorReplySchema = z.object({
  error: z.object({code: z.string(), message: z.string()}),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
