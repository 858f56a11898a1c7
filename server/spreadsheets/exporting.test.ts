import {randomUUID} from 'node:crypto';
import {strFromU8, unzipSync} from 'fflate';
import Papa from 'papaparse';
import {readSheet} from 'read-excel-file/universal';
import {
  aContact,
  aCustomer,
  anOrder,
  aProduct,
  aTier,
  put,
} from '../../dev/testing/builders';
import {startPostgresServer} from '../../dev/testing/postgres-server';
import {addSmallCompany} from '../../dev/testing/small-company';
import {download, emptyBook, postSheet} from '../../dev/testing/spreadsheets';

const KINDS = ['products', 'customers', 'prices', 'stock', 'orders'];
const AWKWARD = [
  '=SUM(A1)',
  '+1 555',
  '-5% off',
  '@home',
  "'=quoted",
  "'007",
  '="7"',
  'a;=b, "c"\nd',
  '_x0041_ <&>',
];

let server;
let manager;
let company;
beforeEach(async () => {
  server = await startPostgresServer();
  manager = server.manager;
  company = await addSmallCompany(manager);
});
afterEach(() => server.close());

const rowsAt = async path =>
  Papa.parse(String(await download(manager, path)), {
    header: true,
    skipEmptyLines: true,
  }).data;
const numbersAt = async path => (await rowsAt(path)).map(row => row.number);

async function addOrder(status, fields) {
  const order = anOrder(company.customer, [[company.teapot, 2]], fields);
  const [{number}] = await company.rep.push(put('orders', order));
  await manager.store([put('orders', {...order, status})]);
  return number;
}

async function addAwkwardRecords() {
  const {line, teapot, customer} = company;
  await addOrder('accepted', {poNumber: '0042'});
  await manager.store([
    ...AWKWARD.map((name, at) =>
      put(
        'products',
        aProduct(line, {
          sku: `00${at}`,
          name,
          basePrice: '1.234',
          stockQty: -3,
          active: at > 0,
        }),
      ),
    ),
    put('priceTiers', aTier(teapot, 12, '9.125')),
    put('priceTiers', aTier(teapot, 1, '8.00', customer)),
    put('contacts', aContact(customer, {phone: '+1 555 0100'})),
  ]);
}

test.each(['csv', 'xlsx'])(
  'each kind, exported as %s, imports again unchanged',
  async format => {
    await addOrder('rejected');
    await addAwkwardRecords();
    await manager.store([put('customers', aCustomer({name: 'No terms'}))]);
    const counts = [];
    for (const kind of KINDS) {
      const file = await download(manager, `/exports/${kind}?format=${format}`);
      const {body} = await postSheet(manager, kind, file);
      expect(body).toMatchObject({created: 0, updated: 0, problems: []});
      counts.push(body.unchanged);
    }
    expect(counts).toEqual([11, 2, 2, 11, 2]);
  },
);

test('text stays text, and comes back as it was in an empty company', async () => {
  await addAwkwardRecords();
  const rows = await rowsAt('/exports/products');
  expect(rows[0]).toMatchObject({sku: '000', name: "'=SUM(A1)", stock: '-3'});
  expect(rows.filter(row => /^[=+\-@]/.test(row.name))).toEqual([]);

  const workbook = await download(manager, '/exports/products?format=xlsx');
  expect(
    strFromU8(unzipSync(workbook)['xl/worksheets/sheet1.xml']),
  ).not.toContain('<f>');
  expect((await readSheet(new Blob([workbook])))[1].slice(0, 3)).toEqual([
    '000',
    '=SUM(A1)',
    1.234,
  ]);

  const file = await download(manager, '/exports/products');
  await emptyBook(server);
  await postSheet(manager, 'products', file);
  expect(String(await download(manager, '/exports/products'))).toBe(
    String(file),
  );
});

test('the templates import without a problem', async () => {
  await emptyBook(server);
  for (const kind of KINDS) {
    const {body} = await postSheet(
      manager,
      kind,
      await download(manager, `/imports/${kind}/template`),
    );
    expect(body.problems).toEqual([]);
    expect(body.created + body.updated).toBeGreaterThan(1);
  }
});

test('orders carry what accounting needs, and can be narrowed', async () => {
  const accepted = await addOrder('accepted', {poNumber: 'PO-7'});
  const submitted = await addOrder('submitted');
  await addOrder('submitted', {type: 'quote'});
  const [row] = await rowsAt('/exports/orders');
  expect(row).toMatchObject({
    number: accepted,
    poNumber: 'PO-7',
    shipLine1: '3 Dock Road',
    terms: 'Net 30',
    lineTotal: '20.00',
    total: '20.00',
  });
  const narrowed = query => numbersAt(`/exports/orders?${query}`);
  expect(await narrowed(`from=${row.date}&to=${row.date}`)).toEqual([
    accepted,
    submitted,
  ]);
  expect(await narrowed('status=submitted')).toEqual([submitted]);
  expect(await narrowed('to=2001-01-01')).toEqual([]);
  expect(await narrowed(`repId=${company.otherRep.user.id}`)).toEqual([]);
});

describe('the daily hand-over', () => {
  const handOver = id => manager.call('POST', '/export-batches', {id});
  const state = async () => (await manager.call('GET', '/export-batches')).body;

  test('takes what was accepted since the last one, and can be downloaded again', async () => {
    await postSheet(
      manager,
      'orders',
      'number,date,accountNo,sku,qty,price\n1,2019-05-02,CG-1,TEA-1,1,9',
    );
    await addOrder('submitted');
    const first = await addOrder('accepted');
    expect((await state()).waiting).toEqual({orderCount: 1, total: '20.00'});
    const id = randomUUID();
    const {body} = await handOver(id);
    expect((await handOver()).body.error.code).toBe('nothingToExport');

    const second = await addOrder('accepted');
    expect((await handOver(id)).body).toEqual(body);
    const later = (await handOver()).body;
    expect(await numbersAt(`/export-batches/${id}`)).toEqual([first]);
    expect(await numbersAt(`/export-batches/${later.id}`)).toEqual([second]);
    expect(await state()).toEqual({
      waiting: {orderCount: 0, total: '0.00'},
      batches: [later, body],
    });
    expect(
      (await manager.call('GET', `/export-batches/${randomUUID()}`)).status,
    ).toBe(404);
  });

  test('gives each order to exactly one batch when many ask at once', async () => {
    const numbers = await Promise.all(
      Array.from({length: 15}, async () => {
        const number = await addOrder('accepted');
        const answers = await Promise.all([handOver(), handOver(), handOver()]);
        answers.forEach(({status}) => expect([201, 409]).toContain(status));
        return number;
      }),
    );
    const {batches} = await state();
    const files = await Promise.all(
      batches.map(({id}) => numbersAt(`/export-batches/${id}`)),
    );
    expect(files.flat().sort()).toEqual(numbers.sort());
    expect(batches.map(it => [it.number, it.orderCount])).toEqual(
      files.map((file, at) => [files.length - at, file.length]),
    );
  });
});
