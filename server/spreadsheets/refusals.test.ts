import {randomBytes} from 'node:crypto';
import fc from 'fast-check';
import {zipSync} from 'fflate';
import iconv from 'iconv-lite';
import {startPostgresServer} from '../../dev/testing/postgres-server';
import {addSmallCompany} from '../../dev/testing/small-company';
import {download, postSheet} from '../../dev/testing/spreadsheets';
import {SHEET_LIMITS, sheetKindSchema} from '../../models/spreadsheets';

let server;
let company;
beforeAll(async () => {
  server = await startPostgresServer();
  company = await addSmallCompany(server.manager);
});
afterAll(() => server.close());

function zipDeclaring(size) {
  const zip = Buffer.from(zipSync({'xl/workbook.xml': randomBytes(300_000)}));
  zip.writeUInt32LE(size, zip.indexOf('PK\x01\x02') + 24);
  return zip;
}

test.each([
  ['an empty file', () => '', 400, /is empty/],
  [
    'an old .xls',
    () => Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    400,
    /Save As.*\.xlsx/,
  ],
  [
    'a zip that is no workbook',
    () => zipSync({'notes.txt': Buffer.from('Hello')}),
    400,
    /damaged/,
  ],
  [
    'a stray quote',
    () => 'sku,name\nA,"Best" jug\nB,Mug',
    400,
    /Row 2 has a quotation mark/,
  ],
  ...[
    ['windows-1250', 'Łyżka stołowa'],
    ['windows-1251', 'Чайник'],
    ['windows-1254', 'Çaydanlık'],
  ].map(([encoding, name]) => [
    `a file in ${encoding}`,
    () => iconv.encode(`sku,name,price\nA,${name},2`, encoding),
    400,
    /encoding.*CSV UTF-8/,
  ]),
  ['no SKU column', () => 'name,price\nJug,5', 400, /No column holds the SKU/],
  [
    'two price columns',
    () => 'sku,price,price\nA,1,2',
    400,
    /Both "price" and "price \(column C\)"/,
  ],
  [
    'too many rows',
    () => `sku\n${'A\n'.repeat(SHEET_LIMITS.rows + 1)}`,
    413,
    /250,000 rows/,
  ],
  [
    'too many columns',
    () => 'a,'.repeat(SHEET_LIMITS.columns + 1),
    413,
    /500 columns/,
  ],
  [
    'too many bytes',
    () => Buffer.alloc(SHEET_LIMITS.bytes + 1),
    413,
    /larger than 100 MB/,
  ],
  [
    'a workbook too large to unpack',
    () => zipDeclaring(SHEET_LIMITS.unpackedBytes + 1),
    413,
    /unpacks to more than 256 MB/,
  ],
  [
    'a workbook with a cell in its far corner',
    () =>
      zipSync({
        'xl/worksheets/sheet1.xml': Buffer.from(
          '<c r="XFD1048576"><v>1</v></c>',
        ),
      }),
    413,
    /cells beyond/,
  ],
])('%s is refused with the cause', async (_, make, status, message) => {
  expect(await postSheet(server.manager, 'products', make())).toMatchObject({
    status,
    body: {error: {message: expect.stringMatching(message)}},
  });
});

test('a request without a usable form is refused', async () => {
  const answers = [
    await server.manager.call('POST', '/imports/products', {}),
    await server.manager.call('POST', '/imports/products', new FormData()),
    await postSheet(server.manager, 'products', 'sku\nA', {columns: '{'}),
    await postSheet(server.manager, 'stock', 'sku\nA', {
      columns: '{"city":"sku"}',
    }),
    await postSheet(server.manager, 'users', 'sku\nA'),
  ];
  expect(answers.map(it => it.status)).toEqual([400, 400, 400, 400, 400]);
});

test('a rep can neither import nor export', async () => {
  const answers = [
    await postSheet(company.rep, 'stock', 'sku,stock\nTEA-1,1'),
    await company.rep.call('GET', '/exports/customers'),
    await company.rep.call('POST', '/export-batches', {}),
  ];
  expect(answers.map(it => it.status)).toEqual([403, 403, 403]);
});

const oddCell = fc.oneof(
  fc.constantFrom(
    '',
    '"',
    '\0',
    '-1',
    '0',
    '1e99',
    '999999999.9999',
    '999999',
    '1,234',
    '0001-01-01',
    '9999-12-31',
    '3/4/5',
    '__proto__',
    'TEA-1',
    'CG-1',
    'Net 999',
    '012345678905',
    'manager@example.com',
    '😀'.repeat(150),
    '\n',
    ';;',
  ),
  fc.string({unit: 'binary', maxLength: 8}),
);
const edits = value =>
  fc.array(fc.tuple(fc.nat(), value), {minLength: 1, maxLength: 4});

async function expectAnswered(kind, content) {
  const {status} = await postSheet(server.manager, kind, content);
  expect([200, 400, 413]).toContain(status);
}

test.each(['products', 'customers', 'prices', 'stock', 'orders'])(
  'malformed %s never fail the server',
  async kind => {
    const template = String(
      await download(server.manager, `/imports/${kind}/template`),
    );
    await postSheet(server.manager, kind, template);
    await fc.assert(
      fc.asyncProperty(edits(oddCell), changes => {
        const parts = template.split(/(,|\r\n)/);
        changes.forEach(
          ([at, cell]) => (parts[(at * 2) % (parts.length + 1)] = cell),
        );
        return expectAnswered(kind, parts.join(''));
      }),
      {seed: 3, numRuns: 60},
    );
  },
);

test('nor do random bytes, or a damaged workbook', async () => {
  const kinds = fc.constantFrom(...sheetKindSchema.options);
  await fc.assert(
    fc.asyncProperty(
      kinds,
      fc.uint8Array({maxLength: 300, size: 'max'}),
      expectAnswered,
    ),
    {seed: 3, numRuns: 60},
  );
  const workbook = await download(
    server.manager,
    '/imports/stock/template?format=xlsx',
  );
  await fc.assert(
    fc.asyncProperty(edits(fc.nat(255)), changes => {
      const damaged = Buffer.from(workbook);
      changes.forEach(([at, byte]) => (damaged[at % damaged.length] = byte));
      return expectAnswered('stock', damaged);
    }),
    {seed: 3, numRuns: 3},
  );
});
