import {buildPriceList, type PriceList} from '../../rules/price-list';
import type {RecordReader} from './record-store';

/** Everything that pricing these products depends on. */
export async function loadPriceList(
  workspace: {getMany: RecordReader['get']; find: RecordReader['find']},
  productIds: readonly string[],
): Promise<PriceList> {
  const products = await workspace.getMany('products', productIds);
  const lineIds = products.map(product => product.lineId);
  return buildPriceList({
    products,
    productLines: await workspace.getMany('productLines', lineIds),
    priceTiers: await workspace.find('priceTiers', 'productId', productIds),
    promotions: await workspace.find('promotions', 'productIds', productIds),
  });
}
