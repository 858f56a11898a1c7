import {z} from 'zod';
import {productSchema} from '../../../../models/product';

/** A stock count as it is typed into the table. */
export const typedStockSchema = z
  .string()
  .trim()
  .check(z.stringFormat('safeint', /^-?\d+$/))
  .transform(Number)
  .pipe(productSchema.shape.stockQty.unwrap());
