import type {Product} from '../../../models/product';
import {barcodeKey, codeKey} from '../../../rules/codes';
import {
  indexPromotions,
  indexTiers,
  isOnSale,
  type PriceList,
} from '../../../rules/price-list';
import {createSearch, sortByText} from '../../../rules/search';
import {
  createBookSelector,
  selectAll,
  selectTable,
} from '../records/records.selectors';

export const selectPriceList = createBookSelector(
  [
    selectTable.products,
    selectTable.productLines,
    createBookSelector([selectTable.priceTiers], tiers =>
      indexTiers(tiers.values()),
    ),
    createBookSelector([selectAll.promotions], indexPromotions),
  ],
  (products, lines, tiersByProduct, promotionsByProduct): PriceList => ({
    products,
    lines,
    tiersByProduct,
    promotionsByProduct,
  }),
);

export const selectProductsByName = createBookSelector(
  [selectAll.products],
  products => sortByText(products, product => product.name),
);

export const selectProductsOnSale = createBookSelector(
  [selectProductsByName, selectTable.productLines],
  (products, lines) => products.filter(product => isOnSale(product, lines)),
);

export const selectLinesByName = createBookSelector(
  [selectAll.productLines],
  lines => sortByText(lines, line => line.name),
);

const search = createSearch<Product>(({name, sku, barcode}) => [
  name,
  sku,
  barcode && barcodeKey(barcode),
]);

/** By name, SKU or barcode. The product whose SKU is exactly the query comes first. */
export function searchProducts(
  products: readonly Product[],
  query: string,
): readonly Product[] {
  const found = search(products, query);
  const key = codeKey(query);
  const exact = found.find(
    ({sku}) => sku.length === key.length && codeKey(sku) === key,
  );
  return exact ? [exact, ...found.filter(product => product !== exact)] : found;
}
