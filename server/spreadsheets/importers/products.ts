import {randomUUID} from 'node:crypto';
import type {Product, ProductLine} from '../../../models/product';
import {DEFAULT_LINE, SHEET_LIMITS} from '../../../models/spreadsheets';
import {barcodeKey, codeKey} from '../../../rules/codes';
import {checkUnique} from '../../records/integrity';
import {invalid} from '../../refusal';
import {counted} from '../files/grid';
import {forEachInTurns} from '../in-turns';
import type {Values} from '../reading/fields';
import type {Row} from '../reading/read-rows';
import {loadAll, loadProducts, nameKey} from './directories';
import {freshIds} from './fresh-ids';
import {compare, contradiction, type Importer, isSound, skip} from './importer';

async function checkFile(rows: readonly Row[]): Promise<void> {
  const barcodeHolders = new Map<string, Row>();
  const lines = new Set<string | undefined>();
  await forEachInTurns(rows.filter(isSound), row => {
    const {sku = '', barcode, line} = row.values;
    lines.add(line);
    if (barcode) {
      const holder = barcodeHolders.get(barcodeKey(barcode)) ?? row;
      barcodeHolders.set(barcodeKey(barcode), holder);
      if (codeKey(holder.values.sku ?? '') !== codeKey(sku)) {
        row.problem = `The barcode "${barcode}" is already given to ${holder.values.sku} in row ${holder.row}.`;
      }
    }
  });
  if (lines.size > SHEET_LIMITS.productLines) {
    throw invalid(
      `This file names more than ${counted(SHEET_LIMITS.productLines)} product lines. Check which column holds the product line.`,
    );
  }
}

const valuesOf = (product: Product, line: ProductLine | undefined): Values => ({
  name: product.name,
  price: product.basePrice,
  line: line?.name,
  description: product.description,
  barcode: product.barcode,
  casePack: product.casePack,
  stock: product.stockQty,
  active: product.active,
});

/** A row's values, without those that only spell in another way what is held. */
function newsIn(
  {line, barcode, ...values}: Values,
  held: Values | undefined,
): Values {
  const isHeldLine = !line || nameKey(line) === nameKey(held?.line ?? '');
  // Excel drops the zeros when it opens a CSV file.
  const isHeldBarcode =
    barcode && barcode === held?.barcode?.replace(/^0+/, '');
  return {
    ...values,
    sku: undefined,
    line: isHeldLine ? undefined : line,
    barcode: isHeldBarcode ? undefined : barcode,
  };
}

export const productImporter: Importer = {
  filled: ['sku', 'name', 'price'],
  groupedBy: ['sku'],
  checkFile,

  async open(batch) {
    const {workspace, rows, tally, options} = batch;
    const productOf = await loadProducts(batch);
    const newId = await freshIds(batch, 'products');
    const allLines = await loadAll(workspace, 'productLines');
    const lines = new Map(allLines.map(line => [nameKey(line.name), line]));
    await workspace.find(
      'products',
      'barcodeKey',
      rows.map(({values}) => values.barcode && barcodeKey(values.barcode)),
    );

    async function lineIdOf(name: string): Promise<string> {
      let line = lines.get(nameKey(name));
      if (!line) {
        line = {id: randomUUID(), updatedAt: workspace.now, name, active: true};
        await workspace.put('productLines', line);
        lines.set(nameKey(name), line);
        tally.added.add(name);
      }
      return line.id;
    }

    async function store(row: Row): Promise<string | void> {
      const stored = productOf(row.values.sku);
      const held =
        stored &&
        valuesOf(stored, await workspace.get('productLines', stored.lineId));
      const {changes, differences} = compare(held, newsIn(row.values, held));
      if (stored && differences.length === 0) {
        return tally.countUnchanged();
      }
      const {name, price, ...values} = {...held, ...changes};
      if (!name || !price) {
        return `No ${name ? 'price' : 'name'}. A new product needs one, and no column holds it.`;
      }
      const product: Product = {
        ...(stored ?? {
          id: newId(),
          sku: row.values.sku ?? '',
          lineId: '',
          imageUrls: [],
        }),
        updatedAt: workspace.now,
        name,
        basePrice: price,
        description: values.description ?? '',
        barcode: values.barcode || undefined,
        casePack: values.casePack ?? 1,
        stockQty: values.stock ?? 0,
        active: values.active ?? true,
      };
      // Before its line is made, so that a refused product leaves no empty line.
      await checkUnique(workspace, 'products', product);
      const lineId =
        stored && !changes.line
          ? stored.lineId
          : await lineIdOf(changes.line ?? options.defaultLine ?? DEFAULT_LINE);
      await workspace.put('products', {...product, lineId});
      tally.count(
        stored ? 'updated' : 'created',
        row,
        [product.sku, name],
        differences,
      );
    }

    return async group => {
      const sound = group.filter(isSound);
      const [first, ...repeats] = sound;
      const subject = `The SKU "${first?.values.sku}"`;
      const problem = contradiction(subject, sound, ['price']);
      if (!first || problem) {
        return problem;
      }
      skip(
        repeats.filter(
          ({values}) => compare(first.values, values).differences.length > 0,
        ),
        `${subject} is already in row ${first.row}, with other details.`,
      );
      return store(first);
    };
  },
};
