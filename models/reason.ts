import {z} from 'zod';
import {amount, day, id, moment, text, unitPrice} from './fields';
import {LIMITS} from './limits';

const aboutProduct = z.object({productId: id, name: text()});
const aboutLine = z.object({lineId: id, name: text()});

/** What a rule found wrong with an order, as figures for the reader to word. */
const orderProblemSchema = z.discriminatedUnion('code', [
  z.object({code: z.literal('noRows')}),
  aboutProduct.extend({code: z.literal('productGone')}),
  aboutProduct.extend({code: z.literal('productInactive')}),
  aboutProduct.extend({code: z.literal('productRepeated')}),
  aboutProduct.extend({
    code: z.literal('partCase'),
    qty: z.int(),
    casePack: z.int(),
  }),
  aboutProduct.extend({
    code: z.literal('priceChanged'),
    oldPrice: unitPrice,
    newPrice: unitPrice,
    oldTotal: amount,
    newTotal: amount,
  }),
  aboutLine.extend({
    code: z.literal('belowMinimumAmount'),
    minimum: amount,
    shortfall: amount,
  }),
  aboutLine.extend({
    code: z.literal('belowMinimumQty'),
    minimum: z.int(),
    shortfall: z.int(),
  }),
  z.object({code: z.literal('wrongTotal'), oldTotal: amount, newTotal: amount}),
  z.object({code: z.literal('dateOutOfRange'), orderDate: day}),
  z.object({code: z.literal('shipToGone')}),
  z.object({code: z.literal('termsGone')}),
  z.object({code: z.literal('quoteNotConvertible')}),
]);
export type OrderProblem = z.infer<typeof orderProblemSchema>;
export type ProblemOf<Code extends OrderProblem['code']> = Extract<
  OrderProblem,
  {code: Code}
>;

/** Why the server did not take a change as it was sent. */
export const reasonSchema = z.object({
  code: text(LIMITS.code),
  message: text(LIMITS.orderRows * 1000),
  /** When the server returned a submitted order. */
  returnedAt: moment.optional(),
  problems: z
    .array(orderProblemSchema)
    .max(LIMITS.orderRows * 5)
    .optional(),
});
export type Reason = z.infer<typeof reasonSchema>;
