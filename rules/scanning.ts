import type {Product} from '../models/product';
import {barcodeKey, codeKey} from './codes';

export type FindProduct = (code: string) => Product | undefined;

/** A code is tried as a barcode, then as a SKU. */
export function indexCodes(products: Iterable<Product>): FindProduct {
  const byBarcode = new Map<string, Product>();
  const bySku = new Map<string, Product>();
  for (const product of products) {
    bySku.set(codeKey(product.sku), product);
    if (product.barcode) {
      byBarcode.set(barcodeKey(product.barcode), product);
    }
  }
  return code => byBarcode.get(barcodeKey(code)) ?? bySku.get(codeKey(code));
}

// A shaking hand or a change of focus loses a code for less than this.
const GONE_AFTER_MS = 900;
const GONE_AFTER_FRAMES = 3;

/** Takes the codes of each camera frame, the one aimed at first, and gives the one that counts as a scan. */
export type Viewfinder = (
  codes: readonly string[],
  now: number,
) => string | undefined;

/** A code held in front of the camera counts once, and again only after it was taken away. */
export function createViewfinder(): Viewfinder {
  const held = new Map<string, {since: number; frames: number} | undefined>();
  return (codes, now) => {
    for (const [code, absence] of held) {
      const since = absence?.since ?? now;
      const frames = (absence?.frames ?? 0) + 1;
      if (codes.includes(code)) {
        held.set(code, undefined);
      } else if (now - since >= GONE_AFTER_MS && frames >= GONE_AFTER_FRAMES) {
        held.delete(code);
      } else {
        held.set(code, {since, frames});
      }
    }
    const [aimedAt] = codes;
    if (aimedAt === undefined || held.has(aimedAt)) {
      return undefined;
    }
    held.set(aimedAt, undefined);
    return aimedAt;
  };
}
