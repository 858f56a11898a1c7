import {z} from 'zod';
import {catalogSchema} from '../../../models/catalog';
import {wholeNumber} from '../../../models/fields';

export const catalogFormSchema = catalogSchema.omit({
  id: true,
  updatedAt: true,
});

export const pagePositionSchema = (
  pageCount: number,
): z.ZodType<{position: number}> =>
  z.object({position: wholeNumber(1, pageCount)});
