import type {Records} from '../../models/entities';
import type {PriceTier, Product, ProductLine} from '../../models/product';
import {extendPrice} from '../../rules/money';
import type {Random} from '../random';
import {DEMO_RANGE} from './range';

type Range = {[E in 'productLines' | 'products' | 'priceTiers']: Records[E][]};

/** An EAN-13 from the range that GS1 keeps for use within a company. */
export function inHouseBarcode(serial: number): string {
  const body = `20${String(serial).padStart(10, '0')}`;
  const sum = [...body].reduce(
    (all, digit, at) => all + Number(digit) * (at % 2 ? 3 : 1),
    0,
  );
  return body + ((10 - (sum % 10)) % 10);
}

export const demoSku = (lineCode: string, index: number): string =>
  `${lineCode}-${101 + index}`;

export function demoProducts(random: Random, updatedAt: string): Range {
  const productLines: ProductLine[] = [];
  const products: Product[] = [];
  for (const {code, items, ...line} of DEMO_RANGE) {
    const lineId = random.id();
    productLines.push({...line, id: lineId, updatedAt, active: true});
    items.forEach(([name, basePrice, casePack, , description], index) =>
      products.push({
        id: random.id(),
        updatedAt,
        lineId,
        sku: demoSku(code, index),
        barcode: inHouseBarcode(4_100_001 + products.length),
        name,
        description,
        imageUrls: [],
        basePrice,
        casePack,
        stockQty:
          casePack *
          (random.chance(0.12) ? random.between(0, 2) : random.between(20, 90)),
        active: true,
      }),
    );
  }

  const tier = (
    product: Product,
    cases: number,
    percentOff: string,
  ): PriceTier => ({
    id: random.id(),
    updatedAt,
    productId: product.id,
    minQty: product.casePack * cases,
    unitPrice: extendPrice(1, product.basePrice, percentOff),
  });
  const priceTiers = products
    .filter((_, index) => index % 4 !== 3)
    .flatMap(product => [tier(product, 4, '8'), tier(product, 10, '15')]);
  return {productLines, products, priceTiers};
}
