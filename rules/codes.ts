/** SKUs and account numbers are the same whatever their letter case. */
export const codeKey = (code: string): string => code.trim().toLowerCase();

/** A UPC-A and its EAN-13 form, with a leading zero, are one code. */
export function barcodeKey(barcode: string): string {
  const key = codeKey(barcode);
  return /^\d{12}$/.test(key) ? `0${key}` : key;
}
