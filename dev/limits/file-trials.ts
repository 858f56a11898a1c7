import {readFile} from 'node:fs/promises';
import {unzipSync, zipSync} from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import type {SheetKind} from '../../models/spreadsheets';
import {MEGABYTE} from '../../rules/media';
import {makePdf} from '../testing/catalog-pdf';
import {plainImage, postMedia, SAMPLE_VIDEO} from '../testing/media';
import {postSheet} from '../testing/spreadsheets';
import {HEAP_MB, refusalOf, times, type Trial} from './trial';

const uploading =
  (make: (size: number) => Promise<Buffer>): Trial['prepare'] =>
  async (size, {manager}) => {
    const file = await make(size);
    return () => postMedia(manager, file).then(refusalOf);
  };

const importing =
  (
    kind: SheetKind,
    make: (size: number) => string | Promise<Uint8Array>,
  ): Trial['prepare'] =>
  async (size, {manager}) => {
    const file = await make(size);
    return async () => {
      const answer = await postSheet(manager, kind, file);
      return refusalOf(answer) ?? answer.body.problems[0]?.message;
    };
  };

const csvOf = (
  head: string,
  rows: number,
  row: (at: number) => string,
): string => [head, ...times(rows, row)].join('\n');

const paddedTo = (bytes: number, file: Uint8Array): Buffer =>
  Buffer.concat([file, Buffer.alloc(bytes - file.length, ' ')]);

const SHEET = 'xl/worksheets/sheet1.xml';
const ROW_BYTES = 1280;

/** Products in twenty columns, as many as fit. */
async function workbookUnpackingTo(bytes: number): Promise<Uint8Array> {
  const parts = unzipSync(
    await writeExcelFile([['sku', 'name', 'price']]).toBuffer(),
  );
  const room = bytes - Buffer.concat(Object.values(parts)).length;
  const rows = Buffer.alloc(room, ' ');
  times(room / ROW_BYTES, at => {
    const cells = [...'ABCDEFGHIJKLMNOPQRST'].map(
      column =>
        `<c r="${column}${at + 2}" t="inlineStr"><is><t>${at + 1}</t></is></c>`,
    );
    rows.write(`<row r="${at + 2}">${cells.join('')}</row>`, at * ROW_BYTES);
  });
  const sheet = Buffer.from(parts[SHEET] ?? []);
  const end = sheet.indexOf('</sheetData>');
  parts[SHEET] = Buffer.concat([
    sheet.subarray(0, end),
    rows,
    sheet.subarray(end),
  ]);
  return zipSync(parts, {level: 1});
}

export const FILE_TRIALS: Trial[] = [
  {
    limit: 'columns',
    unit: 'columns in a spreadsheet',
    prepare: importing('stock', size => {
      const others = times(size - 2, at => `x${at}`).join();
      return `sku,stock,${others}\nTEA-1,5,${others}`;
    }),
  },
  {
    limit: 'productLines',
    unit: 'product lines in a spreadsheet',
    prepare: importing('products', size =>
      csvOf('sku,name,price,line', size, at => `L-${at},Vase,5,Line ${at}`),
    ),
  },
  {
    limit: 'rowsPerCustomer',
    unit: 'rows of one customer',
    prepare: importing('customers', size =>
      csvOf('accountNo,name,contactName', size, at => `A-1,Shop,Buyer ${at}`),
    ),
  },
  {
    limit: 'catalogPages',
    unit: 'pages in a PDF',
    async prepare(size, {manager}) {
      const pdf = await makePdf(...times(size, () => () => {}));
      const {body} = await postMedia(manager, await pdf.save());
      const lastPages = {mediaId: body.id, from: size - 1};
      return () =>
        manager.call('POST', '/catalogs/pdf-pages', lastPages).then(refusalOf);
    },
  },
  {
    limit: 'imageMegabytes',
    unit: 'MB in an image',
    isHeavy: true,
    prepare: uploading(async size =>
      paddedTo(size * MEGABYTE, await plainImage().jpeg().toBuffer()),
    ),
  },
  {
    limit: 'imageMegapixels',
    unit: 'megapixels in an image',
    isHeavy: true,
    prepare: uploading(size =>
      plainImage('teal', size * 100, 10_000)
        .png()
        .toBuffer(),
    ),
  },
  {
    limit: 'uploadMegabytes',
    unit: 'MB in a video',
    isHeavy: true,
    prepare: uploading(async size =>
      paddedTo(size * MEGABYTE, await readFile(SAMPLE_VIDEO)),
    ),
  },
  {
    limit: 'unpackedBytes',
    unit: 'bytes in an unpacked workbook',
    isHeavy: true,
    prepare: importing('products', workbookUnpackingTo),
  },
  {
    limit: 'rows',
    unit: 'rows in a spreadsheet',
    isHeavy: true,
    prepare: importing('products', size =>
      csvOf('sku,name,price', size, at => `R-${at},Vase ${at},5`),
    ),
  },
  {
    limit: 'cells',
    unit: 'cells in a spreadsheet, with twice the heap',
    isHeavy: true,
    heapMb: 2 * HEAP_MB,
    prepare: importing('products', size => {
      const headings = ['sku', 'name', 'price', ...times(197, at => `x${at}`)];
      return csvOf(headings.join(), Math.ceil(size / headings.length) - 1, at =>
        headings.map((_, column) => at + column + 1).join(),
      );
    }),
  },
  {
    limit: 'bytes',
    unit: 'bytes in a spreadsheet',
    isHeavy: true,
    prepare: importing('products', size =>
      csvOf('sku,name,price,description', Math.ceil(size / 1024), at =>
        `B-${at},Vase,5,`.padEnd(1023, 'Glazed by hand. '),
      ).slice(0, size),
    ),
  },
];
