import type {SheetKind} from '../../../models/spreadsheets';
import type {OutputRow} from '../files/grid';

const rows = (...lines: string[]): OutputRow[] =>
  lines.map(line => line.split('|'));

/** Examples to write over, in the first columns of each export. They import in this order. */
export const TEMPLATE_ROWS: Record<SheetKind, OutputRow[]> = {
  products: rows(
    'TEA-100|Stoneware teapot|24.50|Kitchen|Hand glazed, 1 litre|012345678905|1|1200|yes',
    'MUG-200|Café mug|4.25|Kitchen|Dishwasher safe||6|480|yes',
  ),
  customers: rows(
    'A-1001|Corner Gifts|12 Elm Street|Boston|MA|02108|USA|Net 30||Pat Lee|Owner|pat@example.com|617-555-0100',
    'A-1002|Harbor Books|8 Dock Road|Portland|ME|04101|USA|||Renée Roy|Buyer|renee@example.com|207-555-0101',
  ),
  prices: rows(
    'TEA-100||12|22.00',
    'TEA-100||48|19.50',
    'MUG-200|A-1001|1|3.95',
  ),
  stock: rows('TEA-100|1150', 'MUG-200|360'),
  orders: rows(
    'INV-5001|2026-01-15|A-1001||TEA-100|12|22.00|0',
    'INV-5001|2026-01-15|A-1001||MUG-200|24|3.95|10',
    'INV-5002|2026-02-03|A-1002||MUG-200|6|4.25|0',
  ),
};
