import {z} from 'zod';
import {errorReplySchema} from './api';
import {amount, day, id, requiredText} from './fields';

export const sheetKindSchema = z.enum([
  'products',
  'prices',
  'stock',
  'customers',
  'orders',
]);
export type SheetKind = z.infer<typeof sheetKindSchema>;

export const sheetFormatSchema = z.enum(['csv', 'xlsx']);
export type SheetFormat = z.infer<typeof sheetFormatSchema>;

/** The columns that an import reads. */
export const SHEET_COLUMNS = {
  products: [
    'sku',
    'name',
    'price',
    'line',
    'description',
    'barcode',
    'casePack',
    'stock',
    'active',
  ],
  prices: ['sku', 'accountNo', 'minQty', 'price'],
  stock: ['sku', 'stock'],
  customers: [
    'accountNo',
    'name',
    'line1',
    'city',
    'region',
    'postalCode',
    'country',
    'terms',
    'rep',
    'contactName',
    'contactRole',
    'contactEmail',
    'contactPhone',
  ],
  orders: [
    'number',
    'date',
    'accountNo',
    'rep',
    'sku',
    'qty',
    'price',
    'percentOff',
    'poNumber',
    'status',
  ],
} as const satisfies Record<SheetKind, readonly string[]>;
export type SheetColumn = (typeof SHEET_COLUMNS)[SheetKind][number];

/** The columns without which a file says nothing. */
export const NEEDED_COLUMNS: Record<SheetKind, readonly SheetColumn[]> = {
  products: ['sku'],
  prices: ['sku', 'price'],
  stock: ['sku', 'stock'],
  customers: ['accountNo'],
  orders: ['number', 'date', 'accountNo', 'sku', 'qty', 'price'],
};

/** What one file may hold. Past one of these the answer is a clear refusal. */
export const SHEET_LIMITS = {
  bytes: 100 * 2 ** 20,
  unpackedBytes: 256 * 2 ** 20,
  rows: 250_000,
  columns: 500,
  cells: 15_000_000,
  productLines: 2000,
  rowsPerCustomer: 200,
} as const;

export const DEFAULT_LINE = 'Imported';

const column = z.enum(Object.values(SHEET_COLUMNS).flat());

/** Our column names, each with the file's heading for it. */
export const columnMatchSchema = z.partialRecord(column, z.string());
export type ColumnMatch = z.infer<typeof columnMatchSchema>;

/** How a file writes what could be read in two ways. */
const conventionsSchema = z
  .object({
    decimalMark: z.enum(['point', 'comma']),
    dateOrder: z.enum(['dayFirst', 'monthFirst']),
    percentScale: z.enum(['percent', 'fraction']),
  })
  .partial();
export type Conventions = z.infer<typeof conventionsSchema>;

export const importOptionsSchema = conventionsSchema.extend({
  columns: columnMatchSchema.optional(),
  /** The product line of new products that name none. */
  defaultLine: requiredText().optional(),
  /** Which sheet of a workbook. */
  sheet: z.string().optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const layoutSchema = z.object({
  sheets: z.array(z.string()),
  sheet: z.string(),
  headerRow: z.int(),
  headings: z.array(z.object({name: z.string(), sample: z.string()})),
  columns: columnMatchSchema,
});
export type SheetLayout = z.infer<typeof layoutSchema>;

const questionSchema = z.object({
  convention: conventionsSchema.keyof(),
  row: z.int(),
  heading: z.string(),
  cell: z.string(),
  readings: z.array(z.object({answer: z.string(), value: z.string()})),
});
export type ImportQuestion = z.infer<typeof questionSchema>;

const differenceSchema = z.object({
  column,
  from: z.string().optional(),
  to: z.string(),
});
export type Difference = z.infer<typeof differenceSchema>;

const exampleSchema = z.object({
  row: z.int(),
  outcome: z.enum(['created', 'updated', 'removed']),
  title: z.string(),
  differences: z.array(differenceSchema),
});
export type ImportExample = z.infer<typeof exampleSchema>;

export const importReportSchema = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  problems: z.array(z.object({row: z.int(), message: z.string()})),
});
export type ImportReport = z.infer<typeof importReportSchema>;

const fullReportSchema = importReportSchema.extend({
  /** Price tiers that the file replaces. */
  removed: z.int(),
  /** The first records of each outcome. */
  examples: z.array(exampleSchema),
  /** Product lines or payment terms made along the way. */
  added: z.array(z.string()),
  /** Rows that were taken for headings or totals. */
  passedOver: z.array(z.int()),
});
export type FullReport = z.infer<typeof fullReportSchema>;

/** One line of an import's reply with `?progress=true`. The last has `report` or `error`. */
export const importEventSchema = z
  .object({
    layout: layoutSchema,
    progress: z.object({done: z.int(), total: z.int()}),
    question: questionSchema,
    report: fullReportSchema,
    error: errorReplySchema.shape.error,
  })
  .partial();
export type ImportEvent = z.infer<typeof importEventSchema>;

export const exportedStatusSchema = z.enum([
  'submitted',
  'accepted',
  'rejected',
]);

export const orderFilterSchema = z
  .object({status: exportedStatusSchema, from: day, to: day, repId: id})
  .partial();
export type OrderFilter = z.infer<typeof orderFilterSchema>;

/** Accepted orders that were handed over together. */
export const exportBatchSchema = z.object({
  id,
  number: z.int(),
  createdAt: z.iso.datetime(),
  createdBy: z.string(),
  orderCount: z.int(),
  total: amount,
});
export type ExportBatch = z.infer<typeof exportBatchSchema>;

export const handOverSchema = z.object({
  /** Orders that are accepted and not yet exported. */
  waiting: exportBatchSchema.pick({orderCount: true, total: true}),
  /** Newest first. */
  batches: z.array(exportBatchSchema),
});
export type HandOver = z.infer<typeof handOverSchema>;
